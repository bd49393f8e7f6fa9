import type {Stop} from '@fobless/protocol';
import {announce} from '../alerts/announce';
import {noticeDismissed} from '../alerts/noticesSlice';
import {callServer} from '../connection/callServer';
import {follow} from '../follow';
import type {State} from '../slices';
import {wait} from '../timing';
import type {AppContext, AppStore, AppThunk} from '../types';
import {selectVehicle} from '../vehicles/selectors';
import {phoneLeft, statusHeard, type Car} from './carsSlice';
import {selectCar} from './selectors';

/** Longer than the cooldown that may hold a lock back, and shorter than iOS lets an app finish. */
const PATIENCE_MS = 25_000;
const LOOK_EVERY_MS = 1000;

const warningId = (vehicleId: string) => `${vehicleId}/unlocked`;

const needsLock = ({state}: Car) => state && !state.locked && !state.ignitionOn;

/** Resolves to whether the server answered. */
const askServer =
  (vehicleId: string): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {services: {api, clock}}) =>
    dispatch(callServer(() => api.readStatus({vehicleId}))).then(
      status => {
        dispatch(statusHeard(status, clock.now()));
        return true;
      },
      () => false,
    );

/** What to tell of a car that has not said that it locked. Null when there is no cause for worry. */
function worry({state, online, link}: Car, serverAnswered: boolean) {
  const open = state?.doorOpen || state?.trunkOpen;
  const inContact = link === 'connected' || (serverAnswered && online);
  if (!inContact) {
    // An offline phone could not have heard the lock, and the unit locks a shut car by itself.
    return serverAnswered || open ? 'unconfirmed' : null;
  }
  if (state?.phonePresent) {
    return null;
  }
  return open ? 'open' : 'unconfirmed';
}

/** Warns an owner who has walked away, when the car does not say that it locked. */
export const confirmLock =
  (vehicleId: string): AppThunk =>
  async (dispatch, getState, {services: {clock}, i18n: {t}}) => {
    const car = () => selectCar(getState(), vehicleId);
    dispatch(phoneLeft(vehicleId));
    const {departures} = car();
    // A phone that comes back and leaves again starts a new wait, which ends this one.
    const inDoubt = () => car().departures === departures && needsLock(car());

    const deadline = clock.uptime() + PATIENCE_MS;
    while (clock.uptime() < deadline) {
      await wait(clock, LOOK_EVERY_MS);
      if (!inDoubt()) {
        return;
      }
    }
    const serverAnswered = await dispatch(askServer(vehicleId));
    const cause = inDoubt() && worry(car(), serverAnswered);
    const vehicle = selectVehicle(getState(), vehicleId);
    if (cause && vehicle) {
      await dispatch(
        announce({
          id: warningId(vehicleId),
          title: t('notices.unlocked.title', {nickname: vehicle.nickname}),
          body: t(`notices.unlocked.${cause}`),
          urgent: true,
          target: {vehicleId, opens: 'Home'},
        }),
      );
    }
  };

/** Joined, so that only a lock or an unlock changes it. */
const selectLockedIds = (state: State) =>
  Object.keys(state.cars)
    .filter(id => selectCar(state, id).state?.locked)
    .join();

/** Takes the warning down, banner or notification, once the car says that it is locked. */
export const withdrawLockWarnings = (
  store: AppStore,
  {services: {crashes, notifier}}: AppContext,
): Stop =>
  follow(store, selectLockedIds, locked => {
    if (locked) {
      const ids = locked.split(',').map(warningId);
      ids.forEach(id => store.dispatch(noticeDismissed(id)));
      notifier.clear(ids).catch(error => crashes.capture(error));
    }
  });
