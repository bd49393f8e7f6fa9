import type {Channel} from '@fobless/protocol';
import type {LinkStatus} from './types';

/** Bluetooth when connected, and the cloud otherwise. */
export const channelFor = (link: LinkStatus): Channel =>
  link === 'connected' ? 'ble' : 'cloud';
