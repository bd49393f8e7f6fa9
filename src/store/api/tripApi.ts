import type {Trip, TripPoint} from '@fobless/protocol';
import {cloudApi, tagOf, type OfVehicle} from './cloudApi';
import {inSession} from './endpointOf';
import {
  byCursor,
  LARGEST_PAGE,
  pageAt,
  readAllPages,
  type Cursor,
  type Page,
} from './paging';

type OfTrip = OfVehicle & {tripId: string};

const tripApi = cloudApi.injectEndpoints({
  endpoints: build => ({
    trips: build.infiniteQuery<Page<Trip>, OfVehicle, Cursor>({
      ...inSession(({queryArg, pageParam}, {api}) =>
        api.listTrips({...queryArg, ...pageAt(pageParam)}),
      ),
      infiniteQueryOptions: byCursor,
      providesTags: tagOf('trips'),
    }),

    allTrips: build.query<Trip[], OfVehicle>({
      ...inSession((input, {api}) =>
        readAllPages(cursor =>
          api.listTrips({...input, cursor, limit: LARGEST_PAGE}),
        ),
      ),
      keepUnusedDataFor: 0,
    }),

    trip: build.query<Trip, OfTrip>({
      ...inSession((input, {api}) => api.readTrip(input)),
      providesTags: tagOf('trips'),
    }),

    tripPoints: build.query<TripPoint[], OfTrip>({
      ...inSession((input, {api}) =>
        readAllPages(cursor => api.listTripPoints({...input, cursor})),
      ),
      providesTags: tagOf('trips'),
    }),
  }),
});

export const {
  useTripsInfiniteQuery,
  useLazyAllTripsQuery,
  useTripQuery,
  useTripPointsQuery,
} = tripApi;
