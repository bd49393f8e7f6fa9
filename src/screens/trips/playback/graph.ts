import {redRuns, type Vertex} from './redRuns';
import {lengthMs, type Moment, type Timeline} from './timeline';

const COLUMN_WIDTH = 2;
const HEADROOM = 1.1;

const excess = (moment: Moment) => moment.speedKmh - moment.limitKmh;

/** Keeps the ends, and from each column the slowest, the fastest and the furthest over its limit. */
export function reduceToColumns(timeline: Timeline, count: number): Timeline {
  const columnMs = (lengthMs(timeline) + 1) / count;
  const columns: [slowest: Moment, fastest: Moment, worst: Moment][] = [];
  for (const moment of timeline) {
    const index = Math.floor(moment.atMs / columnMs);
    const [slowest, fastest, worst] = columns[index] ?? [
      moment,
      moment,
      moment,
    ];
    columns[index] = [
      moment.speedKmh < slowest.speedKmh ? moment : slowest,
      moment.speedKmh > fastest.speedKmh ? moment : fastest,
      excess(moment) > excess(worst) ? moment : worst,
    ];
  }
  const kept = new Set([timeline[0], ...columns.flat(), timeline.at(-1)]);
  return timeline.filter(moment => kept.has(moment));
}

/** The SVG paths of a speed graph. Their size follows the width, and not the trip's length. */
export function graphPaths(timeline: Timeline, width: number, height: number) {
  const moments = reduceToColumns(timeline, Math.ceil(width / COLUMN_WIDTH));
  const topKmh =
    HEADROOM *
    Math.max(1, ...moments.map(m => Math.max(m.speedKmh, m.limitKmh)));
  const x = (atMs: number) =>
    ((atMs / (lengthMs(timeline) || 1)) * width).toFixed(1);
  const y = (kmh: number) => ((1 - kmh / topKmh) * height).toFixed(1);

  const line = (run: Vertex[]) =>
    `M${run.map(({atMs, speedKmh}) => `${x(atMs)} ${y(speedKmh)}`).join('L')}`;
  const area = (run: Vertex[]) => `${line(run)}V${height}H${x(run[0]!.atMs)}Z`;
  const curve = (runs: Vertex[][]) => ({
    line: runs.map(line).join(''),
    area: runs.map(area).join(''),
  });
  const limitSteps = moments
    .filter(
      (moment, index) =>
        index > 0 && moment.limitKmh !== moments[index - 1]?.limitKmh,
    )
    .map(({atMs, limitKmh}) => `H${x(atMs)}V${y(limitKmh)}`);

  return {
    speed: curve([moments]),
    red: curve(redRuns(moments)),
    limit: `M0 ${y(moments[0]!.limitKmh)}${limitSteps.join('')}H${width}`,
  };
}
