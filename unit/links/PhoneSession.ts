import {
  NONCE_LIFE_MS,
  NONCE_SALT_BYTES,
  phoneSecret,
  toHex,
  type FrameOf,
  type Nonce,
  type Signer,
} from '@fobless/protocol';
import type {Hardware} from '../Hardware';

/** One key's conversation with the unit, from its hello on: its signer and its live nonces. */
export class PhoneSession {
  readonly keyId: string;
  readonly signer: Signer;
  private readonly salt: string;
  private readonly issued = new Map<number, {at: number; spent: boolean}>();
  private count = 0;
  private lastAnswered = 0;

  constructor(
    private readonly hardware: Pick<Hardware, 'clock' | 'crypto' | 'identity'>,
    {keyId, phoneNonce}: FrameOf<'hello'>,
  ) {
    const {crypto, identity} = hardware;
    this.keyId = keyId;
    this.signer = {
      crypto,
      phoneNonce,
      secret: phoneSecret(crypto, identity, keyId),
    };
    this.salt = toHex(crypto.randomBytes(NONCE_SALT_BYTES));
  }

  /** Anyone can say hello. Only the key's holder can answer a heartbeat. */
  get proved(): boolean {
    return this.lastAnswered > 0;
  }

  issue(): Nonce {
    const now = this.hardware.clock.uptime();
    for (const [count, {at}] of this.issued) {
      if (now - at <= NONCE_LIFE_MS) {
        break;
      }
      this.issued.delete(count);
    }
    this.count += 1;
    this.issued.set(this.count, {at: now, spent: false});
    return {salt: this.salt, count: this.count};
  }

  /** True once for each nonce, within `validMs` of its issue. */
  spend(nonce: Nonce, validMs: number): boolean {
    const entry = this.live(nonce, validMs);
    if (!entry || entry.spent) {
      return false;
    }
    entry.spent = true;
    return true;
  }

  /** When the heartbeat that this answers was sent, or null unless it is newer than the last one answered. */
  answer(nonce: Nonce): number | null {
    const entry = this.live(nonce, NONCE_LIFE_MS);
    if (!entry || nonce.count <= this.lastAnswered) {
      return null;
    }
    this.lastAnswered = nonce.count;
    return entry.at;
  }

  private live({salt, count}: Nonce, validMs: number) {
    const entry = salt === this.salt ? this.issued.get(count) : undefined;
    const fresh =
      entry &&
      this.hardware.clock.uptime() - entry.at <=
        Math.min(validMs, NONCE_LIFE_MS);
    return fresh ? entry : null;
  }
}
