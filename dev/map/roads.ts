import {
  blob,
  bypass,
  EXTENT_M,
  follow,
  isBuiltUp,
  river,
  straight,
  type Spot,
} from './plan';

export const ROAD_WIDTH_M = {path: 2, lane: 6, street: 9, main: 13, bypass: 19};
export type RoadKind = keyof typeof ROAD_WIDTH_M;

export interface Road {
  kind: RoadKind;
  name: string;
  spots: Spot[];
}

type PlanLine = [offset: number, kind: RoadKind, name: string];

const NORTH_SOUTH: PlanLine[] = [
  [-850, 'lane', 'Hedge Lane'],
  [-730, 'street', 'Quarry Street'],
  [-610, 'lane', 'Kiln Lane'],
  [-500, 'lane', 'Barley Lane'],
  [-380, 'main', 'Abbey Road'],
  [-250, 'lane', 'Well Lane'],
  [-120, 'street', 'Chapel Street'],
  [40, 'street', 'Park Street'],
  [165, 'lane', 'Ferry Lane'],
  [300, 'lane', 'Rose Lane'],
  [440, 'main', 'Bridge Road'],
  [560, 'lane', 'Forge Lane'],
  [700, 'street', 'Orchard Street'],
  [830, 'lane', 'Meadow Lane'],
];

const EAST_WEST: PlanLine[] = [
  [-760, 'lane', 'Heath Lane'],
  [-650, 'lane', 'Willow Lane'],
  [-530, 'main', 'Valley Road'],
  [-420, 'street', 'Wharf Street'],
  [-230, 'lane', 'Reed Lane'],
  [-115, 'main', 'High Street'],
  [0, 'street', 'Linden Street'],
  [130, 'street', 'School Street'],
  [250, 'lane', 'Garden Lane'],
  [360, 'lane', 'Lark Lane'],
  [470, 'street', 'Hill Street'],
  [580, 'lane', 'Beacon Lane'],
];

const LANE_GAP_SHARE = 0.2;

/** Main roads run on into the country. The others stop at river, park and bypass, and lanes have gaps. */
function layOut(
  lines: PlanLine[],
  crossing: PlanLine[],
  spotAt: (offset: number, along: number) => Spot,
  random: () => number,
): Road[] {
  return lines.flatMap<Road>(([offset, kind, name]) => {
    const stretch = (from: number, to: number) =>
      straight(spotAt(offset, from), spotAt(offset, to));
    if (kind === 'main') {
      return {kind, name, spots: stretch(-EXTENT_M, EXTENT_M)};
    }
    const spans: {from: number; to: number}[] = [];
    crossing.reduce(([from], next) => {
      const [to] = next;
      const gap = kind === 'lane' && random() < LANE_GAP_SHARE;
      if (!gap && stretch(from, to).every(isBuiltUp)) {
        const joins = spans.at(-1)?.to === from;
        spans.push({from: joins ? spans.pop()!.from : from, to});
      }
      return next;
    });
    return spans.map(({from, to}) => ({kind, name, spots: stretch(from, to)}));
  });
}

export function drawRoads(random: () => number): Road[] {
  const paths = [
    blob([170, 125], [98, 92], 0.07),
    straight([40, 0], [103, 62]),
    straight([300, 0], [240, 60]),
    straight([40, 130], [72, 130]),
    straight([268, 130], [300, 130]),
    follow(x => river(x) + 36, -900, 900),
  ];
  return [
    ...layOut(NORTH_SOUTH, EAST_WEST, (x, y) => [x, y], random),
    ...layOut(EAST_WEST, NORTH_SOUTH, (y, x) => [x, y], random),
    ...paths.map((spots): Road => ({kind: 'path', name: '', spots})),
    {
      kind: 'street',
      name: 'Market Street',
      spots: straight([-120, -115], [-380, 130]),
    },
    {
      kind: 'street',
      name: 'Mill Street',
      spots: straight([40, -115], [40, -420]),
    },
    {
      kind: 'bypass',
      name: 'Bypass',
      spots: follow(bypass, -EXTENT_M, EXTENT_M),
    },
  ];
}

/** The stretch of a road that crosses the river, if it does. */
export const bridgeOf = ({kind, spots}: Road): Spot[] =>
  kind === 'path' || spots[0]?.[0] !== spots.at(-1)?.[0]
    ? []
    : spots.filter(([x, y]) => Math.abs(y - river(x)) < 42);
