// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {languageSchema, type Language} from '@fobless/protocol';
import {createInstance, type i18n} from 'i18next';
import type {DeviceLocale} from '../services/Device';
import {resources} from './resources';

const FALLBACK: Language = 'en';

/** The first of the phone's languages that the app speaks. */
export const languageOf = ({languageTags}: DeviceLocale): Language =>
  languageTags
    .map(tag => languageSchema.safeParse(tag.split('-')[0]).data)
    .find(Boolean) ?? FALLBACK;

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: FALLBACK,
    initAsync: false,
    // Nothing here is HTML, and escaping would show "Tom&#39;s car".
    interpolation: {escapeValue: false},
  });
  return instance;
}
