import {lengthMs, momentAt, placeAt, timelineOf} from './timeline';

const point = (seconds: number, lat: number, lon = 11) => ({
  t: 1_800_000_000_000 + seconds * 1000,
  lat,
  lon,
  speedKmh: 50 + seconds,
  limitKmh: 110,
});

const northward = timelineOf([
  point(0, 48),
  point(5, 48.001),
  point(15, 48.002),
]);

test('the marker moves between points in step with their times', () => {
  const latitudes = [0, 2500, 5000, 10_000, 15_000].map(atMs =>
    placeAt(northward, atMs).at.lat.toFixed(4),
  );
  expect(latitudes).toEqual([
    '48.0000',
    '48.0005',
    '48.0010',
    '48.0015',
    '48.0020',
  ]);
  expect(placeAt(northward, 2500).heading).toBe(0);
});

test('the readout gives a recorded speed, that of the nearest point', () => {
  const speeds = [0, 2499, 2500, 9999, 10_000, 15_000].map(
    atMs => momentAt(northward, atMs).speedKmh,
  );
  expect(speeds).toEqual([50, 50, 55, 55, 65, 65]);
});

test('a long halt is cut short, and the standing car points nowhere', () => {
  const timeline = timelineOf([point(0, 48), point(300, 48)]);
  expect(lengthMs(timeline)).toBe(30_000);
  expect(placeAt(timeline, 10_000)).toEqual({
    at: {lat: 48, lon: 11},
    heading: null,
  });
});

test('points keep the order driven when the clock jumped back', () => {
  const timeline = timelineOf([
    point(40, 48),
    point(0, 48.001),
    point(5, 48.002),
  ]);
  expect(timeline.map(({atMs}) => momentAt(timeline, atMs).lat)).toEqual([
    48, 48.001, 48.002,
  ]);
});

test('the marker takes the short way over the antimeridian', () => {
  const timeline = timelineOf([point(0, 0, 179.999), point(4, 0, -179.999)]);
  const {at, heading} = placeAt(timeline, 3000);
  expect(at.lon).toBeCloseTo(-179.9995, 6);
  expect(heading).toBeCloseTo(90);
});

test('a frame of a ten hour trip reads a handful of its 7,200 points', () => {
  const points = Array.from({length: 7200}, (_, i) =>
    point(i * 5, 48 + i / 1e4),
  );
  let reads = 0;
  const counted = new Proxy(timelineOf(points), {
    get(target, key) {
      reads += 1;
      return target[key];
    },
  });
  expect(placeAt(counted, 25_000_000).at.lat).toBeCloseTo(48.5, 6);
  expect(reads).toBeLessThan(20);
});
