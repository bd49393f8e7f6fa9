import {raiseSos} from '../../src/store/sos/raiseSos';
import {IN_RANGE, PHONE_PLACE, type TestApp} from './support/TestApp';
import {pairedWorld} from './support/world';

const NUMBER = '+14155550100';

const logged = async (app: TestApp, vehicleId: string) =>
  (await app.runtime.services.api.listEvents({vehicleId})).items;

test('SOS opens the dialer at once, and logs where the owner is', async () => {
  const {app, phone, pass, vehicleId} = await pairedWorld();
  void app.runtime.store.dispatch(raiseSos(vehicleId, NUMBER));
  expect(phone.calls.get()).toMatchObject([{phone: NUMBER}]);

  await pass(5000);
  expect(await logged(app, vehicleId)).toMatchObject([
    {type: 'sos', ...PHONE_PLACE},
  ]);
});

test("without the phone's position, the car's is used only at the car", async () => {
  const {app, phone, car, pass, vehicleId} = await pairedWorld();
  phone.permissions.status.location.set('blocked');
  await app.launch();
  await app.run(raiseSos(vehicleId, NUMBER));
  app.standAt(car, IN_RANGE);
  await pass(5000);
  await app.run(raiseSos(vehicleId, NUMBER));

  expect(await logged(app, vehicleId)).toMatchObject([
    {lat: expect.closeTo(48)},
    {lat: null},
  ]);
});

test('offline, the event outlasts a kill and is logged once, under its own time', async () => {
  const {app, phone, clock, pass, vehicleId} = await pairedWorld();
  phone.internet.set(false);
  const at = clock.now();
  expect(await app.run(raiseSos(vehicleId, NUMBER))).toBe(true);
  await app.launch();
  await pass(120_000);

  phone.internet.set(true);
  await pass(60_000);
  expect(await logged(app, vehicleId)).toMatchObject([{type: 'sos', at}]);
  expect(app.state.sos).toEqual([]);
});

test('a dialer that does not open is reported, and the event is logged all the same', async () => {
  const {app, pass, vehicleId} = await pairedWorld();
  await app.launch(() => ({
    dialer: {open: () => Promise.reject(new Error('No dialer.'))},
  }));

  expect(await app.run(raiseSos(vehicleId, NUMBER))).toBe(false);
  await pass(5000);
  expect(await logged(app, vehicleId)).toHaveLength(1);
});
