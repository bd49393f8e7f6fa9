import {lazy, Suspense, useSyncExternalStore} from 'react';
import type {MapView} from '../../src/services/MapView';
import type {Observable} from '../standins/Observable';

// MapLibre is most of the preview's code, and no first screen should wait for it.
const TownMap = lazy(async () => ({
  default: (await import('./TownMap')).TownMap,
}));

/** The preview's map. While `tiles` is false it fails to draw streets. */
export function createMapView(tiles: Observable<boolean>): MapView {
  return function PreviewMap(props) {
    const loads = useSyncExternalStore(tiles.subscribe, tiles.get);
    return (
      <Suspense>
        <TownMap {...props} tiles={loads} />
      </Suspense>
    );
  };
}
