import type {Sighting} from '../../services/Radio';

export interface NearbyUnit extends Sighting {
  heardAt: number;
}

/** A unit advertises many times a second, and its row need not flicker with it. */
const REFRESH_MS = 1000;
const GONE_AFTER_MS = 10_000;

/** Units stay in the order they were found, so that no row moves under a finger. */
export function withSighting(
  units: NearbyUnit[],
  sighting: Sighting,
  now: number,
): NearbyUnit[] {
  const known = units.find(({serial}) => serial === sighting.serial);
  if (sighting.rssi >= 0 || (known && now - known.heardAt < REFRESH_MS)) {
    return units;
  }
  const heard = {...sighting, heardAt: now};
  return known
    ? units.map(unit => (unit === known ? heard : unit))
    : [...units, heard];
}

export const stillHeard = (units: NearbyUnit[], now: number): NearbyUnit[] =>
  units.filter(({heardAt}) => now - heardAt < GONE_AFTER_MS);
