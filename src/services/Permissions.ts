/**
 * `bluetooth` is all that this system needs to scan and connect, and
 * `background` whatever more it needs to do so with the app out of sight.
 */
export const PERMISSION_NAMES = [
  'bluetooth',
  'location',
  'background',
  'notifications',
  'motion',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/**
 * One that this system does not need is `granted`. `denied` can be asked for;
 * `blocked` can be changed only in the system's settings.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  /** Shows no prompt. On Android it cannot tell `blocked` from `denied`. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
