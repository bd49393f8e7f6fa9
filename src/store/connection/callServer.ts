import {ApiError} from '@fobless/protocol';
import {sessionExpired} from '../session/sessionSlice';
import type {AppThunk} from '../types';
import {serverReached} from './connectionSlice';
import {selectLiveSession} from './selectors';

/** Does work that takes the session, and learns from its outcome how the connection stands. */
export const callServer =
  <Result>(work: () => Promise<Result>): AppThunk<Promise<Result>> =>
  async (dispatch, getState) => {
    const session = selectLiveSession(getState());
    if (!getState().connection.network) {
      throw new ApiError('unreachable');
    }
    if (session === null) {
      // A call made before the token is read would be taken for an expired session.
      const {expired} = getState().session;
      throw new ApiError(expired ? 'session_expired' : 'unreachable');
    }
    try {
      const result = await work();
      dispatch(serverReached(true));
      return result;
    } catch (error) {
      if (
        error instanceof ApiError &&
        session === selectLiveSession(getState())
      ) {
        dispatch(
          error.code === 'session_expired'
            ? sessionExpired()
            : serverReached(error.code !== 'unreachable'),
        );
      }
      throw error;
    }
  };
