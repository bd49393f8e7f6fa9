import {UNLOCK_RSSI} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useSignal} from '../../hooks/useSignal';
import {makeStyles, space} from '../../theme';
import {signalText, strengthIn} from './signalWords';

const BAR_HEIGHTS = Array.from({length: 28}, (_, index) => 8 + index * 0.75);

export function SignalMeter({vehicleId}: {vehicleId: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const signal = useSignal(vehicleId);
  const lastLit = signal
    ? strengthIn(UNLOCK_RSSI, signal.rssi) * BAR_HEIGHTS.length
    : -1;
  return (
    <Card accessible style={styles.card}>
      <View style={styles.labels}>
        <Text variant="label" tone="neutral">
          {t('calibration.signal')}
        </Text>
        <Text variant="heading" style={styles.value}>
          {signal ? signalText(t, signal.rssi) : t('calibration.noSignal')}
        </Text>
      </View>
      <View aria-hidden style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[styles.bar, {height}, index <= lastLit && styles.lit]}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({colors, tones}) => ({
  card: {gap: space.sm},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  value: {fontVariant: ['tabular-nums']},
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: space.xs},
  bar: {flex: 1, borderRadius: 3, backgroundColor: colors.border},
  lit: {backgroundColor: tones.accent.vivid},
}));
