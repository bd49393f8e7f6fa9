/** Ends a subscription or cancels a timer. Calling it twice is harmless. */
export type Stop = () => void;

export interface Clock {
  /** Milliseconds since 1970. It may be wrong or jump, so it decides no deadline. */
  now(): number;
  /** Milliseconds from an arbitrary start. It never goes back, and counts sleep. */
  uptime(): number;
  /** Runs `task` once, no sooner than `ms` from now. A phone may run it late or never. */
  after(ms: number, task: () => void): Stop;
}

/** What a phone needs. */
export interface Crypto {
  randomBytes(length: number): Uint8Array;
  hmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** Compares in constant time. Unequal lengths give false. */
  equal(a: Uint8Array, b: Uint8Array): boolean;
}

/** What the holders of a factory secret, the unit and the server, need besides. */
export interface FactoryCrypto extends Crypto {
  /** Gives 32 bytes. */
  hkdfSha256(
    secret: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
  ): Uint8Array;
  /** AES-256-GCM. Gives the ciphertext followed by the 16-byte tag. */
  encrypt(key: Uint8Array, iv: Uint8Array, plain: Uint8Array): Uint8Array;
  /** Throws when the tag is wrong. */
  decrypt(key: Uint8Array, iv: Uint8Array, sealed: Uint8Array): Uint8Array;
}
