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

  constructor(private readonly unit: RuleContext) {
    this.record = new Durable<{open: OpenTrip | null}>(unit.flash, 'trip', {
      open: null,
    });
    this.open = this.record.value.open;
    if (this.open) {
      // Resumed after a restart: the way from the last saved place still counts.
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
    this.open = this.unsaved = this.lastPointAt = null;
    this.record.update({open: null});
  }

  onStep(step: Step): void {
    if (!this.open || step.at < this.startedAt - START_AGE_MS) {
      return;
    }
    const {lastPointAt} = this;
    this.open = {
      trip: this.open.trip,
      distanceM: this.open.distanceM + (lastPointAt === null ? 0 : step.metres),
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
      this.record.update({open});
    }
  }
}

const totalsOf = (open: OpenTrip): OpenTrip => ({
  ...open,
  distanceM: Math.round(open.distanceM),
});
