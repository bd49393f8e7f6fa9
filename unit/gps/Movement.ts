import {bearingDeg, distanceM, type LatLon} from '@fobless/protocol';
import {speedBetween, type TimedFix} from './FixFilter';
import {MOVING_KMH, Standstill} from './Standstill';

export interface Position extends LatLon {
  speedKmh: number;
  heading: number;
  /** The uptime of the last fix that bore it out. */
  at: number;
}

/** A position that the car moved to, `metres` from the one before. */
export interface Step extends Position {
  metres: number;
}

/** Shorter steps say more about the receiver's noise than about the heading. */
const HEADING_STEP_M = 2;
/** Where the receiver gives no speed, it is measured over at least this long. */
const SPEED_SPAN_MS = 3000;

/** Where the car is. A standing car stays put, however its fixes wander. */
export class Movement {
  private standstill: Standstill | null;
  private trail: Position[] = [];

  constructor(public position: Position | null) {
    this.standstill = position && new Standstill(position);
  }

  /** Gives the steps that this fix proves. The first after a halt is the halt's own place. */
  add(fix: TimedFix, driven: boolean): Step[] {
    const {position, standstill} = this;
    if (!position) {
      const first = this.stepTo({...fix, speedKmh: driven ? fix.speedKmh : 0});
      return this.standstill ? [] : [first];
    }
    if (!standstill) {
      return [this.stepTo(fix)];
    }
    const departure = standstill.add(fix, driven);
    if (departure.length === 0 && standstill.strays.length === 0) {
      this.position = {...position, at: fix.at};
    }
    return this.setOff(departure);
  }

  /** The ignition went off. No later fix will bear out a last stretch that had no speeds, so it is believed. */
  park(): Step[] {
    const steps = this.setOff(
      this.standstill?.strays.filter(fix => fix.speedKmh === null) ?? [],
    );
    if (this.position) {
      this.position = {...this.position, speedKmh: 0};
      this.standstill ??= new Standstill(this.position);
    }
    return steps;
  }

  private setOff([first, ...later]: TimedFix[]): Step[] {
    if (!this.position || !first) {
      return [];
    }
    const halt = {...this.position, metres: 0};
    // The car has already crossed the drift's radius, at no known time: its speed is measured from here on.
    const end = later.at(-1);
    this.trail = [];
    const speedKmh =
      first.speedKmh ??
      (end ? speedBetween(first, end) : speedBetween(halt, first));
    return [
      halt,
      ...[{...first, speedKmh}, ...later].map(fix => this.stepTo(fix)),
    ];
  }

  private stepTo(fix: TimedFix): Step {
    const from = this.position;
    const metres = from ? distanceM(from, fix) : 0;
    const heading =
      from && metres >= HEADING_STEP_M
        ? Math.round(bearingDeg(from, fix)) % 360
        : (from?.heading ?? 0);
    const speed = fix.speedKmh ?? this.measureSpeed(fix);
    const speedKmh = speed < MOVING_KMH ? 0 : Math.round(speed * 10) / 10;
    this.position = {lat: fix.lat, lon: fix.lon, at: fix.at, speedKmh, heading};
    this.standstill = speedKmh === 0 ? new Standstill(fix) : null;
    this.trail = [...this.trail.slice(-30), this.position];
    return {...this.position, metres};
  }

  private measureSpeed(fix: TimedFix): number {
    const from =
      this.trail.findLast(({at}) => fix.at - at >= SPEED_SPAN_MS) ??
      this.trail[0];
    return from ? speedBetween(from, fix) : 0;
  }
}
