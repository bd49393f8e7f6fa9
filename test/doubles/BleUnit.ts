import type {Stop} from '@fobless/protocol';

export interface Pending {
  resolve(value: unknown): void;
  reject(error: Error): void;
}

/** A unit as the phone's Bluetooth stack knows it. */
export class BleUnit {
  inRange = false;
  rssi = -60;
  /** An iOS background scan may not get the name. */
  named = true;
  /** This many of the next tries fail with GATT error 133. */
  refusals = 0;
  hasService = true;
  readonly received: number[][] = [];

  tries = 0;
  /** The try that the system is holding. */
  request: (Pending & {options: any; cancel: Stop[]}) | null = null;
  connected = false;
  discovered = false;
  monitor: (Pending & {transactionId: string}) | null = null;
  readonly operations = new Set<Pending>();

  constructor(
    readonly serial: string,
    public id: string,
  ) {}
}
