import type {Clock, Stop} from '@fobless/protocol';
import {Platform} from 'react-native';
import type {BleManager, ConnectionOptions} from 'react-native-ble-plx';
import type {HoldHandlers} from '../../../src/services/Radio';
import type {AddressBook} from './AddressBook';
import {Connection} from './Connection';
import type {Power} from './Power';
import type {Advert, Scanner} from './Scanner';

/** How long a try at a unit that was just heard may take. */
const DIRECT_MS = 10_000;
const FIRST_RETRY_MS = 250;
/** Well inside the 10 s for which iOS wakes the app, so that it sleeps with a try pending. */
const LAST_RETRY_MS = 4000;

export interface RadioParts {
  manager: BleManager;
  clock: Clock;
  power: Power;
  scanner: Scanner;
  addresses: AddressBook;
}

/**
 * An iOS try waits for ever, and relaunches the app when the unit appears.
 * Android's waiting try is slow to notice a unit, and its direct one is quick.
 */
function optionsFor(direct: boolean): ConnectionOptions {
  if (Platform.OS === 'ios') {
    return {};
  }
  return direct ? {timeout: DIRECT_MS} : {autoConnect: true};
}

/** Keeps a link to one unit, or else a try pending and an ear on the scan. */
export class Hold {
  private stopped = false;
  private address: string | null = null;
  private connection: Connection | null = null;
  private closing: Promise<void> | null = null;
  private heardAt = -Infinity;
  private directAt = -Infinity;
  private retryAt = -Infinity;
  private retryMs = FIRST_RETRY_MS;
  private stopListening: Stop | null = null;
  private stopWatchingPower?: Stop;
  private cancelRetry?: Stop;

  constructor(
    private readonly parts: RadioParts,
    private readonly serial: string,
    private readonly handlers: HoldHandlers,
  ) {}

  async start(): Promise<void> {
    this.address = await this.parts.addresses.find(this.serial);
    if (this.stopped) {
      return;
    }
    this.listen();
    this.stopWatchingPower = this.parts.power.watch(on => {
      this.resetBackoff();
      if (on) {
        this.connect();
      } else {
        this.drop();
      }
    });
  }

  /** Resolves once the unit is let go. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.stopWatchingPower?.();
    this.stopListening?.();
    this.cancelRetry?.();
    this.drop();
    await this.closing;
  }

  private listen(): void {
    this.stopListening ??= this.parts.scanner.listen({
      eager: false,
      onAdvert: advert => this.hear(advert),
    });
  }

  private hear({address, serial}: Advert): void {
    if (serial === null ? address !== this.address : serial !== this.serial) {
      return;
    }
    this.heardAt = this.parts.clock.uptime();
    this.address = address;
    const {connection} = this;
    if (!connection) {
      this.connect();
    } else if (
      connection.waiting &&
      this.heardAt - this.directAt >= DIRECT_MS &&
      (Platform.OS === 'android' || connection.address !== address)
    ) {
      // The pending try is the slow kind, or at an old address. A direct one follows.
      this.drop();
    }
    this.handlers.onSighting();
  }

  private connect(): void {
    const {manager, clock, power, addresses} = this.parts;
    const {address} = this;
    if (this.stopped || this.connection || this.closing) {
      return;
    }
    if (!address || !power.on) {
      return;
    }
    this.cancelRetry?.();
    const now = clock.uptime();
    if (now < this.retryAt) {
      // Should this timer never run, the next advert comes here too.
      this.cancelRetry = clock.after(this.retryAt - now, () => this.connect());
      return;
    }
    // Counted from a try's start, so that only one that fails quickly is followed by a wait.
    this.retryAt = now + this.retryMs;
    this.retryMs = Math.min(this.retryMs * 2, LAST_RETRY_MS);
    const direct = now - this.heardAt < DIRECT_MS;
    this.directAt = direct ? now : -Infinity;
    const connection = new Connection(manager, clock, address, {
      onOpen: () => {
        this.stopListening?.();
        this.stopListening = null;
        addresses.note(this.serial, address);
        this.handlers.onConnect(connection);
      },
      onPacket: packet => {
        this.resetBackoff();
        this.handlers.onPacket(packet);
      },
      onEnd: () => this.drop(),
    });
    this.connection = connection;
    connection.open(optionsFor(direct));
  }

  private resetBackoff(): void {
    this.retryAt = -Infinity;
    this.retryMs = FIRST_RETRY_MS;
  }

  private drop(): void {
    const {connection} = this;
    if (!connection) {
      return;
    }
    const wasOpen = connection.isOpen;
    this.connection = null;
    this.closing = connection.close().then(() => {
      this.closing = null;
      this.connect();
    });
    if (wasOpen && !this.stopped) {
      this.listen();
      this.handlers.onDisconnect();
    }
  }
}
