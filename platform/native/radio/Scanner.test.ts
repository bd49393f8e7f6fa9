import {GATT} from '@fobless/protocol';
import {radioRig} from '../../../test/doubles/radioRig';

const LOW_POWER = 0;
const LOW_LATENCY = 2;
const LOCATION_OFF = 601;

function scanning() {
  const rig = radioRig('android');
  const onSighting = jest.fn();
  const onError = jest.fn();
  rig.ble.arrive(rig.unit);
  const stop = rig.radio.scan(onSighting, onError);
  return {...rig, onSighting, onError, stop};
}

it('reports each advert that has a serial and a reading', async () => {
  const {ble, clock, onSighting} = scanning();
  ble.arrive(Object.assign(ble.addUnit('FB-0002'), {named: false}));
  ble.arrive(Object.assign(ble.addUnit('FB-0003'), {rssi: 127}));
  ble.arrive(ble.addUnit('not a serial'));
  await clock.advance(1000);
  expect(ble.scan?.uuids).toEqual([GATT.service]);
  expect(onSighting.mock.calls).toEqual(
    Array(2).fill([{serial: 'FB-0001', rssi: -60}]),
  );
});

it('shares one scan, which is quick only while the owner waits', async () => {
  const {ble, clock, hold, stop} = scanning();
  hold('FB-0002');
  hold('FB-0003');
  await clock.advance(10_000);
  expect(ble.scanStarts).toHaveLength(1);
  expect(ble.scan?.options.scanMode).toBe(LOW_LATENCY);
  stop();
  expect(ble.scan?.options.scanMode).toBe(LOW_POWER);
});

it('does not scan while every unit is connected', async () => {
  const {ble, clock, connected} = radioRig('android');
  await connected();
  await clock.advance(10_000);
  expect(ble.scan).toBeNull();
});

it("stays within Android's five scans in 30 s, however often it is asked", async () => {
  const {clock, radio, stop} = scanning();
  stop();
  for (let visit = 0; visit < 40; visit += 1) {
    const onSighting = jest.fn();
    const leave = radio.scan(onSighting, jest.fn());
    await clock.advance(500);
    leave();
    await clock.advance(500);
    expect(onSighting).toHaveBeenCalledTimes(1);
  }
});

it('renews a scan before Android demotes it', async () => {
  const {ble, clock, hold} = radioRig('android');
  hold();
  await clock.advance(10 * 60_000);
  expect(ble.scanStarts).toHaveLength(2);
});

it('reports a failed scan and starts another', async () => {
  const {ble, clock, onSighting, onError} = scanning();
  await clock.advance(0);
  ble.failScan(LOCATION_OFF);
  await clock.advance(7600);
  expect(onError.mock.calls).toMatchObject([[{errorCode: LOCATION_OFF}]]);
  expect(onSighting).toHaveBeenCalled();
});

it('waits out Bluetooth being off, which is no error', async () => {
  const {ble, clock, onSighting, onError} = scanning();
  await clock.advance(0);
  ble.setPower('PoweredOff');
  await clock.advance(60_000);
  ble.setPower('PoweredOn');
  await clock.advance(500);
  expect(ble.scanStarts).toHaveLength(2);
  expect(onSighting).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});
