import {Bench, north, seeded} from '../../test/key/Bench';

let bench: Bench;
const lats = () => bench.reportsOf('point').map(point => point.lat);
const trip = async (fixes: any[], everyS: number) => {
  bench = await Bench.start();
  await bench.set({ignitionOn: true});
  await bench.feed(fixes, everyS);
  await bench.set({ignitionOn: false});
  return bench.reportsOf('trip_end')[0];
};

it.each([null, 80])(
  'starts at the first true fix, with speed %p',
  async speed => {
    const end = await trip(
      [
        {lat: 0, lon: 0, speedKmh: speed, hdop: null},
        north(0, speed),
        north(1, speed),
      ],
      5,
    );
    expect(end.distanceM).toBe(111);
    expect(lats()).toEqual([48, 48.001]);
  },
);

it('leaves out a wild fix, at the start or on the way', async () => {
  const wild = {lat: 12, lon: 34, speedKmh: 80, hdop: 1};
  const end = await trip(
    [wild, north(0, 80), north(1, 80), wild, north(3, 80)],
    5,
  );
  expect(end.distanceM).toBe(333);
  expect(lats()).toEqual([48, 48.001, 48.003]);
});

it.each([40, null])(
  'leaves out a sideways jump between two close fixes, with speed %p',
  async speed => {
    const fixes = Array.from({length: 11}, (_, second) =>
      north(second / 10, speed),
    );
    fixes[8] = {...fixes[8], lon: 11.0011};
    expect((await trip(fixes, 1)).distanceM).toBe(111);
  },
);

it.each([0, null])(
  'adds nothing for drift and jumps at a red light, with speed %p',
  async speed => {
    const random = seeded(5);
    const end = await trip(
      Array.from({length: 300}, (_, index) => ({
        ...north(index % 40 === 20 ? 0.72 : random(-15, 15) / 100, speed),
        lon: 11 + random(-20, 20) / 100_000,
      })),
      1,
    );
    expect(end.distanceM).toBe(0);
    expect(lats()).toEqual([]);
  },
);

it('keeps a point every 5 s, with the limit in force at the time', async () => {
  bench = await Bench.start({gps: true});
  await bench.set({ignitionOn: true});
  await bench.wait(3);
  await bench.driveAt(72, 30);
  bench.configure({speedLimitKmh: 50});
  await bench.driveAt(72, 30);
  await bench.set({ignitionOn: false});
  const points = bench.reportsOf('point');
  expect(
    points.slice(1).map((point, index) => point.at - points[index].at),
  ).toEqual(Array(12).fill(5000));
  expect(points.map(point => point.limitKmh)).toEqual([
    ...Array(7).fill(110),
    ...Array(6).fill(50),
  ]);
  expect(bench.reportsOf('trip_end')).toMatchObject([
    {distanceM: 1200, maxSpeedKmh: 72},
  ]);
});

it('is one trip with every point through signal gaps and a restart of the unit', async () => {
  bench = await Bench.start({gps: true});
  await bench.set({ignitionOn: true});
  await bench.wait(3);
  for (let gap = 0; gap < 3; gap += 1) {
    bench.car.mobileSignal.set(false);
    await bench.driveAt(72, 60);
    await bench.restartUnit();
    await bench.wait(60);
    bench.car.mobileSignal.set(true);
    await bench.wait(280);
  }
  await bench.set({ignitionOn: false});
  expect(bench.reportsOf('trip_start')).toHaveLength(1);
  expect(bench.reportsOf('trip_end')[0].distanceM).toBeCloseTo(24_000, -1);
  const times = bench.reportsOf('point').map(point => point.at);
  expect(
    Math.max(...times.slice(1).map((at, index) => at - times[index])),
  ).toBe(5000);
  expect(bench.reports.map(report => report.seq)).toEqual(
    bench.reports.map((_, index) => index + 1),
  );
});

it('closes at the last good point when the fix is lost, and still delivers an alarm', async () => {
  bench = await Bench.start();
  await bench.set({ignitionOn: true});
  await bench.feed([north(0, 80), north(1, 80)], 5);
  await bench.wait(300);
  await bench.set({ignitionOn: false});
  await bench.order('arm');
  await bench.set({doorOpen: true});
  expect(bench.reportsOf('trip_end')).toMatchObject([{distanceM: 111}]);
  expect(lats().at(-1)).toBe(48.001);
  expect(bench.events('ignition_off', 'alarm')).toMatchObject([
    {lat: null},
    {lat: null},
  ]);
  expect(bench.state?.position).toMatchObject({lat: 48.001, ageS: 300});
});

it('does not count the way from a place that it remembers and cannot have come from', async () => {
  bench = await Bench.start({gps: true});
  await bench.wait(5);
  bench.car.driveEarlier(
    Array.from({length: 21}, (_, step) => ({
      ...north(step - 9000, 80),
      tMs: step * 5000,
    })),
  );
  await bench.wait(0);
  expect(bench.reportsOf('trip_end')).toMatchObject([{distanceM: 2223}]);
  expect(lats()[0]).toBe(39);
});
