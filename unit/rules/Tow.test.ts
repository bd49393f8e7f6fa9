import {Bench, north, seeded} from '../../test/key/Bench';

const at = (lat: number, lon: number) => ({
  lat,
  lon,
  speedKmh: null,
  hdop: null,
});
const offset = (northM: number, eastM: number) =>
  at(48 + northM / 111_195, 11 + eastM / 74_404);
const towed = [north(1), north(2), north(3)];

let bench: Bench;
beforeEach(async () => {
  bench = await Bench.start();
  await bench.order('arm');
});

it('ignores impossible fixes, and the marker stays', async () => {
  await bench.feed(
    [
      at(48, 11),
      at(48, 11),
      at(0, 11),
      at(0, 48),
      at(48, 11),
      ...Array(5).fill(at(12, 34)),
      at(95, 11),
    ],
    5,
  );
  expect(bench.events()).toEqual([]);
  expect(bench.state?.position).toMatchObject({lat: 48, lon: 11});
});

it('sits out 8 hours of jitter and lone jumps, then raises exactly one tow', async () => {
  const random = seeded(3);
  const night = Array.from({length: 8 * 720}, (_, index) =>
    index % 97 === 50
      ? offset(80, 0)
      : offset(random(-20, 20), random(-20, 20)),
  );
  await bench.feed(night.slice(0, 2), 5);
  const {lat, lon} = bench.state!.position!;
  await bench.feed(night, 5);
  expect(bench.events()).toEqual([]);
  expect(bench.state?.position).toMatchObject({lat, lon});
  await bench.feed(towed, 5);
  expect(bench.events()).toMatchObject([{type: 'tow', lat: 48.003}]);
  await bench.restartUnit();
  await bench.set({tiltDeg: 12});
  await bench.feed([north(4), north(5), north(6), north(7)], 5);
  expect(bench.events()).toHaveLength(1);
  expect(bench.state?.position?.lat).toBe(48.007);
});

it('sits out a few seconds of drift beyond 50 m while the receiver reports no speed', async () => {
  await bench.feed(
    [0, 0, 30, 55, 70, 100, 40, 0].map(metres => ({
      ...offset(metres, 0),
      speedKmh: 0,
    })),
    1,
  );
  expect(bench.events()).toEqual([]);
});

it('alerts once for a tow that passes the parking place again', async () => {
  await bench.feed(
    [0, 0, 1, 2, 3, 2, 1, 0, -1, -2].map(steps => north(steps)),
    5,
  );
  expect(bench.events('tow')).toHaveLength(1);
});

it('notices a car that is pushed away at walking pace', async () => {
  await bench.feed(
    Array.from({length: 90}, (_, metres) => offset(metres, 0)),
    1,
  );
  expect(bench.events('tow')).toHaveLength(1);
});

it('measures tilt from the slope on which the car was armed', async () => {
  await bench.order('disarm');
  await bench.set({tiltDeg: 9});
  await bench.order('arm');
  await bench.set({tiltDeg: 10});
  expect(bench.events()).toEqual([]);
  await bench.set({tiltDeg: 16});
  expect(bench.events()).toMatchObject([{type: 'tow', value: null}]);
});

it('takes no alarm at the first fix after parking under a roof', async () => {
  await bench.order('disarm');
  await bench.feed([north(0), north(0)], 1);
  await bench.wait(120);
  await bench.order('arm');
  await bench.feed(Array(60).fill(north(2)), 1);
  expect(bench.events()).toEqual([]);
});

it('notices a car that was carried off while the unit had no power', async () => {
  await bench.feed([north(0), north(0)], 1);
  bench.car.powerOff();
  await bench.wait(3600);
  await bench.restartUnit();
  await bench.feed(Array(15).fill(north(200)), 1);
  expect(bench.events('tow')).toHaveLength(1);
});

it.each([
  ['disarmed', () => bench.order('disarm')],
  [
    'in service mode',
    () => bench.configure({serviceUntil: bench.clock.now() + 3_600_000}),
  ],
])('raises nothing when %s', async (_, prepare) => {
  await prepare();
  await bench.feed([north(0), north(0), ...towed], 5);
  await bench.set({tiltDeg: 12});
  expect(bench.events()).toEqual([]);
});
