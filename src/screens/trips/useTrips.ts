import {useMemo} from 'react';
import {useTripsInfiniteQuery} from '../../store/api/tripApi';

/** The pages read so far, as one list. `trips` is undefined until the first arrives. */
export function useTrips(vehicleId: string) {
  const {currentData, error, hasNextPage, isFetching, fetchNextPage, refetch} =
    useTripsInfiniteQuery({vehicleId});
  const trips = useMemo(
    () => currentData?.pages.flatMap(page => page.items),
    [currentData],
  );
  return {
    trips,
    error,
    hasMore: hasNextPage,
    loadMore: () => hasNextPage && !isFetching && fetchNextPage(),
    refresh: refetch,
  };
}
