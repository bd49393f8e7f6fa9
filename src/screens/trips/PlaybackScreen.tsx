import type {StackScreenProps} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {MapSkeleton} from '../../components/map/MapSkeleton';
import {EmptyState} from '../../components/page/EmptyState';
import {LoadFailure} from '../../components/page/LoadFailure';
import {Screen} from '../../components/page/Screen';
import {useVehicle} from '../../hooks/useVehicle';
import type {StackRoutes} from '../../navigation/routes';
import {useTripPointsQuery, useTripQuery} from '../../store/api/tripApi';
import {Playback} from './playback/Playback';
import {TripSummary} from './TripSummary';
import {useTripPolling} from './useTripPolling';

const YOUNG_TRIP_KM = 10;

export function PlaybackScreen({
  route,
}: StackScreenProps<StackRoutes, 'Playback'>) {
  const {t} = useTranslation();
  const {id: vehicleId, nickname} = useVehicle();
  const {tripId} = route.params;
  const tripQuery = useTripQuery({vehicleId, tripId});
  const trip = tripQuery.currentData;
  // Each fetch brings every point, so only a trip that has barely begun is followed.
  const young = trip?.endAt === null && trip.distanceKm < YOUNG_TRIP_KM;
  const pointsQuery = useTripPointsQuery(
    {vehicleId, tripId},
    useTripPolling(young),
  );
  const points = pointsQuery.currentData;
  const error = tripQuery.error ?? pointsQuery.error;
  const retry = () => Promise.all([tripQuery.refetch(), pointsQuery.refetch()]);

  if (trip && points && points.length > 1) {
    return <Playback key={tripId} trip={trip} points={points} />;
  }
  return (
    <Screen title={t('playback.title')} subtitle={nickname}>
      {trip && points ? (
        <>
          <Card>
            <TripSummary trip={trip} />
          </Card>
          <EmptyState
            icon="map-marker-off-outline"
            title={t('playback.emptyTitle')}
            body={t(
              trip.endAt === null
                ? 'playback.waitingBody'
                : 'playback.emptyBody',
            )}
          />
        </>
      ) : error ? (
        <LoadFailure error={error} onRetry={retry} />
      ) : (
        <MapSkeleton />
      )}
    </Screen>
  );
}
