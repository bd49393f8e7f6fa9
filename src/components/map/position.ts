import {
  STALE_AFTER_MS,
  type LatLon,
  type VehicleState,
} from '@fobless/protocol';

export type CarPosition = NonNullable<VehicleState['position']>;

/** A standing car's GPS reads up to about this speed. */
const DRIFT_KMH = 3;
const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Goes by the last fix: a car in a garage is in contact, and still does not know where it is. */
export const isStale = ({fixAt}: Pick<CarPosition, 'fixAt'>, now: number) =>
  now - fixAt > STALE_AFTER_MS;

/** Null for a parked car, since GPS knows the way a car moves and not the way it faces. */
export function headingOf(
  state: Pick<VehicleState, 'ignitionOn' | 'position'> | null,
): number | null {
  return state?.position &&
    (state.ignitionOn || state.position.speedKmh > DRIFT_KMH)
    ? state.position.heading
    : null;
}

export const compassPoint = (degrees: number) =>
  COMPASS[Math.round(degrees / 45)] ?? 'n';

/** With decimal points in every language: the form that map apps and emergency services take. */
export const coordinatesText = ({lat, lon}: LatLon): string =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
