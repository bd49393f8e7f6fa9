import {RETENTION_DAYS} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {LoadFailure} from '../../components/LoadFailure';
import {Screen} from '../../components/Screen';
import {SkeletonList} from '../../components/SkeletonList';
import {useVehicle} from '../../hooks/useVehicle';
import {ShareTrips} from './share/ShareTrips';
import {TripList} from './TripList';
import {useTrips} from './useTrips';

export function TripsScreen() {
  const {t} = useTranslation();
  const {id, nickname} = useVehicle();
  const {trips, ...paging} = useTrips(id);
  const header = {tab: true, title: t('tabs.Trips'), subtitle: nickname};

  if (trips?.length) {
    return (
      <Screen {...header} scroll={false} actions={<ShareTrips />}>
        <TripList key={id} trips={trips} {...paging} />
      </Screen>
    );
  }
  return (
    <Screen {...header} onRefresh={paging.refresh}>
      {paging.error ? (
        <LoadFailure error={paging.error} onRetry={paging.refresh} />
      ) : trips ? (
        <EmptyState
          icon="map-marker-path"
          title={t('trips.emptyTitle')}
          body={t('trips.emptyBody', {days: RETENTION_DAYS})}
        />
      ) : (
        <SkeletonList rows={3} height={160} />
      )}
    </Screen>
  );
}
