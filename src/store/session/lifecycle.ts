import {ApiError, type Session} from '@fobless/protocol';
import {KeyError} from '../../key/KeyError';
import {cloudApi} from '../api/cloudApi';
import {tokenRestored} from '../connection/connectionSlice';
import {readPatiently, wait} from '../timing';
import type {AppThunk} from '../types';
import {takeVehicleList} from '../vehicles/takeVehicleList';
import {sessionExpired, signedIn, signedOut} from './sessionSlice';

/** After this long the cache is shown, and the keychain is asked on behind it. */
const KEYCHAIN_WAIT_MS = 500;

/** What a failure leaves behind is wiped at the next start, and before the next sign-in. */
const wipeSecrets =
  (): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, {services, key}) => {
    const results = await Promise.allSettled([
      key.forgetAll(),
      services.sessionVault.remove(),
    ]);
    const failures = results.filter(result => result.status === 'rejected');
    failures.forEach(({reason}) => services.crashes.capture(reason));
    return failures.length === 0;
  };

export const restoreSession =
  (): AppThunk =>
  async (dispatch, getState, {services}) => {
    const {api, clock, sessionVault} = services;
    if (!getState().session.user) {
      // An iPhone's keychain outlives the app, so a new install may find an old one's secrets.
      await dispatch(wipeSecrets());
      return;
    }
    const restored = readPatiently(services, () => sessionVault.read()).then(
      token => {
        if (getState().connection.sessionNo > 0) {
          return;
        }
        api.setToken(token);
        if (token === null) {
          dispatch(sessionExpired());
        }
        dispatch(tokenRestored());
      },
    );
    await Promise.race([restored, wait(clock, KEYCHAIN_WAIT_MS)]);
  };

/** Leaves nothing of the account on this phone. */
export const closeSession =
  (): AppThunk =>
  async (dispatch, _getState, {services, flush}) => {
    await dispatch(wipeSecrets());
    dispatch(signedOut());
    dispatch(cloudApi.util.resetApiState());
    services.api.setToken(null);
    await flush();
    await services.notifier
      .clear()
      .catch(error => services.crashes.capture(error));
  };

/** Revokes this phone's keys. A session that the server has forgotten has none left to revoke. */
export const revokeSession =
  (): AppThunk =>
  async (_dispatch, getState, {services}) => {
    if (getState().connection.sessionNo === 0) {
      throw new KeyError('vault_failed');
    }
    try {
      await services.api.signOut({});
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'session_expired')) {
        throw error;
      }
    }
  };

export const openSession =
  ({token, ...session}: Session): AppThunk =>
  async (dispatch, getState, {services, flush}) => {
    const {api, crashes, sessionVault} = services;
    const last = getState().session.user;
    if (last?.id !== session.user.id) {
      if (last) {
        await dispatch(revokeSession()).catch(error => crashes.capture(error));
        await dispatch(closeSession());
      }
      if (!(await dispatch(wipeSecrets()))) {
        throw new KeyError('vault_failed');
      }
    }
    await sessionVault.save(token).catch(error => {
      crashes.capture(error);
      throw new KeyError('vault_failed');
    });
    api.setToken(token);
    // The first screen depends on the list. Without it, the app asks again once signed in.
    await api.listVehicles({}).then(
      list => dispatch(takeVehicleList(list)),
      () => {},
    );
    dispatch(signedIn(session));
    await flush();
  };
