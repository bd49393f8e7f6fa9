import {randomBytes} from 'node:crypto';
import {
  COMMAND_TIMEOUT_MS,
  fromBase64,
  makeProof,
  type Change,
  type CloudStatus,
  type CommandType,
  type ProofAction,
  type Session,
  type Stop,
} from '@fobless/protocol';
import {SimulatedCar} from '../../../dev/car/SimulatedCar';
import {portableCrypto} from '../../../dev/standins/portableCrypto';
import {realClock} from '../../../dev/standins/realClock';
import type {CloudServices} from '../../../src/services/Services';
import {
  newEmail,
  newPhone,
  PASSWORD,
  PREFERENCES,
  registration,
  type TestUnit,
} from '../../support/testClient';
import {until} from '../../support/until';
import {BACKENDS, type Backend} from './backends';
import {ScriptedUnit} from './ScriptedUnit';

type Phone = CloudServices & Session;

export const shortId = () => randomBytes(8).toString('hex');
const deadline = () => Date.now() + COMMAND_TIMEOUT_MS;

/** Phones and cars on one backend. They last for one test. */
class World {
  backend!: Backend;
  readonly running: Stop[] = [];

  signedOut(): CloudServices {
    const cloud = this.backend.cloudForPhone();
    this.running.push(() => {
      cloud.alerts.unsubscribe();
      cloud.api.setToken(null);
    });
    return cloud;
  }

  /** Without an address, on a new account. */
  async signIn(email?: string, phone = newPhone()): Promise<Phone> {
    const login = {email: email ?? newEmail(), password: PASSWORD};
    if (!email) {
      await this.backend.addAccount(login);
    }
    const cloud = this.signedOut();
    const session = await cloud.api.signInWithPassword({
      ...login,
      phone,
      preferences: PREFERENCES,
    });
    cloud.api.setToken(session.token);
    return {...cloud, ...session};
  }

  /** A phone that holds a key: by default a new owner's, to a new unit. */
  async pair(given?: Phone, givenUnit?: TestUnit) {
    const phone = given ?? (await this.signIn());
    const unit = givenUnit ?? (await this.backend.mintUnit());
    const {vehicle, keyId, secret} = await phone.api.registerUnit(
      await registration(phone.api, unit),
    );
    const vehicleId = vehicle.id;
    const proof = (action: ProofAction, expiresAt = deadline()) => {
      const claim = {vehicleId, keyId, action, expiresAt};
      return makeProof(portableCrypto, fromBase64(secret), claim);
    };
    const order = (
      type: CommandType,
      expiresAt = deadline(),
      id = shortId(),
    ) => ({
      vehicleId,
      id,
      type,
      expiresAt,
      proof: proof(`${type}/${id}`, expiresAt),
    });
    return {...phone, unit, vehicle, vehicleId, keyId, secret, proof, order};
  }

  /** An owner whose car runs the real controller, and has the owner's key. */
  async ownerWithCar() {
    const owner = await this.pair();
    const {api, unit, vehicle, vehicleId} = owner;
    const {uplink} = this.backend;
    const car = new SimulatedCar({...unit, clock: realClock, uplink});
    this.running.push(() => car.stop());
    await until(async () => {
      const {state} = await api.readStatus({vehicleId});
      return state?.configVersion === vehicle.configVersion;
    });
    return {...owner, car};
  }

  scriptedUnit(): ScriptedUnit {
    const unit = new ScriptedUnit(this.backend.uplink);
    this.running.push(() => unit.close());
    return unit;
  }

  async ownerWithScriptedUnit(phone?: Phone) {
    const owner = await this.pair(phone);
    const link = this.scriptedUnit();
    await link.logIn(owner.unit, owner.vehicle.configVersion);
    const report = (...reports: object[]) =>
      link.report(owner.vehicleId, reports);
    return {...owner, link, report};
  }

  /** Opens the phone's live feed, and waits for its first word. */
  async listen({live}: CloudServices) {
    const heard = {
      connected: false,
      expired: false,
      statuses: [] as CloudStatus[],
      changes: [] as Change[],
    };
    const stop = live.open({
      onConnection: connected => (heard.connected = connected),
      onSessionExpired: () => (heard.expired = true),
      onStatus: status => heard.statuses.push(status),
      onChange: change => heard.changes.push(change),
    });
    this.running.push(stop);
    await until(() => heard.connected || heard.expired);
    return heard;
  }
}

/** Runs the same tests against the in-memory API and against the server. */
export function contract(subject: string, tests: (world: World) => void): void {
  describe.each(BACKENDS)(`${subject} on %s`, (_name, start) => {
    const world = new World();
    beforeAll(async () => {
      world.backend = await start();
    });
    afterEach(() => world.running.splice(0).forEach(stop => stop()));
    afterAll(() => world.backend.stop());
    tests(world);
  });
}

/** The code with which a call is refused. */
export const refusalOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'not refused',
    ({code, failure}) => (failure.field ? `${code}: ${failure.field}` : code),
  );
