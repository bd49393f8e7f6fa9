import type {Feature, FeatureCollection, Geometry} from 'geojson';
import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {mersenne} from 'pure-rand/generator/mersenne';
import {drawBuildings} from './buildings';
import {
  blob,
  EXTENT_M,
  follow,
  outline,
  PARK,
  place,
  river,
  straight,
  type Spot,
} from './plan';
import {bridgeOf, drawRoads} from './roads';

const FIELD_M = 300;

function position(spot: Spot): number[] {
  const {lon, lat} = place(spot);
  return [lon, lat];
}

const feature = (geometry: Geometry, properties: object): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

const area = (layer: string, ring: Spot[]) =>
  feature({type: 'Polygon', coordinates: [ring.map(position)]}, {layer});

const line = (spots: Spot[], properties: object) =>
  feature({type: 'LineString', coordinates: spots.map(position)}, properties);

const label = (name: string, spot: Spot) =>
  feature({type: 'Point', coordinates: position(spot)}, {layer: 'place', name});

const alongRiver = (halfWidth: number): Spot[] => {
  const north = follow(
    x => river(x) + halfWidth + 4 * Math.sin(x / 70),
    -EXTENT_M,
    EXTENT_M,
  );
  const south = follow(x => river(x) - halfWidth, EXTENT_M, -EXTENT_M);
  return [...north, ...south, north[0]!];
};

function drawFields(random: () => number): Spot[][] {
  const edges = straight([-EXTENT_M, 0], [EXTENT_M - FIELD_M, 0], FIELD_M);
  return edges
    .flatMap(([west]) => edges.map(([south]) => ({west, south})))
    .filter(() => random() < 0.6)
    .map(({west, south}) =>
      outline({
        west,
        south,
        east: west + FIELD_M - 12,
        north: south + FIELD_M * (0.55 + random() * 0.4),
      }),
    );
}

/** The same town every time. Each feature's `layer` says how it is drawn. */
export function drawTown(): FeatureCollection {
  const generator = mersenne(11);
  const random = () => uniformFloat64(generator);
  const roads = drawRoads(random);
  return {
    type: 'FeatureCollection',
    features: [
      area(
        'land',
        outline({
          west: -EXTENT_M,
          south: -EXTENT_M,
          east: EXTENT_M,
          north: EXTENT_M,
        }),
      ),
      ...drawFields(random).map(ring => area('field', ring)),
      area('wood', blob([-1250, 750], [460, 330], 0.14)),
      area('wood', blob([1150, 900], [380, 420], 0.16)),
      area('wood', blob([350, -1350], [620, 300], 0.12)),
      area('town', blob([0, -90], [1000, 800], 0.03)),
      area('park', outline(PARK)),
      area('park', alongRiver(46)),
      area('wood', blob([128, 160], [30, 26], 0.12)),
      area('wood', blob([265, 215], [22, 22], 0.12)),
      area('water', blob([188, 112], [48, 32], 0.12)),
      area('water', alongRiver(22)),
      line(follow(river, -EXTENT_M, EXTENT_M), {
        layer: 'river',
        name: 'Mill River',
      }),
      ...drawBuildings(roads, random).map(ring => area('building', ring)),
      ...roads.map(({spots, ...road}) => line(spots, {layer: 'road', ...road})),
      ...roads
        .map(road => ({kind: road.kind, spots: bridgeOf(road)}))
        .filter(({spots}) => spots.length > 1)
        .map(({kind, spots}) => line(spots, {layer: 'bridge', kind})),
      label('Linden Park', [175, 180]),
      label('Old Town', [-190, 65]),
      label('Southbank', [-60, -590]),
      label('Hillside', [100, 525]),
    ],
  };
}
