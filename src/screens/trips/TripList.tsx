import {RETENTION_DAYS, type Trip} from '@fobless/protocol';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {SkeletonList} from '../../components/SkeletonList';
import {Text} from '../../components/Text';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {errorText} from '../../i18n/errorText';
import {space} from '../../theme';
import {opensDay} from './opensDay';
import {TripRow} from './TripRow';
import type {useTrips} from './useTrips';

type Props = ReturnType<typeof useTrips> & {trips: Trip[]};

/** A new trip arrives at the top, and must not be held out of sight above it. */
const SHOW_NEW_TRIPS = {disabled: true};
const keyOf = (trip: Trip) => trip.id;

export function TripList({trips, error, hasMore, loadMore, refresh}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow(60_000);
  const refreshControl = useRefreshControl(refresh);

  const failure = (retry: () => void) => (
    <Notice
      tone="caution"
      icon="cloud-off-outline"
      title={t('trips.incomplete')}
      body={errorText(t, error)}
      action={{label: t('common.retry'), onPress: retry}}
    />
  );
  const end = (
    <Text variant="caption" tone="neutral" center>
      {t('trips.retention', {days: RETENTION_DAYS})}
    </Text>
  );
  const more = error ? (
    failure(loadMore)
  ) : (
    <SkeletonList rows={1} height={160} />
  );

  return (
    <FlashList
      testID="trip-list"
      data={trips}
      keyExtractor={keyOf}
      renderItem={({item, index}) => (
        <TripRow
          trip={item}
          day={
            opensDay(trips, index, format)
              ? format.day(item.startAt, now)
              : undefined
          }
        />
      )}
      maintainVisibleContentPosition={SHOW_NEW_TRIPS}
      onEndReached={loadMore}
      onEndReachedThreshold={3}
      refreshControl={refreshControl}
      ListHeaderComponent={
        error && <View style={styles.note}>{failure(refresh)}</View>
      }
      ListFooterComponent={
        <View style={styles.note}>{hasMore ? more : end}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: space.lg, paddingBottom: space.lg},
});
