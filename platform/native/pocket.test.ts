import {MemoryApi} from '../../dev/api/MemoryApi';
import {SimulatedCar} from '../../dev/car/SimulatedCar';
import {portableCrypto} from '../../dev/standins/portableCrypto';
import {VirtualClock} from '../../dev/standins/VirtualClock';
import {SYSTEMS, type System} from '../../test/doubles/system';
import {WholePhone} from '../../test/doubles/WholePhone';

const OWNER = {email: 'owner@example.com', password: 'a long password'};
const UNIT = {serial: 'FB-0001', code: '042017', secret: new Uint8Array(32)};
const STEP_MS = 50;

/** The real unit at the far end of the phone's Bluetooth. */
function createWorld(system: System) {
  const clock = new VirtualClock(Date.now());
  const backend = new MemoryApi({clock, crypto: portableCrypto});
  backend.addAccount(OWNER);
  backend.addUnit(UNIT);
  const uplink = backend.unitLink.connect;
  const car = new SimulatedCar({...UNIT, clock, uplink});
  const phone = new WholePhone(system, clock);
  const ble = phone.modules.BlePlx;
  const unit = ble.addUnit(UNIT.serial);
  let link: ReturnType<typeof car.antenna.connect> = null;

  function carryPackets() {
    ble.advertise();
    if (unit.monitor) {
      link ??= car.antenna.connect({
        onMessage: packet => ble.notify(unit, [...packet]),
        onClose() {
          ble.leave(unit);
          ble.arrive(unit);
        },
      });
    } else {
      link?.close();
      link = null;
    }
    for (const packet of unit.received.splice(0)) {
      link?.send(Uint8Array.from(packet));
    }
  }

  async function pass(ms: number) {
    for (let passed = 0; passed < ms; passed += STEP_MS) {
      await clock.advance(STEP_MS);
      jest.advanceTimersByTime(STEP_MS);
      carryPackets();
    }
  }

  return {clock, backend, car, phone, ble, unit, pass};
}

/** Pairs on screen, then has the system relaunch the app on a locked phone, out of range. */
async function pocketed(system: System) {
  const world = createWorld(system);
  const {backend, phone, ble, unit, pass} = world;
  const {store, services} = phone.launch('active', backend.cloudForPhone());
  const {sessionApi} = require('../../src/store/api/sessionApi');
  const {vehicleApi} = require('../../src/store/api/vehicleApi');
  const {checkPermissions} = require('../../src/store/phone/permissions');
  async function call(endpoint: any, input: object) {
    const outcome = store.dispatch(endpoint.initiate(input)).unwrap();
    return (await Promise.all([outcome, pass(3000)]))[0];
  }

  await pass(500);
  await services.permissions.request('bluetooth');
  await store.dispatch(checkPermissions());
  await call(sessionApi.endpoints.signInWithPassword, OWNER);
  unit.rssi = -80;
  ble.arrive(unit);
  const {serial, code} = UNIT;
  const {id} = await call(vehicleApi.endpoints.pair, {serial, code});
  await call(vehicleApi.endpoints.saveSettings, {
    vehicleId: id,
    proximityEnabled: true,
  });
  ble.leave(unit);
  await pass(10_000);

  phone.modules.RNKeychainManager.phone = 'locked';
  phone.launch('background', backend.cloudForPhone());
  await pass(10_000);
  unit.rssi = -50;
  return world;
}

describe.each(SYSTEMS)('index.js with no screen on %s', system => {
  it('unlocks as the owner walks up, and the car locks as they leave', async () => {
    const {clock, car, phone, ble, unit, pass} = await pocketed(system);
    const {FoblessPhone, RNBackgroundActions} = phone.modules;
    FoblessPhone.read = () => ({x: Math.sin(clock.uptime()), y: 0, z: -1});
    expect(RNBackgroundActions.running !== null).toBe(system === 'android');
    expect(car.body.state.get().locked).toBe(true);

    ble.arrive(unit);
    await pass(5000);
    expect(car.body.state.get().locked).toBe(false);
    await pass(25_000);
    expect(car.body.state.get().locked).toBe(false);

    ble.leave(unit);
    await pass(9000);
    expect(car.body.state.get().locked).toBe(true);
    expect(phone.onCrash).not.toHaveBeenCalled();
  });

  it('opens nothing from a bedside table, until it is picked up', async () => {
    const {car, phone, ble, unit, pass} = await pocketed(system);
    await pass(120_000);
    ble.arrive(unit);
    await pass(10_000);
    expect(unit.connected).toBe(true);
    expect(car.body.state.get().locked).toBe(true);

    phone.modules.FoblessPhone.read = () => ({x: 0, y: -1, z: 0});
    await pass(2000);
    expect(car.body.state.get().locked).toBe(false);
  });
});
