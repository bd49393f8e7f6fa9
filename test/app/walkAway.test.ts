import {targetOf} from '../../src/store/alerts/noticeTarget';
import {AT_THE_DOOR, AWAY} from './support/TestApp';
import {pairedWorld} from './support/world';

/** The car has just unlocked for a phone in a pocket, so a lock has to wait out the cooldown. */
async function atAnUnlockedCar() {
  const world = await pairedWorld();
  const {app, phone, car, pass} = world;
  phone.foreground.set(false);
  app.standAt(car, AT_THE_DOOR);
  for (let waited = 0; car.body.state.get().locked; waited += 500) {
    expect(waited).toBeLessThan(10_000);
    await pass(500);
  }
  car.body.set({doorOpen: true});
  car.body.set({doorOpen: false});
  await pass(500);

  async function warningsAfterLeaving() {
    app.standAt(car, AWAY);
    await pass(60_000);
    return phone.notifications.get();
  }

  async function dropLink() {
    expect(app.car(world.vehicleId).link).toBe('connected');
    app.radio.powered.set(false);
    await pass(3000);
    expect(app.car(world.vehicleId).link).not.toBe('connected');
    app.radio.powered.set(true);
  }
  return {...world, warningsAfterLeaving, dropLink};
}

test('a lock that the car confirms raises no warning', async () => {
  const {app, vehicleId, warningsAfterLeaving} = await atAnUnlockedCar();
  expect(await warningsAfterLeaving()).toEqual([]);
  expect(app.car(vehicleId).state?.locked).toBe(true);
});

test('a door left open warns the owner once', async () => {
  const {car, vehicleId, warningsAfterLeaving} = await atAnUnlockedCar();
  car.body.set({doorOpen: true});

  const warnings = await warningsAfterLeaving();
  expect(warnings).toMatchObject([
    {
      title: 'My car may be unlocked',
      body: expect.stringContaining('is open'),
      channel: {id: 'urgent'},
    },
  ]);
  expect(targetOf(warnings[0].link)).toEqual({vehicleId, opens: 'Home'});
});

test('a car with no signal cannot confirm, and the warning says no more than that', async () => {
  const {car, warningsAfterLeaving} = await atAnUnlockedCar();
  car.mobileSignal.set(false);
  expect(await warningsAfterLeaving()).toMatchObject([
    {body: expect.stringContaining('has not confirmed')},
  ]);
});

test('a phone with no internet does not warn', async () => {
  const {phone, car, warningsAfterLeaving} = await atAnUnlockedCar();
  phone.internet.set(false);
  expect(await warningsAfterLeaving()).toEqual([]);
  expect(car.body.state.get().locked).toBe(true);
});

test('nor does one that leaves another phone at the car', async () => {
  const {addPhone, car, pass, warningsAfterLeaving} = await atAnUnlockedCar();
  const second = addPhone();
  await second.launch();
  await second.signIn();
  await second.pair(car);
  second.standAt(car, AT_THE_DOOR);
  await pass(10_000);

  expect(await warningsAfterLeaving()).toEqual([]);
  expect(car.body.state.get().locked).toBe(false);
});

test('a phone with no internet does warn of a door that it saw open', async () => {
  const {phone, car, pass, warningsAfterLeaving} = await atAnUnlockedCar();
  phone.internet.set(false);
  car.body.set({doorOpen: true});
  await pass(1000);
  expect(await warningsAfterLeaving()).toMatchObject([
    {title: 'My car may be unlocked'},
  ]);
  expect(car.body.state.get().locked).toBe(false);
});

test.each([true, false])(
  'a short drop of the link beside the car raises no warning (car online: %s)',
  async online => {
    const {phone, car, pass, dropLink} = await atAnUnlockedCar();
    car.mobileSignal.set(online);
    await dropLink();
    await pass(60_000);
    expect(car.body.state.get().locked).toBe(false);
    expect(phone.notifications.get()).toEqual([]);
  },
);

test('nor does a second drop just as the wait after the first runs out', async () => {
  const {phone, car, pass, dropLink} = await atAnUnlockedCar();
  car.mobileSignal.set(false);
  await dropLink();
  await pass(20_500);
  await dropLink();
  await pass(60_000);
  expect(car.body.state.get().locked).toBe(false);
  expect(phone.notifications.get()).toEqual([]);
});

test('a drop and then a real departure warn once', async () => {
  const {car, pass, dropLink, warningsAfterLeaving} = await atAnUnlockedCar();
  car.body.set({doorOpen: true});
  await dropLink();
  await pass(5000);
  expect(await warningsAfterLeaving()).toHaveLength(1);
});

test("the warning's banner goes once the car has locked", async () => {
  const {app, phone, car, pass, warningsAfterLeaving} = await atAnUnlockedCar();
  phone.foreground.set(true);
  car.body.set({doorOpen: true});
  await warningsAfterLeaving();
  expect(app.state.notices).toMatchObject([{title: 'My car may be unlocked'}]);

  car.body.set({doorOpen: false});
  await pass(5000);
  expect(app.state.notices).toEqual([]);
});

test("the warning's notification goes once the phone learns of the lock", async () => {
  const {phone, car, pass, warningsAfterLeaving} = await atAnUnlockedCar();
  car.body.set({doorOpen: true});
  await warningsAfterLeaving();
  expect(phone.notifier.tray.get()).toHaveLength(1);

  car.body.set({doorOpen: false});
  phone.foreground.set(true);
  await pass(5000);
  expect(phone.notifier.tray.get()).toEqual([]);
});
