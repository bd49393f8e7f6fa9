import {
  bearingDeg,
  between,
  type LatLon,
  type TripPoint,
} from '@fobless/protocol';

/** A point, with how far into the playback it comes. */
export interface Moment extends TripPoint {
  atMs: number;
}

/** One or more moments. The first is at 0, and each comes later than the one before. */
export type Timeline = Moment[];

/** Nobody wants to watch a long halt, and a clock that was set right on the way may have jumped either way. */
const STEP_MS = {min: 500, max: 30_000};

export function timelineOf(points: TripPoint[]): Timeline {
  let atMs = 0;
  return points.map((point, index) => {
    const before = points[index - 1];
    if (before) {
      atMs += Math.min(STEP_MS.max, Math.max(STEP_MS.min, point.t - before.t));
    }
    return {...point, atMs};
  });
}

export const lengthMs = (timeline: Timeline): number => timeline.at(-1)!.atMs;

/** The last moment at or before `atMs`, by bisection. */
function indexBefore(timeline: Timeline, atMs: number): number {
  let [low, high] = [0, timeline.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (timeline[middle]!.atMs <= atMs) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

function legAt(timeline: Timeline, atMs: number) {
  const index = indexBefore(timeline, atMs);
  const from = timeline[index]!;
  const to = timeline[index + 1] ?? from;
  const share = to === from ? 0 : (atMs - from.atMs) / (to.atMs - from.atMs);
  return {from, to, share};
}

/** The nearest recorded point. Speeds and times are read from it, and never made up between two. */
export function momentAt(timeline: Timeline, atMs: number): Moment {
  const {from, to, share} = legAt(timeline, atMs);
  return share < 0.5 ? from : to;
}

/** Where the marker is. It has no heading while the car stands. */
export function placeAt(
  timeline: Timeline,
  atMs: number,
): {at: LatLon; heading: number | null} {
  const {from, to, share} = legAt(timeline, atMs);
  const stands = from.lat === to.lat && from.lon === to.lon;
  return {
    at: between(from, to, share),
    heading: stands ? null : bearingDeg(from, to),
  };
}
