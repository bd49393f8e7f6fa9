import type {
  EventFilter,
  InputOf,
  OutputOf,
  VehicleEvent,
} from '@fobless/protocol';
import {original} from '@reduxjs/toolkit';
import type {Cursor, Page} from './catchUp';
import {
  cloudApi,
  fetchesSettled,
  tagOf,
  type CloudThunk,
  type OfVehicle,
} from './cloudApi';
import {inSession} from './endpointOf';
import {latestFirst} from './paging';

export const FILTERS: EventFilter[] = ['alerts', 'routine', 'all'];
/** The server stops counting unread events here. */
export const MOST_COUNTED = 100;
const RECENT_EVENTS = 4;

type Feed = OfVehicle & {filter: EventFilter};

export const eventApi = cloudApi.injectEndpoints({
  endpoints: build => ({
    events: build.infiniteQuery<Page<VehicleEvent>, Feed, Cursor>({
      ...latestFirst<Feed, VehicleEvent>((api, input) => api.listEvents(input)),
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
  }),
});

export const {useEventsInfiniteQuery, useRecentEventsQuery, useUnreadQuery} =
  eventApi;

/** Changes the matching rows in each of a vehicle's feeds, and gives the ids of those that changed. */
const setRead =
  (
    vehicleId: string,
    matches: (event: VehicleEvent) => boolean,
    read: boolean,
  ): CloudThunk<Set<string>> =>
  dispatch => {
    const changed = new Set<string>();
    for (const filter of FILTERS) {
      dispatch(
        eventApi.util.updateQueryData(
          'events',
          {vehicleId, filter},
          ({pages}) => {
            for (const {items} of pages) {
              // Searching the draft itself would make a proxy of every row.
              original(items)?.forEach((event, index) => {
                if (event.read !== read && matches(event)) {
                  changed.add(event.id);
                  items[index] = {...event, read};
                }
              });
            }
          },
        ),
      );
    }
    return changed;
  };

interface Mark extends OfVehicle {
  matches(event: VehicleEvent): boolean;
  countAfter(count: number): number;
}

/** Shows a mark at once, and takes it back unless the server accepts it. */
const showMark =
  (
    {vehicleId, matches, countAfter}: Mark,
    accepted: Promise<unknown>,
  ): CloudThunk =>
  async dispatch => {
    const marked = dispatch(setRead(vehicleId, matches, true));
    const recount = dispatch(
      eventApi.util.updateQueryData('unread', {vehicleId}, unread => {
        unread.count = countAfter(unread.count);
      }),
    );
    try {
      await accepted;
    } catch {
      dispatch(setRead(vehicleId, ({id}) => marked.has(id), false));
      recount.undo();
      return;
    }
    // A fetch that began before the mark puts the unmarked rows back.
    await dispatch(fetchesSettled());
    dispatch(setRead(vehicleId, matches, true));
  };

export const readMarkApi = cloudApi.injectEndpoints({
  endpoints: build => ({
    markRead: build.mutation<unknown, InputOf<'markRead'>>({
      ...inSession((input, {api}) => api.markRead(input)),
      onQueryStarted({vehicleId, eventId}, {dispatch, queryFulfilled}) {
        const mark: Mark = {
          vehicleId,
          matches: ({id}) => id === eventId,
          countAfter: count =>
            count < MOST_COUNTED ? Math.max(0, count - 1) : count,
        };
        return dispatch(showMark(mark, queryFulfilled));
      },
      invalidatesTags: tagOf('events'),
    }),

    markAllRead: build.mutation<unknown, InputOf<'markAllRead'>>({
      ...inSession((input, {api}) => api.markAllRead(input)),
      onQueryStarted({vehicleId, throughSeq}, {dispatch, queryFulfilled}) {
        const mark: Mark = {
          vehicleId,
          matches: ({seq}) => seq <= throughSeq,
          countAfter: () => 0,
        };
        return dispatch(showMark(mark, queryFulfilled));
      },
      invalidatesTags: tagOf('events'),
    }),
  }),
});

export const {useMarkAllReadMutation} = readMarkApi;

/** A thunk and not a hook, so that a list's rows subscribe to nothing. */
export const markRead = ({vehicleId, id: eventId}: VehicleEvent) =>
  readMarkApi.endpoints.markRead.initiate({vehicleId, eventId}, {track: false});
