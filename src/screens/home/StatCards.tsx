import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useCarState} from '../../hooks/useCarState';
import {useFormat} from '../../hooks/useFormat';
import {useVehicle} from '../../hooks/useVehicle';
import {space, type Tone} from '../../theme';
import {Grid} from './Grid';
import {readingsOf, READING_TONES} from './readings';

const PARTS = ['doors', 'alarm', 'immobilizer', 'ignition', 'engine'] as const;

/** A 12 V starter battery below this is about a quarter full. */
const LOW_BATTERY_V = 12;

function Stat({
  label,
  value,
  tone,
}: {
  label: string;
  value: string;
  tone?: Tone;
}) {
  return (
    <Card accessible style={styles.card}>
      <Text center variant="strong" tone={tone} maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
      <Text center variant="micro" tone="neutral" maxFontSizeMultiplier={1.7}>
        {label}
      </Text>
    </Card>
  );
}

export function StatCards() {
  const {t} = useTranslation();
  const format = useFormat();
  const {id} = useVehicle();
  const readings = useCarState(id, readingsOf);
  const volts = useCarState(
    id,
    state => state && Math.round(state.batteryV * 10) / 10,
  );
  const low = volts !== null && volts < LOW_BATTERY_V;

  return (
    <Grid>
      {PARTS.map(part => {
        const reading = readings[part];
        return (
          <Stat
            key={part}
            label={t(`home.stats.${part}`)}
            value={t(
              `home.readings.${reading === 'immobilized' ? 'on' : reading}`,
            )}
            tone={READING_TONES[reading]}
          />
        );
      })}
      <Stat
        label={t(low ? 'home.stats.batteryLow' : 'home.stats.battery')}
        value={
          volts === null
            ? t('home.readings.unknown')
            : t('home.stats.volts', {volts: format.number(volts, 1)})
        }
        tone={low ? 'danger' : undefined}
      />
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
});
