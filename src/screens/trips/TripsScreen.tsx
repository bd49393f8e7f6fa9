import {RETENTION_DAYS} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {HistoryList} from '../../components/HistoryList';
import {Loading} from '../../components/Loading';
import {SummarySkeleton} from '../../components/map/SummarySkeleton';
import {EmptyState} from '../../components/page/EmptyState';
import {LoadFailure} from '../../components/page/LoadFailure';
import {Screen} from '../../components/page/Screen';
import {Skeleton} from '../../components/Skeleton';
import {usePages} from '../../hooks/usePages';
import {useVehicle} from '../../hooks/useVehicle';
import {useTripsInfiniteQuery} from '../../store/api/tripApi';
import {ShareTrips} from './share/ShareTrips';
import {TripCard} from './TripCard';

export function TripsScreen() {
  const {t} = useTranslation();
  const {id, nickname} = useVehicle();
  const pages = usePages(useTripsInfiniteQuery({vehicleId: id}));
  const header = {tab: true, title: t('tabs.Trips'), subtitle: nickname};

  if (pages.items?.length) {
    return (
      <Screen {...header} scroll={false} actions={<ShareTrips />}>
        <HistoryList
          key={id}
          testID="trip-list"
          pages={pages}
          timeOf={trip => trip.startAt}
          renderRow={trip => <TripCard trip={trip} />}
          words={{
            incomplete: t('trips.incomplete'),
            end: t('trips.retention', {days: RETENTION_DAYS}),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen {...header} onRefresh={pages.refresh}>
      {pages.error ? (
        <LoadFailure error={pages.error} onRetry={pages.refresh} />
      ) : pages.items ? (
        <EmptyState
          icon="map-marker-path"
          title={t('trips.emptyTitle')}
          body={t('trips.emptyBody', {days: RETENTION_DAYS})}
        />
      ) : (
        <Loading>
          <Skeleton width={96} height={20} />
          <SummarySkeleton />
          <SummarySkeleton />
          <SummarySkeleton />
        </Loading>
      )}
    </Screen>
  );
}
