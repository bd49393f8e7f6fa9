import {
  fromBase64,
  MAX_KEYS_PER_VEHICLE,
  MAX_VEHICLES_PER_ACCOUNT,
  openConfig,
} from '@fobless/protocol';
import type {ApiCalls} from '../../src/services/Api';
import {outcomeOf, outcomesOf} from '../../test/support/outcomes';
import {
  clientOf,
  mintUnit,
  pair,
  registration,
  signIn,
  type TestUnit,
} from '../../test/support/testClient';
import {startTestServer, type TestServer} from '../../test/support/testServer';
import {nodeCrypto} from '../crypto/nodeCrypto';

let server: TestServer;
let otherUrl: string;
let unit: TestUnit;

beforeAll(async () => {
  server = await startTestServer();
  otherUrl = (await server.startAnother()).url;
});
afterAll(() => server.stop());
beforeEach(async () => {
  unit = await mintUnit(server);
});

const several = <Item>(
  length: number,
  make: (index: number) => Promise<Item>,
) => Promise.all(Array.from({length}, (_, index) => make(index)));
const misread = () => ({
  ...unit,
  code: unit.code === '000000' ? '000001' : '000000',
});
const guess = (api: ApiCalls) => outcomeOf(pair(server, api, misread()));
const waitOutLock = () =>
  server.context.pool.query('update units set pairing_locked_until = now()');

async function minutesLocked(api: ApiCalls) {
  const {failure} = await api
    .startPairing({serial: unit.serial})
    .catch(error => error);
  return failure?.code === 'pairing_locked'
    ? Math.ceil(failure.retryAfterS / 60)
    : 0;
}

test('wrong codes lock pairing for a time that doubles up to a day, for every account', async () => {
  const {api} = await signIn(server);
  const other = await signIn(server);
  const minutes = [];
  for (let tries = 0; tries < 17; tries++) {
    expect(await guess(api)).toBe('wrong_code');
    minutes.push(await minutesLocked(other.api));
    await waitOutLock();
  }
  expect(minutes).toEqual([
    0, 0, 0, 0, 1, 2, 4, 8, 16, 32, 64, 128, 256, 512, 1024, 1440, 1440,
  ]);

  await pair(server, api, unit);
  expect(await guess(api)).toBe('wrong_code');
  expect(await minutesLocked(api)).toBe(0);
});

test('answers gathered beforehand and sent at once to two servers get five tries', async () => {
  const {api, token} = await signIn(server);
  const apis = [api, clientOf(otherUrl, token)];
  const right = await registration(api, unit);
  const guesses = await several(20, () => registration(api, misread()));
  expect(
    await outcomesOf(20, n => apis[n % 2]!.registerUnit(guesses[n]!)),
  ).toEqual({wrong_code: 5, pairing_locked: 15});
  expect(await outcomeOf(api.registerUnit(right))).toBe('pairing_locked');
});

test('nobody who is away from the car, or who does not own it, uses up a try', async () => {
  const owner = await signIn(server);
  const {api} = await signIn(server);
  const forged = {...misread(), secret: nodeCrypto.randomBytes(32)};
  expect(await outcomesOf(8, () => pair(server, api, forged))).toEqual({
    pairing_failed: 8,
  });

  const guesses = await several(8, () => registration(api, misread()));
  await pair(server, owner.api, unit);
  expect(await outcomesOf(8, n => api.registerUnit(guesses[n]!))).toEqual({
    unit_owned: 8,
  });
  expect(await outcomeOf(pair(server, owner.api, unit))).toBe('ok');
});

test('a challenge expires after five minutes', async () => {
  const {api} = await signIn(server);
  const answered = await registration(api, unit);
  await server.context.pool.query(
    `update pairing_challenges set expires_at = expires_at - interval '5 minutes'`,
  );
  expect(await outcomeOf(api.registerUnit(answered))).toBe('pairing_failed');
});

test('of accounts that race for a free unit, one gets it', async () => {
  const rivals = await several(4, () => signIn(server));
  const answers = await several(4, n => registration(rivals[n]!.api, unit));
  expect(
    await outcomesOf(4, n => rivals[n]!.api.registerUnit(answers[n]!)),
  ).toEqual({ok: 1, unit_owned: 3});
});

test('phones that pair at once share one vehicle, whose unit is given every key, up to the limit', async () => {
  const {api, user} = await signIn(server);
  const count = MAX_KEYS_PER_VEHICLE + 2;
  const phones = await several(count, () => signIn(server, user.email));
  const keyIds: string[] = [];
  expect(
    await outcomesOf(count, async n =>
      keyIds.push((await pair(server, phones[n]!.api, unit)).keyId),
    ),
  ).toEqual({ok: MAX_KEYS_PER_VEHICLE, too_many_keys: 2});

  const {vehicles} = await api.listVehicles({});
  expect(vehicles).toHaveLength(1);
  const config = openConfig(
    nodeCrypto,
    unit,
    fromBase64(vehicles[0]!.sealedConfig),
  );
  expect(config!.keyIds.sort()).toEqual(keyIds.sort());
});

test('pairings made at once stop at the limit of vehicles', async () => {
  const {api} = await signIn(server);
  for (let owned = 0; owned < MAX_VEHICLES_PER_ACCOUNT - 2; owned++) {
    await pair(server, api);
  }
  expect(await outcomesOf(5, () => pair(server, api))).toEqual({
    ok: 2,
    too_many_vehicles: 3,
  });
});

test('a phone that pairs again while it is being removed is left with no live key', async () => {
  const {api, user} = await signIn(server);
  for (let round = 0; round < 6; round++) {
    const stolen = await signIn(server, user.email);
    const {vehicleId, keyId} = await pair(server, stolen.api, unit);
    const holders = async () => (await api.listKeyHolders({vehicleId})).holders;
    const {phoneId} = (await holders()).find(holder => holder.keyId === keyId)!;
    const again = await registration(stolen.api, unit);

    await Promise.all([
      api.removePhone({phoneId}),
      outcomeOf(stolen.api.registerUnit(again)),
    ]);
    expect(await holders()).not.toContainEqual(
      expect.objectContaining({revokedInVersion: null}),
    );
  }
});
