import {once} from 'node:events';
import {createServer, type AddressInfo, type Socket} from 'node:net';
import {ScriptedUnit} from '../test/server/support/ScriptedUnit';
import {pair, signIn} from '../test/support/testClient';
import {startTestServer} from '../test/support/testServer';

test('a stop sends units on while a mail still hangs', async () => {
  const smtp = createServer().listen(0, '127.0.0.1');
  await once(smtp, 'listening');
  const mailing = once(smtp, 'connection') as Promise<Socket[]>;
  const server = await startTestServer({
    SMTP_URL: `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`,
  });
  const {unit} = await pair(server, (await signIn(server)).api);
  const link = await ScriptedUnit.logIn(server.url, unit);
  const [mail] = await mailing;
  mail.resume().write('220 Ready\r\n');

  const stopped = server.stop();
  const {reason} = await link.closed;
  const stillHangs = !mail.readableEnded;
  mail.destroy();
  smtp.close();
  await stopped;
  expect([reason, stillHangs]).toEqual(['stopping', true]);
});
