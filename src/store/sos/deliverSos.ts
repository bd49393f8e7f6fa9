import type {Stop} from '@fobless/protocol';
import {callServer} from '../connection/callServer';
import {selectConnection, selectLiveSession} from '../connection/selectors';
import {toFailure} from '../failure';
import {stopAll, whileTrue} from '../follow';
import {every} from '../timing';
import type {AppContext, AppStore, AppThunk} from '../types';
import {sosSettled} from './sosSlice';

const TRY_AGAIN_MS = 15_000;

/** The server logs a repeated id once, so overlapping tries do no harm. */
export const sendWaitingSos =
  (): AppThunk =>
  async (dispatch, getState, {services: {api}}) => {
    for (const sos of getState().sos) {
      try {
        await dispatch(callServer(() => api.logSos(sos)));
        dispatch(sosSettled(sos.id));
      } catch (error) {
        // Only an unpaired car ends the wait.
        if (toFailure(error).code === 'not_found') {
          dispatch(sosSettled(sos.id));
        }
      }
    }
  };

export function deliverSos(store: AppStore, {services}: AppContext): Stop {
  const send = () => {
    void store.dispatch(sendWaitingSos());
  };
  return stopAll(
    whileTrue(
      store,
      state =>
        selectLiveSession(state) !== null &&
        selectConnection(state) === 'online',
      send,
    ),
    whileTrue(
      store,
      state => state.sos.length > 0,
      () => every(services.clock, TRY_AGAIN_MS, send),
    ),
  );
}
