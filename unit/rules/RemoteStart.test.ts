import {Bench} from '../../test/key/Bench';

let bench: Bench;
beforeEach(async () => {
  bench = await Bench.start();
});

it('runs for 10 minutes from the first start, with no trip and no alarm', async () => {
  await bench.order('arm');
  await bench.order('start');
  await bench.wait(300);
  await bench.order('start');
  expect(bench.state).toMatchObject({
    engineRunning: true,
    ignitionOn: false,
    remoteStartLeftS: 300,
  });
  await bench.wait(300);
  expect(bench.state).toMatchObject({
    engineRunning: false,
    remoteStartLeftS: 0,
  });
  expect([...bench.events(), ...bench.reportsOf('trip_start')]).toEqual([]);
});

it('hands over to the ignition, and never stops a driven engine', async () => {
  await bench.order('start');
  await bench.set({ignitionOn: true});
  await bench.wait(700);
  expect(bench.state).toMatchObject({engineRunning: true, remoteStartLeftS: 0});
  await bench.set({ignitionOn: false});
  expect(bench.body.engineRunning).toBe(false);
});

it('ends when the unit restarts', async () => {
  await bench.order('start');
  await bench.restartUnit();
  expect(bench.body.engineRunning).toBe(false);
});

it('is refused while immobilized, and in service mode', async () => {
  await bench.order('immobilize');
  expect(await bench.order('start')).toBe('immobilized');
  await bench.order('release');
  bench.configure({serviceUntil: bench.clock.now() + 1000});
  expect(await bench.order('start')).toBe('service_mode');
  await bench.wait(1);
  expect(await bench.order('start')).toBeNull();
});
