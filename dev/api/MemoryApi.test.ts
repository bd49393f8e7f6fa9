import {
  COMMAND_TIMEOUT_MS,
  distanceM,
  fromBase64,
  isOverLimit,
  pairingAnswer,
  toBase64,
} from '@fobless/protocol';
import {SimulatedCar} from '../car/SimulatedCar';
import {Observable} from '../standins/Observable';
import {portableCrypto as crypto} from '../standins/portableCrypto';
import {VirtualClock} from '../standins/VirtualClock';
import {behindInternet} from './behindInternet';
import {MemoryApi} from './MemoryApi';
import {ScriptedAlerts} from './ScriptedAlerts';

// What it has in common with the server is tested in test/contract.

const unit = {
  serial: 'FB-0001',
  code: '123456',
  secret: crypto.randomBytes(32),
  epoch: 1,
};
const login = {
  email: 'owner@example.com',
  password: toBase64(crypto.randomBytes(12)),
};

async function paired() {
  const clock = new VirtualClock();
  const disk = new Map<string, string>();
  const backend = new MemoryApi({clock, crypto, disk});
  backend.addUnit(unit);
  backend.addAccount(login);
  const car = new SimulatedCar({
    ...unit,
    clock,
    uplink: backend.unitLink.connect,
  });

  const cloud = backend.cloudForPhone();
  const {api} = cloud;
  const {token} = await api.signInWithPassword({
    ...login,
    phone: {installId: '0'.repeat(32), name: 'Phone', platform: 'ios'},
    preferences: {language: 'en', distanceUnit: 'km', timeZone: 'UTC'},
  });
  api.setToken(token);
  const {challenge} = await api.startPairing(unit);
  const answer = toBase64(pairingAnswer(crypto, unit, fromBase64(challenge)));
  const {vehicle} = await api.registerUnit({...unit, challenge, answer});
  await clock.advance(10_000);

  const vehicleId = vehicle.id;
  const order = (digit: number) => ({
    vehicleId,
    id: `${digit}`.repeat(16),
    type: 'locate' as const,
    expiresAt: clock.now() + COMMAND_TIMEOUT_MS,
  });
  const sos = (digit: number) =>
    api.logSos({...order(digit), at: clock.now(), lat: null, lon: null});
  return {
    ...cloud,
    backend,
    car,
    clock,
    disk,
    order,
    sos,
    token,
    vehicle,
    vehicleId,
  };
}

test.each([
  ['normal', {status: 'acked'}, 1],
  ['refuse', {status: 'failed', error: 'rejected'}, 0],
  ['silent', {status: 'timeout'}, 0],
] as const)('a command in mode %s ends as %j', async (mode, outcome, honks) => {
  const {api, backend, car, clock, order} = await paired();
  backend.commandMode.set(mode);
  const sent = api.sendCommand(order(1));
  await clock.advance(COMMAND_TIMEOUT_MS);
  expect((await sent).command).toMatchObject(outcome);
  expect(car.body.state.get().honks).toBe(honks);
});

test('sessions, vehicles and history outlast a reload', async () => {
  const {backend, clock, disk, sos, token, vehicle, vehicleId} = await paired();
  backend.seedHistory(unit.serial, {alerts: 2});
  await sos(1);

  const reloaded = new MemoryApi({clock, crypto, disk});
  reloaded.addUnit(unit);
  reloaded.addAccount(login);
  const {api} = reloaded.cloudForPhone();
  api.setToken(token);
  expect((await api.listVehicles({})).vehicles).toEqual([vehicle]);
  expect((await api.listEvents({vehicleId})).items).toHaveLength(3);

  reloaded.expireSessions();
  await expect(api.listVehicles({})).rejects.toMatchObject({
    code: 'session_expired',
  });
});

test('a seeded history is whole and consistent, and small on disk', async () => {
  const {api, backend, clock, disk, vehicleId} = await paired();
  backend.seedHistory(unit.serial, {
    alerts: 5000,
    trips: 5000,
    longTripMinutes: 600,
  });
  async function every(
    list: (input: any) => any,
    cursor?: string,
  ): Promise<any[]> {
    const {items, nextCursor} = await list({vehicleId, cursor, limit: 200});
    return nextCursor ? [...items, ...(await every(list, nextCursor))] : items;
  }

  expect(new Set((await every(api.listEvents)).map(({id}) => id)).size).toBe(
    5000,
  );
  const trips = await every(api.listTrips);
  expect(trips).toHaveLength(5000);
  expect(
    trips.filter((trip, n) => n > 0 && trip.endAt > trips[n - 1].startAt),
  ).toEqual([]);
  expect(clock.now() - trips.at(-1).startAt).toBeLessThan(90 * 86_400_000);

  const {items: points} = await api.listTripPoints({
    vehicleId,
    tripId: trips[0].id,
  });
  const metres = points
    .slice(1)
    .reduce((sum, to, n) => sum + distanceM(points[n], to), 0);
  expect(points).toHaveLength(7201);
  expect(points.some(isOverLimit)).toBe(true);
  expect(metres / 1000 / trips[0].distanceKm).toBeCloseTo(1, 2);
  expect([...disk.values()].join().length).toBeLessThan(10_000);
});

test('a scripted alert moves no cursor past a real one', async () => {
  const {alerts, clock, sos, vehicleId} = await paired();
  const scripted = new ScriptedAlerts(alerts, clock);
  const heard: string[] = [];
  expect(scripted.emit('tow', vehicleId)).toBe(false);

  scripted.subscribe(({type, seq}) => heard.push(`${type} ${seq}`), 0);
  await sos(1);
  await clock.advance(0);
  expect(scripted.emit('tow', vehicleId)).toBe(true);
  await sos(2);
  await clock.advance(0);
  expect(heard).toEqual(['sos 1', 'tow 1', 'sos 2']);
});

test('the internet switch cuts the feed, new calls and calls in flight', async () => {
  const world = await paired();
  const {backend, clock, order} = world;
  const internet = new Observable(true);
  const {api, live} = behindInternet(world, internet);
  const connections: boolean[] = [];
  live.open({
    onConnection: connected => connections.push(connected),
    onStatus() {},
    onChange() {},
    onSessionExpired() {},
  });
  backend.commandMode.set('silent');
  const inFlight = api.sendCommand(order(1));
  await clock.advance(1000);

  internet.set(false);
  await expect(inFlight).rejects.toMatchObject({code: 'unreachable'});
  await expect(api.readTime({})).rejects.toMatchObject({code: 'unreachable'});

  internet.set(true);
  expect(await api.readTime({})).toEqual({now: clock.now()});
  expect(connections).toEqual([true, false, true]);
});
