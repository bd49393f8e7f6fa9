import {execFileSync, spawn, type ChildProcess} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {toBase64} from '@fobless/protocol';
import {outcomeOf} from '../test/support/outcomes';
import {receiveSignInMail} from '../test/support/signInMails';
import {
  clientOf,
  fromNewPhone,
  pair,
  PASSWORD,
  signIn,
} from '../test/support/testClient';
import {holdOpen} from '../test/support/testDatabase';
import {startTestServer, type TestServer} from '../test/support/testServer';
import {until} from '../test/support/until';

let server: TestServer;
let child: ChildProcess;

beforeAll(async () => {
  execFileSync(process.execPath, ['server/build.js']);
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => {
  child.kill('SIGKILL');
});

/** Runs the server as it ships. */
function launch(changes = {}) {
  const env = {...process.env, ...server.env, LOG_LEVEL: 'debug', ...changes};
  let output = '';
  child = spawn(process.execPath, ['server/dist/main.js'], {env});
  child.stdout!.on('data', chunk => (output += chunk));
  child.stderr!.on('data', chunk => (output += chunk));
  return {
    printed: async (pattern: RegExp) =>
      (await until(() => pattern.exec(output)))[0],
    ended: once(child, 'close').then(([code]) => ({code, output})),
  };
}
const ITS_URL = /http:\/\/127\.0\.0\.1:\d+(?=")/;

test.each([
  ['SMTP_URL is not set', () => ({SMTP_URL: ''})],
  [
    'ENCRYPTION_KEY is not the key',
    () => ({ENCRYPTION_KEY: randomBytes(32).toString('hex')}),
  ],
  [
    'DATABASE_URL names .*_absent',
    () => ({
      DATABASE_URL: server.database.url.replace(
        server.database.name,
        '$&_absent',
      ),
    }),
  ],
  [
    'DATABASE_URL cannot be read',
    () => ({DATABASE_URL: 'postgres://owner:se#cret@127.0.0.1/x'}),
  ],
  ['HOST and PORT cannot be used', () => ({PORT: String(server.port)})],
])('refuses to start in one line: %s', async (line, changes) => {
  const {code, output} = await launch({...changes(), LOG_LEVEL: 'warn'}).ended;
  expect(output).toMatch(new RegExp(`^${line}.*\n$`));
  expect(code).toBe(1);
});

test('at SIGTERM it finishes the request in progress, then exits', async () => {
  const {printed, ended} = launch();
  const url = await printed(ITS_URL);
  const {api} = await signIn({...server, url});
  const held = await holdOpen(
    server.database.url,
    'select from accounts for update',
  );
  const saving = api.savePreferences({language: 'es'});
  await until(held.countWaiting);

  child.kill('SIGTERM');
  await until(() =>
    fetch(`${url}/health`).then(
      () => false,
      () => true,
    ),
  );
  await held.commit();
  expect(await saving).toMatchObject({language: 'es'});
  expect(await ended).toMatchObject({code: 0});
});

test('a start and a stop log no warning', async () => {
  const {printed, ended} = launch();
  await printed(/Worker connected/);
  child.kill('SIGTERM');
  const {code, output} = await ended;
  expect(output).not.toMatch(/"level":[456]0/);
  expect(code).toBe(0);
});

test('the most talkative log holds no secret, e-mail address or position', async () => {
  const {printed, ended} = launch();
  const built = {...server, url: await printed(ITS_URL)};
  const {api, user, token} = await signIn(built);
  const {vehicleId, secret} = await pair(built, api);
  const mail = await receiveSignInMail(built, user.email);
  await fetch(`${built.url}/sign-in?token=${mail.token}`);
  await fetch(`${built.url}/sign-in%23token=${mail.token}`);
  await clientOf(built.url).signInWithLink({
    ...fromNewPhone(),
    token: mail.token,
  });
  // PostgreSQL quotes the whole row when it refuses one.
  await server.context.pool.query('alter table events add check (lat < 0)');
  const sos = {
    vehicleId,
    id: '0'.repeat(16),
    at: Date.now(),
    lat: 48.1234567,
    lon: 11.7654321,
  };
  expect(await outcomeOf(api.logSos(sos))).toBe('internal');

  child.kill('SIGTERM');
  const {output} = await ended;
  expect(output).toContain('violates check constraint');
  for (const hidden of [
    token,
    mail.token,
    PASSWORD,
    toBase64(secret),
    user.email,
    sos.lat,
    sos.lon,
  ]) {
    expect(output).not.toContain(String(hidden));
  }
});
