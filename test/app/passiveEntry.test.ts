import {vehicleApi} from '../../src/store/api/vehicleApi';
import {selectKeyReadiness} from '../../src/store/cars/keyReadiness';
import {allowPermission} from '../../src/store/phone/permissions';
import {calibrated} from '../../src/store/vehicles/vehiclesSlice';
import {AT_THE_DOOR, AWAY, IN_RANGE} from './support/TestApp';
import {pairedWorld} from './support/world';

test('each of two paired cars opens and locks by itself, from a pocket with no internet', async () => {
  const {app, phone, cars, pass} = await pairedWorld();
  await app.pair(cars[1]);
  phone.foreground.set(false);
  phone.internet.set(false);
  await app.launch();
  const locks = () => cars.map(car => car.body.state.get().locked);

  app.standAt(cars[0], AT_THE_DOOR);
  await pass(10_000);
  expect(locks()).toEqual([false, true]);

  app.standAt(cars[0], AWAY);
  app.standAt(cars[1], AT_THE_DOOR);
  await pass(30_000);
  expect(locks()).toEqual([true, false]);
});

test("this phone's calibration overrides the vehicle's thresholds, across a restart", async () => {
  const {app, car, pass, vehicleId} = await pairedWorld();
  app.standAt(car, IN_RANGE);
  app.radio.signal = () => -74;
  await pass(10_000);
  expect(car.body.state.get().locked).toBe(true);

  app.radio.powered.set(false);
  await app.run(
    calibrated({vehicleId, thresholds: {unlockRssi: -76, lockRssi: -98}}),
  );
  await pass(1000);
  await app.launch();
  app.radio.powered.set(true);
  await pass(10_000);
  expect(car.body.state.get().locked).toBe(false);
  expect(app.state.vehicles.all[0].unlockRssi).toBe(-65);
});

test('without the background permission, the car opens only while the app is on screen', async () => {
  const {app, phone, car, pass} = await pairedWorld();
  phone.permissions.status.background.set('blocked');
  phone.foreground.set(false);
  await app.launch();
  app.standAt(car, AT_THE_DOOR);
  await pass(15_000);
  expect(car.body.state.get().locked).toBe(true);
  expect(phone.background.notice.get()).toBeNull();

  phone.foreground.set(true);
  await pass(10_000);
  expect(car.body.state.get().locked).toBe(false);
});

test("a blocked permission leads to the system's settings, and counts on the return", async () => {
  const {app, phone, car, pass} = await pairedWorld();
  phone.permissions.status.bluetooth.set('blocked');
  await app.launch();
  app.standAt(car, AT_THE_DOOR);
  await pass(15_000);
  expect(car.body.state.get().locked).toBe(true);

  await app.run(allowPermission('bluetooth'));
  expect(phone.settingsOpen.get()).toBe(true);
  phone.permissions.status.bluetooth.set('granted');
  phone.foreground.set(true);
  await pass(10_000);
  expect(car.body.state.get().locked).toBe(false);
  expect(phone.background.notice.get()?.title).toBe('Phone key is on');
});

test('of several things in the way of the key, the most basic is named', async () => {
  const {app, phone, clock, vehicleId} = await pairedWorld();
  const {saveSettings, startServiceMode} = vehicleApi.endpoints;
  const troubles = {
    ready: () => {},
    background: () => phone.permissions.status.background.set('denied'),
    service_mode: () =>
      app.run(startServiceMode.initiate({vehicleId, minutes: 5})),
    passive_off: () =>
      app.run(saveSettings.initiate({vehicleId, proximityEnabled: false})),
    bluetooth_off: () => app.radio.powered.set(false),
    permission: () => phone.permissions.status.bluetooth.set('blocked'),
    missing: () => phone.keyVault.remove(vehicleId),
  };
  for (const [reason, cause] of Object.entries(troubles)) {
    await cause();
    await app.launch();
    const [vehicle] = app.state.vehicles.all;
    expect(selectKeyReadiness(app.state, vehicle, clock.now())).toBe(reason);
  }
});

test('a background start is never stopped while the key is unread, and is asked for again on screen if refused', async () => {
  const {app, phone, pass} = await pairedWorld();
  const start = jest
    .fn()
    .mockRejectedValueOnce(new Error('Refused.'))
    .mockResolvedValue(undefined);
  const stop = jest.fn().mockResolvedValue(undefined);
  phone.foreground.set(false);
  phone.keyVault.failures = 2;
  await app.launch(({background}) => ({
    background: {...background, start, stop},
  }));
  await pass(10_000);
  expect(start).toHaveBeenCalledTimes(1);

  for (const foreground of [true, false, true]) {
    phone.foreground.set(foreground);
    await pass(1000);
  }
  expect(start).toHaveBeenCalledTimes(2);
  expect(stop).not.toHaveBeenCalled();
});
