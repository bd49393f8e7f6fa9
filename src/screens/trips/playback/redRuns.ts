import {between, isOverLimit, type LatLon} from '@fobless/protocol';
import type {Moment, Timeline} from './timeline';

export type Vertex = LatLon & Pick<Moment, 'atMs' | 'speedKmh'>;

const halfway = (from: Moment, to: Moment): Vertex => ({
  ...between(from, to, 0.5),
  atMs: (from.atMs + to.atMs) / 2,
  speedKmh: (from.speedKmh + to.speedKmh) / 2,
});

/**
 * The stretches over the limit of their time. A point speaks for half the way
 * to each neighbour, as in the readout, so a lone one has a length too.
 */
export function redRuns(timeline: Timeline): Vertex[][] {
  const runs: Vertex[][] = [];
  timeline.forEach((moment, index) => {
    if (!isOverLimit(moment)) {
      return;
    }
    const [before, after] = [timeline[index - 1], timeline[index + 1]];
    if (!before || !isOverLimit(before)) {
      runs.push([halfway(before ?? moment, moment)]);
    }
    runs.at(-1)!.push(moment);
    if (after && !isOverLimit(after)) {
      runs.at(-1)!.push(halfway(moment, after));
    }
  });
  return runs;
}
