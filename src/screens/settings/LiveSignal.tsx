import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/rows/Row';
import {useSignal} from '../../hooks/useSignal';
import {useVehicle} from '../../hooks/useVehicle';
import {space, TARGET} from '../../theme';
import {signalText, strengthIn} from '../calibration/signalWords';

const MARK = 'navigation';
const MARK_SIZE = 14;
/** A slider's thumb stops about this far short of each end. */
const THUMB_RADIUS = 10;

/** Passive entry goes by the average, so that is what the sliders show. */
const useAverage = () => useSignal(useVehicle().id)?.average ?? null;

function Mark({share}: {share: number}) {
  const glide = useAnimatedStyle(() => ({
    left: withTiming(`${share * 100}%` as const),
  }));
  return (
    <Animated.View style={[styles.mark, glide]}>
      <Icon name={MARK} tone="good" size={MARK_SIZE} />
    </Animated.View>
  );
}

/** Points at the place on a slider's track where the phone is now. */
export function SignalMark(range: {min: number; max: number}) {
  const average = useAverage();
  return (
    <View style={styles.lane}>
      {average !== null && <Mark share={1 - strengthIn(range, average)} />}
    </View>
  );
}

/** Explains the mark, and gives its value to a screen reader. */
export function SignalRow() {
  const {t} = useTranslation();
  const average = useAverage();
  return (
    <Row
      icon={MARK}
      tone={average === null ? 'neutral' : 'good'}
      title={t('settings.distance.here')}
      detail={
        average === null
          ? t('settings.distance.hereUnknown')
          : t('settings.distance.hereDetail', {signal: signalText(t, average)})
      }
    />
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    top: TARGET / 2 + space.xs,
    left: space.lg + THUMB_RADIUS,
    right: space.lg + THUMB_RADIUS,
    pointerEvents: 'none',
  },
  mark: {position: 'absolute', marginLeft: -MARK_SIZE / 2},
});
