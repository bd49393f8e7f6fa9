import {stored} from '../../phone/stored';
import type {Disk} from '../../standins/Disk';
import type {LanguageTag} from './locales';

/** In points. `top` and `bottom` are what the status bar and the home bar cover. */
export const SCREENS = {
  '320×568': {width: 320, height: 568, top: 20, bottom: 0, corner: 14},
  '375×812': {width: 375, height: 812, top: 44, bottom: 34, corner: 40},
  '390×844': {width: 390, height: 844, top: 47, bottom: 34, corner: 46},
};
export type ScreenSize = keyof typeof SCREENS;

/** How both phones draw. */
export const openDisplay = (disk: Disk) => ({
  size: stored<ScreenSize>(disk, 'size', '375×812'),
  colorScheme: stored<'light dark' | 'light' | 'dark'>(
    disk,
    'colorScheme',
    'light dark',
  ),
  language: stored<LanguageTag>(disk, 'language', 'en-IE'),
  largeText: stored(disk, 'largeText', false),
  mapTiles: stored(disk, 'mapTiles', true),
  mapToken: stored(disk, 'mapToken', true),
});
export type Display = ReturnType<typeof openDisplay>;
