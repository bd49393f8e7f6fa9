import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {useCarLink, useCloudLink, useKeyStatus} from '../../hooks/useCarState';
import {useBluetoothOn, usePermissions} from '../../hooks/usePermissions';
import {useVehicle} from '../../hooks/useVehicle';
import {space} from '../../theme';

const BLUETOOTH = {
  connected: {icon: 'bluetooth-connect', tone: 'good'},
  nearby: {icon: 'bluetooth-audio', tone: 'accent'},
  out_of_range: {icon: 'bluetooth', tone: 'neutral'},
  unused: {icon: 'bluetooth-off', tone: 'neutral'},
} as const;

const CLOUD = {
  online: {icon: 'cloud-check', tone: 'good'},
  connecting: {icon: 'cloud-sync', tone: 'neutral'},
  car_offline: {icon: 'cloud-alert', tone: 'caution'},
  no_connection: {icon: 'cloud-off-outline', tone: 'caution'},
  session_expired: {icon: 'cloud-lock', tone: 'caution'},
} as const;

export function LinkChips() {
  const {t} = useTranslation();
  const {id} = useVehicle();
  const cloud = useCloudLink(id);
  const link = useCarLink(id);
  const hasKey = useKeyStatus(id) !== 'missing';
  const allowed = usePermissions().statuses.bluetooth === 'granted';
  const switchedOn = useBluetoothOn() !== false;
  // A phone that is not listening cannot say that the car is out of range.
  const bluetooth = hasKey && allowed && switchedOn ? link : 'unused';

  const bluetoothText = t(`home.bluetooth.${bluetooth}`);
  const cloudText = t(`home.cloud.${cloud}`);
  return (
    <View style={styles.chips}>
      <Chip
        {...BLUETOOTH[bluetooth]}
        accessible
        role="group"
        testID="bluetooth-link"
        aria-label={t('home.bluetooth.label', {state: bluetoothText})}
        label={bluetoothText}
      />
      <Chip
        {...CLOUD[cloud]}
        accessible
        role="group"
        testID="cloud-link"
        aria-label={t('home.cloud.label', {state: cloudText})}
        label={cloudText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.sm,
  },
});
