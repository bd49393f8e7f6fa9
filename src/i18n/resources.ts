import type {Language} from '@fobless/protocol';
import en from './languages/en.json';
import es from './languages/es.json';

/** English is the source, and gives the keys their types. The Spanish is machine-translated. */
export const resources: Record<Language, {translation: typeof en}> = {
  en: {translation: en},
  es: {translation: es},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}
