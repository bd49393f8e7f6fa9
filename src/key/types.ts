import type {
  CloudStatus,
  Command,
  Thresholds,
  VehicleState,
} from '@fobless/protocol';
import type {Api} from '../services/Api';
import type {Services} from '../services/Services';

export type KeyServices = Pick<
  Services,
  'clock' | 'crashes' | 'crypto' | 'keyVault' | 'motion' | 'radio'
> & {
  api: Pick<
    Api,
    'readTime' | 'registerUnit' | 'sendCommand' | 'startPairing' | 'unpair'
  >;
};

/** One vehicle, as the key needs to know it. */
export interface CarSettings {
  vehicleId: string;
  serial: string;
  configVersion: number;
  sealedConfig: string;
  /** This phone's thresholds, or null while passive entry must not run. */
  passiveEntry: Thresholds | null;
  /** Passive entry is paused until then. */
  serviceUntil: number | null;
}

export interface KeySettings {
  cars: CarSettings[];
  /** The radio is left untouched without the permission. */
  bluetoothAllowed: boolean;
}

export type LinkStatus = 'connected' | 'nearby' | 'out_of_range';

/**
 * `unread` lasts until secure storage answers. `not_recognised` is the unit's
 * word, which anyone could fake, so the key is kept and tried again.
 */
export type KeyStatus = 'unread' | 'held' | 'missing' | 'not_recognised';

/** What the key tells the app. */
export type KeyReport =
  | {kind: 'link'; vehicleId: string; link: LinkStatus}
  | {kind: 'key'; vehicleId: string; key: KeyStatus}
  | {kind: 'state'; state: VehicleState}
  /** Once as pending, and once more with its outcome. */
  | {kind: 'command'; command: Command}
  /** The server's view of the car, which came with a cloud command's outcome. */
  | {kind: 'cloudStatus'; status: CloudStatus}
  /** The phone has left, or lost its link to, a car that is unlocked with the ignition off. */
  | {kind: 'left'; vehicleId: string};

/** One reading, for a live meter. `average` is what the thresholds are held against. */
export interface Signal {
  rssi: number;
  average: number | null;
}
