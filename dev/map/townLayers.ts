import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import {GRID_IMAGE} from './grid';
import {ROAD_WIDTH_M, type RoadKind} from './roads';

const LIGHT = {
  land: '#EEF1EC',
  field: '#E6ECDD',
  town: '#EEF0F4',
  park: '#D3E9CF',
  wood: '#BFDDBC',
  water: '#AFD2F2',
  building: '#DDE1E9',
  path: '#F7FAF3',
  road: '#FFFFFF',
  casing: '#D0D6E0',
  bypass: '#FCE3A6',
  bypassCasing: '#E5C06E',
  bridge: '#9AA6B8',
  text: '#566379',
  waterText: '#2F5F96',
};

const DARK: typeof LIGHT = {
  land: '#0F1A26',
  field: '#11202A',
  town: '#121C2E',
  park: '#13302F',
  wood: '#163B35',
  water: '#14345A',
  building: '#1C2840',
  path: '#25474A',
  road: '#2E3D59',
  casing: '#0D1524',
  bypass: '#53607A',
  bypassCasing: '#0D1524',
  bridge: '#66758F',
  text: '#9BAAC0',
  waterText: '#8DB6E8',
};

export const TOWN_SOURCE = 'town';

const AREAS = [
  'land',
  'field',
  'town',
  'park',
  'wood',
  'water',
  'building',
] as const;
const DRIVEN: RoadKind[] = ['lane', 'street', 'main', 'bypass'];
const PIXELS_PER_METRE_AT_ZOOM_19 = 10;

/** True to scale when close, and wide enough to see when far. */
const width = (kind: RoadKind, extraPx: number): ExpressionSpecification => [
  'interpolate',
  ['exponential', 2],
  ['zoom'],
  12,
  ROAD_WIDTH_M[kind] / 6 + extraPx,
  19,
  ROAD_WIDTH_M[kind] * PIXELS_PER_METRE_AT_ZOOM_19 + extraPx,
];

const where = (property: string, value: string): ExpressionSpecification => [
  '==',
  ['get', property],
  value,
];

const stroke = (
  layer: string,
  kind: RoadKind,
  color: string,
  extraPx: number,
): LayerSpecification => ({
  id: `${layer}-${kind}-${extraPx}`,
  type: 'line',
  source: TOWN_SOURCE,
  filter: ['all', where('layer', layer), where('kind', kind)],
  layout: {
    'line-join': 'round',
    'line-cap': layer === 'bridge' ? 'butt' : 'round',
  },
  paint: {'line-color': color, 'line-width': width(kind, extraPx)},
});

/** The town from the ground up. With no tiles, only the ground is left. */
export function townLayers(
  dark: boolean,
  tiles: boolean,
): LayerSpecification[] {
  const colors = dark ? DARK : LIGHT;
  const ground: LayerSpecification[] = [
    {
      id: 'ground',
      type: 'background',
      paint: {'background-color': colors.town},
    },
    {id: 'grid', type: 'background', paint: {'background-pattern': GRID_IMAGE}},
  ];
  if (!tiles) {
    return ground;
  }

  // The style names no glyph server, so MapLibre draws text with a local font.
  const names = (
    layer: string,
    color: string,
    layout: SymbolLayerSpecification['layout'],
  ): LayerSpecification => ({
    id: `${layer}-names`,
    type: 'symbol',
    source: TOWN_SOURCE,
    minzoom: layer === 'road' ? 14.4 : 12.5,
    filter: where('layer', layer),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['sans-serif'],
      'text-size': 11,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': layer === 'river' ? colors.water : colors.town,
      'text-halo-width': 1,
    },
  });

  return [
    ...ground,
    ...AREAS.map((area): LayerSpecification => ({
      id: area,
      type: 'fill',
      source: TOWN_SOURCE,
      filter: where('layer', area),
      paint: {'fill-color': colors[area]},
    })),
    stroke('road', 'path', colors.path, 0.5),
    ...DRIVEN.map(kind => stroke('bridge', kind, colors.bridge, 5)),
    ...DRIVEN.map(kind =>
      stroke(
        'road',
        kind,
        kind === 'bypass' ? colors.bypassCasing : colors.casing,
        2,
      ),
    ),
    ...DRIVEN.map(kind =>
      stroke('road', kind, kind === 'bypass' ? colors.bypass : colors.road, 0),
    ),
    names('road', colors.text, {'symbol-placement': 'line'}),
    names('river', colors.waterText, {'symbol-placement': 'line'}),
    names('place', colors.text, {
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
      'text-size': 10,
    }),
  ];
}
