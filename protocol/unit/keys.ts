import {textToBytes} from '../bytes';
import type {FactoryCrypto} from '../primitives';

export const FACTORY_SECRET_BYTES = 32;
export const CHALLENGE_BYTES = 16;

export interface UnitIdentity {
  serial: string;
  secret: Uint8Array;
  /** 1 from the factory, and higher after each wipe. Every derived key depends on it. */
  epoch: number;
}

const derive = (
  crypto: FactoryCrypto,
  {serial, secret, epoch}: UnitIdentity,
  purpose: string,
) =>
  crypto.hkdfSha256(
    secret,
    textToBytes(serial),
    textToBytes(`fobless/1/${epoch}/${purpose}`),
  );

export const configKey = (crypto: FactoryCrypto, unit: UnitIdentity) =>
  derive(crypto, unit, 'config');

/** The secret of one phone's vehicle key. */
export const phoneSecret = (
  crypto: FactoryCrypto,
  unit: UnitIdentity,
  keyId: string,
) => derive(crypto, unit, `phone/${keyId}`);

/** Given to any phone in range; it proves to the server that the phone is at the car. */
export const pairingAnswer = (
  crypto: FactoryCrypto,
  unit: UnitIdentity,
  challenge: Uint8Array,
) => crypto.hmacSha256(derive(crypto, unit, 'pairing'), challenge);

/** The unit's login on its link to the server. */
export const linkAnswer = (
  crypto: FactoryCrypto,
  unit: UnitIdentity,
  challenge: Uint8Array,
) => crypto.hmacSha256(derive(crypto, unit, 'link'), challenge);
