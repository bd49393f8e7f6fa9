import {useTranslation} from 'react-i18next';
import {NoPosition} from '../../components/map/NoPosition';
import {Screen} from '../../components/page/Screen';
import {useCarMotion} from '../../hooks/useCarState';
import {useVehicle} from '../../hooks/useVehicle';
import {Directions} from './Directions';
import {SignalButton} from './SignalButton';

export function FindCarScreen() {
  const {t} = useTranslation();
  const {id, nickname} = useVehicle();
  const position = useCarMotion(id, state => state?.position);
  return (
    <Screen
      title={t('findCar.title')}
      subtitle={nickname}
      footer={<SignalButton vehicleId={id} />}>
      {position ? (
        <Directions vehicleId={id} car={position} />
      ) : (
        <NoPosition vehicleId={id} />
      )}
    </Screen>
  );
}
