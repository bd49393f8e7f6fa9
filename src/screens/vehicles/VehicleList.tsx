import type {Vehicle} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';
import {useUnpair} from '../../components/vehicleForm/useUnpair';
import {useVehicles} from '../../hooks/useVehicles';
import {entranceOf} from '../../navigation/entrances';
import {SwipeToRemove} from './SwipeToRemove';
import {VehicleSummary} from './VehicleSummary';

export function VehicleList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {vehicles, select} = useVehicles();
  const {unpair, pendingId} = useUnpair();

  const open = (vehicle: Vehicle) => {
    select(vehicle.id);
    navigation.navigate(entranceOf(vehicle));
  };

  return (
    <>
      {vehicles.map(vehicle => (
        <SwipeToRemove
          key={vehicle.id}
          actionLabel={t('vehicles.remove', {nickname: vehicle.nickname})}
          onPress={() => open(vehicle)}
          onRemove={() => unpair(vehicle)}>
          <VehicleSummary
            vehicle={vehicle}
            removing={vehicle.id === pendingId}
          />
        </SwipeToRemove>
      ))}
      <Text center variant="caption" tone="neutral">
        {t('vehicles.swipeHint')}
      </Text>
    </>
  );
}
