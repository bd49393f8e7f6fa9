import type {Stop, VehicleEvent} from '@fobless/protocol';
import {createFormat} from '../../i18n/createFormat';
import {selectLiveSession} from '../connection/selectors';
import {follow} from '../follow';
import {selectDistanceUnit} from '../session/selectors';
import {alertsAnnounced} from '../session/sessionSlice';
import {wait} from '../timing';
import type {AppContext, AppStore, AppThunk} from '../types';
import {selectVehicle} from '../vehicles/selectors';
import {announce} from './announce';
import {digest} from './digest';

/** Alerts that follow each other this closely are one catch-up. */
const GATHER_MS = 400;

const announceAlerts =
  (alerts: VehicleEvent[]): AppThunk =>
  async (dispatch, getState, {services, i18n: {t}, flush}) => {
    const state = getState();
    const format = createFormat({
      t,
      locale: state.phone.locale,
      distanceUnit: selectDistanceUnit(state),
    });
    for (const id of new Set(alerts.map(alert => alert.vehicleId))) {
      // A car that another phone has just paired may not be listed here yet.
      const vehicle = selectVehicle(state, id) ?? {
        id,
        nickname: t('notices.yourCar'),
      };
      const own = alerts.filter(alert => alert.vehicleId === id);
      const now = services.clock.now();
      for (const notice of digest(vehicle, own, {t, format, now})) {
        await dispatch(announce(notice));
      }
    }
    // The cursor moves last: an app that is killed before this tells again, and loses nothing.
    if (getState().session.user?.id === state.session.user?.id) {
      dispatch(alertsAnnounced(alerts[alerts.length - 1]?.seq ?? 0));
      await flush();
    }
  };

function listen(store: AppStore, {services}: AppContext): Stop {
  const {alerts, background, clock} = services;
  const gathered: VehicleEvent[] = [];
  let stopped = false;

  async function announceWhenQuiet() {
    for (let seen = 0; seen < gathered.length;) {
      seen = gathered.length;
      await wait(clock, GATHER_MS);
    }
    if (!stopped) {
      await store.dispatch(announceAlerts(gathered.splice(0)));
    }
  }

  alerts.subscribe(alert => {
    if (gathered.push(alert) === 1) {
      background.finish(announceWhenQuiet());
    }
  }, store.getState().session.alertCursor);

  return () => {
    stopped = true;
    alerts.unsubscribe();
  };
}

export const followAlerts = (store: AppStore, context: AppContext): Stop =>
  follow(store, selectLiveSession, session =>
    session === null ? undefined : listen(store, context),
  );
