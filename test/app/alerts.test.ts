import {targetOf} from '../../src/store/alerts/noticeTarget';
import {pairedWorld} from './support/world';

const titles = (notices: {title: string}[]) => notices.map(({title}) => title);

test('an alert is a banner on screen and a notification out of sight, and is never told twice', async () => {
  const {app, phone, car, pass, vehicleId} = await pairedWorld();
  car.body.set({ignitionOn: true});
  await pass(2000);
  expect(titles(app.state.notices)).toEqual(['Ignition on · My car']);

  phone.foreground.set(false);
  car.body.set({ignitionOn: false});
  await pass(2000);
  phone.internet.set(false);
  phone.internet.set(true);
  await pass(2000);
  await app.launch();
  await pass(2000);

  const notifications = phone.notifications.get();
  expect(titles(notifications)).toEqual(['Ignition off · My car']);
  expect(targetOf(notifications[0].link)).toMatchObject({
    vehicleId,
    opens: {type: 'ignition_off', lat: expect.closeTo(48)},
  });
});

test('an app that is killed before it has told of an alert tells after the restart', async () => {
  const {app, phone, car, pass} = await pairedWorld();
  phone.foreground.set(false);
  car.body.set({ignitionOn: true});
  await pass(200);
  expect(phone.notifications.get()).toEqual([]);

  await app.launch();
  await pass(2000);
  expect(titles(phone.notifications.get())).toEqual(['Ignition on · My car']);
});

test('a catch-up of several pages is two notices, with the tow first', async () => {
  const {app, phone, car, pass, vehicleId} = await pairedWorld();
  await app.launch(({alerts}) => ({alerts: {...alerts, subscribe() {}}}));
  await app.send(vehicleId, 'arm');
  await pass(5000);
  car.body.set({tiltDeg: 20});
  await pass(15_000);
  await app.send(vehicleId, 'disarm');
  phone.kill();
  for (let turn = 0; turn < 230; turn++) {
    car.body.set({ignitionOn: turn % 2 === 0});
    await pass(2000);
  }

  await app.launch();
  await pass(2000);
  expect(titles(app.state.notices)).toEqual([
    'Possible tow · My car',
    '230 new alerts · My car',
  ]);
  expect(app.state.notices[0].body).toBe(
    'Today, 12:00. The car tilted while parked and armed.',
  );
});

test('what happened while the session was expired is told after signing in again', async () => {
  const {app, backend, car, pass} = await pairedWorld();
  backend.expireSessions();
  car.body.set({ignitionOn: true});
  await pass(2000);
  expect(app.state.notices).toEqual([]);

  await app.signIn();
  await pass(2000);
  expect(titles(app.state.notices)).toEqual(['Ignition on · My car']);
});
