import type {Stop} from '@fobless/protocol';
import {accountApi} from '../api/accountApi';
import {cloudApi, SUBJECTS} from '../api/cloudApi';
import {vehicleApi} from '../api/vehicleApi';
import {statusHeard} from '../cars/carsSlice';
import {follow, stopAll, whileTrue} from '../follow';
import {sessionExpired} from '../session/sessionSlice';
import type {State} from '../slices';
import {every} from '../timing';
import type {AppContext, AppStore} from '../types';
import {serverReached} from './connectionSlice';
import {selectLiveSession} from './selectors';

const ASK_AGAIN_MS = 5000;

const isLooking = ({phone, connection}: State) =>
  phone.foreground && connection.network;

/** The ids as one string, which stays the same when a vehicle's settings change. */
const selectWatched = ({phone, vehicles}: State) =>
  phone.foreground ? vehicles.all.map(({id}) => id).join() : '';

function followSession(store: AppStore, {services}: AppContext): Stop {
  const {dispatch, getState} = store;
  const {clock, live} = services;
  const refetch = (
    ...tags: Parameters<typeof cloudApi.util.invalidateTags>[0]
  ) => {
    dispatch(cloudApi.util.invalidateTags(tags));
  };

  const stops = [
    whileTrue(store, isLooking, () => refetch(...SUBJECTS)),
    whileTrue(
      store,
      state => isLooking(state) && state.connection.reached === false,
      () => every(clock, ASK_AGAIN_MS, () => refetch(...SUBJECTS)),
    ),
    follow(store, selectWatched, ids => {
      live.watch(ids ? ids.split(',') : []);
    }),
  ];
  const fresh = {forceRefetch: true};
  return stopAll(
    ...stops,
    dispatch(vehicleApi.endpoints.vehicles.initiate(undefined, fresh))
      .unsubscribe,
    dispatch(accountApi.endpoints.account.initiate(undefined, fresh))
      .unsubscribe,
    live.open({
      onConnection(connected) {
        if (connected) {
          dispatch(serverReached(true));
          refetch(...SUBJECTS);
        } else if (isLooking(getState())) {
          // A lost socket alone is not "No connection": commands travel as calls.
          refetch('vehicles');
        }
      },
      onStatus: status => dispatch(statusHeard(status, clock.now())),
      onChange: ({subject, vehicleId}) =>
        refetch(
          vehicleId === null || subject === 'vehicles' || subject === 'account'
            ? subject
            : {type: subject, id: vehicleId},
        ),
      onSessionExpired: () => dispatch(sessionExpired()),
    }),
  );
}

/** Keeps what the app shows in step with the server, for as long as there is a session. */
export const followCloud = (store: AppStore, context: AppContext): Stop =>
  follow(store, selectLiveSession, session =>
    session === null ? undefined : followSession(store, context),
  );
