import type {Vehicle} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {NoKeyNotice, useLacksKey} from '../../components/NoKeyNotice';
import {Notice} from '../../components/Notice';
import {useBluetoothOn, usePermissions} from '../../hooks/usePermissions';

/** The one reason why the phone is not connected to the car. */
export function NoLinkNotice({vehicle}: {vehicle: Vehicle}) {
  const {t} = useTranslation();
  const {statuses, allow} = usePermissions();
  const bluetoothOn = useBluetoothOn();
  const words = (reason: 'permission' | 'bluetooth_off' | 'away') => ({
    title: t(`calibration.blocked.${reason}.title`),
    body: t(`calibration.blocked.${reason}.body`),
  });

  if (useLacksKey(vehicle)) {
    return <NoKeyNotice vehicle={vehicle} body={t('calibration.needsKey')} />;
  }
  if (statuses.bluetooth !== 'granted') {
    return (
      <Notice
        {...words('permission')}
        tone="caution"
        icon="bluetooth-off"
        action={{
          label: t('home.key.permission.fix'),
          onPress: () => allow('bluetooth'),
        }}
      />
    );
  }
  return bluetoothOn === false ? (
    <Notice {...words('bluetooth_off')} tone="caution" icon="bluetooth-off" />
  ) : (
    <Notice {...words('away')} icon="walk" />
  );
}
