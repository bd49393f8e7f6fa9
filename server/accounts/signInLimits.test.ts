import {outcomeOf, outcomesOf} from '../../test/support/outcomes';
import {receiveSignInMail, signInMailsTo} from '../../test/support/signInMails';
import {
  clientOf,
  fromNewPhone,
  newEmail,
  PASSWORD,
  signIn,
} from '../../test/support/testClient';
import {startTestServer, type TestServer} from '../../test/support/testServer';
import {until} from '../../test/support/until';

const TRIES_PER_ADDRESS = 40;

let server: TestServer;
let urls: string[];
let turn = 0;

beforeAll(async () => {
  server = await startTestServer({
    SIGN_INS_PER_HOUR: String(TRIES_PER_ADDRESS),
    SIGN_IN_MAILS_PER_HOUR: undefined,
  });
  urls = [server.url, (await server.startAnother()).url];
});
afterAll(() => server.stop());
beforeEach(() => server.context.pool.query('delete from counters'));

/** As a proxy would send it, to each of the two servers in turn. */
const from = (address: string, url = urls[turn++ % 2]!) =>
  clientOf(url, undefined, {'x-forwarded-for': address});

const tryPassword = (address: string, email: string, password: string) =>
  from(address).signInWithPassword({...fromNewPhone(), email, password});

const tryCode = (address: string, email = newEmail(), url?: string) =>
  from(address, url).signInWithCode({...fromNewPhone(), email, code: '000000'});

test('ten wrong passwords get through, however many come at once to two servers', async () => {
  const {user} = await signIn(server);
  const guess = () => tryPassword('192.0.2.1', user.email, 'wrong');
  expect(await outcomesOf(30, guess)).toEqual({
    wrong_credentials: 10,
    rate_limited: 20,
  });

  const {failure} = await tryPassword('192.0.2.1', user.email, PASSWORD).catch(
    error => error,
  );
  expect(failure.code).toBe('rate_limited');
  expect(failure.retryAfterS).toBeGreaterThan(600);
  expect(failure.retryAfterS).toBeLessThanOrEqual(900);
  expect(await outcomeOf(tryPassword('192.0.2.2', user.email, PASSWORD))).toBe(
    'ok',
  );

  await server.context.pool.query('update counters set expires_at = now()');
  expect(await outcomeOf(tryPassword('192.0.2.1', user.email, PASSWORD))).toBe(
    'ok',
  );
});

test('an address without an account is answered and limited alike', async () => {
  const email = newEmail();
  expect(
    await outcomesOf(12, () => tryPassword('192.0.2.1', email, 'wrong')),
  ).toEqual({wrong_credentials: 10, rate_limited: 2});
});

test('right passwords do not count as wrong ones', async () => {
  const {user} = await signIn(server);
  for (let round = 0; round < 12; round++) {
    expect(
      await outcomeOf(tryPassword('192.0.2.1', user.email, PASSWORD)),
    ).toBe('ok');
  }
});

test('a stranger who uses up every limit from many addresses leaves the owner the link', async () => {
  const {user} = await signIn(server);
  const {email} = user;
  const stranger = (index: number) => `198.51.100.${index}`;

  expect(
    await outcomesOf(102, n => tryPassword(stranger(n), email, 'wrong')),
  ).toEqual({wrong_credentials: 100, rate_limited: 2});
  expect(await outcomesOf(22, n => tryCode(stranger(n), email))).toEqual({
    code_expired: 20,
    rate_limited: 2,
  });
  expect(
    await outcomesOf(8, n =>
      from(stranger(n)).requestSignInMail({email, language: 'en'}),
    ),
  ).toEqual({ok: 5, rate_limited: 3});

  await until(() => signInMailsTo(server, email).length === 5);
  const {token} = signInMailsTo(server, email)[0]!;
  const session = await from('192.0.2.1').signInWithLink({
    ...fromNewPhone(),
    token,
  });
  expect(session.user.id).toBe(user.id);
});

test('an address that has used up its tries can still sign in by link', async () => {
  expect(
    await outcomesOf(TRIES_PER_ADDRESS + 1, () => tryCode('127.0.0.1')),
  ).toMatchObject({rate_limited: 1});
  const {token} = await receiveSignInMail(server, newEmail());
  expect(
    await outcomeOf(
      from('127.0.0.1').signInWithLink({...fromNewPhone(), token}),
    ),
  ).toBe('ok');
});

describe('counts as one address', () => {
  const limited = {code_expired: TRIES_PER_ADDRESS, rate_limited: 2};
  const tries = (call: (index: number) => Promise<unknown>) =>
    outcomesOf(TRIES_PER_ADDRESS + 2, call);

  test('a client that puts its own entries before the proxy’s', async () => {
    expect(await tries(n => tryCode(`203.0.113.${n}, 192.0.2.1`))).toEqual(
      limited,
    );
  });

  test('every address of one IPv6 network', async () => {
    expect(await tries(n => tryCode(`2001:db8::${n}`))).toEqual(limited);
  });

  test('a client that is no trusted proxy, whatever it claims', async () => {
    const {url} = await server.startAnother({TRUSTED_PROXIES: '192.0.2.99'});
    expect(
      await tries(n => tryCode(`203.0.113.${n}`, newEmail(), url)),
    ).toEqual(limited);
  });
});
