import {isOverLimit} from '@fobless/protocol';
import {graphPaths, reduceToColumns} from './graph';
import {redRuns} from './redRuns';
import {routeOf} from './route';
import {timelineOf} from './timeline';

/** Northward at 80 km/h under a limit of 100, a point every 5 s, but for `changes`. */
const drive = (length: number, changes: (index: number) => object | false) =>
  timelineOf(
    Array.from({length}, (_, index) => ({
      t: index * 5000,
      lat: 48 + index / 1000,
      lon: 11,
      speedKmh: 80,
      limitKmh: 100,
      ...changes(index),
    })),
  );

const atSpeeds = (speeds: number[], limits: number[] = []) =>
  drive(speeds.length, i => ({
    speedKmh: speeds[i],
    limitKmh: limits[i] ?? 100,
  }));

const redSeconds = (speeds: number[], limits?: number[]) =>
  redRuns(atSpeeds(speeds, limits)).map(run => [
    run[0].atMs / 1000,
    run.at(-1).atMs / 1000,
  ]);

const TEN_HOURS = 7200;

describe('red runs', () => {
  test('exactly the limit is not over it', () => {
    expect(redSeconds([90, 100, 90])).toEqual([]);
  });

  test('a run reaches halfway to the points on each side, also a lone one', () => {
    expect(redSeconds([90, 101, 120, 90, 130, 90])).toEqual([
      [2.5, 12.5],
      [17.5, 22.5],
    ]);
  });

  test('a trip can begin and end over the limit', () => {
    expect(redSeconds([120, 90, 120])).toEqual([
      [0, 2.5],
      [7.5, 10],
    ]);
  });

  test('red follows the limit in force at each point', () => {
    expect(redSeconds([80, 80, 80, 80], [110, 60, 60, 110])).toEqual([
      [2.5, 12.5],
    ]);
  });
});

describe('the speed graph', () => {
  test('a short trip keeps every point', () => {
    const timeline = atSpeeds([0, 40, 120, 30, 0]);
    expect(reduceToColumns(timeline, 150)).toEqual(timeline);
  });

  test('ten hours keep a lone peak, a lone halt, and a slow point over a low limit', () => {
    const odd = {
      3001: {speedKmh: 99},
      3002: {speedKmh: 0},
      3003: {speedKmh: 40, limitKmh: 30},
    };
    const kept = reduceToColumns(
      drive(TEN_HOURS, i => odd[i]),
      150,
    );
    expect(
      kept.map(({speedKmh}) => speedKmh).filter(kmh => kmh !== 80),
    ).toEqual([99, 0, 40]);
  });

  test('ten restless hours shrink to three points a column, and no column loses its red', () => {
    const timeline = drive(TEN_HOURS, i => ({speedKmh: (i * 37) % 102}));
    const kept = reduceToColumns(timeline, 150);
    const redColumns = moments =>
      new Set(
        moments.filter(isOverLimit).map(({t}) => Math.floor(t / 240_000)),
      );
    expect(kept.length).toBeLessThanOrEqual(3 * 150 + 2);
    expect(redColumns(kept)).toEqual(redColumns(timeline));
  });

  test('it spans its box, with a step where the limit changed', () => {
    const {speed, red, limit} = graphPaths(
      atSpeeds([0, 100, 0], [50, 50, 80]),
      200,
      110,
    );
    expect(speed.line).toBe('M0.0 110.0L100.0 10.0L200.0 110.0');
    expect(red.line).toBe('M50.0 60.0L100.0 10.0L150.0 60.0');
    expect(limit).toBe('M0 60.0H200.0V30.0H200');
  });
});

describe('the route', () => {
  const linesOf = shape =>
    shape.features.map(({geometry}) => geometry.coordinates);

  test('ten hours are thinned, and keep their ends and a lone red point', () => {
    const {whole, red} = routeOf(
      drive(TEN_HOURS, i => i === 5000 && {speedKmh: 101}),
    );
    const [line] = linesOf(whole);
    expect(line.length).toBeLessThanOrEqual(3002);
    expect([line[0], line.at(-1)]).toEqual([
      [11, 48],
      [11, 55.199],
    ]);
    expect(linesOf(red)).toEqual([
      [
        [11, expect.closeTo(52.9995, 6)],
        [11, expect.closeTo(53.0005, 6)],
      ],
    ]);
  });

  test.each([
    ['east', [179.98, 179.99, -179.99, -179.98]],
    ['west', [-179.98, -179.99, 179.99, 179.98]],
  ])(
    'going %s over the antimeridian, line and red stay in one narrow frame',
    (_, lons) => {
      const {frame, whole, red} = routeOf(
        drive(4, i => ({lon: lons[i], speedKmh: i % 3 ? 80 : 120})),
      );
      expect(frame).toMatchObject({
        southWest: {lon: expect.closeTo(179.98, 6)},
        northEast: {lon: expect.closeTo(180.02, 6)},
      });
      expect(linesOf(red)).toHaveLength(2);
      for (const [lon] of [...linesOf(whole), ...linesOf(red)].flat()) {
        expect(Math.abs(lon - 180)).toBeLessThan(0.021);
      }
    },
  );
});
