import {ApiError, type Session} from '@fobless/protocol';
import {KeyError} from '../../key/KeyError';
import {cloudApi} from '../api/cloudApi';
import type {AppThunk} from '../types';
import {takeVehicleList} from '../vehicles/takeVehicles';
import {keepSession, wipeSecrets} from './secrets';
import {signedIn, signedOut} from './sessionSlice';

/** Leaves nothing of the account on this phone. */
export const closeSession =
  (): AppThunk => async (dispatch, _getState, context) => {
    const {services, flush} = context;
    await wipeSecrets(context);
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
  async (dispatch, getState, context) => {
    const {services, flush} = context;
    const {api, crashes} = services;
    const last = getState().session.user;
    if (last?.id !== session.user.id) {
      if (last) {
        await dispatch(revokeSession()).catch(error => crashes.capture(error));
        await dispatch(closeSession());
      }
      if (!(await wipeSecrets(context))) {
        throw new KeyError('vault_failed');
      }
    }
    const installId = getState().install.id;
    await keepSession(services, {...session, token, installId});
    api.setToken(token);
    // The list decides the first screen. If this call fails, it is made again once signed in.
    await api.listVehicles({}).then(
      list => dispatch(takeVehicleList(list)),
      () => {},
    );
    dispatch(signedIn(session));
    await flush();
  };
