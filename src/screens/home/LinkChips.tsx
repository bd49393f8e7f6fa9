import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {CloudChip} from '../../components/CloudChip';
import {useCarLink, useKeyStatus} from '../../hooks/useCarState';
import {useBluetoothOn, usePermissions} from '../../hooks/usePermissions';
import {useVehicle} from '../../hooks/useVehicle';
import {space} from '../../theme';

const BLUETOOTH = {
  connected: {icon: 'bluetooth-connect', tone: 'good'},
  nearby: {icon: 'bluetooth-audio', tone: 'accent'},
  out_of_range: {icon: 'bluetooth', tone: 'neutral'},
  unused: {icon: 'bluetooth-off', tone: 'neutral'},
} as const;

export function LinkChips() {
  const {t} = useTranslation();
  const {id} = useVehicle();
  const link = useCarLink(id);
  const hasKey = useKeyStatus(id) !== 'missing';
  const allowed = usePermissions().statuses.bluetooth === 'granted';
  const switchedOn = useBluetoothOn() !== false;
  // A phone that is not listening cannot say that the car is out of range.
  const bluetooth = hasKey && allowed && switchedOn ? link : 'unused';

  const state = t(`bluetooth.${bluetooth}`);

  return (
    <View style={styles.chips}>
      <Chip
        {...BLUETOOTH[bluetooth]}
        accessible
        role="group"
        testID="bluetooth-link"
        aria-label={t('bluetooth.label', {state})}
        label={state}
      />
      <CloudChip vehicleId={id} testID="cloud-link" />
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
