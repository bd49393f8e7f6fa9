import type {Stop} from '@fobless/protocol';

export interface Sighting {
  serial: string;
  rssi: number;
}

/** One connection to a unit. Both operations reject once it has dropped. */
export interface RadioLink {
  /** Writes one packet of at most 20 bytes. Packets go out in the order of the calls. */
  write(packet: Uint8Array): Promise<void>;
  /** As the system gives it: 0 or more means that it has no reading. */
  readRssi(): Promise<number>;
  /** Drops a connection that has stopped answering. The hold then makes a new one. */
  reset(): void;
}

export interface HoldHandlers {
  /** The unit was heard advertising. */
  onSighting(): void;
  /** Connected, with notifications on. No packet comes before this. */
  onConnect(link: RadioLink): void;
  onPacket(packet: Uint8Array): void;
  onDisconnect(): void;
}

/** Bluetooth LE. Use it only once permission is granted: on iOS, using it asks. */
export interface Radio {
  /** Reports whether Bluetooth is switched on: once known, then on each change. */
  onPower(listener: (on: boolean) => void): Stop;
  /** Reports units that advertise the unit service, again and again while they do. */
  scan(
    onSighting: (sighting: Sighting) => void,
    onError: (error: unknown) => void,
  ): Stop;
  /**
   * Connects to a unit whenever it is in range, until stopped: after drops,
   * after Bluetooth comes back on, and in the background. One hold a serial.
   * No handler is called during this call, or after the stop.
   */
  hold(serial: string, handlers: HoldHandlers): Stop;
}
