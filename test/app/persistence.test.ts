import {
  endpoints,
  userSchema,
  vehicleSchema,
  vehicleStateSchema,
} from '@fobless/protocol';
import {appearanceChosen} from '../../src/store/phone/installSlice';
import {selectDistanceUnit} from '../../src/store/session/selectors';
import sessionV1 from './fixtures/session-v1.json';
import storedV1 from './fixtures/storage-v1.json';
import {AT_THE_DOOR, IN_RANGE} from './support/TestApp';
import {createWorld, pairedWorld} from './support/world';

test('storage holds no token and no key', async () => {
  const {app, phone, vehicleId} = await pairedWorld();
  const key = await phone.keyVault.read(vehicleId);

  expect(app.stored).toContain(vehicleId);
  expect(app.stored).not.toContain(key!.secret);
  const {token} = JSON.parse(phone.sessionVault.token.get()!);
  expect(app.stored).not.toContain(token);
});

test('positions and signal readings are written about once a minute, and on leaving the screen', async () => {
  const {app, phone, car, clock, pass, vehicleId} = await pairedWorld();
  app.standAt(car, IN_RANGE);
  car.body.set({ignitionOn: true});
  car.motion.speedKmh.set(50);
  await pass(10_000);

  const writes = jest.spyOn(phone.storage, 'set');
  const seen = new Set();
  for (let second = 0; second < 120; second++) {
    await pass(1000);
    seen.add(app.car(vehicleId).state);
  }
  expect(seen.size).toBeGreaterThan(20);
  expect(writes).toHaveBeenCalledTimes(2);

  const {state} = app.car(vehicleId);
  phone.foreground.set(false);
  await clock.advance(0);
  phone.internet.set(false);
  await app.launch();
  expect(app.car(vehicleId).state).toEqual(state);
});

test('a lock change outlasts a kill a moment later', async () => {
  const {app, phone, pass, vehicleId} = await pairedWorld();
  await app.send(vehicleId, 'unlock');
  await pass(100);
  phone.internet.set(false);
  await app.launch();

  expect(app.car(vehicleId)).toMatchObject({
    state: {locked: false},
    online: null,
    link: 'out_of_range',
  });
});

test('storage that cannot be read is waited for, and not written over', async () => {
  const {app, phone, pass, vehicleId} = await pairedWorld();
  const before = app.stored;
  let readable = false;
  phone.internet.set(false);
  await app.launch(({storage}) => ({
    storage: {
      ...storage,
      getItem: name =>
        readable ? storage.getItem(name) : Promise.reject(new Error('Locked.')),
    },
  }));
  await pass(60_000);
  expect(app.status).toBe('starting');
  expect(app.stored).toBe(before);

  readable = true;
  await pass(5000);
  expect(app.status).toBe('active');
  expect(app.car(vehicleId)).toMatchObject({
    key: 'held',
    state: {locked: true},
  });
});

// The fixtures are what a released app wrote. Never edit them: add a migration.
test('storage in format version 1 opens whole', async () => {
  const app = createWorld().addPhone();
  for (const [name, value] of Object.entries(storedV1)) {
    app.phone.storage.set(name, value);
  }
  app.phone.sessionVault.token.set(JSON.stringify(sessionV1));
  app.phone.internet.set(false);
  await app.launch();

  const {install, session, vehicles, sos} = app.state;
  const vehicleId = vehicles.selectedId!;
  expect(app.status).toBe('active');
  expect(install).toEqual({
    id: 'ee9ad9801cfcf0bb86325f66b5f9fc3a',
    appearance: 'dark',
  });
  expect(session.alertCursor).toBe(2);
  expect(userSchema.parse(session.user).email).toBe('owner@example.com');
  expect(selectDistanceUnit(app.state)).toBe('mi');
  expect(
    vehicles.all.map(vehicle => vehicleSchema.parse(vehicle)),
  ).toMatchObject([{id: vehicleId, proximityEnabled: true}]);
  expect(vehicles.calibrations).toEqual({
    [vehicleId]: {unlockRssi: -71, lockRssi: -93},
  });
  expect(vehicles.offerDismissed).toEqual({[vehicleId]: true});
  expect(vehicleStateSchema.parse(app.car(vehicleId).state)).toMatchObject({
    locked: true,
    armed: true,
  });
  expect(sos.map(each => endpoints.logSos.input.parse(each))).toMatchObject([
    {vehicleId, lat: 48.2},
  ]);
});

test("the keychain's session in format version 1 opens whole", async () => {
  const app = createWorld().addPhone();
  app.phone.sessionVault.token.set(JSON.stringify(sessionV1));
  app.phone.internet.set(false);
  const setToken = jest.fn();
  await app.launch(({api}) => ({api: {...api, setToken}}));

  const {token, installId, ...session} = sessionV1;
  expect(setToken).toHaveBeenLastCalledWith(token);
  expect(app.state).toMatchObject({install: {id: installId}, session});
});

test('a stopped app has written its cache, and acts no more', async () => {
  const {app, car, pass} = await pairedWorld();
  app.runtime.store.dispatch(appearanceChosen('dark'));
  await app.runtime.stop();
  expect(app.stored).toContain('dark');

  app.standAt(car, AT_THE_DOOR);
  await pass(10_000);
  car.body.set({ignitionOn: true});
  await pass(2000);
  expect(car.body.state.get().locked).toBe(true);
  expect(app.state.notices).toEqual([]);
});
