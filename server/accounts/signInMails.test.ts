import {outcomeOf, outcomesOf} from '../../test/support/outcomes';
import {receiveSignInMail} from '../../test/support/signInMails';
import {clientOf, fromNewPhone, newEmail} from '../../test/support/testClient';
import {everythingIn} from '../../test/support/testDatabase';
import {startTestServer, type TestServer} from '../../test/support/testServer';

let server: TestServer;
let email: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(() => {
  email = newEmail();
});

const withCode = (code: string) =>
  clientOf(server.url).signInWithCode({...fromNewPhone(), email, code});
const withLink = (token: string) =>
  clientOf(server.url).signInWithLink({...fromNewPhone(), token});

test('a code has five tries, also when they come at once, and its link outlives them', async () => {
  const {code, token} = await receiveSignInMail(server, email);
  const wrong = code === '000000' ? '000001' : '000000';
  expect(await outcomesOf(15, () => withCode(wrong))).toEqual({
    wrong_code: 5,
    code_expired: 10,
  });
  expect(await outcomeOf(withCode(code))).toBe('code_expired');
  expect(await outcomeOf(withLink(token))).toBe('ok');
});

test('one mail signs in once, however its code and link race', async () => {
  const {code, token} = await receiveSignInMail(server, email);
  expect(
    await outcomesOf(10, n => (n % 2 ? withCode(code) : withLink(token))),
  ).toEqual({ok: 1, code_expired: 9});
});

test('code and link expire after 15 minutes', async () => {
  const {code, token} = await receiveSignInMail(server, email);
  await server.context.pool.query(
    `update sign_in_mails set expires_at = expires_at - interval '15 minutes'`,
  );
  expect(await outcomeOf(withCode(code))).toBe('code_expired');
  expect(await outcomeOf(withLink(token))).toBe('code_expired');
});

test('a mail that arrives after a second was asked for still works, and spends both', async () => {
  const first = await receiveSignInMail(server, email);
  const second = await receiveSignInMail(server, email);
  expect(await outcomeOf(withCode(first.code))).toBe('ok');
  expect(await outcomeOf(withLink(second.token))).toBe('code_expired');
});

test('a mail scanner that opens the link spends nothing', async () => {
  const {link, token} = await receiveSignInMail(server, email);
  expect(link).toBe(`https://fobless.example.com/sign-in#token=${token}`);

  const page = await fetch(link.replace(server.env.PUBLIC_URL!, server.url), {
    headers: {'accept-language': 'es-MX,es;q=0.9'},
  });
  expect(page.headers.get('content-security-policy')).toMatch(
    /^default-src 'none'/,
  );
  const html = await page.text();
  expect(html).toContain('fobless://sign-in?token=');
  expect(html).toContain('Abrir Fobless');
  expect(await outcomeOf(withLink(token))).toBe('ok');
});

test('the database holds neither code nor link', async () => {
  const {code, token} = await receiveSignInMail(server, email);
  const stored = await everythingIn(server.context.pool);
  expect(stored).toContain(email);
  for (const secret of [code, token]) {
    // Not as the fraction of a time or within a hash, where six digits may turn up by chance.
    expect(stored).not.toMatch(new RegExp(`(?<![.\\w])${secret}(?!\\w)`));
    expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
  }
});
