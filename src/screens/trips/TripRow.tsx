import type {Trip} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {space} from '../../theme';
import {TripSummary} from './TripSummary';

interface Props {
  trip: Trip;
  /** The heading over a day's first trip. */
  day?: string;
}

export const TripRow = memo(({trip, day}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {day !== undefined && (
        <Text variant="heading" role="heading" style={styles.day}>
          {day}
        </Text>
      )}
      <Card
        testID="trip"
        accessibilityHint={t('trips.openHint')}
        onPress={() => navigation.navigate('Playback', {tripId: trip.id})}>
        <TripSummary trip={trip} />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: space.lg, paddingBottom: space.md},
  day: {paddingTop: space.sm, paddingBottom: space.md},
});
