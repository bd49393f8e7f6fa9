import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {useEffect, useState} from 'react';
import type {MapView} from '../../../src/services/MapView';
import type {Network} from '../../../src/services/Network';
import {StreetMap} from './StreetMap';

export function createMapView(token: string, network: Network): MapView {
  let setUp: Promise<void> | undefined;

  return function MapboxView(props) {
    const [ready, setReady] = useState(false);
    // Mapbox is set up for the first map, so a launch with no screen never loads it.
    useEffect(() => {
      setUp ??= setAccessToken(token).then(() => setTelemetryEnabled(false));
      void setUp.then(() => setReady(true));
    }, []);
    return ready ? <StreetMap {...props} network={network} /> : null;
  };
}
