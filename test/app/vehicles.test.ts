import {cloudApi} from '../../src/store/api/cloudApi';
import {vehicleApi} from '../../src/store/api/vehicleApi';
import {selectBlocker} from '../../src/store/cars/selectors';
import {CODE, IN_RANGE} from './support/TestApp';
import {pairedWorld} from './support/world';

const {pair, unpair, startServiceMode, endServiceMode} = vehicleApi.endpoints;

test('a wrong code makes no vehicle and no key', async () => {
  const {app, phone, cars, vehicleId} = await pairedWorld();
  app.standAt(cars[1], IN_RANGE);

  await expect(
    app.run(pair.initiate({serial: cars[1].serial, code: '999999'})),
  ).rejects.toMatchObject({code: 'wrong_code'});
  expect(app.state.vehicles.all).toHaveLength(1);
  expect(phone.vehicleIds()).toEqual([vehicleId]);
});

test('a pairing is on disk before any timer has run', async () => {
  const {app, cars, clock} = await pairedWorld();
  app.standAt(cars[1], IN_RANGE);
  const pairing = app.runtime.store.dispatch(
    pair.initiate({serial: cars[1].serial, code: CODE}),
  );
  await clock.advance(10_000);

  expect(app.stored).toContain((await pairing.unwrap()).id);
});

test('a list that was asked for before a pairing does not take the new key away', async () => {
  const {app, phone, cars, pass, vehicleId} = await pairedWorld();
  let release = () => {};
  let held = Promise.resolve();
  await app.launch(({api}) => ({
    api: {
      ...api,
      listVehicles: input => api.listVehicles(input).finally(() => held),
    },
  }));
  held = new Promise(resolve => (release = resolve));
  await app.run(cloudApi.util.invalidateTags(['vehicles']));

  const secondId = await app.pair(cars[1]);
  release();
  await pass(1000);

  expect(app.state.vehicles.all.map(({id}) => id)).toEqual([
    vehicleId,
    secondId,
  ]);
  expect(phone.vehicleIds()).toEqual([vehicleId, secondId]);
});

test('a car unpaired on one phone takes its key off the other, once that one hears', async () => {
  const {app, phone, addPhone, car, pass, vehicleId} = await pairedWorld();
  const second = addPhone();
  await second.launch();
  await second.signIn();
  await second.pair(car);
  second.serverAnswers.set(false);

  await app.run(unpair.initiate({vehicleId}));
  await pass(20_000);
  expect(phone.vehicleIds()).toEqual([]);
  expect(app.stored).not.toContain(vehicleId);
  expect(second.phone.vehicleIds()).toEqual([vehicleId]);

  second.serverAnswers.set(true);
  await pass(1000);
  expect(second.phone.vehicleIds()).toEqual([]);
  expect(second.state.vehicles).toMatchObject({all: [], selectedId: null});
});

test('a phone that is only signed in can guard the car, and not open it', async () => {
  const {addPhone, vehicleId} = await pairedWorld();
  const second = addPhone();
  await second.launch();
  await second.signIn();

  expect(selectBlocker(second.state, vehicleId, 'unlock')).toBe('key_required');
  expect(selectBlocker(second.state, vehicleId, 'arm')).toBeNull();
  await second.send(vehicleId, 'arm');
  expect(second.car(vehicleId).state?.armed).toBe(true);
  expect(second.phone.background.notice.get()).toBeNull();
});

test('service mode reaches the car, and ends', async () => {
  const {app, vehicleId} = await pairedWorld();
  await app.run(startServiceMode.initiate({vehicleId, minutes: 60}));
  expect((await app.send(vehicleId, 'start')).error).toBe('service_mode');

  await app.run(endServiceMode.initiate({vehicleId}));
  expect((await app.send(vehicleId, 'start')).status).toBe('acked');
});

test.each([-3, 3])(
  'service mode lasts its hour on a phone whose clock is off by %i hours',
  async hours => {
    const {app, phone, clock, pass, vehicleId} = await pairedWorld();
    const now = () => clock.now() + hours * 3_600_000;
    await app.launch(services => ({clock: {...services.clock, now}}));
    const minutesLeft = ({serviceUntil} = app.state.vehicles.all[0]) =>
      Math.round((serviceUntil! - now()) / 60_000);

    const saved = await app.run(
      vehicleApi.endpoints.startServiceMode.initiate({vehicleId, minutes: 60}),
    );
    expect(minutesLeft(saved)).toBe(60);

    phone.foreground.set(false);
    await pass(60_000);
    phone.foreground.set(true);
    await pass(1000);
    expect(minutesLeft()).toBe(59);
  },
);
