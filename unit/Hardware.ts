import type {
  Clock,
  FactoryCrypto,
  LatLon,
  UnitIdentity,
} from '@fobless/protocol';

export interface Sensors {
  locked: boolean;
  doorOpen: boolean;
  trunkOpen: boolean;
  ignitionOn: boolean;
  engineRunning: boolean;
  batteryV: number;
  /** The body's angle from level. */
  tiltDeg: number;
}

/** The wiring to the car. The sensors may follow an output by a few seconds, or never. */
export interface Car {
  read(): Sensors;
  onChange(listener: () => void): void;
  setLocked(locked: boolean): void;
  openTrunk(): void;
  /** Runs the engine without the ignition. Switching it off never stops a driven engine. */
  setRemoteStart(on: boolean): void;
  /** A latching relay: it holds while the unit is off. */
  setImmobilizer(on: boolean): void;
  setSiren(on: boolean): void;
  hornAndFlash(): void;
}

/** As the receiver gives it, about once a second. Its date is left out, because receivers get dates wrong. */
export interface GpsFix extends LatLon {
  speedKmh: number | null;
  hdop: number | null;
}

/** Named records. A write is whole or absent after a power cut, and durable once it returns. */
export interface Flash {
  read(name: string): string | undefined;
  write(name: string, value: string): void;
  remove(name: string): void;
}

/** One end of a connection. After `close`, no handler of this end is called. */
export interface Connection<Message> {
  send(message: Message): void;
  close(): void;
}

export interface ConnectionHandlers<Message> {
  onMessage(message: Message): void;
  onClose(): void;
}

export interface Modem {
  /** Opens the WebSocket to the server. Failing to open counts as a close. */
  connect(handlers: ConnectionHandlers<string>): Connection<string>;
  /** The modem keeps the message until the network takes it. */
  sendSms(to: string, text: string): void;
}

export interface Bluetooth {
  /** Advertises the unit, and calls `accept` for each phone that connects. Messages are packets. */
  listen(
    accept: (phone: Connection<Uint8Array>) => ConnectionHandlers<Uint8Array>,
  ): void;
}

/** All that a port of the controller has to supply. */
export interface Hardware {
  /** Kept outside `flash`. A wipe erases the flash and raises the epoch. */
  identity: UnitIdentity;
  clock: Clock;
  crypto: FactoryCrypto;
  flash: Flash;
  car: Car;
  gps: {onFix(listener: (fix: GpsFix) => void): void};
  modem: Modem;
  bluetooth: Bluetooth;
}
