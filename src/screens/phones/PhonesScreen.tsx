import {useTranslation} from 'react-i18next';
import {NoKeyNotice, useLacksKey} from '../../components/NoKeyNotice';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {LoadFailure} from '../../components/page/LoadFailure';
import {Screen} from '../../components/page/Screen';
import {SkeletonList} from '../../components/SkeletonList';
import {useConnection} from '../../hooks/useConnection';
import {useVehicle} from '../../hooks/useVehicle';
import {errorText} from '../../i18n/errorText';
import {useKeyHoldersQuery} from '../../store/api/vehicleApi';
import {HolderList} from './HolderList';

export function PhonesScreen() {
  const {t} = useTranslation();
  const vehicle = useVehicle();
  const lacksKey = useLacksKey(vehicle);
  const offline = useConnection() === 'offline';
  const {data, error, isFetching, refetch} = useKeyHoldersQuery(
    {vehicleId: vehicle.id},
    // The server does not announce each use of a key.
    {refetchOnMountOrArgChange: true},
  );

  function list() {
    if (!data) {
      return error && !isFetching ? (
        <LoadFailure error={error} onRetry={refetch} />
      ) : (
        <SkeletonList rows={2} />
      );
    }
    return (
      <>
        <OfflineNotice text={t('phones.offline')} />
        {error && !offline && (
          <Notice
            tone="caution"
            icon="alert-outline"
            title={t('phones.outdated')}
            body={errorText(t, error)}
            action={{
              label: t('common.retry'),
              onPress: refetch,
              pending: isFetching,
            }}
          />
        )}
        <HolderList vehicleId={vehicle.id} holders={data} />
      </>
    );
  }

  return (
    <Screen
      title={t('phones.title')}
      subtitle={vehicle.nickname}
      onRefresh={async () => refetch()}>
      {lacksKey && (
        <NoKeyNotice vehicle={vehicle} body={t('phones.needsKey')} />
      )}
      {list()}
    </Screen>
  );
}
