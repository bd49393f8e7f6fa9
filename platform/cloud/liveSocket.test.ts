import {once} from 'node:events';
import {createServer} from 'node:http';
import {LIVE_PATH, type Stop} from '@fobless/protocol';
import {Server} from 'socket.io';
import {until} from '../../test/support/until';
import {createCloud} from './createCloud';

const WATCHED = ['5f0c4b0e-6f0a-4d7e-9a55-0c2f6f1d2a11'];

let server: Server;
let port: number;
let watches: unknown[];
let refusals: string[];
let stopPhone: Stop;

async function listen(on: number) {
  const http = createServer((_, response) =>
    response.end('{"items": [], "more": false}'),
  );
  server = new Server(http, {
    path: `/keys${LIVE_PATH}`,
    transports: ['websocket'],
  });
  server.use((_socket, next) =>
    next(refusals.length > 0 ? new Error(refusals.shift()) : undefined),
  );
  server.on('connection', socket =>
    socket.on('watch', ids => watches.push([socket.handshake.auth.token, ids])),
  );
  await once(http.listen(on, '127.0.0.1'), 'listening');
  port = (http.address() as any).port;
}

function startPhone() {
  const cloud = createCloud(`http://127.0.0.1:${port}/keys`);
  const heard: unknown[] = [];
  const hear = (news: unknown) => heard.at(-1) !== news && heard.push(news);
  cloud.live.watch(WATCHED);
  const closeFeed = cloud.live.open({
    onConnection: connected => hear(connected ? 'up' : 'down'),
    onSessionExpired: () => hear('expired'),
    onStatus: hear,
    onChange: hear,
  });
  cloud.api.setToken('first');
  stopPhone = () => cloud.api.setToken(null);
  return {...cloud, heard, closeFeed};
}

beforeEach(() => {
  [watches, refusals] = [[], []];
  return listen(0);
});
afterEach(() => {
  stopPhone();
  return server.close();
});

test.each([
  ['a restart', () => server.close().then(() => listen(port))],
  ["the server's goodbye", async () => server.disconnectSockets()],
])('reconnects after %s, and watches again', async (_name, interrupt) => {
  const {heard} = startPhone();
  await until(() => watches.length === 1);
  await interrupt();
  await until(() => watches.length === 2);
  expect(watches[1]).toEqual(['first', WATCHED]);
  expect(heard).toEqual(['up', 'down', 'up']);
});

test('tries again after a refused handshake', async () => {
  refusals.push('unreachable');
  const {heard} = startPhone();
  await until(() => heard.includes('up'));
  expect(heard).toEqual(['down', 'up']);
});

test('waits for a new token after the session has expired', async () => {
  refusals.push('session_expired');
  const {api, heard} = startPhone();
  await until(() => heard.includes('expired'));
  api.setToken('second');
  await until(() => watches.length > 0);
  expect(watches).toEqual([['second', WATCHED]]);
  expect(heard).toEqual(['down', 'expired', 'up']);
});

test('drops news that it cannot read', async () => {
  const {heard} = startPhone();
  await until(() => watches.length > 0);
  const change = {subject: 'keys', vehicleId: null};
  server.emit('status', {online: 'perhaps'});
  server.emit('changed', {subject: 'tyres', vehicleId: null});
  server.emit('changed', change);
  await until(() => heard.length > 1);
  expect(heard).toEqual(['up', change]);
});

test('feed and alerts share one connection, which the last to stop closes', async () => {
  const {alerts, closeFeed} = startPhone();
  let connections = 0;
  server.on('connection', () => (connections += 1));
  alerts.subscribe(() => {}, 0);
  await until(() => watches.length > 0);

  closeFeed();
  alerts.unsubscribe();
  await until(() => server.engine.clientsCount === 0);
  expect(connections).toBe(1);
});
