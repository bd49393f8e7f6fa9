import type {Trip} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {TripSummary} from './TripSummary';

export const TripCard = memo(({trip}: {trip: Trip}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      testID="trip"
      accessibilityHint={t('trips.openHint')}
      onPress={() => navigation.navigate('Playback', {tripId: trip.id})}>
      <TripSummary trip={trip} />
    </Card>
  );
});
