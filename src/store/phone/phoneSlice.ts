import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import type {DeviceLocale} from '../../services/Device';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/Permissions';
import {signedIn} from '../session/sessionSlice';

interface Phone {
  started: boolean;
  signedInThisRun: boolean;
  foreground: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** Null while unknown, as it is without the permission. */
  bluetoothOn: boolean | null;
  locale: DeviceLocale;
}

type PermissionAnswer = PayloadAction<{
  name: PermissionName;
  status: PermissionStatus;
}>;

const initialState: Phone = {
  started: false,
  signedInThisRun: false,
  foreground: false,
  permissions: {
    bluetooth: 'denied',
    location: 'denied',
    background: 'denied',
    notifications: 'denied',
    motion: 'denied',
  },
  bluetoothOn: null,
  locale: {
    languageTags: [],
    region: '',
    timeZone: 'UTC',
    uses24HourClock: true,
    distanceUnit: 'km',
  },
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    appStarted(phone) {
      phone.started = true;
    },
    activityChanged(phone, {payload}: PayloadAction<boolean>) {
      phone.foreground = payload;
    },
    bluetoothSwitched(phone, {payload}: PayloadAction<boolean | null>) {
      phone.bluetoothOn = payload;
    },
    localeRead(phone, {payload}: PayloadAction<DeviceLocale>) {
      phone.locale = copyWithStructuralSharing(phone.locale, payload);
    },
    permissionChecked({permissions}, {payload}: PermissionAnswer) {
      // Android's check calls a blocked permission denied.
      if (
        payload.status !== 'denied' ||
        permissions[payload.name] !== 'blocked'
      ) {
        permissions[payload.name] = payload.status;
      }
    },
    permissionAnswered({permissions}, {payload}: PermissionAnswer) {
      permissions[payload.name] = payload.status;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, phone => {
      phone.signedInThisRun = true;
    }),
});

export const {
  appStarted,
  activityChanged,
  bluetoothSwitched,
  localeRead,
  permissionChecked,
  permissionAnswered,
} = phoneSlice.actions;
