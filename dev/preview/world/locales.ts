import type {DeviceLocale} from '../../../src/services/Device';

const LOCALES = {
  'en-IE': {region: 'IE', uses24HourClock: true, distanceUnit: 'km'},
  'en-US': {region: 'US', uses24HourClock: false, distanceUnit: 'mi'},
  'es-ES': {region: 'ES', uses24HourClock: true, distanceUnit: 'km'},
} as const;
export type LanguageTag = keyof typeof LOCALES;

export const localeOf = (tag: LanguageTag): DeviceLocale => ({
  ...LOCALES[tag],
  languageTags: [tag],
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
});
