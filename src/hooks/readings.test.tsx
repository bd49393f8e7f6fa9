import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {IN_RANGE} from '../../test/app/support/TestApp';
import {pairedWorld} from '../../test/app/support/world';
import {App} from '../App';
import type {MapViewProps} from '../services/MapView';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Metro loads these sources. Jest would load builds whose worklets Babel cannot handle.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The bottom sheet warns that it finds no native scroll view.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const TABS = [/^Map/, /^Trips/, /^Alerts/, /^Settings/, /^Home/];
const ICON = /^\p{Private_Use}/u;
const distinct = (names: string[]) => [...new Set(names)];

/** Every tab is mounted and the phone is connected. The screens' timers stand still, so only a reading can draw. */
async function everyTabOpen() {
  const world = await pairedWorld();
  const {app, backend, car, phone, pass, vehicleId} = world;
  backend.seedHistory(car.serial, {alerts: 5, trips: 5});
  app.standAt(car, IN_RANGE);
  await pass(5000);

  const {services, key, i18n} = app.runtime;
  const clock = {...services.clock, after: () => () => {}};
  const MapView = jest.fn((_props: MapViewProps) => null);
  render(
    <App runtime={{...app.runtime, services: {...services, clock, MapView}}} />,
  );

  async function wait(seconds: number) {
    for (let step = 0; step < seconds * 2; step++) {
      await act(() => pass(500));
    }
  }
  async function open(name: RegExp) {
    fireEvent.press(screen.getByRole('tab', {name}));
    await wait(1);
  }
  for (const tab of TABS) {
    await open(tab);
  }

  /** What was drawn and stored in each half second, which brings one signal reading. */
  async function watch(steps: number) {
    const texts = jest.spyOn(Text.prototype, 'render');
    const writes = jest.spyOn(phone.storage, 'set');
    const onSignal = jest.fn();
    key.onSignal(vehicleId, onSignal);
    const seen = [];
    while (seen.length < steps) {
      const before = app.car(vehicleId).state;
      [texts, writes, onSignal, MapView].forEach(spy => spy.mockClear());
      await wait(0.5);
      expect(onSignal).toHaveBeenCalledTimes(1);
      seen.push({
        reported: app.car(vehicleId).state !== before,
        texts: distinct(
          texts.mock.contexts.map(({props}: any) => `${props.children}`),
        ).filter(text => !ICON.test(text)),
        maps: distinct(
          MapView.mock.calls.map(([map]) => (map.interactive ? 'tab' : 'card')),
        ),
        writes: writes.mock.calls.length,
      });
    }
    return seen;
  }
  return {...world, wait, open, watch, MapView, t: i18n.t};
}

const NOTHING = {reported: false, texts: [], maps: [], writes: 0};

test('a signal reading is never stored, and draws only the meter, while that is in view', async () => {
  const {open, watch} = await everyTabOpen();
  const readings = async () =>
    (await watch(20)).filter(({reported}) => !reported).slice(0, 15);
  expect(await readings()).toEqual(Array(15).fill(NOTHING));

  await open(/^Settings/);
  const meter = [expect.any(String), expect.stringContaining('dBm')];
  expect(await readings()).toEqual(Array(15).fill({...NOTHING, texts: meter}));
});

test('a position draws only the map that is in view', async () => {
  const {car, phone, wait, open, watch, t} = await everyTabOpen();
  car.body.set({ignitionOn: true});
  car.motion.speedKmh.set(50);
  await wait(5);
  const fixes = async (steps = 6) =>
    (await watch(steps)).filter(({reported}) => reported).slice(0, 2);
  const each = (drawn: object) =>
    Array(2).fill({
      ...NOTHING,
      reported: true,
      writes: expect.any(Number),
      ...drawn,
    });

  const caption = [expect.any(String), t('map.open')];
  expect(await fixes()).toEqual(each({maps: ['card'], texts: caption}));

  await open(/^Map/);
  const onMap = await fixes();
  expect(onMap).toEqual(
    each({
      maps: expect.not.arrayContaining(['card']),
      texts: expect.arrayContaining([expect.stringMatching(/^50\skm/)]),
    }),
  );
  expect(onMap.flatMap(({texts}) => texts)).not.toContain(t('map.open'));

  act(() => phone.foreground.set(false));
  expect(await fixes(20)).toEqual(each({}));
});

test('a map that comes back into view shows the latest position at once', async () => {
  const {app, car, phone, vehicleId, wait, MapView} = await everyTabOpen();
  act(() => phone.foreground.set(false));
  car.body.set({ignitionOn: true});
  car.motion.speedKmh.set(50);
  await wait(10);
  await act(async () => phone.foreground.set(true));

  const {position} = app.car(vehicleId).state!;
  expect(position?.speedKmh).toBe(50);
  expect(MapView.mock.lastCall).toMatchObject([
    {markers: [{at: position}]},
    undefined,
  ]);
});
