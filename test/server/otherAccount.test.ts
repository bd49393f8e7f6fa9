import {
  ENDPOINT_NAMES,
  endpoints,
  LIVE_PATH,
  type EndpointName,
  type InputOf,
} from '@fobless/protocol';
import {io, type Socket} from 'socket.io-client';
import type {ApiCalls} from '../../src/services/Api';
import {
  clientOf,
  fromNewPhone,
  pair,
  registration,
  signIn,
} from '../support/testClient';
import {startTestServer, type TestServer} from '../support/testServer';
import {until} from '../support/until';

let server: TestServer;
let owner: Awaited<ReturnType<typeof ownerWithHistory>>;
const sockets: Socket[] = [];

async function ownerWithHistory() {
  const session = await signIn(server);
  const {api} = session;
  const car = await pair(server, api);
  const {vehicleId} = car;
  const event = await api.logSos({
    vehicleId,
    id: 'a'.repeat(16),
    at: Date.now(),
    lat: 48,
    lon: 11,
  });
  await server.context.pool.query(
    `insert into trips (vehicle_id, epoch, start_seq, start_at, distance_m, max_speed_kmh)
     values ($1, 1, 1, now(), 0, 0)`,
    [vehicleId],
  );
  const [trip] = (await api.listTrips({vehicleId})).items;
  const [holder] = (await api.listKeyHolders({vehicleId})).holders;
  return {
    ...session,
    ...car,
    eventId: event.id,
    tripId: trip!.id,
    phoneId: holder!.phoneId,
    answered: await registration(api, car.unit),
  };
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await ownerWithHistory();
});
afterAll(() => {
  sockets.forEach(socket => socket.close());
  return server.stop();
});

/** Valid input that aims at the owner, from someone who knows every id and even holds the key. */
function aimedAtOwner(): {[Name in EndpointName]: InputOf<Name>} {
  const {vehicleId, eventId, tripId, phoneId, proof, phone} = owner;
  const {email} = owner.user;
  const asOwner = {...fromNewPhone(), phone, email};
  const id = 'b'.repeat(16);
  const unlock = proof(`unlock/${id}`);
  return {
    readTime: {},
    signInWithPassword: {...asOwner, password: 'not the password'},
    signInWithCode: {...asOwner, code: '000000'},
    signInWithLink: {...asOwner, token: 'guess'},
    requestSignInMail: {email, language: 'en'},
    signOut: {},
    readAccount: {},
    savePreferences: {language: 'es'},
    setPassword: {password: 'a new password'},
    deleteAccount: {proofs: [{vehicleId, proof: proof('unpair')}]},
    removePhone: {phoneId},
    startPairing: {serial: owner.unit.serial},
    registerUnit: owner.answered,
    listVehicles: {},
    saveSettings: {vehicleId, nickname: 'Mine now'},
    startServiceMode: {vehicleId, minutes: 5, proof: proof('service/5')},
    endServiceMode: {vehicleId},
    unpair: {vehicleId, proof: proof('unpair')},
    listKeyHolders: {vehicleId},
    readStatus: {vehicleId},
    sendCommand: {
      vehicleId,
      id,
      type: 'unlock',
      expiresAt: unlock.expiresAt,
      proof: unlock,
    },
    listEvents: {vehicleId},
    countUnread: {vehicleId},
    markRead: {vehicleId, eventId},
    markAllRead: {vehicleId, throughSeq: 1000},
    listNewAlerts: {after: 0},
    logSos: {vehicleId, id, at: Date.now(), lat: null, lon: null},
    listTrips: {vehicleId},
    readTrip: {vehicleId, tripId},
    listTripPoints: {vehicleId, tripId},
  };
}

/** What another account gets, where it is not `not_found`. `ok` concerns only its own data. */
const OUTCOMES: Partial<Record<EndpointName, RegExp>> = {
  readTime: /^ok$/,
  signInWithPassword: /wrong_credentials/,
  signInWithCode: /wrong_code|code_expired/,
  signInWithLink: /code_expired/,
  requestSignInMail: /^ok$/,
  signOut: /^ok$/,
  readAccount: /^ok$/,
  savePreferences: /^ok$/,
  setPassword: /^ok$/,
  deleteAccount: /^ok$/,
  startPairing: /unit_owned/,
  registerUnit: /unit_owned/,
  listVehicles: /^ok$/,
  listNewAlerts: /^ok$/,
};

async function ownersView() {
  const {api, vehicleId} = owner;
  return Promise.all([
    api.readAccount({}),
    api.listVehicles({}).then(({vehicles}) => vehicles),
    api.listKeyHolders({vehicleId}),
    api.listEvents({vehicleId}),
    api.listTrips({vehicleId}),
  ]);
}

/** Gives the call's outcome, having checked that it neither showed nor changed anything of the owner's. */
async function attempt(api: ApiCalls, name: EndpointName, changes = {}) {
  const input = aimedAtOwner()[name];
  expect(input).toBeDefined();
  const before = await ownersView();
  const answer = await api[name]({...input, ...changes} as any).catch(
    error => error.failure,
  );
  const {user, vehicleId, eventId, phoneId, keyId} = owner;
  for (const owned of [
    user.id,
    user.email,
    vehicleId,
    eventId,
    phoneId,
    keyId,
  ]) {
    expect(JSON.stringify(answer)).not.toContain(owned);
  }
  expect(await ownersView()).toEqual(before);
  return answer.code ?? 'ok';
}

describe.each(ENDPOINT_NAMES)('%s', name => {
  test('gives another account nothing, even on the owner’s phone', async () => {
    const {api} = await signIn(server, undefined, owner.phone);
    expect(await attempt(api, name)).toMatch(OUTCOMES[name] ?? 'not_found');
  });

  test.each([undefined, 'made-up'])(
    'gives the token %s nothing',
    async token => {
      expect(await attempt(clientOf(server.url, token), name)).toMatch(
        'open' in endpoints[name] ? OUTCOMES[name]! : 'session_expired',
      );
    },
  );
});

test.each(['markRead', 'readTrip', 'listTripPoints'] as const)(
  '%s does not reach the owner’s record through another account’s own vehicle',
  async name => {
    const {api} = await signIn(server);
    const {vehicleId} = await pair(server, api);
    expect(await attempt(api, name, {vehicleId})).toBe('not_found');
  },
);

describe('the socket', () => {
  function listen(auth: object, vehicleIds: string[]) {
    const socket = io(server.url, {
      path: LIVE_PATH,
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      auth,
    });
    const heard: string[] = [];
    sockets.push(socket);
    socket.onAny((...message) => heard.push(JSON.stringify(message)));
    socket.on('connect_error', ({message}) => heard.push(message));
    socket.emit('watch', vehicleIds);
    const hears = (pattern: string) =>
      until(() => heard.some(message => message.includes(pattern)));
    return {heard, hears};
  }

  test.each([{}, {token: 'made-up'}, {token: {length: 1}}])(
    'is refused with %j',
    async auth => {
      const {heard, hears} = listen(auth, [owner.vehicleId]);
      await hears('session_expired');
      expect(heard).toEqual(['session_expired']);
    },
  );

  test('lets another account into neither the vehicle’s room nor the account’s', async () => {
    const {vehicleId, user} = owner;
    const other = await signIn(server);
    const own = await pair(server, other.api);
    const rightful = listen({token: owner.token}, [vehicleId]);
    const prying = listen({token: other.token, accountId: user.id}, [
      vehicleId,
      user.id,
      own.vehicleId,
    ]);
    await rightful.hears('status');
    await prying.hears('status');

    await owner.api.savePreferences({distanceUnit: 'mi'});
    await owner.api.logSos(aimedAtOwner().logSos);
    await rightful.hears('"account"');
    await rightful.hears('"events"');
    // Messages keep their order, so whatever leaked has arrived before this one.
    await other.api.logSos({
      ...aimedAtOwner().logSos,
      vehicleId: own.vehicleId,
    });
    await prying.hears(`"events","vehicleId":"${own.vehicleId}"`);
    expect(
      prying.heard.filter(message => !message.includes(own.vehicleId)),
    ).toEqual([]);
  });
});
