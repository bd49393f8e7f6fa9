import {createHash} from 'node:crypto';
import {
  createAccount,
  migrate,
  readSettings,
  startServer,
} from '@fobless/server';
import {Inbox} from '../inbox';
import {TEST_LOGIN} from '../testLogin';
import {controlsOf} from './controlsOf';

const NO_LIMIT = '1000000';

/** The real server, migrated, with a local inbox for its mail and the test login. */
export async function startDevServer(
  databaseUrl: string,
  port: number,
  previewPort: number,
) {
  const inbox = await new Inbox().start();
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    // The same at each start, so that the database opens again.
    ENCRYPTION_KEY: createHash('sha256').update('fobless dev').digest('hex'),
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    ALLOWED_ORIGINS: `http://localhost:${previewPort},http://127.0.0.1:${previewPort}`,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Fobless <keys@example.com>',
    LOG_LEVEL: 'warn',
    SIGN_INS_PER_HOUR: NO_LIMIT,
    SIGN_IN_MAILS_PER_HOUR: NO_LIMIT,
  });
  await migrate(settings);
  const server = await startServer(settings);
  await createAccount(server.context, TEST_LOGIN);
  return {
    url: server.url,
    controls: controlsOf(server, inbox),
    stop: () => server.stop().then(() => inbox.stop()),
  };
}
