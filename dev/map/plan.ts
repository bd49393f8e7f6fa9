import type {LatLon} from '@fobless/protocol';
import {displaced} from '../standins/displaced';

export const PARKING_PLACE: LatLon = {lat: 48, lon: 11};

/** Metres east and north of the parking place, on a plan where streets are straight. */
export type Spot = readonly [x: number, y: number];

/** The drawn land reaches this far from the parking place each way. */
export const EXTENT_M = 2400;

const TURN = 0.2;

/** Bends and turns the plan, so that the town looks grown and not ruled. */
export function place([x, y]: Spot): LatLon {
  const bentX = x + 34 * Math.sin(y / 210) + (x * y) / 9000;
  const bentY = y + 30 * Math.sin(x / 260);
  const east = bentX * Math.cos(TURN) - bentY * Math.sin(TURN);
  const north = bentX * Math.sin(TURN) + bentY * Math.cos(TURN);
  return displaced(PARKING_PLACE, north, east);
}

/** Spots about `stepM` apart, both ends included. */
export function straight(from: Spot, to: Spot, stepM = 15): Spot[] {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const steps = Math.max(1, Math.round(Math.hypot(dx, dy) / stepM));
  return Array.from({length: steps + 1}, (_, step) => [
    from[0] + (dx * step) / steps,
    from[1] + (dy * step) / steps,
  ]);
}

/** A line from west to east: how far north it lies at each x. */
type Course = (x: number) => number;

export const bypass: Course = x => 900 - Math.hypot(520, 0.8 * x);

export const river: Course = x => -285 + 55 * Math.sin(x / 190 + 1.9) + 0.1 * x;

export const follow = (
  course: Course,
  fromX: number,
  toX: number,
  stepM?: number,
): Spot[] => straight([fromX, 0], [toX, 0], stepM).map(([x]) => [x, course(x)]);

interface Plot {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const PARK: Plot = {west: 40, south: 0, east: 300, north: 250};

const isInside = ([x, y]: Spot, plot: Plot): boolean =>
  x > plot.west && x < plot.east && y > plot.south && y < plot.north;

export const outline = ({west, south, east, north}: Plot): Spot[] => [
  ...straight([west, south], [east, south], 40),
  ...straight([east, south], [east, north], 40).slice(1),
  ...straight([east, north], [west, north], 40).slice(1),
  ...straight([west, north], [west, south], 40).slice(1),
];

/** A closed, rounded shape. `wobble` is how far it strays from an ellipse. */
export const blob = (
  [x, y]: Spot,
  [halfWidth, halfHeight]: Spot,
  wobble: number,
): Spot[] =>
  Array.from({length: 49}, (_, step) => {
    const angle = ((step % 48) * Math.PI) / 24;
    const reach =
      1 + wobble * (Math.sin(3 * angle + x) + 0.5 * Math.sin(5 * angle + y));
    return [
      x + halfWidth * reach * Math.cos(angle),
      y + halfHeight * reach * Math.sin(angle),
    ];
  });

/** Where houses and side streets may be. */
export const isBuiltUp = ([x, y]: Spot): boolean =>
  Math.hypot(x / 960, (y + 90) / 760) < 1 &&
  Math.abs(y - river(x)) > 48 &&
  Math.abs(y - bypass(x)) > 42 &&
  !isInside([x, y], PARK);
