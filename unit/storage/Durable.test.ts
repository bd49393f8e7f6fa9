import {Bench} from '../../test/key/Bench';
import flashV1 from './flash.v1.json';

async function benchWith(flash: object) {
  const bench = await Bench.start();
  bench.car.powerOff();
  bench.car.body.set({locked: false, ignitionOn: true});
  Object.entries(flash).forEach(([name, record]) =>
    bench.disk.set(`flash/${name}`, JSON.stringify(record)),
  );
  return bench;
}

// Units in the field hold this format. Never regenerate the fixture: migrate instead.
it('opens a format 1 flash that lost power in mid-drive, out of signal', async () => {
  const bench = await benchWith(flashV1);
  await bench.restartUnit();
  expect(bench.state).toMatchObject({
    configVersion: 4,
    immobilizePending: true,
    phonePresent: true,
    position: {lat: 48},
  });
  await bench.set({ignitionOn: false});
  await bench.wait(10);
  expect(bench.events().map(event => event.type)).toEqual([
    'ignition_on',
    'speeding',
    'ignition_off',
    'immobilized',
    'lock_auto',
  ]);
  expect(bench.reportsOf('trip_end')).toMatchObject([{distanceM: 220}]);
});

it('leaves the flash of a later release untouched', async () => {
  const bench = await benchWith({format: {version: 2}});
  const before = new Map(bench.disk);
  expect(() => bench.car.restart()).toThrow('The flash holds format 2');
  expect(bench.disk).toEqual(before);
});
