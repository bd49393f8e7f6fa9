import {once} from 'node:events';
import {createServer} from 'node:net';
import {startDevServer} from './backend/startDevServer';
import {servePreview} from './preview/servePreview';
import {TEST_LOGIN} from './testLogin';

const HOST = '127.0.0.1';

/** Tried before anything starts, so that a busy port leaves the database untouched. */
async function freePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting]?.trim() || usual);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${setting} must be a whole number from 1 to 65535.`);
  }
  const listener = createServer().listen(port, HOST);
  await once(listener, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is not free. Stop what uses it, or set ${setting} to another.`,
    );
  });
  await once(listener.close(), 'close');
  return port;
}

async function main() {
  const databaseUrl = process.env.DATABASE_URL?.trim();
  const port = await freePort('PREVIEW_PORT', 5173);
  const server = databaseUrl
    ? await startDevServer(
        databaseUrl,
        await freePort('SERVER_PORT', 4000),
        port,
      )
    : null;
  const preview = await servePreview(
    {host: HOST, port},
    server?.controls ?? null,
  );

  const backend = server
    ? `the real server at ${server.url}, on PostgreSQL`
    : 'the in-memory API (set DATABASE_URL to run the real server)';
  console.log(`
  Fobless   http://localhost:${port}
  Backend   ${backend}
  Sign in   ${TEST_LOGIN.email} with the password ${TEST_LOGIN.password}
`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([preview.close(), server?.stop()]);
}

main().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
