import {Mutex} from 'async-mutex';
import type {SessionVault} from '../../../src/services/SessionVault';
import type {Secrets} from './Secrets';

const NAME = 'session';

export function createSessionVault(secrets: Secrets): SessionVault {
  // Android runs each keychain call on a thread of its own, in any order.
  const turn = new Mutex();
  return {
    read: () => turn.runExclusive(() => secrets.read(NAME)),
    save: token => turn.runExclusive(() => secrets.write(NAME, token)),
    remove: () => turn.runExclusive(() => secrets.remove(NAME)),
  };
}
