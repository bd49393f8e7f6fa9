import {distanceM, type LatLon} from '@fobless/protocol';
import type {GpsFix} from '../Hardware';

/** A fix and the uptime at which it came. */
export interface TimedFix extends GpsFix {
  at: number;
}

const TOP_SPEED_KMH = 320;
const WORST_HDOP = 10;
/** How far two honest fixes of one place may lie apart. */
const SCATTER_M = 45;
/** Between fixes further apart than this, the car may have done a brisk speed that neither shows. */
const SPEED_TRUST_MS = 3000;
const BRISK_KMH = 100;
const KMH_GAINED_PER_S = 3.6;
/** After so long a silence nearly anywhere is in reach, so one fix is not enough. */
const LOST_MS = 60_000;
/** So many agreeing fixes outvote a track from which they cannot be reached. */
const FIXES_TO_OVERRULE = 10;

/** Receivers without a solution send zeros. A true zero is a line a centimetre wide. */
const isSound = ({lat, lon, speedKmh, hdop}: GpsFix): boolean =>
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  lat !== 0 &&
  lon !== 0 &&
  (hdop ?? 0) <= WORST_HDOP &&
  (speedKmh === null || (speedKmh >= 0 && speedKmh <= TOP_SPEED_KMH));

/** `pace` stands in for speeds that the receiver does not give. */
function inReach(from: TimedFix, to: TimedFix, pace = TOP_SPEED_KMH): boolean {
  const ms = to.at - from.at;
  const likely =
    1.2 * Math.max(from.speedKmh ?? pace, to.speedKmh ?? pace) +
    (KMH_GAINED_PER_S * ms) / 1000;
  const kmh = Math.min(
    TOP_SPEED_KMH,
    Math.max(likely, ms < SPEED_TRUST_MS ? 0 : BRISK_KMH),
  );
  return distanceM(from, to) <= SCATTER_M + (kmh * ms) / 3600;
}

type Timed = LatLon & {at: number};

export const speedBetween = (from: Timed, to: Timed): number =>
  Math.min(
    TOP_SPEED_KMH,
    (distanceM(from, to) * 3600) / Math.max(1000, to.at - from.at),
  );

export interface Believed {
  fixes: TimedFix[];
  /** The track before these was wrong, so the way from it was never driven. */
  overruled: boolean;
}

const NONE: Believed = {fixes: [], overruled: false};

/** Lets through only the fixes that a car could have produced. */
export class FixFilter {
  /** Fixes that agree with each other and are not yet believed. */
  private doubted: TimedFix[] = [];
  private pace: number | undefined;

  constructor(private last: TimedFix | null) {}

  add(fix: TimedFix): Believed {
    if (!isSound(fix)) {
      return NONE;
    }
    const {last} = this;
    const previous = this.doubted.at(-1);
    const reachable = last === null || inReach(last, fix, this.pace);
    if (last && reachable && fix.at - last.at < LOST_MS) {
      return this.believe([fix], false);
    }
    this.doubted =
      previous && inReach(previous, fix) ? [...this.doubted, fix] : [fix];
    const [first = fix] = this.doubted;
    const overruled = last !== null && !inReach(last, first);
    const needed = overruled && !reachable ? FIXES_TO_OVERRULE : 2;
    return this.doubted.length >= needed
      ? this.believe(this.doubted, overruled)
      : NONE;
  }

  private believe(fixes: TimedFix[], overruled: boolean): Believed {
    const [before, last = null] = [this.last, ...fixes].slice(-2);
    this.pace = before && last ? speedBetween(before, last) : undefined;
    this.last = last;
    this.doubted = [];
    return {fixes, overruled};
  }
}
