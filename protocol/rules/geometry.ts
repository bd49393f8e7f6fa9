export interface LatLon {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Great-circle distance. */
export function distanceM(from: LatLon, to: LatLon): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The direction in which to set off, in degrees clockwise from north: 0 up to 360. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const lonStep = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** Brings an angle into -180 up to 180. */
export const wrapDegrees = (degrees: number): number =>
  degrees - 360 * Math.round(degrees / 360);

/** The place at `share` (0 to 1) of a short way, which may cross the antimeridian. */
export const between = (from: LatLon, to: LatLon, share: number): LatLon => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * share),
});
