import {FACTORY_SECRET_BYTES} from '@fobless/protocol';
import type {Secrets} from '../crypto/secrets';

/** What a unit leaves the factory with. */
export interface FactoryUnit {
  serial: string;
  /** The six digits printed on it. */
  code: string;
  secret: Uint8Array;
}

export const sealSecrets = (
  secrets: Secrets,
  {serial, code, secret}: FactoryUnit,
): Uint8Array =>
  secrets.seal(`unit/${serial}`, Buffer.concat([secret, Buffer.from(code)]));

export function openSecrets(
  secrets: Secrets,
  serial: string,
  sealed: Uint8Array,
): FactoryUnit {
  const plain = secrets.open(`unit/${serial}`, sealed);
  return {
    serial,
    // A copy, so that a link which keeps it does not pin Node's whole buffer pool.
    secret: new Uint8Array(plain.subarray(0, FACTORY_SECRET_BYTES)),
    code: Buffer.from(plain.subarray(FACTORY_SECRET_BYTES)).toString(),
  };
}
