import {MemoryApi} from '../../../dev/api/MemoryApi';
import type {Mail} from '../../../dev/api/mail';
import {SimulatedCar} from '../../../dev/car/SimulatedCar';
import {portableCrypto} from '../../../dev/standins/portableCrypto';
import {VirtualClock} from '../../../dev/standins/VirtualClock';
import {CODE, OTHER, OWNER, TestApp} from './TestApp';

// RTK Query and redux-persist keep timers of their own, which must not outlive a test.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
afterEach(() => {
  jest.useRealTimers();
});

/** Two unpaired cars, two accounts and the in-memory API, on a clock that `pass` moves. */
export function createWorld() {
  const clock = new VirtualClock();
  const mails: Mail[] = [];
  const backend = new MemoryApi({
    clock,
    crypto: portableCrypto,
    onMail: mail => mails.push(mail),
  });
  backend.addAccount(OWNER);
  backend.addAccount(OTHER);

  const cars = [1, 2].map(number => {
    const unit = {
      serial: `FB-000${number}`,
      secret: new Uint8Array(32).fill(number),
    };
    backend.addUnit({...unit, code: CODE});
    return new SimulatedCar({...unit, clock, uplink: backend.unitLink.connect});
  });

  async function pass(ms: number) {
    await clock.advance(ms);
    jest.advanceTimersByTime(ms);
    await clock.advance(0);
  }

  const world = {clock, backend, cars, pass};
  return {...world, mails, car: cars[0], addPhone: () => new TestApp(world)};
}

/** The owner has paired the first car with passive entry on, and stands out of its range. */
export async function pairedWorld() {
  const world = createWorld();
  const app = world.addPhone();
  await app.launch();
  await app.signIn();
  const vehicleId = await app.pair(world.car);
  return {...world, app, phone: app.phone, vehicleId};
}
