import type {Vehicle} from '@fobless/protocol';
import type {StackScreenProps} from '@react-navigation/stack';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {EmptyState} from '../../components/page/EmptyState';
import {Screen} from '../../components/page/Screen';
import {POCKET_PERMISSIONS, useAskInTurn} from '../../hooks/useAskInTurn';
import {useConnection} from '../../hooks/useConnection';
import {useBluetoothOn, usePermissions} from '../../hooks/usePermissions';
import {vehicleStack} from '../../navigation/entrances';
import type {StackRoutes} from '../../navigation/routes';
import {useBackGuard} from '../../navigation/useBackGuard';
import {AccessStep} from './AccessStep';
import {CodeStep} from './CodeStep';
import {PocketStep} from './PocketStep';
import {ScanStep} from './ScanStep';

export function PairUnitScreen({
  navigation,
  route,
}: StackScreenProps<StackRoutes, 'PairUnit'>) {
  const {t} = useTranslation();
  const allowed = usePermissions().statuses.bluetooth === 'granted';
  const bluetoothOn = useBluetoothOn();
  const offline = useConnection() === 'offline';
  const pocket = useAskInTurn(POCKET_PERMISSIONS);
  const [chosen, setChosen] = useState<string>();
  const [joined, setJoined] = useState<Vehicle>();
  const serial = route.params?.serial ?? chosen;

  // From the code, "back" leads to the list.
  useBackGuard(chosen !== undefined && !joined, () => {
    setChosen(undefined);
    return false;
  });

  const open = (vehicle: Vehicle) => navigation.reset(vehicleStack(vehicle));
  // Vehicle Setup asks for the permissions. A second phone skips it, so it is asked here.
  const onPaired = (vehicle: Vehicle) =>
    vehicle.setupDone && pocket.anyOpen ? setJoined(vehicle) : open(vehicle);

  if (joined) {
    return <PocketStep vehicle={joined} onDone={() => open(joined)} />;
  }
  if (!allowed) {
    return <AccessStep />;
  }
  return (
    <Screen title={t('pairing.title')}>
      {offline && (
        <Notice
          tone="caution"
          icon="wifi-off"
          title={t('pairing.offline.title')}
          body={t('pairing.offline.body')}
        />
      )}
      {bluetoothOn === false ? (
        <EmptyState
          icon="bluetooth-off"
          tone="caution"
          title={t('pairing.off.title')}
          body={t('pairing.off.body')}
        />
      ) : serial ? (
        <CodeStep serial={serial} onPaired={onPaired} />
      ) : (
        <ScanStep onChoose={setChosen} />
      )}
    </Screen>
  );
}
