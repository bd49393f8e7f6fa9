import {reportTime, type Report, type ReportOf} from '@fobless/protocol';
import type {NewEvent} from '../events/storeEvents';
import type {NewPoint} from '../trips/points';
import {tripKey, type TripNews} from '../trips/storeTrips';
import type {Delivery, Sender} from './delivery';
import type {KeyUse} from './storeKeyUses';

/** A batch of reports, sorted by where each is stored. */
export class SortedReports {
  readonly events: NewEvent[] = [];
  readonly keyUses: KeyUse[] = [];
  readonly trips = new Map<string, TripNews>();
  readonly points: NewPoint[] = [];
  /** The trip that each unit's next point will most likely belong to. */
  readonly driving = new Map<Sender, TripNews>();

  constructor(batch: Delivery[]) {
    for (const delivery of batch) {
      for (const report of delivery.reports) {
        if (report.kind !== 'unreadable') {
          this.add(delivery, report);
        }
      }
    }
  }

  private add(delivery: Delivery, report: Report) {
    const {sender, vehicle, receivedAt} = delivery;
    const at = reportTime(report.at, vehicle.pairedAt, receivedAt);
    switch (report.kind) {
      case 'point':
        this.points.push({trip: this.tripOf(delivery, report, at), at, report});
        break;
      case 'trip_start':
      case 'trip_end':
        this.noteTrip(delivery, report, at);
        break;
      case 'key_used':
        this.keyUses.push({vehicleId: vehicle.id, keyId: report.keyId, at});
        break;
      case 'event': {
        const {type, lat, lon, value, seq} = report;
        const source = `${sender.epoch}/${seq}`;
        this.events.push({vehicle, source, type, at, lat, lon, value});
      }
    }
  }

  private tripOf(delivery: Delivery, point: ReportOf<'point'>, at: number) {
    const {sender, vehicle} = delivery;
    if (
      sender.trip?.startSeq === point.trip &&
      sender.trip.vehicleId === vehicle.id &&
      sender.trip.maxSpeedKmh >= point.maxSpeedKmh
    ) {
      return sender.trip;
    }
    const news = this.noteTrip(delivery, point, at);
    this.driving.set(sender, news);
    return news;
  }

  /** Any of a trip's reports can open it, in case its start was lost. */
  private noteTrip(
    {sender: {epoch}, vehicle}: Delivery,
    report: ReportOf<'trip_start' | 'point' | 'trip_end'>,
    at: number,
  ): TripNews {
    const startSeq = report.kind === 'trip_start' ? report.seq : report.trip;
    const name = {vehicleId: vehicle.id, epoch, startSeq};
    const news: TripNews = this.trips.get(tripKey(name)) ?? {
      ...name,
      id: 0,
      ownerId: vehicle.ownerId,
      startAt: new Date(at),
      endAt: null,
      distanceM: 0,
      maxSpeedKmh: 0,
    };
    this.trips.set(tripKey(name), news);
    if (report.kind !== 'trip_start') {
      news.distanceM = Math.max(news.distanceM, report.distanceM);
      news.maxSpeedKmh = Math.max(news.maxSpeedKmh, report.maxSpeedKmh);
    }
    if (report.kind === 'trip_end') {
      news.endAt = new Date(at);
    }
    return news;
  }
}
