import {announce} from '../alerts/announce';
import {callServer} from '../connection/callServer';
import {wait} from '../timing';
import type {AppThunk} from '../types';
import {statusHeard, type Car} from './carsSlice';
import {selectCar} from './selectors';

/** Longer than the cooldown that may hold a lock back, and shorter than iOS lets an app finish. */
const PATIENCE_MS = 25_000;
const LOOK_EVERY_MS = 1000;

const isSettled = ({state}: Car) => !state || state.locked || state.ignitionOn;

/** Out of contact, `phonePresent` may be no more than the memory of this very phone. */
const isAttended = ({state, online, link}: Car) =>
  state?.phonePresent && (online || link === 'connected');

/** Warns an owner who has walked away, when the car does not say that it locked. */
export const confirmLock =
  (vehicleId: string): AppThunk =>
  async (dispatch, getState, {services: {api, clock}, i18n: {t}}) => {
    const car = () => selectCar(getState(), vehicleId);
    const deadline = clock.uptime() + PATIENCE_MS;
    while (clock.uptime() < deadline) {
      await wait(clock, LOOK_EVERY_MS);
      if (isSettled(car())) {
        return;
      }
    }
    try {
      const status = await dispatch(
        callServer(() => api.readStatus({vehicleId})),
      );
      dispatch(statusHeard(status, clock.now()));
    } catch {
      // A phone that cannot ask has no cause for doubt: the unit locks by itself.
      return;
    }
    const vehicle = getState().vehicles.all.find(({id}) => id === vehicleId);
    if (!vehicle || isSettled(car()) || isAttended(car())) {
      return;
    }
    const {state, online} = car();
    const open = online && (state?.doorOpen || state?.trunkOpen);
    await dispatch(
      announce({
        id: `${vehicleId}/unlocked`,
        title: t('notices.unlocked.title', {nickname: vehicle.nickname}),
        body: t(`notices.unlocked.${open ? 'open' : 'unconfirmed'}`),
        urgent: true,
        target: {vehicleId, opens: 'Home'},
      }),
    );
  };
