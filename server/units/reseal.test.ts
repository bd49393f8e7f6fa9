import {fromBase64, openConfig, toHex} from '@fobless/protocol';
import {outcomeOf, outcomesOf} from '../../test/support/outcomes';
import {
  mintUnit,
  pair,
  signIn,
  type TestUnit,
} from '../../test/support/testClient';
import {everythingIn} from '../../test/support/testDatabase';
import {startTestServer, type TestServer} from '../../test/support/testServer';
import {nodeCrypto} from '../crypto/nodeCrypto';
import {afterRestore} from './afterRestore';
import {acceptEpoch} from './epoch';
import {findUnits} from './unitRecords';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** What the unit would read from the server's latest configuration. */
async function configOf(unit: TestUnit) {
  const records = await findUnits(server.context, [unit.serial]);
  return openConfig(
    nodeCrypto,
    unit,
    fromBase64(records.get(unit.serial)!.sealedConfig),
  );
}

test('the version rises only with the content, and goes on rising across owners', async () => {
  const {api} = await signIn(server);
  const buyer = await signIn(server);
  const {unit, vehicleId, proof} = await pair(server, api);
  const steps: [number, () => Promise<unknown>][] = [
    [1, () => api.saveSettings({vehicleId, plate: 'AB 123', lockRssi: -90})],
    [2, () => api.saveSettings({vehicleId, nickname: 'Ñandú 🚙'})],
    [2, () => api.saveSettings({vehicleId, nickname: ' Ñandú  🚙'})],
    [2, () => api.endServiceMode({vehicleId})],
    [2, () => api.savePreferences({timeZone: 'Europe/Madrid'})],
    [3, () => api.savePreferences({distanceUnit: 'mi'})],
    [4, () => api.unpair({vehicleId, proof: proof('unpair')})],
    [5, () => pair(server, buyer.api, unit)],
  ];
  for (const [version, step] of steps) {
    await step();
    expect(await configOf(unit)).toMatchObject({version});
  }
});

test('changes made at once all reach the configuration', async () => {
  const {api} = await signIn(server);
  const {unit, vehicleId} = await pair(server, api);
  await Promise.all([
    api.saveSettings({vehicleId, nickname: 'Van'}),
    api.savePreferences({language: 'es'}),
    api.saveSettings({vehicleId, speedLimitKmh: 60}),
    api.savePreferences({distanceUnit: 'mi'}),
  ]);
  expect(await configOf(unit)).toMatchObject({
    version: 5,
    nickname: 'Van',
    speedLimitKmh: 60,
    language: 'es',
    distanceUnit: 'mi',
  });
});

test('two saves that would close the threshold gap between them cannot both pass', async () => {
  const {api} = await signIn(server);
  const {vehicleId} = await pair(server, api);
  const saves = [{unlockRssi: -74}, {lockRssi: -76}];
  expect(
    await outcomesOf(2, n => api.saveSettings({vehicleId, ...saves[n]})),
  ).toEqual({ok: 1, invalid_input: 1});
});

test('a unit that comes back wiped keeps its owner and settings, and loses its keys', async () => {
  const {api} = await signIn(server);
  const {unit, vehicleId, proof} = await pair(server, api);
  await api.saveSettings({vehicleId, speedLimitKmh: 60});
  const wiped = {...unit, epoch: 3};

  await acceptEpoch(server.context, unit.serial, 3);
  expect(await configOf(unit)).toBeNull();
  expect(await configOf(wiped)).toMatchObject({
    version: 3,
    ownershipId: vehicleId,
    speedLimitKmh: 60,
    keyIds: [],
  });
  expect(await outcomeOf(api.unpair({vehicleId, proof: proof('unpair')}))).toBe(
    'key_not_recognised',
  );

  const {keyId} = await pair(server, api, wiped);
  await acceptEpoch(server.context, unit.serial, 3);
  await acceptEpoch(server.context, unit.serial, 2);
  expect(await configOf(wiped)).toMatchObject({version: 4, keyIds: [keyId]});
});

test('after a restore, configurations and alerts are numbered past any issued before', async () => {
  const {api, user} = await signIn(server);
  const {unit, vehicleId} = await pair(server, api);
  const before = await configOf(unit);

  await afterRestore(server.context);
  const after = await configOf(unit);
  expect(after).toEqual({...before, version: expect.any(Number)});
  expect(after!.version).toBeGreaterThan(1e8);

  const {alertCursor} = await signIn(server, user.email);
  expect(alertCursor).toBeGreaterThan(1e12);
  const sos = await api.logSos({
    vehicleId,
    id: '0'.repeat(16),
    at: Date.now(),
    lat: null,
    lon: null,
  });
  expect((await api.listNewAlerts({after: alertCursor})).items).toEqual([sos]);
});

test('a unit’s secrets are stored sealed, and open for no other serial', async () => {
  const {pool} = server.context;
  const [known, target] = [await mintUnit(server), await mintUnit(server)];
  const stored = await everythingIn(pool);
  expect(stored).toContain(known.serial);
  expect(stored).not.toContain(toHex(known.secret));
  expect(stored).not.toContain(Buffer.from(known.code).toString('hex'));

  await pool.query(
    'update units set sealed_secrets = (select sealed_secrets from units where serial = $1) where serial = $2',
    [known.serial, target.serial],
  );
  await expect(configOf(target)).rejects.toThrow('unable to authenticate');
  await pool.query('delete from units where serial = $1', [target.serial]);
});
