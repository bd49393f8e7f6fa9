import es from '../../src/i18n/languages/es.json';
import {eventApi} from '../../src/store/api/eventApi';
import {sessionApi} from '../../src/store/api/sessionApi';
import {vehicleApi} from '../../src/store/api/vehicleApi';
import {appearanceChosen} from '../../src/store/phone/installSlice';
import {AT_THE_DOOR, OTHER, OWNER} from './support/TestApp';
import {createWorld, pairedWorld} from './support/world';

const {requestSignInMail, signInWithCode, signInWithLink, deleteAccount} =
  sessionApi.endpoints;
const tokenOf = (link: string | null) =>
  new URL(link!).searchParams.get('token')!;

test.each(['code', 'link'])(
  'a mailed %s signs in, and a restart keeps the session',
  async way => {
    const {addPhone, mails} = createWorld();
    const app = addPhone();
    await app.launch();
    expect(app.status).toBe('signed_out');

    const email = ' New@Example.com ';
    await app.run(requestSignInMail.initiate({email}));
    await app.run(
      way === 'code'
        ? signInWithCode.initiate({email, code: mails[0].code!})
        : signInWithLink.initiate({token: tokenOf(mails[0].link)}),
    );
    await app.launch();

    expect(app.status).toBe('active');
    expect(app.state.session.user?.email).toBe('new@example.com');
    expect(app.state.vehicles).toMatchObject({all: [], loaded: true});
  },
);

test('a keychain that throws once at a background start costs neither session nor key', async () => {
  const {app, phone, car, pass, vehicleId} = await pairedWorld();
  phone.foreground.set(false);
  phone.sessionVault.failures = 1;
  phone.keyVault.failures = 1;
  await app.launch();
  app.standAt(car, AT_THE_DOOR);
  await pass(10_000);

  expect(app.status).toBe('active');
  expect(phone.vehicleIds()).toEqual([vehicleId]);
  expect(car.body.state.get().locked).toBe(false);
  expect(app.state.connection.reached).toBe(true);
});

test('a keychain that withholds the token holds back neither the cache nor Bluetooth', async () => {
  const {app, phone, car, pass, vehicleId} = await pairedWorld();
  phone.sessionVault.failures = Infinity;
  await app.launch();
  await app.send(vehicleId, 'lock');
  app.standAt(car, AT_THE_DOOR);
  await pass(10_000);
  expect(app.status).toBe('active');
  expect(car.body.state.get().locked).toBe(false);

  phone.sessionVault.failures = 0;
  await pass(6000);
  expect(app.status).toBe('active');
  expect(app.car(vehicleId).online).toBe(true);
});

test('a command that left before the token was read does not end the session', async () => {
  const {app, phone, clock, pass, vehicleId} = await pairedWorld();
  const slowly = () => new Promise<void>(arrive => clock.after(2000, arrive));
  phone.sessionVault.failures = 2;
  await app.launch(({api}) => ({
    api: {...api, sendCommand: input => api.sendCommand(input).finally(slowly)},
  }));

  expect(await app.send(vehicleId, 'lock')).toMatchObject({
    error: 'session_expired',
  });
  await pass(1000);
  expect(app.status).toBe('active');
});

test('a cold start with no internet and an expired session shows the cache and opens the car', async () => {
  const {app, phone, backend, car, pass, vehicleId} = await pairedWorld();
  backend.expireSessions();
  await pass(1000);
  phone.internet.set(false);
  await app.launch();

  expect(app.status).toBe('expired');
  expect(app.state.vehicles.selectedId).toBe(vehicleId);
  expect(app.car(vehicleId).state?.locked).toBe(true);

  app.standAt(car, AT_THE_DOOR);
  await pass(10_000);
  expect(app.car(vehicleId).state?.locked).toBe(false);
  expect(await app.send(vehicleId, 'trunk')).toMatchObject({
    status: 'acked',
    channel: 'ble',
  });
});

test('signing in again after an expiry keeps the key', async () => {
  const {app, backend, pass, vehicleId} = await pairedWorld();
  backend.expireSessions();
  await pass(1000);
  await app.signIn();

  expect(app.status).toBe('active');
  expect(await app.send(vehicleId, 'unlock')).toMatchObject({
    status: 'acked',
    channel: 'cloud',
  });
});

test("another account's sign-in first wipes and revokes what the last one left", async () => {
  const {app, phone, addPhone, backend, pass, vehicleId} = await pairedWorld();
  backend.expireSessions();
  await pass(1000);
  await app.signIn(OTHER);

  expect(app.status).toBe('active');
  expect(phone.vehicleIds()).toEqual([]);
  expect(JSON.stringify(app.state) + app.stored).not.toContain(vehicleId);

  const second = addPhone();
  await second.launch();
  await second.signIn();
  expect(
    await second.run(vehicleApi.endpoints.keyHolders.initiate({vehicleId})),
  ).toEqual([]);
});

test('a link that this phone did not ask for cannot change accounts and so delete its keys', async () => {
  const {app, phone, backend, mails, pass, vehicleId} = await pairedWorld();
  backend.expireSessions();
  await backend
    .cloudForPhone()
    .api.requestSignInMail({email: OTHER.email, language: 'en'});
  await pass(1000);

  const token = tokenOf(mails.at(-1)!.link);
  await expect(app.run(signInWithLink.initiate({token}))).rejects.toMatchObject(
    {code: 'code_expired'},
  );
  expect(app.state.session.user?.email).toBe(OWNER.email);
  expect(phone.vehicleIds()).toEqual([vehicleId]);
});

test.each(['sign-out', 'deletion'])(
  '%s leaves only the install id and the appearance',
  async way => {
    const {app, phone, car, pass, vehicleId} = await pairedWorld();
    const {id} = app.state.install;
    await app.run(appearanceChosen('dark'));
    phone.foreground.set(false);
    car.body.set({ignitionOn: true});
    await pass(2000);
    phone.foreground.set(true);
    await app.run(
      eventApi.endpoints.events.initiate({vehicleId, filter: 'all'}),
    );
    expect(phone.notifier.tray.get()).toHaveLength(1);

    await (way === 'sign-out'
      ? app.signOut()
      : app.run(deleteAccount.initiate()));

    const left = JSON.stringify(app.state) + app.stored;
    expect(app.status).toBe('signed_out');
    expect(left).not.toContain(vehicleId);
    expect(left).not.toContain(OWNER.email);
    expect(phone.vehicleIds()).toEqual([]);
    expect(phone.sessionVault.token.get()).toBeNull();
    expect(phone.notifier.tray.get()).toEqual([]);
    expect(phone.background.notice.get()).toBeNull();
    expect(phone.crashes.get()).toEqual([]);

    await app.launch();
    expect(app.state.install).toEqual({id, appearance: 'dark'});
  },
);

test('sign-out and unpair are refused offline, and lose nothing', async () => {
  const {app, phone, vehicleId} = await pairedWorld();
  phone.internet.set(false);

  await expect(app.signOut()).rejects.toMatchObject({code: 'unreachable'});
  await expect(
    app.run(vehicleApi.endpoints.unpair.initiate({vehicleId})),
  ).rejects.toMatchObject({code: 'unreachable'});
  expect(app.status).toBe('active');
  expect(phone.vehicleIds()).toEqual([vehicleId]);
});

test('what the keychain would not delete at sign-out goes at the next start', async () => {
  const {app, phone} = await pairedWorld();
  phone.sessionVault.failures = 1;
  phone.keyVault.failures = 1;
  await app.signOut();
  expect(phone.sessionVault.token.get()).not.toBeNull();
  await app.launch();

  expect(app.status).toBe('signed_out');
  expect(phone.vehicleIds()).toEqual([]);
  expect(phone.sessionVault.token.get()).toBeNull();
});

test('language and time zone follow the phone last opened, and two phones do not fight', async () => {
  const {app, phone, addPhone, pass} = await pairedWorld();
  const second = addPhone();
  await second.launch();
  await second.signIn();

  phone.foreground.set(false);
  phone.locale.set({
    ...phone.locale.get(),
    languageTags: ['es-ES'],
    timeZone: 'Europe/Madrid',
  });
  phone.foreground.set(true);
  await pass(30_000);

  expect(app.runtime.i18n.language).toBe('es');
  expect(phone.background.notice.get()).toEqual(es.notices.running);
  expect(second.state.session.user).toMatchObject({
    language: 'es',
    timeZone: 'Europe/Madrid',
  });
});
