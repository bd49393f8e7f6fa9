import {wrapDegrees, type LatLon} from '@fobless/protocol';

const METRES_PER_DEGREE = 111_195;

/** The place so many metres north and east of another, over a town's distances. */
export const displaced = (
  {lat, lon}: LatLon,
  northM: number,
  eastM: number,
): LatLon => ({
  lat: lat + northM / METRES_PER_DEGREE,
  lon: wrapDegrees(
    lon + eastM / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  ),
});
