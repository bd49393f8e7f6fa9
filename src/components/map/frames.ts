import {distanceM, wrapDegrees, type LatLon} from '@fobless/protocol';
import type {MapFrame} from '../../services/MapView';

export const STREET_ZOOM = 15.6;
/** Places closer than this share a view of the street, and not of one doorstep. */
const CLOSE_M = 150;

/** Lets longitudes run past ±180, so that a line across the antimeridian does not go round the world. */
export function unwrap(
  places: LatLon[],
  nearLon = places[0]?.lon ?? 0,
): LatLon[] {
  let previous = nearLon;
  return places.map(({lat, lon}) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return {lat, lon: previous};
  });
}

export const frameOn = ({lat, lon}: LatLon, zoom = STREET_ZOOM): MapFrame => ({
  center: {lat, lon},
  zoom,
});

/** The view that holds a way through one or more places. */
export function frameAround(places: LatLon[]): MapFrame {
  let [south, north, west, east] = [90, -90, Infinity, -Infinity];
  for (const {lat, lon} of unwrap(places)) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  const southWest = {lat: south, lon: wrapDegrees(west)};
  const northEast = {lat: north, lon: southWest.lon + (east - west)};
  return distanceM(southWest, northEast) < CLOSE_M
    ? frameOn({lat: (south + north) / 2, lon: wrapDegrees((west + east) / 2)})
    : {southWest, northEast};
}

/** South-west, then north-east. */
export const cornersOf = (frame: MapFrame): [LatLon, LatLon] =>
  'center' in frame
    ? [frame.center, frame.center]
    : [frame.southWest, frame.northEast];
