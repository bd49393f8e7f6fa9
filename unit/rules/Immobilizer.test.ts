import {Bench} from '../../test/key/Bench';

const PENDING = {
  immobilized: false,
  immobilizePending: true,
  engineRunning: true,
};

let bench: Bench;
beforeEach(async () => {
  bench = await Bench.start({gps: true});
});

async function immobilizeAtSpeed() {
  await bench.set({ignitionOn: true});
  await bench.driveAt(80, 5);
  expect(await bench.order('immobilize')).toBeNull();
}

it('engages at once on a parked car', async () => {
  await bench.order('immobilize');
  expect(bench.state).toMatchObject({
    immobilized: true,
    immobilizePending: false,
  });
  expect(bench.events()).toMatchObject([{type: 'immobilized'}]);
});

it('waits for 3 s below 5 km/h', async () => {
  await immobilizeAtSpeed();
  await bench.driveAt(4, 3);
  await bench.driveAt(5, 20);
  await bench.driveAt(4, 3);
  expect(bench.state).toMatchObject(PENDING);
  await bench.wait(1);
  expect(bench.state).toMatchObject({immobilized: true, engineRunning: false});
});

it('counts unknown speed as moving', async () => {
  await immobilizeAtSpeed();
  await bench.driveAt(0, 2);
  bench.car.motion.gpsOn.set(false);
  await bench.wait(120);
  const here = bench.car.motion.place.get();
  await bench.feed(Array(10).fill({...here, speedKmh: null, hdop: 1}), 1);
  await bench.feed(Array(10).fill({lat: 0, lon: 0, speedKmh: 0, hdop: 1}), 1);
  expect(bench.state).toMatchObject(PENDING);
});

it('waits while the car rolls with the ignition off', async () => {
  await immobilizeAtSpeed();
  await bench.set({ignitionOn: false});
  await bench.wait(20);
  expect(bench.body.immobilized).toBe(false);
  await bench.driveAt(0, 1);
  expect(bench.body.immobilized).toBe(true);
});

it('stays pending across a restart, until released', async () => {
  await immobilizeAtSpeed();
  await bench.restartUnit();
  await bench.wait(20);
  expect(bench.state).toMatchObject(PENDING);
  await bench.order('release');
  await bench.driveAt(0, 10);
  expect(bench.state).toMatchObject({
    immobilized: false,
    immobilizePending: false,
  });
});
