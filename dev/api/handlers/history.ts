import {isRoutine, reportTime} from '@fobless/protocol';
import {refuse, type Handlers} from '../backend';
import {tellOwner} from '../feeds';
import {vehiclesOf} from '../lookups';
import {pageInOrder, pageLatestFirst} from '../pages';
import {logEvent} from '../reports';
import {sampleHistory} from '../sampleHistory';
import type {TripRow, VehicleRow} from '../tables';

const MOST_UNREAD = 100;

const eventsOf = ({events, sample}: VehicleRow) =>
  sample ? [...sampleHistory(sample).events, ...events] : events;

const tripsOf = ({trips, sample}: VehicleRow) =>
  sample ? [...sampleHistory(sample).trips, ...trips] : trips;

const unreadOf = ({events}: VehicleRow) => events.filter(({read}) => !read);

const byId = <Row extends {id: string}>(rows: Row[], wanted: string) =>
  rows.find(({id}) => id === wanted) ?? refuse('not_found');

const withoutPoints = (trip: TripRow) => ({...trip, points: undefined});

export const historyHandlers = {
  listEvents: (_backend, {filter, ...paging}, {vehicle}) =>
    pageLatestFirst(
      eventsOf(vehicle).filter(
        ({type}) =>
          filter === 'all' || isRoutine(type) === (filter === 'routine'),
      ),
      event => event.at,
      paging,
    ),

  countUnread(_backend, _input, {vehicle}) {
    const unread = unreadOf(vehicle);
    return {
      count: Math.min(unread.length, MOST_UNREAD),
      latestSeq: unread.at(-1)?.seq ?? 0,
    };
  },

  markRead(backend, {eventId}, {vehicle}) {
    byId(eventsOf(vehicle), eventId).read = true;
    tellOwner(backend, vehicle, 'events');
    return {};
  },

  markAllRead(backend, {throughSeq}, {vehicle}) {
    for (const event of vehicle.events) {
      event.read ||= event.seq <= throughSeq;
    }
    tellOwner(backend, vehicle, 'events');
    return {};
  },

  listNewAlerts(backend, {after, limit}, {account}) {
    const alerts = vehiclesOf(backend, account.user.id)
      .flatMap(unreadOf)
      .filter(({seq}) => seq > after)
      .sort((a, b) => a.seq - b.seq);
    return {items: alerts.slice(0, limit), more: alerts.length > limit};
  },

  logSos(backend, {id, at, lat, lon}, {vehicle}) {
    return (
      vehicle.events.find(event => event.id === `sos-${id}`) ??
      logEvent(backend, vehicle, {
        id: `sos-${id}`,
        type: 'sos',
        at: reportTime(at, vehicle.facts.createdAt, backend.clock.now()),
        lat,
        lon,
        value: null,
      })
    );
  },

  listTrips(_backend, paging, {vehicle}) {
    const page = pageLatestFirst(
      tripsOf(vehicle),
      trip => trip.startAt,
      paging,
    );
    return {...page, items: page.items.map(withoutPoints)};
  },

  readTrip: (_backend, {tripId}, {vehicle}) =>
    withoutPoints(byId(tripsOf(vehicle), tripId)),

  listTripPoints(_backend, {tripId, ...paging}, {vehicle}) {
    const trip = byId(tripsOf(vehicle), tripId);
    const drawn =
      vehicle.sample && sampleHistory(vehicle.sample).pointsOf(trip);
    return pageInOrder(drawn ?? trip.points, paging);
  },
} satisfies Partial<Handlers>;
