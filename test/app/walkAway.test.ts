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
  return {...world, warningsAfterLeaving};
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
