import {fromBase64, GATT, toBase64, type Clock} from '@fobless/protocol';
import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import type {
  BleManager,
  ConnectionOptions,
  Subscription,
} from 'react-native-ble-plx';
import type {RadioLink} from '../../../src/services/Radio';

/** How long to wait for an answer that iOS may never give. */
const PATIENCE_MS = 2000;

interface ConnectionEvents {
  onOpen(): void;
  onPacket(packet: Uint8Array): void;
  /** It failed, dropped or was reset, and should now be closed. */
  onEnd(): void;
}

/** One try at a link to one address, from the request to the drop. */
export class Connection implements RadioLink {
  private stage: 'waiting' | 'discovering' | 'open' | 'closed' = 'waiting';
  private readonly subscriptions: Subscription[] = [];
  /** Operations that overlap make Android drop the link with GATT error 133. */
  private readonly queue = new Mutex();

  constructor(
    private readonly manager: BleManager,
    private readonly clock: Clock,
    readonly address: string,
    private readonly events: ConnectionEvents,
  ) {}

  get waiting(): boolean {
    return this.stage === 'waiting';
  }

  get isOpen(): boolean {
    return this.stage === 'open';
  }

  private get closed(): boolean {
    return this.stage === 'closed';
  }

  open(options: ConnectionOptions): void {
    this.connect(options).then(
      () => this.subscribe(),
      () => this.reset(),
    );
  }

  async write(packet: Uint8Array): Promise<void> {
    const value = toBase64(packet);
    await this.inTurn(() =>
      this.manager.writeCharacteristicWithResponseForDevice(
        this.address,
        GATT.service,
        GATT.toUnit,
        value,
      ),
    );
  }

  readRssi(): Promise<number> {
    const read = async () =>
      (await this.manager.readRSSIForDevice(this.address)).rssi ?? 0;
    // iOS answers at its own pace, which must not hold up an unlock.
    return Platform.OS === 'ios'
      ? this.patiently(this.whileOpen(read), 0)
      : this.inTurn(read);
  }

  reset(): void {
    if (!this.closed) {
      this.events.onEnd();
    }
  }

  /** No event follows. Resolves once the address can be tried again. */
  async close(): Promise<void> {
    this.stage = 'closed';
    this.subscriptions.splice(0).forEach(subscription => subscription.remove());
    // It rejects when the link is already down, and on iOS when it was not yet up.
    const cancelled = this.manager.cancelDeviceConnection(this.address);
    await this.patiently(cancelled, null).catch(() => {});
  }

  /** A link that iOS restored is connected already, and goes through the same steps. */
  private async connect(options: ConnectionOptions): Promise<void> {
    const {manager, address} = this;
    await manager.connectToDevice(address, options);
    if (this.closed) {
      // On Android a close can overtake the request, which then goes ahead.
      return this.close();
    }
    this.stage = 'discovering';
    // No earlier, since the last connection's drop may be reported late, or twice.
    this.subscriptions.push(
      manager.onDeviceDisconnected(address, () => this.reset()),
    );
    await manager.discoverAllServicesAndCharacteristicsForDevice(address);
  }

  /** Both systems switch notifications on before they send a later write. */
  private subscribe(): void {
    if (this.closed) {
      return;
    }
    this.stage = 'open';
    this.subscriptions.push(
      this.manager.monitorCharacteristicForDevice(
        this.address,
        GATT.service,
        GATT.toPhone,
        (error, characteristic) => {
          if (error) {
            this.reset();
          } else if (this.isOpen && characteristic?.value) {
            this.events.onPacket(fromBase64(characteristic.value));
          }
        },
      ),
    );
    this.events.onOpen();
  }

  private patiently<T, U>(answer: Promise<T>, otherwise: U): Promise<T | U> {
    return new Promise((resolve, reject) => {
      const cancel = this.clock.after(PATIENCE_MS, () => resolve(otherwise));
      void answer.then(resolve, reject).then(cancel);
    });
  }

  private inTurn<T>(operation: () => Promise<T>): Promise<T> {
    return this.queue.runExclusive(() => this.whileOpen(operation));
  }

  private whileOpen<T>(operation: () => Promise<T>): Promise<T> {
    return this.isOpen
      ? operation()
      : Promise.reject(new Error('The Bluetooth link has dropped.'));
  }
}
