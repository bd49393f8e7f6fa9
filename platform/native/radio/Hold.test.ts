import {radioRig} from '../../../test/doubles/radioRig';
import {SYSTEMS} from '../../../test/doubles/system';

describe.each(SYSTEMS)('a hold on %s', system => {
  it('connects to its own unit when it comes, and to no other', async () => {
    const {ble, clock, unit, hold} = radioRig(system);
    const neighbour = ble.addUnit('FB-0002');
    ble.arrive(neighbour);
    const held = hold();
    await clock.advance(5000);
    expect(held).toMatchObject({log: [], sightings: 0});

    ble.arrive(unit);
    await clock.advance(1000);
    ble.notify(unit, [1, 2]);
    ble.notify(unit, [3]);
    await clock.advance(0);
    expect(held).toMatchObject({log: ['connect', [1, 2], [3]], sightings: 1});
    expect(neighbour.tries).toBe(0);
  });

  it('leaves a try pending after a drop, with no timer and no scan', async () => {
    const {ble, clock, unit, connected, stopTimers} = radioRig(system);
    const held = await connected();
    stopTimers();
    ble.leave(unit);
    await clock.advance(0);
    ble.scan = null;
    await clock.advance(120_000);

    ble.arrive(unit);
    await clock.advance(30_000);
    expect(held.log).toEqual(['disconnect', 'connect']);
  });

  it('is back within a second of hearing the unit again', async () => {
    const {ble, clock, unit, connected} = radioRig(system);
    const held = await connected();
    ble.leave(unit);
    await clock.advance(60_000);
    ble.arrive(unit);
    await clock.advance(1000);
    expect(held.log).toEqual(['disconnect', 'connect']);
  });

  it('backs off from GATT error 133, and never gives up', async () => {
    const {ble, clock, unit, hold} = radioRig(system);
    unit.refusals = Infinity;
    ble.arrive(unit);
    const held = hold();
    await clock.advance(60_000);
    expect(held.log).toEqual([]);
    expect(unit.tries).toBeLessThan(25);

    unit.refusals = 0;
    await clock.advance(5000);
    expect(held.log).toEqual(['connect']);
  });

  it('retries on adverts when timers do not run', async () => {
    const {ble, clock, unit, hold, stopTimers} = radioRig(system);
    stopTimers();
    unit.refusals = 4;
    ble.arrive(unit);
    const held = hold();
    await clock.advance(10_000);
    expect(held.log).toEqual(['connect']);
  });

  it('comes back after Bluetooth is switched off and on', async () => {
    const {ble, clock, radio, connected} = radioRig(system);
    const power: boolean[] = [];
    radio.onPower(on => power.push(on));
    const held = await connected();

    ble.setPower('Resetting');
    ble.setPower('PoweredOff');
    await clock.advance(60_000);
    expect(held.log).toEqual(['disconnect']);

    ble.setPower('PoweredOn');
    await clock.advance(1000);
    expect(held.log).toEqual(['disconnect', 'connect']);
    expect(power).toEqual([true, false, true]);
  });

  it('makes a new link after a reset, which the old one cannot disturb', async () => {
    const {clock, connected} = radioRig(system);
    const held = await connected();
    const old = held.link;
    old.reset();
    await clock.advance(1000);
    old.reset();
    await clock.advance(1000);
    expect(held.log).toEqual(['disconnect', 'connect']);
    await expect(old.write(Uint8Array.of(1))).rejects.toThrow('dropped');
    await expect(old.readRssi()).rejects.toThrow('dropped');
  });

  it('finds a unit that gives no name after a relaunch', async () => {
    const {ble, clock, unit, connected, hold, relaunch} = radioRig(system);
    await connected();
    ble.leave(unit);
    await clock.advance(0);
    relaunch();
    const held = hold();
    await clock.advance(60_000);

    unit.named = false;
    ble.arrive(unit);
    await clock.advance(1000);
    expect(held.log).toEqual(['connect']);
  });

  it('follows a serial to a new address', async () => {
    const {ble, clock, unit, connected} = radioRig(system);
    const held = await connected();
    ble.leave(unit);
    await clock.advance(60_000);
    const replacement = ble.addUnit(unit.serial);
    ble.arrive(replacement);
    await clock.advance(1000);
    expect(held.log).toEqual(['disconnect', 'connect']);
    expect(unit.request).toBeNull();
  });

  it('connects though storage has failed', async () => {
    const {storage, unit, connected} = radioRig(system);
    storage.readable = false;
    await connected();
    expect(unit.connected).toBe(true);
  });

  it('does not spin on a device that lacks the service', async () => {
    const {ble, clock, unit, hold} = radioRig(system);
    unit.hasService = false;
    ble.arrive(unit);
    hold();
    await clock.advance(60_000);
    expect(unit.tries).toBeGreaterThan(5);
    expect(unit.tries).toBeLessThan(25);
  });

  it.each([0, 520, 610, 1000])(
    'lets go and falls silent when stopped after %i ms',
    async ms => {
      const {ble, clock, unit, hold} = radioRig(system);
      ble.arrive(unit);
      const held = hold();
      await clock.advance(ms);
      ble.notify(unit, [9]);
      const before = {log: [...held.log], sightings: held.sightings};
      held.stop();
      await clock.advance(60_000);
      expect(held).toMatchObject(before);
      expect(unit).toMatchObject({connected: false, request: null});
      expect(ble.scan).toBeNull();
    },
  );

  it('hands a unit from pairing straight to its car', async () => {
    const {clock, unit, connected, hold} = radioRig(system);
    (await connected()).stop();
    const held = hold();
    await clock.advance(1000);
    expect(held.log).toEqual(['connect']);
    await clock.advance(60_000);
    expect(unit.monitor).not.toBeNull();
  });
});

it('takes over a link that iOS restored, without dropping it', async () => {
  const {ble, clock, unit, connected, hold, relaunch} = radioRig('ios');
  await connected();
  relaunch();
  const held = hold();
  await clock.advance(200);
  ble.notify(unit, [7]);
  await clock.advance(0);
  expect(held.log).toEqual(['connect', [7]]);
  expect(unit.tries).toBe(1);
});

it('leaves Bluetooth untouched until it is used, since iOS would ask', () => {
  const {ble, radio} = radioRig('ios');
  expect(ble.restoreIdentifier).toBeUndefined();
  radio.onPower(() => {});
  expect(ble.restoreIdentifier).toEqual(expect.any(String));
});
