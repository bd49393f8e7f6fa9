import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Car} from '../../components/car/Car';
import {flagsOf} from '../../components/car/flagsOf';
import {Text} from '../../components/Text';
import {useCarState} from '../../hooks/useCarState';
import {useVehicle} from '../../hooks/useVehicle';
import {summarize} from '../../store/cars/summarize';
import {LinkChips} from './LinkChips';
import {StatusLine} from './StatusLine';

/** The height of everything else that has to be in view. The car is drawn in what is left. */
const AROUND_CAR = 548;
const DRAWN_FOR = 812;
const CAR_HEIGHT = {min: 84, scrolling: 120, max: 200};

/** `spare` is the height that notices take from the car. */
export function CarStatus({spare}: {spare: number}) {
  const {t} = useTranslation();
  const {id} = useVehicle();
  const flags = useCarState(id, flagsOf);
  const summary = useCarState(id, summarize);

  const {height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  // On a small screen the commands cannot all fit, so a tiny car would gain nothing.
  const least = height < DRAWN_FOR ? CAR_HEIGHT.scrolling : CAR_HEIGHT.min;
  const room = height - top - bottom - AROUND_CAR - spare;

  return (
    <View style={styles.status}>
      <Car
        state={flags}
        height={Math.min(CAR_HEIGHT.max, Math.max(least, room))}
      />
      <Text
        center
        testID="car-summary"
        aria-live="polite"
        variant="title"
        tone={summary === 'alarm' ? 'danger' : undefined}>
        {t(`home.summary.${summary}`)}
      </Text>
      <StatusLine />
      <LinkChips />
    </View>
  );
}

const styles = StyleSheet.create({status: {gap: 2}});
