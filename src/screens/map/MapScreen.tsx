import {useTranslation} from 'react-i18next';
import {NoPosition} from '../../components/map/NoPosition';
import {Screen} from '../../components/page/Screen';
import {useCarMotion} from '../../hooks/useCarState';
import {useVehicle} from '../../hooks/useVehicle';
import {LiveMap} from './LiveMap';

export function MapScreen() {
  const {t} = useTranslation();
  const {id, nickname} = useVehicle();
  const position = useCarMotion(id, state => state?.position);
  return position ? (
    <LiveMap key={id} position={position} />
  ) : (
    <Screen tab title={t('tabs.Map')} subtitle={nickname}>
      <NoPosition vehicleId={id} />
    </Screen>
  );
}
