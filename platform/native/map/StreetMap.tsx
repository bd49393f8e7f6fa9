import {useEffect, useEffectEvent, useState} from 'react';
import type {MapViewProps} from '../../../src/services/MapView';
import type {Network} from '../../../src/services/Network';
import {darkTheme, lightTheme} from '../../../src/theme/palette';
import {MapCanvas} from './MapCanvas';

const streetsStyle = (dark: boolean) =>
  `mapbox://styles/mapbox/${dark ? 'dark-v11' : 'streets-v12'}`;

const plainStyle = (dark: boolean) =>
  JSON.stringify({
    version: 8,
    sources: {},
    layers: [
      {
        id: 'ground',
        type: 'background',
        paint: {
          'background-color': (dark ? darkTheme : lightTheme).colors.sunken,
        },
      },
    ],
  });

/** `patchy` has the style and lacks tiles. `plain` lacks even the style. */
type Streets = 'loading' | 'drawn' | 'patchy' | 'plain';
type Steps = Partial<Record<Streets, Streets>>;

const ON_STYLE: Steps = {loading: 'drawn'};
const ON_ERROR: Steps = {loading: 'plain', drawn: 'patchy'};
const ON_RECONNECT: Steps = {plain: 'loading', patchy: 'drawn'};

const after = (steps: Steps) => (streets: Streets) => steps[streets] ?? streets;

/** Mapbox draws no line without a style, so a plain one stands in when the streets' cannot be had. */
export function StreetMap({
  dark,
  onTiles,
  network,
  ...content
}: MapViewProps & {network: Network}) {
  const [streets, setStreets] = useState<Streets>('loading');

  useEffect(
    () =>
      network.onChange(
        connected => connected && setStreets(after(ON_RECONNECT)),
      ),
    [network],
  );

  const report = useEffectEvent((drawn: boolean) => onTiles?.(drawn));
  useEffect(() => {
    if (streets !== 'loading') {
      report(streets === 'drawn');
    }
  }, [streets]);

  return streets === 'plain' ? (
    <MapCanvas key="plain" {...content} styleJSON={plainStyle(dark)} />
  ) : (
    <MapCanvas
      key="streets"
      {...content}
      styleURL={streetsStyle(dark)}
      onDidFinishLoadingStyle={() => setStreets(after(ON_STYLE))}
      onMapLoadingError={() => setStreets(after(ON_ERROR))}
    />
  );
}
