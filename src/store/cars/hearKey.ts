import type {KeyReport} from '../../key/types';
import {cloudApi} from '../api/cloudApi';
import {serverReached} from '../connection/connectionSlice';
import type {AppThunk} from '../types';
import {
  commandChanged,
  keyChanged,
  linkChanged,
  stateHeard,
  statusHeard,
} from './carsSlice';
import {confirmLock} from './confirmLock';

export const hearKey =
  (report: KeyReport): AppThunk<void> =>
  (dispatch, getState, {services: {background, clock}}) => {
    switch (report.kind) {
      case 'link':
        dispatch(linkChanged(report));
        break;
      case 'key':
        dispatch(keyChanged(report));
        break;
      case 'state':
        dispatch(stateHeard(report.state));
        break;
      case 'cloudStatus':
        dispatch(statusHeard(report.status, clock.now()));
        break;
      case 'left':
        background.finish(dispatch(confirmLock(report.vehicleId)));
        break;
      case 'command':
        dispatch(commandChanged(report.command));
        if (report.command.error === 'no_connection') {
          dispatch(serverReached(false));
        } else if (report.command.error === 'session_expired') {
          // The command may have left before the token was read, so a call with the token decides.
          dispatch(cloudApi.util.invalidateTags(['account']));
        }
    }
  };
