import {Bench} from '../../test/key/Bench';

let bench: Bench;
beforeEach(async () => {
  bench = await Bench.start();
  await bench.order('arm');
});

it.each([
  ['doorOpen', 0],
  ['trunkOpen', 1],
  ['ignitionOn', 2],
])('sounds for 30 s on %s', async (sensor, value) => {
  await bench.set({[sensor]: true});
  expect(bench.events('alarm')).toMatchObject([{value, lat: null}]);
  expect(bench.state?.alarmSounding).toBe(true);
  await bench.wait(30);
  expect(bench.body.sirenOn).toBe(false);
  expect(bench.state).toMatchObject({alarmSounding: false, armed: true});
});

it('logs a rattled door once, and falls silent when disarmed', async () => {
  await bench.openAndShutDoor();
  await bench.openAndShutDoor();
  await bench.order('disarm');
  await bench.openAndShutDoor();
  expect(bench.events('alarm')).toHaveLength(1);
  expect(bench.body.sirenOn).toBe(false);
});

it('lets the owner open the trunk, once', async () => {
  const phone = await bench.phoneAt(-70, false);
  await phone.key.send(bench.vehicleId, 'trunk');
  await bench.set({trunkOpen: false});
  expect(bench.events('alarm')).toEqual([]);
  await bench.set({trunkOpen: true});
  expect(bench.events('alarm')).toHaveLength(1);
});

it('notices a door that was forced while the unit was off', async () => {
  bench.car.powerOff();
  await bench.set({doorOpen: true});
  await bench.restartUnit();
  expect(bench.events('alarm')).toHaveLength(1);
});
