import {
  decodeFrame,
  encodeFrame,
  fromBase64,
  PacketJoiner,
  PHONE_NONCE_BYTES,
  signFrame,
  Timer,
  type FrameOf,
  type SignedFrame,
  type Signer,
} from '@fobless/protocol';
import type {RadioLink} from '../services/Radio';
import type {HeldKey} from './StoredKey';
import type {CarSettings, KeyServices} from './types';
import {writeFrame} from './writeFrame';

/** A connection that brings nothing authentic for this long is dropped and made again. */
const SILENCE_MS = 5000;
/** A wiped unit takes no configuration of its last epoch, however often it is carried. */
const MOST_CARRIES = 3;

export type UnitFrame = FrameOf<'greeting' | 'heartbeat' | 'result' | 'state'>;

export interface ConversationHandlers {
  config(): Pick<CarSettings, 'configVersion' | 'sealedConfig'>;
  /** An authentic frame, newer than all before it. The first is the greeting. */
  onFrame(frame: UnitFrame): void;
  onUnknownKey(): void;
}

/** The phone's end of one Bluetooth connection: hello, signatures, and carrying the configuration. */
export class Conversation {
  greeted = false;
  private readonly joiner = new PacketJoiner();
  private readonly silence;
  private signer: Signer;
  private lastCount = 0;
  private carried = {version: 0, times: 0};

  constructor(
    private readonly services: Pick<KeyServices, 'clock' | 'crypto'>,
    readonly link: RadioLink,
    readonly key: HeldKey,
    private readonly handlers: ConversationHandlers,
  ) {
    this.silence = new Timer(services.clock, () => link.reset());
    this.signer = this.hello();
  }

  onPacket(packet: Uint8Array): void {
    const data = this.joiner.add(packet);
    const frame = data && decodeFrame(data, this.signer);
    switch (frame?.type) {
      case 'unknownKey':
        return this.onUnknownKey(frame.configVersion);
      case 'greeting':
      case 'heartbeat':
      case 'result':
      case 'state':
        return this.onSigned(frame);
    }
  }

  send(frame: SignedFrame): void {
    void writeFrame(this.link, signFrame(frame, this.signer));
  }

  carry(sealedConfig: string): Promise<void> {
    return writeFrame(
      this.link,
      encodeFrame({type: 'config', sealed: fromBase64(sealedConfig)}),
    );
  }

  end(): void {
    this.silence.stop();
  }

  private hello(): Signer {
    const {crypto} = this.services;
    const phoneNonce = crypto.randomBytes(PHONE_NONCE_BYTES);
    this.lastCount = 0;
    this.silence.start(SILENCE_MS);
    void writeFrame(
      this.link,
      encodeFrame({type: 'hello', keyId: this.key.keyId, phoneNonce}),
    );
    return {crypto, phoneNonce, secret: this.key.secret};
  }

  private onSigned(frame: UnitFrame): void {
    if (
      frame.nonce.count > this.lastCount &&
      (this.greeted || frame.type === 'greeting')
    ) {
      this.greeted = true;
      this.lastCount = frame.nonce.count;
      this.silence.start(SILENCE_MS);
      this.handlers.onFrame(frame);
      if ('state' in frame) {
        this.carryIfNewer(frame.state.configVersion);
      }
    }
  }

  /** A unit that has been offline since pairing learns of this key from the phone itself. */
  private onUnknownKey(unitVersion: number): void {
    this.greeted = false;
    if (this.carryIfNewer(unitVersion)) {
      this.signer = this.hello();
    } else {
      this.silence.stop();
      this.handlers.onUnknownKey();
    }
  }

  /** Gives whether it carried the configuration. */
  carryIfNewer(unitVersion: number): boolean {
    const {configVersion: version, sealedConfig} = this.handlers.config();
    const times = version === this.carried.version ? this.carried.times : 0;
    const due = version > unitVersion && times < MOST_CARRIES;
    if (due) {
      this.carried = {version, times: times + 1};
      this.carry(sealedConfig);
    }
    return due;
  }
}
