import {distanceM, type LatLon} from '@fobless/protocol';
import {cornersOf, frameAround, unwrap} from '../../../components/map/frames';
import type {LineLayer} from '../../../services/MapView';
import {redRuns} from './redRuns';
import type {Timeline} from './timeline';

/** The route keeps this many steps of detail from corner to corner: a phone's pixels, and some for zooming in. */
const RESOLUTION = 3000;

/** Keeps both ends, and each place that lies `stepM` or more from the last one kept. */
function thin(places: LatLon[], stepM: number): LatLon[] {
  const kept = places.slice(0, 1);
  for (const place of places.slice(1, -1)) {
    if (distanceM(kept.at(-1)!, place) >= stepM) {
      kept.push(place);
    }
  }
  return [...kept, ...places.slice(-1)];
}

/** A trip as a map draws it: its frame, its whole way and the red stretches on top. */
export function routeOf(timeline: Timeline) {
  const frame = frameAround(timeline);
  const [west, east] = cornersOf(frame);
  const stepM = distanceM(west, east) / RESOLUTION;
  const shape = (lines: LatLon[][]): LineLayer['shape'] => ({
    type: 'FeatureCollection',
    features: lines.map(line => ({
      type: 'Feature',
      properties: {},
      geometry: {
        type: 'LineString',
        coordinates: unwrap(thin(line, stepM), west.lon).map(({lat, lon}) => [
          lon,
          lat,
        ]),
      },
    })),
  });
  return {frame, whole: shape([timeline]), red: shape(redRuns(timeline))};
}

export type Route = ReturnType<typeof routeOf>;
