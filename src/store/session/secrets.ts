import type {Session} from '@fobless/protocol';
import {KeyError} from '../../key/KeyError';
import type {Services} from '../../services/Services';
import {readPatiently} from '../timing';
import type {AppContext} from '../types';

/** The token, and with it all that a phone needs to carry on as itself if its cache is lost. */
interface KeptSession extends Session {
  installId: string;
}

export async function readSession(
  services: Services,
): Promise<KeptSession | null> {
  const text = await readPatiently(services, () =>
    services.sessionVault.read(),
  );
  return text === null ? null : JSON.parse(text);
}

export const keepSession = (
  {crashes, sessionVault}: Services,
  session: KeptSession,
): Promise<void> =>
  sessionVault.save(JSON.stringify(session)).catch(error => {
    crashes.capture(error);
    throw new KeyError('vault_failed');
  });

/** Resolves to whether all are gone. The rest are wiped at the next start, and before the next sign-in. */
export async function wipeSecrets({
  services,
  key,
}: AppContext): Promise<boolean> {
  const results = await Promise.allSettled([
    key.forgetAll(),
    services.sessionVault.remove(),
  ]);
  const failures = results.filter(result => result.status === 'rejected');
  failures.forEach(({reason}) => services.crashes.capture(reason));
  return failures.length === 0;
}
