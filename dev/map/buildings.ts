import {isBuiltUp, straight, type Spot} from './plan';
import {ROAD_WIDTH_M, type Road} from './roads';

const CELL_M = 3;
const SETBACK_M = 6;

/** A rectangle's corners: `length` along the road from `at`, and from `near` to `far` across it. */
function beside(
  at: Spot,
  towards: Spot,
  length: number,
  near: number,
  far: number,
): [Spot, Spot, Spot, Spot] {
  const angle = Math.atan2(towards[1] - at[1], towards[0] - at[0]);
  const corner = (along: number, across: number): Spot => [
    at[0] + along * Math.cos(angle) - across * Math.sin(angle),
    at[1] + along * Math.sin(angle) + across * Math.cos(angle),
  ];
  return [
    corner(0, near),
    corner(length, near),
    corner(length, far),
    corner(0, far),
  ];
}

/** The cells under a rectangle's edges. Two that overlap share one. */
const cellsOf = (corners: Spot[]): number[] =>
  corners
    .flatMap((from, index) =>
      straight(from, corners.at(index - 1)!, CELL_M / 2),
    )
    .map(([x, y]) => Math.round(x / CELL_M) * 4096 + Math.round(y / CELL_M));

const pieces = ({spots}: Road) =>
  spots
    .slice(1)
    .map((to, index) => ({from: spots[index]!, to}))
    .filter(({from}) => Math.hypot(...from) < 1000);

/** Outlines along both sides of each street: large and close in the centre, small and loose further out. */
export function drawBuildings(roads: Road[], random: () => number): Spot[][] {
  const taken = new Set(
    roads.flatMap(road => {
      const half = ROAD_WIDTH_M[road.kind] / 2 + 1;
      return pieces(road).flatMap(({from, to}) =>
        cellsOf(beside(from, to, 16, -half, half)),
      );
    }),
  );
  const buildings: Spot[][] = [];
  for (const road of roads.filter(({kind}) => kind !== 'path')) {
    for (const {from, to} of pieces(road)) {
      const central = Math.max(0, 1 - Math.hypot(from[0] + 120, from[1]) / 650);
      for (const side of [-1, 1]) {
        const near = ROAD_WIDTH_M[road.kind] / 2 + SETBACK_M + random() * 2;
        const far = near + 10 + random() * 5 + central * (6 + random() * 16);
        const length = random() < central ? 25 : 10 + random() * 3;
        const corners = beside(from, to, length, side * near, side * far);
        const cells = cellsOf(corners);
        const fits = corners.every(isBuiltUp) && !cells.some(c => taken.has(c));
        if (fits && random() < 0.7 + central) {
          cells.forEach(cell => taken.add(cell));
          buildings.push([...corners, corners[0]]);
        }
      }
    }
  }
  return buildings;
}
