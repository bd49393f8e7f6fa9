import {Timer, type Stop} from '@fobless/protocol';
import type {RadioLink} from '../services/Radio';
import {Conversation, type ConversationHandlers} from './Conversation';
import type {StoredKey} from './StoredKey';
import type {KeyServices, LinkStatus} from './types';

const NEARBY_MS = 5000;

interface LinkHandlers extends ConversationHandlers {
  onStatus(status: LinkStatus): void;
  /** The status is no longer `connected`. */
  onDrop(): void;
}

/** Keeps a Bluetooth conversation with one unit going whenever it is in range. */
export class CarLink {
  status: LinkStatus = 'out_of_range';
  private release: Stop | null = null;
  private radioLink: RadioLink | null = null;
  private current: Conversation | null = null;
  private readonly sighting;

  constructor(
    private readonly services: KeyServices,
    private readonly serial: string,
    private readonly storedKey: StoredKey,
    private readonly handlers: LinkHandlers,
  ) {
    this.sighting = new Timer(services.clock, () => this.updateStatus());
  }

  /** Only once the unit has proved itself. */
  get conversation(): Conversation | null {
    return this.current?.greeted ? this.current : null;
  }

  open(): void {
    this.release ??= this.services.radio.hold(this.serial, {
      onSighting: () => {
        this.sighting.start(NEARBY_MS);
        this.updateStatus();
      },
      onConnect: radioLink => {
        this.radioLink = radioLink;
        this.updateStatus();
        void this.storedKey.load();
        this.converse();
      },
      onPacket: packet => this.current?.onPacket(packet),
      onDisconnect: () => this.onDisconnect(),
    });
    this.converse();
  }

  close(): void {
    this.release?.();
    this.release = null;
    this.onDisconnect();
  }

  private converse(): void {
    const {key} = this.storedKey;
    if (key && this.radioLink && !this.current) {
      this.current = new Conversation(this.services, this.radioLink, key, {
        config: this.handlers.config,
        onFrame: frame => {
          this.handlers.onFrame(frame);
          this.updateStatus();
        },
        onUnknownKey: () => {
          this.handlers.onUnknownKey();
          this.updateStatus();
        },
      });
    }
  }

  private onDisconnect(): void {
    this.current?.end();
    this.current = this.radioLink = null;
    this.sighting.stop();
    this.updateStatus();
  }

  private updateStatus(): void {
    const heard =
      this.radioLink || this.sighting.running ? 'nearby' : 'out_of_range';
    const status = this.conversation ? 'connected' : heard;
    const before = this.status;
    if (status !== before) {
      this.status = status;
      if (before === 'connected') {
        this.handlers.onDrop();
      }
      this.handlers.onStatus(status);
    }
  }
}
