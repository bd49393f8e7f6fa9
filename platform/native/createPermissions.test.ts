import {
  PERMISSION_NAMES,
  type Permissions,
} from '../../src/services/Permissions';
import {
  mockPermissions,
  PermissionsDouble,
} from '../../test/doubles/PermissionsDouble';
import {launch, type System} from '../../test/doubles/system';

function phone(system: System, api = 36) {
  const native = new PermissionsDouble(system, api);
  const {AppState} = launch(system, {RNPermissions: native}, api) as any;
  mockPermissions(system);
  AppState.currentState = 'active';
  const activity = new (require('./Activity').Activity)();
  const onScreen: boolean[] = [];
  activity.onChange((foreground: boolean) => onScreen.push(foreground));
  function setAppState(state: string) {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
  }
  const permissions: Permissions =
    require('./createPermissions').createPermissions(activity);
  return {native, permissions, onScreen, setAppState};
}

it.each([
  ['ios', 27, 'BLUETOOTH LOCATION_WHEN_IN_USE NOTIFICATIONS MOTION'],
  [
    'android',
    36,
    'BLUETOOTH_SCAN BLUETOOTH_CONNECT ACCESS_FINE_LOCATION ACCESS_COARSE_LOCATION POST_NOTIFICATIONS',
  ],
  [
    'android',
    30,
    'ACCESS_FINE_LOCATION ACCESS_COARSE_LOCATION ACCESS_BACKGROUND_LOCATION NOTIFICATIONS',
  ],
] as const)('asks %s %i for just what it needs', async (system, api, asked) => {
  const {native, permissions} = phone(system, api);
  expect(await permissions.check('bluetooth')).toBe('denied');
  expect(native.asked).toEqual([]);
  for (const name of PERMISSION_NAMES) {
    expect(await permissions.request(name)).toBe('granted');
    expect(await permissions.check(name)).toBe('granted');
  }
  expect([...new Set(native.asked)].join(' ')).toBe(asked);
});

it('sees a grant on an iPhone whose radio is off', async () => {
  const {native, permissions} = phone('ios');
  native.radioOn = false;
  expect(await permissions.request('bluetooth')).toBe('granted');
});

it.each(['denied', 'blocked'] as const)(
  'is %s when half of Bluetooth is',
  async answer => {
    const {native, permissions} = phone('android');
    native.answers = {BLUETOOTH_CONNECT: answer};
    expect(await permissions.request('bluetooth')).toBe(answer);
  },
);

it('takes an approximate place for the map, but not for a scan on Android 11', async () => {
  const {native, permissions} = phone('android', 30);
  native.answers = {ACCESS_FINE_LOCATION: 'denied'};
  expect(await permissions.request('location')).toBe('granted');
  expect(await permissions.check('bluetooth')).toBe('denied');
});

it('counts the app as on screen under a prompt, and not once it has left', async () => {
  const {native, permissions, onScreen, setAppState} = phone('android');
  native.whileAsking = () => ['background', 'active'].forEach(setAppState);
  await permissions.request('bluetooth');
  setAppState('inactive');
  expect(onScreen).toEqual([true]);
  setAppState('background');
  expect(onScreen).toEqual([true, false]);
});
