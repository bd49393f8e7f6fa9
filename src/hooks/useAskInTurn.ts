import {useState} from 'react';
import type {PermissionName} from '../services/Permissions';
import {usePermissions} from './usePermissions';

/** What a phone needs, beyond Bluetooth, to be a key in a pocket. */
export const POCKET_PERMISSIONS = [
  'background',
  'notifications',
  'motion',
] as const;

/** Asks for those of `names` that can be asked for, one system prompt after another. */
export function useAskInTurn(names: readonly PermissionName[]) {
  const {statuses, request} = usePermissions();
  const [asking, setAsking] = useState(false);
  const open = names.filter(name => statuses[name] === 'denied');

  async function ask() {
    setAsking(true);
    for (const name of open) {
      await request(name);
    }
    setAsking(false);
  }

  return {ask, asking, anyOpen: open.length > 0};
}
