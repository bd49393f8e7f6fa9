import type {DistanceUnit} from '@fobless/protocol';
import type {TFunction} from 'i18next';
import type {DeviceLocale} from '../services/Device';
import {languageOf} from './createI18n';
import {dateFormats} from './dateFormats';
import {measureFormats} from './measureFormats';
import {spanFormats} from './spanFormats';

interface FormatSettings {
  t: TFunction;
  locale: DeviceLocale;
  distanceUnit: DistanceUnit;
}

export function createFormat({t, locale, distanceUnit}: FormatSettings) {
  const language = languageOf(locale);
  // The phone's own variant of the app's language, so that no sentence mixes two.
  const tag =
    locale.languageTags.find(each => each.split('-')[0] === language) ??
    language;
  return {
    ...dateFormats(t, tag, locale),
    ...spanFormats(t),
    ...measureFormats(tag, distanceUnit),
  };
}

export type Format = ReturnType<typeof createFormat>;
