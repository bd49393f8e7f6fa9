import {nodeCrypto} from './nodeCrypto';

const IV_BYTES = 12;

/** What ENCRYPTION_KEY protects, so that a copy of the database alone gives nothing away. */
export interface Secrets {
  /** Tells one key from another, and reveals neither. */
  fingerprint: Uint8Array;
  /** The result opens only under the same `label`, so it cannot be moved to another row. */
  seal(label: string, plain: Uint8Array): Uint8Array;
  open(label: string, sealed: Uint8Array): Uint8Array;
  /** A keyed hash, for text that is short enough to guess. */
  digest(...parts: string[]): Uint8Array;
}

export function createSecrets(encryptionKey: Uint8Array): Secrets {
  const derive = (purpose: string) =>
    nodeCrypto.hkdfSha256(
      encryptionKey,
      Buffer.alloc(0),
      Buffer.from(`fobless/1/server/${purpose}`),
    );
  const sealingKey = derive('seal');
  const digestKey = derive('digest');
  const keyFor = (label: string) =>
    nodeCrypto.hmacSha256(sealingKey, Buffer.from(label));

  return {
    fingerprint: derive('fingerprint'),
    seal(label, plain) {
      const iv = nodeCrypto.randomBytes(IV_BYTES);
      return Buffer.concat([iv, nodeCrypto.encrypt(keyFor(label), iv, plain)]);
    },
    open: (label, sealed) =>
      nodeCrypto.decrypt(
        keyFor(label),
        sealed.subarray(0, IV_BYTES),
        sealed.subarray(IV_BYTES),
      ),
    digest: (...parts) =>
      nodeCrypto.hmacSha256(digestKey, Buffer.from(JSON.stringify(parts))),
  };
}
