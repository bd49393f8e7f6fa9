import type {Vehicle} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {
  useCarLink,
  useCarState,
  useCloudLink,
  useKeyStatus,
} from '../../hooks/useCarState';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {space} from '../../theme';

/** How current the car's state is, and what it still needs from the owner. */
export function VehicleChips({vehicle}: {vehicle: Vehicle}) {
  const {t} = useTranslation();
  const {id, plate, setupDone} = vehicle;
  const connected = useCarLink(id) === 'connected';
  const online = useCloudLink(id) === 'online';
  const key = useKeyStatus(id);
  return (
    <View style={styles.chips}>
      {connected && (
        <Chip tone="good" icon="bluetooth" label={t('bluetooth.connected')} />
      )}
      {online && !connected && (
        <Chip
          tone="good"
          icon="cloud-check-outline"
          label={t('cloud.online')}
        />
      )}
      {!online && !connected && <LastHeard vehicleId={id} />}
      {plate ? <Chip icon="card-text-outline" label={plate} /> : null}
      {key === 'missing' && (
        <Chip
          tone="caution"
          icon="key-remove"
          label={t('home.key.missing.title')}
        />
      )}
      {!setupDone && (
        <Chip
          tone="accent"
          icon="pencil-outline"
          label={t('vehicles.finishSetup')}
        />
      )}
    </View>
  );
}

function LastHeard({vehicleId}: {vehicleId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow(30_000);
  const at = useCarState(vehicleId, state => state?.updatedAt);
  return at === undefined ? null : (
    <Chip
      icon="clock-outline"
      label={t('home.updated', {ago: format.ago(at, now)})}
    />
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
