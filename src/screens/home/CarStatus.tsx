import {STATE_FLAGS, type VehicleState} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Car} from '../../components/car/Car';
import {Text} from '../../components/Text';
import {useCarState} from '../../hooks/useCarState';
import {useVehicle} from '../../hooks/useVehicle';
import {summarize} from '../../store/cars/summarize';
import {LinkChips} from './LinkChips';
import {StatusLine} from './StatusLine';

/** The header, words, commands and tab bar. The drawing takes the height that they leave. */
const AROUND_CAR = 510;
const NOTICE = 120;
const CAR_HEIGHT = {min: 104, max: 200};

const flagsOf = (state: VehicleState | null) =>
  state && Object.fromEntries(STATE_FLAGS.map(flag => [flag, state[flag]]));

/** `crowded` makes room for a notice above. */
export function CarStatus({crowded}: {crowded: boolean}) {
  const {t} = useTranslation();
  const {id} = useVehicle();
  const flags = useCarState(id, flagsOf);
  const summary = useCarState(id, summarize);

  const {height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const room = height - top - bottom - AROUND_CAR - (crowded ? NOTICE : 0);

  return (
    <View style={styles.status}>
      <Car
        state={flags}
        height={Math.min(CAR_HEIGHT.max, Math.max(CAR_HEIGHT.min, room))}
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
