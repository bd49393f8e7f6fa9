import {between, distanceM, type LatLon} from '@fobless/protocol';
import type {TimedFix} from './FixFilter';

export const MOVING_KMH = 3;
/** Fixes within this of a parked car are drift. */
const DRIFT_M = 50;
/** The centre is the mean of the first fixes only, so that a slow tow cannot drag it along. */
const FIXES_IN_CENTRE = 30;
const STRAYS_TO_LEAVE = 3;
const PROGRESS_M = 40;
const PULL_AWAY_M = 10;
const STAYED_AWAY_MS = 10_000;
/** A standing receiver reports a few km/h now and then, but not this, and not twice running. */
const SURELY_MOVING_KMH = 8;
const FIXES_IN_LINE = 6;

const reportsMoving = (fix?: TimedFix) => (fix?.speedKmh ?? 0) >= MOVING_KMH;

/** Drift doubles back on itself, and a jump is one step. A car pulling away does neither. */
function leadsAway(fixes: TimedFix[]): boolean {
  const steps = fixes
    .slice(1)
    .map((fix, index) => distanceM(fixes[index]!, fix));
  const path = steps.reduce((sum, step) => sum + step, 0);
  return (
    fixes.length === FIXES_IN_LINE &&
    Math.max(...steps) <= path / 2 &&
    distanceM(fixes[0]!, fixes.at(-1)!) >= Math.max(PULL_AWAY_M, 0.9 * path)
  );
}

/** Tells a standing car's drift and jumps from its setting off. */
export class Standstill {
  /** The unbroken run of fixes beyond the drift. */
  strays: TimedFix[] = [];
  private recent: TimedFix[] = [];
  private averaged = 1;

  constructor(private centre: LatLon) {}

  /** Gives the fixes that show the car to have left, or none while it may still stand. */
  add(fix: TimedFix, driven: boolean): TimedFix[] {
    const stray = distanceM(this.centre, fix) > DRIFT_M;
    this.strays = stray ? [...this.strays, fix] : [];
    this.recent = [...this.recent.slice(1 - FIXES_IN_LINE), fix];
    if (driven && fix.speedKmh === null && leadsAway(this.recent)) {
      return this.recent;
    }
    if ((driven && this.pullsAway(fix)) || this.isCarriedOff(fix)) {
      return stray ? this.strays : [fix];
    }
    if (!stray && !reportsMoving(fix) && this.averaged < FIXES_IN_CENTRE) {
      this.averaged += 1;
      this.centre = between(this.centre, fix, 1 / this.averaged);
    }
    return [];
  }

  private pullsAway(fix: TimedFix): boolean {
    return (
      (fix.speedKmh ?? 0) >= SURELY_MOVING_KMH ||
      (reportsMoving(fix) && reportsMoving(this.recent.at(-2)))
    );
  }

  private isCarriedOff(fix: TimedFix): boolean {
    const [first = fix] = this.strays;
    return (
      this.strays.length >= STRAYS_TO_LEAVE &&
      (reportsMoving(fix) ||
        (fix.speedKmh === null &&
          distanceM(this.centre, fix) - distanceM(this.centre, first) >=
            PROGRESS_M) ||
        fix.at - first.at >= STAYED_AWAY_MS)
    );
  }
}
