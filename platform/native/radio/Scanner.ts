import {GATT, serialSchema, type Clock, type Stop} from '@fobless/protocol';
import {
  BleErrorCode,
  ScanMode,
  type BleError,
  type BleManager,
  type Device,
} from 'react-native-ble-plx';
import {Listeners} from '../Listeners';
import type {Power} from './Power';

/** Android ignores an app's sixth scan in 30 s. */
const MIN_SCAN_MS = 7000;
/** Android demotes a scan that has run for long. */
const MAX_SCAN_MS = 9 * 60_000;

export interface Advert {
  address: string;
  /** An iOS background scan may leave the name out. */
  serial: string | null;
  rssi: number;
}

interface ScanListener {
  /** The owner is waiting, so speed matters more than battery. */
  eager: boolean;
  onAdvert(advert: Advert): void;
  onError?(error: unknown): void;
}

/** The app's one scan, which runs while anyone listens. */
export class Scanner {
  private readonly listeners = new Listeners<ScanListener>(() => this.update());
  private mode: ScanMode | null = null;
  private startedAt = -Infinity;
  private cancelTimer?: Stop;

  constructor(
    private readonly manager: BleManager,
    private readonly power: Power,
    private readonly clock: Clock,
  ) {
    power.watch(() => {
      this.stop();
      this.update();
    });
  }

  listen(listener: ScanListener): Stop {
    return this.listeners.add(listener);
  }

  private get wantedMode(): ScanMode | null {
    const {all} = this.listeners;
    if (!this.power.on || all.length === 0) {
      return null;
    }
    return all.some(({eager}) => eager)
      ? ScanMode.LowLatency
      : ScanMode.LowPower;
  }

  private update(): void {
    this.cancelTimer?.();
    const wanted = this.wantedMode;
    if (wanted === null && this.mode === null) {
      return;
    }
    const lifeMs = wanted === this.mode ? MAX_SCAN_MS : MIN_SCAN_MS;
    const waitMs = this.startedAt + lifeMs - this.clock.uptime();
    if (waitMs > 0) {
      this.cancelTimer = this.clock.after(waitMs, () => this.update());
      return;
    }
    this.stop();
    if (wanted !== null) {
      this.start(wanted);
      this.update();
    }
  }

  private start(scanMode: ScanMode): void {
    this.mode = scanMode;
    this.startedAt = this.clock.uptime();
    this.manager
      .startDeviceScan(
        [GATT.service],
        {scanMode, allowDuplicates: true},
        (error, device) => {
          if (error) {
            this.fail(error);
          } else if (device) {
            this.hear(device);
          }
        },
      )
      .catch((error: BleError) => this.fail(error));
  }

  private stop(): void {
    if (this.mode !== null) {
      this.mode = null;
      // It rejects only when there is no scan left to stop.
      this.manager.stopDeviceScan().catch(() => {});
    }
  }

  private hear({id, localName, rssi}: Device): void {
    const serial = serialSchema.safeParse(localName).data ?? null;
    const advert = {address: id, serial, rssi: rssi ?? 0};
    this.listeners.tell(listener => listener.onAdvert(advert));
    // In the background, an advert may be all that wakes the app.
    this.update();
  }

  private fail(error: BleError): void {
    this.stop();
    this.update();
    if (error.errorCode !== BleErrorCode.BluetoothPoweredOff) {
      this.listeners.tell(listener => listener.onError?.(error));
    }
  }
}
