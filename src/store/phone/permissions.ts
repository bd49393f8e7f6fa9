import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../services/Permissions';
import type {AppThunk} from '../types';
import {permissionAnswered, permissionChecked} from './phoneSlice';

/** A check that fails leaves the last answer standing. */
export const checkPermissions =
  (): AppThunk =>
  async (dispatch, _getState, {services: {permissions, crashes}}) => {
    await Promise.all(
      PERMISSION_NAMES.map(name =>
        permissions.check(name).then(
          status => dispatch(permissionChecked({name, status})),
          error => crashes.capture(error),
        ),
      ),
    );
  };

export const requestPermission =
  (name: PermissionName): AppThunk<Promise<PermissionStatus>> =>
  async (dispatch, getState, {services: {permissions, crashes}}) => {
    await permissions.request(name).then(
      status => dispatch(permissionAnswered({name, status})),
      error => crashes.capture(error),
    );
    // One system prompt can settle several of ours.
    await dispatch(checkPermissions());
    return getState().phone.permissions[name];
  };

/** Asks, or opens the system's settings once the system no longer will. */
export const allowPermission =
  (name: PermissionName): AppThunk =>
  async (dispatch, getState, {services: {permissions, crashes}}) => {
    // An owner who has just said no is not sent to the settings for it.
    const wasBlocked = getState().phone.permissions[name] === 'blocked';
    if ((await dispatch(requestPermission(name))) === 'blocked' && wasBlocked) {
      await permissions.openSettings().catch(error => crashes.capture(error));
    }
  };
