import en from './languages/en.json';

export const resources = {en: {translation: en}};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}
