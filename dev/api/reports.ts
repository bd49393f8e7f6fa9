import {
  isUrgent,
  raisesAlert,
  reportTime,
  type LatLon,
  type Report,
  type ReportOf,
  type VehicleEvent,
} from '@fobless/protocol';
import type {Backend} from './backend';
import {tellOwner} from './feeds';
import {accountById} from './lookups';
import type {TripRow, VehicleRow} from './tables';

export function logEvent(
  backend: Backend,
  vehicle: VehicleRow,
  facts: Omit<VehicleEvent, 'vehicleId' | 'seq' | 'read'>,
): VehicleEvent {
  const {id: vehicleId, ownerId, nickname, alerts} = vehicle.facts;
  const owner = accountById(backend, ownerId);
  const alerting = raisesAlert(facts.type, alerts);
  owner.eventSeq += 1;
  const event = {...facts, vehicleId, seq: owner.eventSeq, read: !alerting};
  vehicle.events.push(event);
  if (alerting && isUrgent(event.type)) {
    const kind = event.type === 'sos' ? 'SOS' : event.type;
    backend.mail({
      to: owner.user.email,
      subject: `${nickname}: ${kind} alert`,
      text: `Open Fobless to see where ${nickname} is.`,
    });
  }
  tellOwner(backend, vehicle, 'events');
  return event;
}

/** The server looks up a town; a page has no room for its data. */
const addressOf = (place: LatLon | undefined) =>
  place ? `${place.lat.toFixed(4)}, ${place.lon.toFixed(4)}` : null;

function tripFor(vehicle: VehicleRow, id: string, startAt: number): TripRow {
  let trip = vehicle.trips.findLast(known => known.id === id);
  if (!trip) {
    trip = {
      id,
      vehicleId: vehicle.facts.id,
      startAt,
      endAt: null,
      distanceKm: 0,
      maxSpeedKmh: 0,
      startAddress: null,
      endAddress: null,
      points: [],
    };
    vehicle.trips.push(trip);
  }
  return trip;
}

function extendTrip(
  trip: TripRow,
  report: ReportOf<'point' | 'trip_end'>,
  at: number,
): void {
  trip.distanceKm = report.distanceM / 1000;
  trip.maxSpeedKmh = report.maxSpeedKmh;
  if (report.kind === 'point') {
    const {lat, lon, speedKmh, limitKmh} = report;
    trip.points.push({t: at, lat, lon, speedKmh, limitKmh});
    trip.startAddress ??= addressOf(report);
  } else {
    trip.endAt = Math.max(at, trip.startAt);
    trip.endAddress = addressOf(trip.points.at(-1));
  }
}

export function storeReport(
  backend: Backend,
  vehicle: VehicleRow,
  epoch: number,
  report: Report,
): void {
  const at = reportTime(
    report.at,
    vehicle.facts.createdAt,
    backend.clock.now(),
  );
  switch (report.kind) {
    case 'event': {
      const {type, lat, lon, value} = report;
      const id = `${epoch}-${report.seq}`;
      logEvent(backend, vehicle, {id, type, at, lat, lon, value});
      return;
    }
    case 'key_used':
      for (const key of vehicle.keys) {
        if (key.keyId === report.keyId) {
          key.lastUsedAt = Math.max(key.lastUsedAt ?? 0, at);
        }
      }
      return tellOwner(backend, vehicle, 'keys');
    case 'trip_start':
      tripFor(vehicle, `${epoch}-${report.seq}`, at);
      return tellOwner(backend, vehicle, 'trips');
    default: {
      const trip = tripFor(vehicle, `${epoch}-${report.trip}`, at);
      extendTrip(trip, report, at);
      if (report.kind === 'trip_end' || trip.points.length === 1) {
        tellOwner(backend, vehicle, 'trips');
      }
    }
  }
}
