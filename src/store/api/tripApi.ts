import type {Trip, TripPoint} from '@fobless/protocol';
import type {Cursor, Page} from './catchUp';
import {cloudApi, tagOf, type OfVehicle} from './cloudApi';
import {inSession} from './endpointOf';
import {LARGEST_PAGE, latestFirst, readAllPages} from './paging';

type OfTrip = OfVehicle & {tripId: string};

const tripApi = cloudApi.injectEndpoints({
  endpoints: build => ({
    trips: build.infiniteQuery<Page<Trip>, OfVehicle, Cursor>({
      ...latestFirst<OfVehicle, Trip>((api, input) => api.listTrips(input)),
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
