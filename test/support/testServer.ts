import {createHash} from 'node:crypto';
import {migrate, readSettings, startServer, type Server} from '@fobless/server';
import {Inbox} from '../../dev/inbox';
import {createTestDatabase} from './testDatabase';

type Env = Record<string, string | undefined>;

const UNLIMITED = '1000000';

/** An override of `undefined` gives that setting its shipped default. */
export const testEnv = (
  databaseUrl: string,
  smtpUrl: string,
  overrides: Env = {},
): Env => ({
  DATABASE_URL: databaseUrl,
  DATABASE_POOL_SIZE: '5',
  ENCRYPTION_KEY: createHash('sha256').update('tests').digest('base64'),
  PUBLIC_URL: 'https://fobless.example.com',
  TRUSTED_PROXIES: 'loopback',
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Fobless <keys@example.com>',
  PORT: '0',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  REQUESTS_PER_MINUTE: UNLIMITED,
  SIGN_INS_PER_HOUR: UNLIMITED,
  SIGN_IN_MAILS_PER_HOUR: UNLIMITED,
  ...overrides,
});

/** A server in this process, with a migrated database and an inbox of its own. */
export async function startTestServer(overrides: Env = {}) {
  const database = await createTestDatabase();
  const inbox = await new Inbox().start();
  const env = testEnv(database.url, inbox.url, overrides);
  const servers: Server[] = [];

  /** One more server on the same database. */
  async function startAnother(changes: Env = {}) {
    const server = await startServer(readSettings({...env, ...changes}));
    servers.push(server);
    return server;
  }

  /** Stops every server, and drops the database. */
  async function stop() {
    await Promise.all(servers.map(server => server.stop()));
    await inbox.stop();
    await database.drop();
  }

  try {
    await migrate(readSettings(env));
    const first = await startAnother();
    return {...first, first, env, database, inbox, startAnother, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
