import {vehicleApi} from '../../src/store/api/vehicleApi';
import {AT_THE_DOOR, OTHER, OWNER} from './support/TestApp';
import {pairedWorld} from './support/world';

const cutShort = (text: string) => text.slice(0, 200);

async function withDamagedCache(damage: (text: string) => string = cutShort) {
  const world = await pairedWorld();
  const {app, phone, vehicleId} = world;
  phone.kill();
  for (const name of phone.storage.keys()) {
    phone.storage.set(name, damage(phone.storage.get(name)!));
  }
  const keyHolders = () =>
    app.run(vehicleApi.endpoints.keyHolders.initiate({vehicleId}));
  return {...world, keyHolders};
}

test.each([
  ['cut short', cutShort],
  ['empty', () => ''],
  ['broken in one part', (text: string) => text.replace('"[{', '"[')],
])('a cache that is %s costs neither session nor key', async (_how, damage) => {
  const {app, phone, car, pass, keyHolders} = await withDamagedCache(damage);
  phone.foreground.set(false);
  const stop = jest.fn(async () => {});
  await app.launch(({background}) => ({background: {...background, stop}}));
  app.standAt(car, AT_THE_DOOR);
  await pass(10_000);

  expect(app.status).toBe('active');
  expect(car.body.state.get().locked).toBe(false);
  expect(await keyHolders()).toMatchObject([{isThisPhone: true}]);
  expect(stop).not.toHaveBeenCalled();
  expect(phone.crashes.get()).toHaveLength(1);
});

test('offline the key is kept across restarts, and works once the server has answered', async () => {
  const {app, phone, pass, vehicleId} = await withDamagedCache();
  phone.internet.set(false);
  await app.launch();
  await pass(1000);
  await app.launch();
  expect(app.state.session.user?.email).toBe(OWNER.email);
  expect(app.state.vehicles.loaded).toBe(false);

  phone.internet.set(true);
  await pass(1000);
  expect(await app.send(vehicleId, 'unlock')).toMatchObject({status: 'acked'});
});

test('a kill before the keychain has answered loses nothing either', async () => {
  const {app, phone, pass, vehicleId} = await withDamagedCache();
  phone.sessionVault.failures = Infinity;
  await app.launch();
  await pass(10_000);
  phone.sessionVault.failures = 0;
  await app.launch();

  expect(await app.send(vehicleId, 'unlock')).toMatchObject({status: 'acked'});
});

test('with an expired session too, signing in again finds the same phone and key', async () => {
  const {app, backend, vehicleId, keyHolders} = await withDamagedCache();
  backend.expireSessions();
  await app.launch();
  expect(app.status).toBe('expired');
  await app.signIn();

  expect(await keyHolders()).toMatchObject([{isThisPhone: true}]);
  expect(await app.send(vehicleId, 'unlock')).toMatchObject({status: 'acked'});
});

test('another account still gets none of the keys', async () => {
  const {app, phone, backend} = await withDamagedCache();
  backend.expireSessions();
  await app.launch();
  await app.signIn(OTHER);
  expect(phone.vehicleIds()).toEqual([]);
});
