import {VirtualClock} from '../../../dev/standins/VirtualClock';
import type {Motion} from '../../../src/services/Motion';
import {PhoneDouble} from '../../../test/doubles/PhoneDouble';
import {launch} from '../../../test/doubles/system';

const MINUTE = 60_000;

function watching() {
  const clock = new VirtualClock();
  const phone = new PhoneDouble(clock);
  launch('ios', {FoblessPhone: phone});
  const motion: Motion = require('./createMotion').createMotion(clock);
  const swaying = (g: number) => () => ({
    x: 0,
    y: 0,
    z: -1 + g * Math.sin(clock.uptime() / 90),
  });
  const moves = {onTable: swaying(0.01), walking: swaying(0.3)};
  phone.read = moves.onTable;
  return {clock, phone, motion, stop: motion.start(), ...moves};
}

it('counts the time on a table, and stops within a sample of being picked up', async () => {
  const {clock, phone, motion} = watching();
  await clock.advance(3 * MINUTE + 200);
  expect(await motion.stillForMs()).toBe(3 * MINUTE);
  phone.read = () => ({x: 0.1, y: 0, z: -0.99});
  await clock.advance(200);
  expect(await motion.stillForMs()).toBe(0);
});

it('never counts a walk as stillness', async () => {
  const {clock, phone, motion, walking} = watching();
  phone.read = walking;
  for (let beat = 0; beat < 100; beat += 1) {
    await clock.advance(500);
    expect(await motion.stillForMs()).toBeLessThan(1000);
  }
});

it('notices a tilt too slow to show between two samples', async () => {
  const {clock, phone, motion} = watching();
  phone.read = () => ({x: clock.uptime() / 100_000, y: 0, z: -1});
  await clock.advance(MINUTE);
  expect(await motion.stillForMs()).toBeLessThan(6000);
});

it('knows nothing before the first sample, or once samples end', async () => {
  const {clock, phone, motion} = watching();
  expect(await motion.stillForMs()).toBeNull();
  await clock.advance(3 * MINUTE);
  phone.read = () => null;
  phone.stationarySince = 0;
  await clock.advance(3000);
  expect(await motion.stillForMs()).toBeNull();
});

describe('after ten minutes of suspension', () => {
  async function wake(read: 'onTable' | 'walking', recorded: boolean) {
    const rig = watching();
    await rig.clock.advance(1000);
    rig.phone.read = () => null;
    await rig.clock.advance(10 * MINUTE);
    rig.phone.stationarySince = recorded ? 0 : null;
    rig.phone.read = rig[read];
    await rig.clock.advance(1500);
    return rig.motion.stillForMs();
  }

  it("adds the system's record for a phone that still lies there", async () => {
    expect(await wake('onTable', true)).toBeGreaterThan(10 * MINUTE);
  });

  it('counts only what it saw when there is no record', async () => {
    expect(await wake('onTable', false)).toBeLessThan(1500);
  });

  it('believes the sensor over a record that lags', async () => {
    expect(await wake('walking', true)).toBeLessThan(1000);
  });
});

it('restarts a sensor that the system has stopped', async () => {
  const {clock, phone, motion} = watching();
  phone.stopAccelerometer();
  await clock.advance(5000);
  expect(await motion.stillForMs()).toBeNull();
  await clock.advance(500);
  expect(await motion.stillForMs()).toBe(300);
});

it('runs the sensor until the last watcher stops', async () => {
  const {clock, phone, motion, stop} = watching();
  const stopSecond = motion.start();
  stop();
  stop();
  expect(phone.sampling).toBe(true);
  stopSecond();
  await clock.advance(5000);
  expect(await motion.stillForMs()).toBeNull();
  expect(phone.sampling).toBe(false);
});
