import {between, distanceM, type LatLon} from '@fobless/protocol';
import type {TimedFix} from './FixFilter';

export const MOVING_KMH = 3;
/** Fixes within this of a standing car are drift. */
const DRIFT_M = 50;
/** The centre is the mean of the first fixes only, so that a slow tow cannot drag it along. */
const FIXES_IN_CENTRE = 30;
const PROGRESS_M = 20;
const STAYED_AWAY_MS = 10_000;

const reportsMoving = (fix: TimedFix) => (fix.speedKmh ?? 0) >= MOVING_KMH;

/** Tells a standing car's drift and jumps from its setting off. */
export class Standstill {
  /** The unbroken run of fixes beyond the drift. */
  strays: TimedFix[] = [];
  private averaged = 1;

  constructor(private centre: LatLon) {}

  /** Gives the fixes that show the car to have left, or none while it may still stand. */
  add(fix: TimedFix, driven: boolean): TimedFix[] {
    const stray = distanceM(this.centre, fix) > DRIFT_M;
    this.strays = stray ? [...this.strays, fix] : [];
    if (driven && reportsMoving(fix)) {
      return stray ? this.strays : [fix];
    }
    if (!stray && !reportsMoving(fix) && this.averaged < FIXES_IN_CENTRE) {
      this.averaged += 1;
      this.centre = between(this.centre, fix, 1 / this.averaged);
    }
    const [first] = this.strays;
    const left =
      first &&
      this.strays.length >= (driven && fix.speedKmh === null ? 2 : 3) &&
      (reportsMoving(fix) ||
        distanceM(this.centre, fix) - distanceM(this.centre, first) >=
          PROGRESS_M ||
        fix.at - first.at >= STAYED_AWAY_MS);
    return left ? this.strays : [];
  }
}
