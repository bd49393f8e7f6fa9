import {createHash, randomBytes, randomInt} from 'node:crypto';

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** A token is too long to guess, so a plain hash is enough. */
export const hashToken = (token: string): Uint8Array =>
  createHash('sha256').update(token).digest();

export const randomCode = (): string =>
  String(randomInt(1_000_000)).padStart(6, '0');
