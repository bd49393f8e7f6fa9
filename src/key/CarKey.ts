import {
  dateSnapshot,
  type Channel,
  type Command,
  type CommandType,
} from '@fobless/protocol';
import {BluetoothChannel} from './BluetoothChannel';
import {CarLink} from './CarLink';
import {channelFor} from './channelFor';
import {CloudChannel} from './CloudChannel';
import type {UnitFrame} from './Conversation';
import {answered, newOrder, type Order, type Outcome} from './Order';
import {PassiveKey} from './PassiveKey';
import {StoredKey} from './StoredKey';
import type {CarSettings, KeyReport, KeyServices, Signal} from './types';

interface CarKeyHandlers {
  report(report: KeyReport): void;
  onSignal(signal: Signal): void;
}

/** This phone as the key to one car. */
export class CarKey {
  readonly cloud: CloudChannel;
  private readonly storedKey: StoredKey;
  private readonly link: CarLink;
  private readonly bluetooth: BluetoothChannel;
  private readonly passive: PassiveKey;
  private radioAllowed = false;
  private unitConfigVersion = Infinity;

  constructor(
    private readonly services: KeyServices,
    private settings: CarSettings,
    private readonly handlers: CarKeyHandlers,
  ) {
    const {vehicleId, serial} = settings;
    const {report, onSignal} = handlers;
    this.storedKey = new StoredKey(services, vehicleId, key => {
      this.updateLink();
      report({kind: 'key', vehicleId, key});
    });
    this.link = new CarLink(services, serial, this.storedKey, {
      config: () => this.settings,
      onStatus: link => report({kind: 'link', vehicleId, link}),
      onDrop: () => {
        this.bluetooth.onDrop();
        this.passive.onDrop();
      },
      onFrame: frame => this.onFrame(frame),
      onUnknownKey: () => {
        this.storedKey.setRecognised(false);
        this.bluetooth.failAll('key_not_recognised');
      },
    });
    this.bluetooth = new BluetoothChannel(services, this.link, this.storedKey);
    this.cloud = new CloudChannel(services, vehicleId, this.storedKey, status =>
      report({kind: 'cloudStatus', status}),
    );
    this.passive = new PassiveKey(services, this.link, this.bluetooth, {
      settings: () => this.settings,
      onSignal,
      onLeft: () => report({kind: 'left', vehicleId}),
    });
  }

  configure(settings: CarSettings, radioAllowed: boolean): void {
    this.settings = settings;
    this.radioAllowed = radioAllowed;
    void this.storedKey.load();
    this.updateLink();
    this.link.conversation?.carryIfNewer(this.unitConfigVersion);
  }

  async send(type: CommandType): Promise<Command> {
    const {clock} = this.services;
    const order = newOrder(this.services, type);
    const pending: Command = {
      id: order.id,
      vehicleId: this.settings.vehicleId,
      type,
      channel: channelFor(this.link.status),
      status: 'pending',
      createdAt: clock.now(),
      ackAt: null,
      error: null,
    };
    const delivery = this.deliver(order, pending.channel);
    this.handlers.report({kind: 'command', command: pending});
    const outcome = await delivery;
    if (outcome.status === 'acked' && outcome.channel === 'ble') {
      this.passive.onCommand(type);
    }

    const command = {
      ...pending,
      ...outcome,
      ackAt: outcome.status === 'acked' ? clock.now() : null,
    };
    this.handlers.report({kind: 'command', command});
    return command;
  }

  /** Hands the unit a configuration, if it is in range. */
  async carry(sealedConfig: string): Promise<void> {
    await this.link.conversation?.carry(sealedConfig);
  }

  close(): void {
    this.storedKey.close();
    this.link.close();
  }

  private async deliver(
    order: Order<CommandType>,
    channel: Channel,
  ): Promise<Outcome> {
    this.bluetooth.supersede(order.cmd);
    if (channel === 'ble') {
      return this.bluetooth.send(order, () => this.tryCloudToo(order));
    }
    if (
      this.link.status === 'nearby' &&
      this.storedKey.status === 'not_recognised'
    ) {
      return answered('ble', 'key_not_recognised');
    }
    return this.cloud.send(order);
  }

  /** The frame may have got through before the link dropped, so only a success settles it. */
  private async tryCloudToo(order: Order<CommandType>): Promise<void> {
    const outcome = await this.cloud.send(order);
    if (outcome.status === 'acked') {
      this.bluetooth.settle(order.id, outcome);
    }
  }

  private onFrame(frame: UnitFrame): void {
    if (frame.type === 'greeting') {
      this.storedKey.catchUp(frame.counter);
      this.storedKey.setRecognised(true);
    }
    this.bluetooth.onFrame(frame);
    this.passive.onFrame(frame);
    if ('state' in frame) {
      this.unitConfigVersion = frame.state.configVersion;
      const state = dateSnapshot(
        frame.state,
        this.settings.vehicleId,
        'ble',
        this.services.clock.now(),
      );
      this.handlers.report({kind: 'state', state});
    }
  }

  /** The radio is held while the key is still unread, because a connection is a chance to read it again. */
  private updateLink(): void {
    if (this.radioAllowed && this.storedKey.status !== 'missing') {
      this.link.open();
    } else {
      this.link.close();
    }
  }
}
