import {randomUUID} from 'node:crypto';
import {createAccount} from '@fobless/server';
import {controlsOf} from '../../../dev/backend/controlsOf';
import {startTestServer, type TestServer} from '../../support/testServer';
import {becomeOwner, type Setup} from './journeys';
import {previewInMemory} from './previewInMemory';

/** Sets a test file up to open previews on the real server, with a database and an inbox of its own. */
export function previewOnServer() {
  const {open, site} = previewInMemory();
  let server: TestServer;
  let accounts = 0;

  beforeAll(async () => {
    server = await startTestServer({ALLOWED_ORIGINS: site().url});
    site().useServer(controlsOf(server.first, server.inbox));
  });

  beforeEach(() => {
    server.inbox.mails.length = 0;
  });

  afterAll(() => server?.stop());

  async function newAccount() {
    accounts += 1;
    const login = {
      email: `owner${accounts}@example.com`,
      password: randomUUID(),
    };
    await createAccount(server.context, login);
    return login;
  }

  /** Home, for a new account that has just paired its car. */
  async function openAsOwner(setup?: Setup) {
    const [preview, login] = await Promise.all([open(), newAccount()]);
    await becomeOwner(preview, setup, login);
    return Object.assign(preview, {login});
  }

  return {open, openAsOwner, newAccount, server: () => server};
}
