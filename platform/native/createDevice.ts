import {phoneIdentitySchema} from '@fobless/protocol';
import {Platform} from 'react-native';
import {getDeviceNameSync, getModel} from 'react-native-device-info';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type {Device} from '../../src/services/Device';

/** Where road signs give miles. The system's own setting calls Britain metric. */
const MILE_REGIONS = new Set(
  'AG AI AS BS BZ DM FK GB GD GG GU IM JE KN KY LC LR MP MS PR SH TC US VC VG VI'.split(
    ' ',
  ),
);

/** iOS calls every phone "iPhone", so its model says more. */
function phoneName(): string {
  const given = Platform.OS === 'android' ? getDeviceNameSync() : 'unknown';
  const name = phoneIdentitySchema.shape.name.safeParse(given).data;
  return name && name !== 'unknown' ? name : getModel();
}

export const createDevice = (): Device => ({
  name: phoneName(),
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  locale() {
    const region = getCountry();
    return {
      languageTags: getLocales().map(locale => locale.languageTag),
      region,
      timeZone: getTimeZone(),
      uses24HourClock: uses24HourClock(),
      distanceUnit: MILE_REGIONS.has(region) ? 'mi' : 'km',
    };
  },
});
