import type {CommandType} from '@fobless/protocol';
import {behindInternet} from '../../../dev/api/behindInternet';
import type {MemoryApi} from '../../../dev/api/MemoryApi';
import type {SimulatedCar} from '../../../dev/car/SimulatedCar';
import {launchServices} from '../../../dev/phone/launchServices';
import {SimulatedPhone} from '../../../dev/phone/SimulatedPhone';
import {FakeRadio} from '../../../dev/standins/FakeRadio';
import {Observable} from '../../../dev/standins/Observable';
import type {VirtualClock} from '../../../dev/standins/VirtualClock';
import type {Services} from '../../../src/services/Services';
import {sessionApi} from '../../../src/store/api/sessionApi';
import {vehicleApi} from '../../../src/store/api/vehicleApi';
import {sendCommand} from '../../../src/store/cars/keyThunks';
import {selectCar} from '../../../src/store/cars/selectors';
import {selectSessionStatus} from '../../../src/store/session/selectors';
import {startApp, type Runtime} from '../../../src/store/startApp';

export const OWNER = {email: 'owner@example.com', password: 'a long password'};
export const OTHER = {email: 'other@example.com', password: 'another password'};
export const CODE = '042017';
export const PHONE_PLACE = {lat: 48.2, lon: 11.3};

/** Distances from a car, in metres. */
export const AT_THE_DOOR = 0.5;
export const IN_RANGE = 8;
export const AWAY = 200;

interface World {
  clock: VirtualClock;
  backend: MemoryApi;
  cars: SimulatedCar[];
  pass(ms: number): Promise<void>;
}

/** The app with no screen, on a simulated phone that has every permission. */
export class TestApp {
  readonly radio: FakeRadio;
  readonly phone: SimulatedPhone;
  /** Off, the phone keeps its network and the server does not answer. */
  readonly serverAnswers = new Observable(true);
  runtime!: Runtime;

  constructor(private readonly world: World) {
    const {clock, cars} = world;
    this.radio = new FakeRadio(
      clock,
      cars.map(car => car.antenna),
    );
    this.phone = new SimulatedPhone({
      clock,
      disk: new Map(),
      radio: this.radio,
      name: 'Test phone',
      platform: 'ios',
      position: () => PHONE_PLACE,
    });
    this.phone.permissions.grantAll();
    cars.forEach(car => this.standAt(car, AWAY));
  }

  get state() {
    return this.runtime.store.getState();
  }

  get status() {
    return selectSessionStatus(this.state);
  }

  get stored() {
    const {storage} = this.phone;
    return [...storage.keys()].map(name => storage.get(name)).join();
  }

  car(vehicleId: string) {
    return selectCar(this.state, vehicleId);
  }

  /** Kills any running copy first, without letting it tidy up. */
  async launch(change: (services: Services) => Partial<Services> = () => ({})) {
    const cloud = [this.serverAnswers, this.phone.internet].reduce(
      behindInternet,
      this.world.backend.cloudForPhone(),
    );
    const services = launchServices(this.phone, cloud);
    this.runtime = startApp({...services, ...change(services)});
    await this.world.pass(0);
  }

  standAt(car: SimulatedCar, metres: number) {
    this.radio.distanceTo(car.serial).set(metres);
  }

  /** Dispatches, and lets time pass until the outcome is there. */
  async run(action: any): Promise<any> {
    const started = this.runtime.store.dispatch(action);
    const outcome = Promise.resolve(started.unwrap?.() ?? started);
    let settled = false;
    void Promise.allSettled([outcome]).then(() => (settled = true));
    await this.world.pass(0);
    for (let ms = 0; !settled; ms += 50) {
      expect(ms).toBeLessThan(60_000);
      await this.world.pass(50);
    }
    return outcome;
  }

  signIn(account = OWNER) {
    return this.run(sessionApi.endpoints.signInWithPassword.initiate(account));
  }

  signOut() {
    return this.run(sessionApi.endpoints.signOut.initiate());
  }

  send(vehicleId: string, type: CommandType) {
    return this.run(sendCommand(vehicleId, type));
  }

  async pair(car: SimulatedCar): Promise<string> {
    const {pair, saveSettings} = vehicleApi.endpoints;
    this.standAt(car, IN_RANGE);
    const {id} = await this.run(
      pair.initiate({serial: car.serial, code: CODE}),
    );
    await this.run(
      saveSettings.initiate({vehicleId: id, proximityEnabled: true}),
    );
    this.standAt(car, AWAY);
    await this.world.pass(15_000);
    return id;
  }
}
