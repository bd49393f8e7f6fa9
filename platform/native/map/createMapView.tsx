import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {Suspense, use} from 'react';
import type {MapView, MapViewProps} from '../../../src/services/MapView';
import type {Network} from '../../../src/services/Network';
import {StreetMap} from './StreetMap';

export function createMapView(token: string, network: Network): MapView {
  let setUp: Promise<void> | undefined;

  // Mapbox is set up for the first map, so a launch with no screen never loads it.
  function ReadyMap(props: MapViewProps) {
    setUp ??= setAccessToken(token).then(() => setTelemetryEnabled(false));
    use(setUp);
    return <StreetMap {...props} network={network} />;
  }

  return props => (
    <Suspense>
      <ReadyMap {...props} />
    </Suspense>
  );
}
