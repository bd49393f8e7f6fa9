import type {LayerSpecification, StyleSpecification} from 'maplibre-gl';
import type {LineLayer} from '../../src/services/MapView';
import {drawTown} from './town';
import {TOWN_SOURCE, townLayers} from './townLayers';

// As an address, the town goes straight to MapLibre's worker and is not compared on each change of style.
const townUrl = URL.createObjectURL(new Blob([JSON.stringify(drawTown())]));

const lineLayer = ({id, color, width}: LineLayer): LayerSpecification => ({
  id,
  type: 'line',
  source: id,
  layout: {'line-join': 'round', 'line-cap': 'round'},
  paint: {'line-color': color, 'line-width': width},
});

/** The town with the app's lines on top. */
export const mapStyle = (
  dark: boolean,
  tiles: boolean,
  lines: LineLayer[],
): StyleSpecification => ({
  version: 8,
  sources: {
    [TOWN_SOURCE]: {type: 'geojson', data: townUrl},
    ...Object.fromEntries(
      // Any tolerance would drop a short red stretch from a long trip.
      lines.map(({id, shape}) => [
        id,
        {type: 'geojson', data: shape, tolerance: 0} as const,
      ]),
    ),
  },
  layers: [...townLayers(dark, tiles), ...lines.map(lineLayer)],
});
