import type {KeyVault} from '../services/KeyVault';
import {KeyError} from './KeyError';
import type {KeyServices} from './types';

/** Runs a change to secure storage, with one more try, since a keychain can fail once and then work. */
export async function inVault<T>(
  {crashes, keyVault}: KeyServices,
  task: (vault: KeyVault) => Promise<T>,
): Promise<T> {
  try {
    return await task(keyVault).catch(() => task(keyVault));
  } catch (error) {
    crashes.capture(error);
    throw new KeyError('vault_failed');
  }
}
