import {distanceM, type LatLon} from '@fobless/protocol';
import type {Step} from '../gps/Movement';
import {Durable} from '../storage/Durable';
import type {RuleContext} from './RuleContext';

/** Five seconds, less the jitter of a receiver that reports once a second. */
const POINT_GAP_MS = 4800;
/** A place last seen this long before the ignition may not be where the trip began. */
const START_AGE_MS = 60_000;

interface OpenTrip {
  trip: number;
  distanceM: number;
  maxSpeedKmh: number;
}

/** A trip runs from ignition on to ignition off. Every step counts towards its totals; one in five seconds is kept. */
export class TripRecorder {
  private readonly record;
  private open: OpenTrip | null;
  private startedAt = -Infinity;
  private lastPointAt: number | null = null;
  private unsaved: Step | null = null;
  /** After a restart, the totals reach only as far as the last saved point. */
  private resumeFrom: LatLon | null;

  constructor(private readonly unit: RuleContext) {
    this.record = new Durable<{
      open: OpenTrip | null;
      lastPoint: LatLon | null;
    }>(unit.flash, 'trip', {open: null, lastPoint: null});
    this.open = this.record.value.open;
    this.resumeFrom = this.record.value.lastPoint;
    if (this.resumeFrom) {
      this.lastPointAt = unit.clock.uptime() - POINT_GAP_MS;
    }
  }

  onIgnition(on: boolean): void {
    const now = this.unit.clock.uptime();
    if (on && !this.open) {
      this.startedAt = now;
      this.open = {
        trip: this.unit.report({kind: 'trip_start'}, now),
        distanceM: 0,
        maxSpeedKmh: 0,
      };
      this.record.update({open: this.open});
    } else if (!on && this.open) {
      this.savePoint(this.open);
      this.unit.report({kind: 'trip_end', ...totalsOf(this.open)}, now);
      this.abandon();
    }
  }

  /** Drops the trip in progress without a word. */
  abandon(): void {
    this.open = this.unsaved = this.lastPointAt = this.resumeFrom = null;
    this.record.update({open: null, lastPoint: null});
  }

  onStep(step: Step): void {
    const {lastPointAt, resumeFrom} = this;
    const outdated = resumeFrom
      ? step.metres === 0
      : step.at < this.startedAt - START_AGE_MS;
    if (!this.open || outdated) {
      return;
    }
    const metres = resumeFrom ? distanceM(resumeFrom, step) : step.metres;
    this.resumeFrom = null;
    this.open = {
      trip: this.open.trip,
      distanceM: this.open.distanceM + (lastPointAt === null ? 0 : metres),
      maxSpeedKmh: Math.max(this.open.maxSpeedKmh, step.speedKmh),
    };
    if (lastPointAt === null || step.at > lastPointAt) {
      this.unsaved = step;
      // Both ends of a halt are kept, or playback would glide through it.
      if (
        lastPointAt === null ||
        step.speedKmh === 0 ||
        step.at - lastPointAt >= POINT_GAP_MS
      ) {
        this.savePoint(this.open);
      }
    }
  }

  private savePoint(open: OpenTrip): void {
    if (this.unsaved) {
      const {lat, lon, speedKmh, at} = this.unsaved;
      const limitKmh = this.unit.config().speedLimitKmh;
      this.unsaved = null;
      this.lastPointAt = Math.max(at, this.startedAt);
      this.unit.report(
        {kind: 'point', ...totalsOf(open), lat, lon, speedKmh, limitKmh},
        this.lastPointAt,
      );
      this.record.update({open, lastPoint: {lat, lon}});
    }
  }
}

const totalsOf = (open: OpenTrip): OpenTrip => ({
  ...open,
  distanceM: Math.floor(open.distanceM),
});
