import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {createTestDatabase} from '../support/testDatabase';
import {until} from '../support/until';
import {launchChromium} from './support/chromium';
import {becomeOwner} from './support/journeys';
import {Preview} from './support/Preview';

const START_LIMIT_MS = 150_000;

const cleanUps: (() => unknown)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
});

/** Holds a port, and hangs up on whoever calls it. */
async function occupyPort() {
  const server = createServer(socket => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const release = () => server.close();
  cleanUps.push(release);
  return {port: String((server.address() as AddressInfo).port), release};
}

async function freePorts() {
  const [preview, server] = await Promise.all([occupyPort(), occupyPort()]);
  preview.release();
  server.release();
  return {PREVIEW_PORT: preview.port, SERVER_PORT: server.port};
}

async function newDatabaseUrl() {
  const {url, drop} = await createTestDatabase();
  cleanUps.push(drop);
  return url;
}

function runDev(settings: Record<string, string>) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', require.resolve('../../dev/start.ts')],
    {env: {...process.env, NODE_ENV: undefined, ...settings}},
  );
  const exitCode = once(child, 'close').then(([code]) => code);
  const run = {
    output: '',
    exitCode,
    hasEnded: () => child.exitCode !== null,
    interrupt() {
      child.kill('SIGINT');
      return exitCode;
    },
  };
  child.stdout.on('data', text => (run.output += text));
  child.stderr.on('data', text => (run.output += text));
  cleanUps.push(run.interrupt);
  return run;
}

test('a database that does not answer is named in one line, without its password', async () => {
  const {port} = await occupyPort();
  const run = runDev({
    ...(await freePorts()),
    DATABASE_URL: `postgres://owner:hush-hush@127.0.0.1:${port}/cars`,
  });

  expect(await run.exitCode).toBe(1);
  expect(run.output.trim().split('\n')).toEqual([
    expect.stringContaining(`127.0.0.1:${port}/cars`),
  ]);
  expect(run.output).not.toContain('hush-hush');
});

test('a busy port is named in one line', async () => {
  const {port} = await occupyPort();
  const run = runDev({PREVIEW_PORT: port, DATABASE_URL: ''});

  expect(await run.exitCode).toBe(1);
  expect(run.output).toBe(
    `Port ${port} is not free. Stop what uses it, or set PREVIEW_PORT to another.\n`,
  );
});

test('a second run carries on with the same database, and starts afresh with another', async () => {
  const ports = await freePorts();
  const url = `http://localhost:${ports.PREVIEW_PORT}`;
  async function start(databaseUrl: string) {
    const run = runDev({...ports, DATABASE_URL: databaseUrl});
    await until(
      () => run.output.includes(url) || run.hasEnded(),
      START_LIMIT_MS,
    );
    expect(run.output).toContain(url);
    return run;
  }
  const browser = await launchChromium();
  cleanUps.push(() => browser.close());

  const databaseUrl = await newDatabaseUrl();
  const first = await start(databaseUrl);
  const preview = await Preview.open(browser, 'about:blank');
  // Cut off from Vite's socket, the page does not reload if a file is saved meanwhile.
  await preview.page.routeWebSocket(
    ({port}) => port === ports.PREVIEW_PORT,
    () => {},
  );
  // The first load waits for Vite to bundle the libraries.
  preview.page.setDefaultTimeout(START_LIMIT_MS);
  await preview.page.goto(url);
  await becomeOwner(preview);
  await preview.page.goto('about:blank');
  expect(await first.interrupt()).toBe(0);

  const second = await start(databaseUrl);
  await preview.page.goto(url);
  await preview.sees('Phone key ready');
  await preview.get('group', 'Cloud: Car online').waitFor();
  await preview.page.goto('about:blank');
  await second.interrupt();

  await start(await newDatabaseUrl());
  await preview.page.goto(url);
  await preview.sees('Your phone is the key');
  await preview.panel.shows('No key in the vault');
  expect(preview.problems).toEqual([]);
}, 400_000);
