import {Bench} from '../test/key/Bench';

let bench: Bench;
beforeEach(async () => {
  bench = await Bench.start({gps: true});
});

it('locks when arming and disarms when unlocking', async () => {
  await bench.order('unlock');
  await bench.order('arm');
  expect(bench.state).toMatchObject({locked: true, armed: true});
  await bench.order('disarm');
  expect(bench.state).toMatchObject({locked: true, armed: false});
  await bench.order('arm');
  await bench.order('unlock');
  expect(bench.state).toMatchObject({locked: false, armed: false});
});

it.each([
  ['lock', {doorOpen: true}, 'door_open'],
  ['arm', {doorOpen: true}, 'door_open'],
  ['arm', {ignitionOn: true}, 'ignition_on'],
  ['start', {ignitionOn: true}, 'ignition_on'],
  ['stop', {ignitionOn: true}, 'ignition_on'],
  ['trunk', {}, 'bluetooth_only'],
] as const)('refuses %s with %j as %s', async (cmd, sensors, refusal) => {
  await bench.set({locked: false, ...sensors});
  const before = bench.body;
  expect(await bench.order(cmd)).toBe(refusal);
  expect(bench.body).toEqual(before);
});

it('keeps the trunk shut while the car moves, in a tunnel too', async () => {
  const phone = await bench.phoneAt(-60, false);
  await bench.set({ignitionOn: true});
  await bench.driveAt(50, 3);
  bench.car.motion.gpsOn.set(false);
  await bench.wait(60);
  expect(await phone.key.send(bench.vehicleId, 'trunk')).toMatchObject({
    error: 'moving',
  });
});

it('rejects a cloud unlock that was held for 11 s', async () => {
  const deadlineUptimeMs = bench.clock.uptime() + 10_000;
  await bench.wait(11);
  expect(await bench.order('unlock', {deadlineUptimeMs})).toBe('expired');
  expect(bench.body.locked).toBe(true);
});

it.each(['unlock', 'disarm', 'start', 'release'] as const)(
  'takes no cloud %s without a live key',
  async cmd => {
    expect(await bench.order(cmd, {keyId: null})).toBe('key_not_recognised');
    expect(await bench.order(cmd, {keyId: 'f'.repeat(16)})).toBe(
      'key_not_recognised',
    );
  },
);

it.each(['lock', 'arm', 'locate', 'stop', 'immobilize'] as const)(
  'takes a cloud %s with no key',
  async cmd => {
    expect(await bench.order(cmd, {keyId: null})).toBeNull();
  },
);

it('acts once on a repeated id, across a restart too', async () => {
  const commandId = 'a'.repeat(16);
  await bench.order('locate', {commandId});
  await bench.restartUnit();
  bench.results.clear();
  expect(await bench.order('locate', {commandId})).toBeNull();
  expect(bench.body.honks).toBe(1);
});
