import {type Vehicle} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Car} from '../../components/car/Car';
import {flagsOf} from '../../components/car/flagsOf';
import {Icon} from '../../components/Icon';
import {Spinner} from '../../components/Spinner';
import {Text} from '../../components/Text';
import {useCarState} from '../../hooks/useCarState';
import {summarize} from '../../store/cars/summarize';
import {space} from '../../theme';
import {VehicleChips} from './VehicleChips';

interface Props {
  vehicle: Vehicle;
  removing: boolean;
}

export function VehicleSummary({vehicle, removing}: Props) {
  const {t} = useTranslation();
  const summary = useCarState(vehicle.id, summarize);
  const flags = useCarState(vehicle.id, flagsOf);
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <View style={styles.texts}>
          <Text variant="heading">{vehicle.nickname}</Text>
          <Text tone={summary === 'alarm' ? 'danger' : 'neutral'}>
            {t(
              removing ? 'vehicles.unpair.pending' : `home.summary.${summary}`,
            )}
          </Text>
        </View>
        {removing ? <Spinner /> : <Icon name="chevron-right" tone="neutral" />}
      </View>
      <Car state={flags} height={124} />
      <VehicleChips vehicle={vehicle} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: space.xs},
  top: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  texts: {flex: 1},
});
