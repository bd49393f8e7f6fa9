import {DatabaseRelay} from '../../test/support/DatabaseRelay';
import {outcomeOf} from '../../test/support/outcomes';
import {clientOf, signIn} from '../../test/support/testClient';
import {holdOpen} from '../../test/support/testDatabase';
import {startTestServer, type TestServer} from '../../test/support/testServer';
import {until} from '../../test/support/until';
import {lockAccount} from '../accounts/lockAccount';
import type {Server} from '../server';
import {isOutage} from './faults';
import {inTransaction} from './transaction';

type Stage = {direct: TestServer; relayed: Server; relay: DatabaseRelay};

/** Each test waits for a timeout, so they run side by side. */
const staged = (name: string, run: (stage: Stage) => Promise<void>) =>
  test.concurrent(name, async () => {
    const direct = await startTestServer();
    const relay = new DatabaseRelay(direct.database.url);
    try {
      const DATABASE_URL = await relay.start();
      const relayed = await direct.startAnother({DATABASE_URL});
      await run({direct, relayed, relay});
    } finally {
      await relay.stop();
      await direct.stop();
    }
  });

staged(
  'a database that goes silent is `unreachable`, and its connections are replaced',
  async ({relayed, relay}) => {
    const {api} = await signIn(relayed);
    relay.silence();
    expect(await outcomeOf(api.readAccount({}))).toBe('unreachable');
    await until(async () => (await outcomeOf(api.readAccount({}))) === 'ok');
    await until(async () => (await fetch(`${relayed.url}/ready`)).ok);
  },
);

staged(
  'a host that vanishes in mid-transaction does not keep an account locked',
  async ({direct, relayed, relay}) => {
    const {token, user} = await signIn(direct);
    let saving: Promise<unknown> | undefined;
    const fault = await inTransaction(relayed.context, async tx => {
      await lockAccount(tx, user.id);
      relay.silence();
      const api = clientOf(direct.url, token);
      saving = until(() =>
        api.savePreferences({language: 'es'}).catch(() => null),
      );
    }).catch(error => error);
    expect(isOutage(fault)).toBe(true);
    expect(await saving).toMatchObject({language: 'es'});
  },
);

staged(
  'a request that waits too long for a lock leaves nothing waiting in the database',
  async ({direct}) => {
    const {api} = await signIn(direct);
    const held = await holdOpen(
      direct.database.url,
      'select from accounts for update',
    );
    const outcome = await outcomeOf(api.savePreferences({language: 'es'}));
    const waiting = await held.countWaiting();
    await held.commit();
    expect([outcome, waiting]).toEqual(['unreachable', 0]);
  },
);
