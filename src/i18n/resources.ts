import cloud from './parts/cloud.json';
import maps from './parts/maps.json';
import store from './parts/store.json';
import ui from './parts/ui.json';

const en = {...ui, ...store, ...maps, ...cloud};

export const resources = {en: {translation: en}};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}
