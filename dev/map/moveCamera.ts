import type {Map as MapLibre} from 'maplibre-gl';
import type {MapCamera} from '../../src/services/MapView';

const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};

export function moveCamera(map: MapLibre, camera: MapCamera): void {
  const {frame, padding, durationMs: duration} = camera;
  if ('southWest' in frame) {
    // MapLibre would add the padding of an earlier move to this one's.
    map.setPadding(NO_PADDING);
    const bounds = [frame.southWest, frame.northEast] as const;
    map.fitBounds([...bounds], {padding, duration, linear: true});
  } else {
    // Following a car is a chain of moves, which an even pace joins up.
    map.easeTo({...frame, padding, duration, easing: share => share});
  }
}
