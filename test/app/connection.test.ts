import {sendCommand} from '../../src/store/cars/keyThunks';
import {
  selectBlocker,
  selectCloudLink,
  selectPending,
} from '../../src/store/cars/selectors';
import {IN_RANGE} from './support/TestApp';
import {pairedWorld} from './support/world';

test('"no connection" is the phone\'s, and "car offline" the unit\'s', async () => {
  const {app, phone, car, pass, vehicleId} = await pairedWorld();
  const links = [selectCloudLink(app.state, vehicleId)];
  for (const way of [phone.internet, app.serverAnswers, car.mobileSignal]) {
    for (const on of [false, true]) {
      way.set(on);
      await pass(70_000);
      links.push(selectCloudLink(app.state, vehicleId));
    }
  }
  expect(links.join(' ')).toBe(
    'online no_connection online no_connection online car_offline online',
  );
});

test('offline, commands are blocked until Bluetooth connects', async () => {
  const {app, phone, car, pass, vehicleId} = await pairedWorld();
  const blockers = () =>
    (['lock', 'trunk'] as const).map(type =>
      selectBlocker(app.state, vehicleId, type),
    );
  expect(blockers()).toEqual([null, 'bluetooth_only']);

  phone.internet.set(false);
  expect(blockers()).toEqual(['no_connection', 'bluetooth_only']);

  app.standAt(car, IN_RANGE);
  await pass(5000);
  expect(blockers()).toEqual([null, null]);
});

test('with no live feed at all, the app still finds that the server is back', async () => {
  const {app, pass, vehicleId} = await pairedWorld();
  app.serverAnswers.set(false);
  await app.launch(({live}) => ({live: {...live, open: () => () => {}}}));
  expect(selectCloudLink(app.state, vehicleId)).toBe('no_connection');

  app.serverAnswers.set(true);
  await pass(5000);
  expect(selectCloudLink(app.state, vehicleId)).toBe('online');
});

test('a car is watched only while the app is on screen', async () => {
  const {app, phone, car, pass, vehicleId} = await pairedWorld();
  phone.foreground.set(false);
  car.body.set({trunkOpen: true});
  await pass(30_000);
  expect(app.car(vehicleId).state?.trunkOpen).toBe(false);

  phone.foreground.set(true);
  await pass(0);
  expect(app.car(vehicleId).state?.trunkOpen).toBe(true);
});

test('a command is pending from the tap until its timeout, and a second tap sends nothing', async () => {
  const {app, car, pass, vehicleId} = await pairedWorld();
  car.hearsCommands.set(false);
  const outcome = app.runtime.store.dispatch(sendCommand(vehicleId, 'unlock'));
  expect(selectPending(app.state, vehicleId, 'unlock')).toBe(true);
  expect(await app.send(vehicleId, 'unlock')).toBeNull();

  await pass(9900);
  expect(selectPending(app.state, vehicleId, 'unlock')).toBe(true);
  await pass(100);
  expect((await outcome)?.status).toBe('timeout');
  expect(selectPending(app.state, vehicleId, 'unlock')).toBe(false);
  expect(app.car(vehicleId).state?.locked).toBe(true);
});
