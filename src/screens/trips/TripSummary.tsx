import type {Trip} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figures} from '../../components/map/Figures';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useTripQuery} from '../../store/api/tripApi';
import {space} from '../../theme';
import {TripEnds} from './TripEnds';
import {useTripPolling} from './useTripPolling';

function Totals({trip, until}: {trip: Trip; until: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Figures
      items={[
        {label: t('trips.distance'), value: format.distance(trip.distanceKm)},
        {
          label: t('trips.duration'),
          value: format.duration(Math.max(0, until - trip.startAt)),
        },
        {label: t('trips.topSpeed'), value: format.speed(trip.maxSpeedKmh)},
      ]}
    />
  );
}

/** The server announces a trip's start and end. Its growing totals have to be asked for. */
function TotalsSoFar({trip}: {trip: Trip}) {
  const {currentData = trip} = useTripQuery(
    {vehicleId: trip.vehicleId, tripId: trip.id},
    useTripPolling(true),
  );
  return <Totals trip={currentData} until={useNow(1000)} />;
}

export function TripSummary({trip}: {trip: Trip}) {
  return (
    <View style={styles.summary}>
      <TripEnds trip={trip} />
      {trip.endAt === null ? (
        <TotalsSoFar trip={trip} />
      ) : (
        <Totals trip={trip} until={trip.endAt} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({summary: {gap: space.md}});
