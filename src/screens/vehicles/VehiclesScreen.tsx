import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {EmptyState} from '../../components/page/EmptyState';
import {LoadFailure} from '../../components/page/LoadFailure';
import {Screen} from '../../components/page/Screen';
import {SkeletonList} from '../../components/SkeletonList';
import {useConnection} from '../../hooks/useConnection';
import {useVehicles} from '../../hooks/useVehicles';
import {VehicleList} from './VehicleList';

export function VehiclesScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {vehicles, loaded, failed, refresh} = useVehicles();
  const offline = useConnection() === 'offline';
  const pair = () => navigation.navigate('PairUnit');

  let body = <SkeletonList rows={3} />;
  if (vehicles.length > 0) {
    body = <VehicleList />;
  } else if (loaded) {
    body = (
      <EmptyState
        icon="car-key"
        title={t('vehicles.empty.title')}
        body={t('vehicles.empty.body')}
        action={{
          label: t('vehicles.empty.action'),
          icon: 'plus',
          onPress: pair,
        }}
      />
    );
  } else if (failed || offline) {
    const code = offline ? 'unreachable' : 'internal';
    body = <LoadFailure error={{code}} onRetry={refresh} />;
  }

  return (
    <Screen
      title={t('vehicles.title')}
      leading={null}
      onRefresh={refresh}
      actions={
        <>
          <IconButton
            icon="account-outline"
            label={t('account.title')}
            onPress={() => navigation.navigate('Account')}
          />
          {vehicles.length > 0 && (
            <IconButton
              variant="filled"
              icon="plus"
              label={t('vehicles.add')}
              onPress={pair}
            />
          )}
        </>
      }>
      {body}
    </Screen>
  );
}
