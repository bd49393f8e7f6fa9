import {useCallback} from 'react';
import type {PermissionName} from '../services/Permissions';
import {allowPermission, requestPermission} from '../store/phone/permissions';
import {useAppDispatch, useAppSelector} from './useStore';

export function usePermissions() {
  const dispatch = useAppDispatch();
  return {
    statuses: useAppSelector(state => state.phone.permissions),
    request: useCallback(
      (name: PermissionName) => dispatch(requestPermission(name)),
      [dispatch],
    ),
    /** Asks, or opens the system's settings once the system no longer will. */
    allow: useCallback(
      (name: PermissionName) => dispatch(allowPermission(name)),
      [dispatch],
    ),
  };
}

/** Null while unknown, as it is without the permission. */
export const useBluetoothOn = (): boolean | null =>
  useAppSelector(state => state.phone.bluetoothOn);
