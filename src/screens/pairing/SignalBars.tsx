import {View} from 'react-native';
import {makeStyles} from '../../theme';

/** The dBm from which each bar is lit. */
const FROM = {weak: -Infinity, fair: -85, good: -75, strong: -65};

export const strengthOf = (rssi: number): keyof typeof FROM =>
  (['strong', 'good', 'fair'] as const).find(name => rssi >= FROM[name]) ??
  'weak';

/** Decorative: the text beside it gives the strength. */
export function SignalBars({rssi}: {rssi: number}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {Object.values(FROM).map((from, index) => (
        <View
          key={from}
          style={[
            styles.bar,
            {height: 6 + 4 * index},
            rssi >= from && styles.lit,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 4, borderRadius: 2, backgroundColor: colors.border},
  lit: {backgroundColor: colors.primary},
}));
