import type {
  EventFilter,
  InputOf,
  OutputOf,
  VehicleEvent,
} from '@fobless/protocol';
import {cloudApi, tagOf, type OfVehicle} from './cloudApi';
import {inSession} from './endpointOf';
import {byCursor, pageAt, type Cursor, type Page} from './paging';

const RECENT_EVENTS = 4;

export const eventApi = cloudApi.injectEndpoints({
  endpoints: build => ({
    events: build.infiniteQuery<
      Page<VehicleEvent>,
      OfVehicle & {filter: EventFilter},
      Cursor
    >({
      ...inSession(({queryArg, pageParam}, {api}) =>
        api.listEvents({...queryArg, ...pageAt(pageParam)}),
      ),
      infiniteQueryOptions: byCursor,
      providesTags: tagOf('events'),
    }),

    recentEvents: build.query<VehicleEvent[], OfVehicle>({
      ...inSession(async ({vehicleId}, {api}) => {
        const limit = RECENT_EVENTS;
        return (await api.listEvents({vehicleId, filter: 'all', limit})).items;
      }),
      providesTags: tagOf('events'),
    }),

    unread: build.query<OutputOf<'countUnread'>, OfVehicle>({
      ...inSession((input, {api}) => api.countUnread(input)),
      providesTags: tagOf('events'),
    }),

    markRead: build.mutation<unknown, InputOf<'markRead'>>({
      ...inSession((input, {api}) => api.markRead(input)),
      invalidatesTags: tagOf('events'),
    }),

    markAllRead: build.mutation<unknown, InputOf<'markAllRead'>>({
      ...inSession((input, {api}) => api.markAllRead(input)),
      invalidatesTags: tagOf('events'),
    }),
  }),
});

export const {
  useEventsInfiniteQuery,
  useRecentEventsQuery,
  useUnreadQuery,
  useMarkAllReadMutation,
} = eventApi;

/** A thunk and not a hook, so that a list's rows subscribe to nothing. */
export const markRead = ({vehicleId, id: eventId}: VehicleEvent) =>
  eventApi.endpoints.markRead.initiate({vehicleId, eventId}, {track: false});
