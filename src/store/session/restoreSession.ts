import {tokenRestored} from '../connection/connectionSlice';
import {installed} from '../phone/installSlice';
import {wait} from '../timing';
import type {AppThunk} from '../types';
import {readSession, wipeSecrets} from './secrets';
import {sessionExpired, sessionRecovered} from './sessionSlice';

/** After this long the app shows its cache, and goes on waiting for the keychain. */
const KEYCHAIN_WAIT_MS = 500;

const resumeKeptSession =
  (): AppThunk =>
  async (dispatch, getState, {services}) => {
    const kept = await readSession(services);
    const signedInMeanwhile = getState().connection.sessionNo > 0;
    if (signedInMeanwhile) {
      return;
    }
    if (!kept) {
      dispatch(sessionExpired());
    } else if (!getState().install.id) {
      // The server lists the vehicles again, and their keys are still in the keychain.
      services.crashes.capture(new Error('The cache was lost or damaged.'));
      dispatch(installed(kept.installId));
      dispatch(
        sessionRecovered({user: kept.user, alertCursor: kept.alertCursor}),
      );
    }
    services.api.setToken(kept?.token ?? null);
    dispatch(tokenRestored());
  };

export const restoreSession =
  (): AppThunk => async (dispatch, getState, context) => {
    const {install, session} = getState();
    // Only a cache that is whole, as its install id shows, can say that the owner signed out.
    if (install.id && !session.user) {
      await wipeSecrets(context);
      return;
    }
    await Promise.race([
      dispatch(resumeKeptSession()),
      wait(context.services.clock, KEYCHAIN_WAIT_MS),
    ]);
  };
