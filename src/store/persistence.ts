import {STATE_FLAGS, type Stop, type VehicleState} from '@fobless/protocol';
import {createSelector} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import {statesKept} from './cars/lastStatesSlice';
import {follow, stopAll, whileTrue} from './follow';
import type {State} from './slices';
import {readPatiently} from './timing';
import type {AppContext, AppStore} from './types';

/** A change to the shape of any of these needs a new version and a migration. */
const STORED = [
  'install',
  'session',
  'vehicles',
  'lastStates',
  'sos',
] satisfies (keyof State)[];
const FORMAT_VERSION = 1;

/** While only its position changes, a car's state is stored this often. */
const POSITION_KEPT_EVERY_MS = 60_000;

export const persistConfig = (services: Services) => ({
  key: 'fobless',
  version: FORMAT_VERSION,
  whitelist: STORED,
  // After a slow or failed read, redux-persist would start empty and save that over the cache.
  timeout: 0,
  storage: {
    getItem: (name: string) =>
      readPatiently(services, () => services.storage.getItem(name)),
    setItem: (name: string, value: string) =>
      services.storage.setItem(name, value),
    removeItem: (name: string) => services.storage.removeItem(name),
  },
  writeFailHandler: (error: Error) => services.crashes.capture(error),
});

const selectStates = createSelector(
  [(state: State) => state.vehicles.all, (state: State) => state.cars],
  (vehicles, cars) => vehicles.flatMap(({id}) => cars[id]?.state ?? []),
);

/** The parts of a state whose change is worth a write. */
const gist = (state: VehicleState) => [
  state.vehicleId,
  state.configVersion,
  Math.floor(state.updatedAt / POSITION_KEPT_EVERY_MS),
  state.position === null,
  STATE_FLAGS.map(flag => state[flag]),
];

/** Stores each car's state when it matters. Off screen it writes at once, since the app may be suspended at any moment. */
export function keepCache(
  store: AppStore,
  {services, flush}: AppContext,
): Stop {
  const keepStates = () => {
    store.dispatch(statesKept(selectStates(store.getState())));
  };
  const flushOnChange = (name: keyof State) =>
    follow(
      store,
      state => state[name],
      () => services.background.finish(flush()),
    );

  return stopAll(
    follow(store, state => selectStates(state).map(gist).join(), keepStates),
    whileTrue(
      store,
      state => !state.phone.foreground,
      () => {
        keepStates();
        return stopAll(...STORED.map(flushOnChange));
      },
    ),
    keepStates,
  );
}
