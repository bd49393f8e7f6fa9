import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/Permissions';
import type {Activity} from './Activity';

const ANDROID_12 = 31;

type Needs = Record<Exclude<PermissionName, 'notifications'>, Permission[]>;

function needs(): Needs {
  const {IOS, ANDROID} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      bluetooth: [IOS.BLUETOOTH],
      location: [IOS.LOCATION_WHEN_IN_USE],
      background: [],
      motion: [IOS.MOTION],
    };
  }
  const location = [
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ];
  // Android 11 counts a Bluetooth scan as finding the phone's place.
  return Platform.Version < ANDROID_12
    ? {
        bluetooth: [ANDROID.ACCESS_FINE_LOCATION],
        location,
        background: [ANDROID.ACCESS_BACKGROUND_LOCATION],
        motion: [],
      }
    : {
        bluetooth: [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT],
        location,
        background: [],
        motion: [],
      };
}

const isGranted = (status: SystemStatus) =>
  status === 'granted' || status === 'limited';

function statusOf(
  name: PermissionName,
  statuses: SystemStatus[],
): PermissionStatus {
  // An owner may allow an approximate place and not a precise one.
  const granted =
    name === 'location' ? statuses.some(isGranted) : statuses.every(isGranted);
  if (granted) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

async function check(name: PermissionName): Promise<PermissionStatus> {
  return statusOf(
    name,
    name === 'notifications'
      ? [(await checkNotifications()).status]
      : Object.values(await checkMultiple(needs()[name])),
  );
}

async function request(name: PermissionName): Promise<PermissionStatus> {
  const answers =
    name === 'notifications'
      ? [(await requestNotifications(['alert', 'sound'])).status]
      : Object.values(await requestMultiple(needs()[name]));
  // With the radio off, iOS answers `unavailable` whatever the owner chose.
  return Platform.OS === 'ios' ? check(name) : statusOf(name, answers);
}

export const createPermissions = (activity: Activity): Permissions => ({
  check,
  request: name => activity.underPrompt(() => request(name)),
  openSettings: () => openSettings('application'),
});
