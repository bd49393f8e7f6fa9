import {outcomeOf} from '../../test/support/outcomes';
import {receiveSignInMail} from '../../test/support/signInMails';
import {
  clientOf,
  fromNewPhone,
  mintUnit,
  pair,
  PASSWORD,
  signIn,
} from '../../test/support/testClient';
import {everythingIn} from '../../test/support/testDatabase';
import {startTestServer, type TestServer} from '../../test/support/testServer';
import {purgeJob} from './purge';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const passDays = (days: number, table = 'sessions') =>
  server.context.pool.query(
    `update ${table} set expires_at = expires_at - interval '${days * 24} hours'`,
  );

test('a session lasts while it is used, and ends after 90 days without', async () => {
  const {api} = await signIn(server);
  for (const [days, outcome] of [
    [89, 'ok'],
    [89, 'ok'],
    [90, 'session_expired'],
    [0, 'session_expired'],
  ] as const) {
    await passDays(days);
    expect(await outcomeOf(api.readAccount({}))).toBe(outcome);
  }
});

test('the database holds neither token nor password', async () => {
  const {token} = await signIn(server);
  const stored = await everythingIn(server.context.pool);
  expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  for (const secret of [token, PASSWORD]) {
    expect(stored).not.toContain(secret);
    expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
  }
});

test('a password matches however a keyboard encodes its accents', async () => {
  const {api, user} = await signIn(server);
  const password = 'contraseña larga';
  await api.setPassword({password: password.normalize('NFC')});
  const session = await clientOf(server.url).signInWithPassword({
    ...fromNewPhone(),
    email: user.email,
    password: password.normalize('NFD'),
  });
  expect(session.user.id).toBe(user.id);
});

describe('the purge', () => {
  const TABLES = [
    'sessions',
    'sign_in_mails',
    'counters',
    'pairing_challenges',
  ];
  const rowCounts = () =>
    Promise.all(
      TABLES.map(
        async table =>
          (await server.context.pool.query(`select from ${table}`)).rowCount,
      ),
    );
  const purgeAfterDays = async (days: number) => {
    await Promise.all(TABLES.map(table => passDays(days, table)));
    await purgeJob.run({}, server.context);
  };

  test('deletes what has expired, and nothing else', async () => {
    await purgeAfterDays(91);
    const {api, user} = await signIn(server);
    await api.startPairing({serial: (await mintUnit(server)).serial});
    await receiveSignInMail(server, user.email);
    const before = await rowCounts();
    expect(before).not.toContain(0);

    await purgeAfterDays(0);
    expect(await rowCounts()).toEqual(before);
    await purgeAfterDays(91);
    expect(await rowCounts()).toEqual([0, 0, 0, 0]);
  });

  test('leaves a phone that holds a key able to sign out and give it up', async () => {
    const old = await signIn(server);
    const {vehicleId, proof} = await pair(server, old.api);
    await purgeAfterDays(400);

    const {api} = await signIn(server, old.user.email);
    const withOldKey = () =>
      outcomeOf(
        api.startServiceMode({
          vehicleId,
          minutes: 5,
          proof: proof('service/5'),
        }),
      );
    expect(await withOldKey()).toBe('ok');
    await old.api.signOut({});
    expect(await withOldKey()).toBe('key_not_recognised');
  });
});
