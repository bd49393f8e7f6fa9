import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {CODE, IN_RANGE, OTHER, OWNER} from '../test/app/support/TestApp';
import {createWorld, pairedWorld} from '../test/app/support/world';
import {App} from './App';
import {sessionApi} from './store/api/sessionApi';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Metro loads this source. Jest would load a build whose worklets Babel cannot find.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

type World = Pick<Awaited<ReturnType<typeof pairedWorld>>, 'app' | 'pass'>;

/** The screens on React Native's own components, which the browser tests never load. */
async function show({app, pass}: World) {
  const wait = async (seconds = 1) => {
    for (let step = 0; step < seconds * 4; step++) {
      await act(() => pass(250));
    }
  };
  render(<App runtime={app.runtime} />);
  await wait();
  return {
    wait,
    async tap(name: string | RegExp, role = 'button') {
      fireEvent.press(screen.getByRole(role, {name}));
      await wait();
    },
    async type(label: string, text: string) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      await wait();
    },
  };
}

const heading = (name: string) => screen.queryByRole('heading', {name});
const homeTab = () => screen.queryByRole('tab', {name: 'Home'});

test('a new owner signs in, pairs and sets up the car', async () => {
  const {addPhone, car, pass} = createWorld();
  const app = addPhone();
  const {locale} = app.phone;
  locale.set({...locale.get(), region: 'US'});
  app.standAt(car, IN_RANGE);
  await app.launch();
  const {tap, type, wait} = await show({app, pass});

  await type('E-mail', ' Owner@Example.com ');
  await type('Password', OWNER.password);
  await tap('Sign in');
  await wait(2);
  await tap(new RegExp(car.serial));
  await type('Pairing code', CODE.replace(/^.../, '$& '));
  await wait(2);
  await type('Nickname', 'Van');
  await type('SOS number', '(415) 555-0100');
  await tap('Save');

  expect(homeTab()).toBeSelected();
  expect(app.state.vehicles.all).toMatchObject([
    {nickname: 'Van', sosPhone: '+14155550100', proximityEnabled: true},
  ]);
});

test('a restored session with no car opens Vehicles', async () => {
  const {addPhone, pass} = createWorld();
  const app = addPhone();
  await app.launch();
  await app.signIn();
  await app.launch();
  await show({app, pass});
  expect(heading('No car paired yet')).toBeOnTheScreen();
});

test("another account's link leaves a signed-in owner where they are", async () => {
  const world = await pairedWorld();
  await world.app.run(sessionApi.endpoints.requestSignInMail.initiate(OTHER));
  const {wait} = await show(world);

  act(() => world.phone.links.open(world.mails.at(-1)!.link!));
  await wait();

  expect(
    screen.getByText(`You are signed in as ${OWNER.email}`),
  ).toBeOnTheScreen();
  expect(world.app.state.session.user?.email).toBe(OWNER.email);
});

test('an expired session keeps Home, and signing in again returns to it', async () => {
  const world = await pairedWorld();
  const {tap, type, wait} = await show(world);

  act(() => world.backend.expireSessions());
  await wait();
  expect(homeTab()).toBeSelected();

  await tap('Session ended. Sign in');
  await type('Password', OWNER.password);
  await tap('Sign in');
  expect(world.app.status).toBe('active');
  expect(homeTab()).toBeSelected();
});

test('a screen reader removes a car with no swipe, after a warning that it is immobilized', async () => {
  const world = await pairedWorld();
  await world.app.send(world.vehicleId, 'immobilize');
  const {tap} = await show(world);
  await tap('Vehicles');

  fireEvent(
    screen.getByRole('button', {name: /^My car/}),
    'accessibilityAction',
    {
      nativeEvent: {actionName: 'remove'},
    },
  );
  expect(screen.getByText(/^This car is immobilized/)).toBeOnTheScreen();
  await tap('Unpair');

  expect(heading('No car paired yet')).toBeOnTheScreen();
  expect(await world.phone.keyVault.list()).toEqual([]);
});

test("another car's alert asks before it drops unsaved settings", async () => {
  const world = await pairedWorld();
  const {app, cars, vehicleId} = world;
  const secondId = await app.pair(cars[1]);
  await app.send(vehicleId, 'arm');
  const {tap, type, wait} = await show(world);
  await tap('Settings', 'tab');
  await type('Plate', 'AB 123');
  act(() => cars[0].body.set({doorOpen: true}));
  await wait(3);

  await tap(/^Alarm · /);
  await tap('Keep editing');
  expect(app.state.vehicles.selectedId).toBe(secondId);
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('AB 123');

  await tap(/^Alarm · /);
  const question = within(screen.getByLabelText('Discard your changes?'));
  fireEvent.press(question.getByRole('button', {name: 'Discard'}));
  await wait();
  expect(app.state.vehicles.selectedId).toBe(vehicleId);
  expect(heading('Where it happened')).toBeOnTheScreen();
  expect(app.state.notices).toEqual([]);
});

test('Settings on a phone with no key fixes what would lower the guard', async () => {
  const {addPhone, pass} = await pairedWorld();
  const app = addPhone();
  await app.launch();
  await app.signIn();
  const {tap} = await show({app, pass});
  await tap(/^My car/);
  await tap('Settings', 'tab');

  const fixed = screen.getAllByRole('switch', {disabled: true});
  expect(fixed.map(({props}) => props.accessibilityLabel)).toEqual([
    'Passive entry',
    'Towing',
    'Alarm',
  ]);
  await tap('Pair this phone');
  expect(heading('Enter the pairing code')).toBeOnTheScreen();
});

test('a phone set to Spanish gets Spanish screens', async () => {
  const world = await pairedWorld();
  const {locale} = world.phone;
  locale.set({...locale.get(), languageTags: ['es-MX']});
  await world.app.launch();
  const {tap} = await show(world);
  await tap('Viajes', 'tab');
  expect(heading('No hay viajes registrados')).toBeOnTheScreen();
});

test('a screen that throws is reported, and can be tried again', async () => {
  const world = await pairedWorld();
  let broken = true;
  await world.app.launch(() => ({
    MapView: () => {
      if (broken) {
        throw new Error('The map broke.');
      }
      return null;
    },
  }));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {tap} = await show(world);
  logged.mockRestore();
  expect(world.phone.crashes.get()).toHaveLength(1);

  broken = false;
  await tap('Try again');
  expect(homeTab()).toBeSelected();
});
