import type {DistanceUnit, PhoneIdentity} from '@fobless/protocol';

export interface DeviceLocale {
  /** BCP 47 tags, the preferred one first. */
  languageTags: string[];
  /** ISO 3166 country, in which national phone numbers are read. */
  region: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** What road signs use there. */
  distanceUnit: DistanceUnit;
}

export interface Device extends Pick<PhoneIdentity, 'name' | 'platform'> {
  /** Read afresh each time, since the owner can change it while the app runs. */
  locale(): DeviceLocale;
}
