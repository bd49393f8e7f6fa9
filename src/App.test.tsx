import {act, fireEvent, render, screen} from '@testing-library/react-native';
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
