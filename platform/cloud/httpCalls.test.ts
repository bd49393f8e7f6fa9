import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import {text} from 'node:stream/consumers';
import {inspect} from 'node:util';
import {ApiError} from '@fobless/protocol';
import {createCloud} from './createCloud';

const TOKEN = 'the-session-token';
const vehicleId = '5f0c4b0e-6f0a-4d7e-9a55-0c2f6f1d2a11';

const server = createServer();
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

function apiOn(listener: RequestListener, path = '') {
  server.removeAllListeners('request').on('request', listener);
  const {port} = server.address() as any;
  const {api} = createCloud(`http://127.0.0.1:${port}${path}`);
  api.setToken(TOKEN);
  return api;
}

const answering =
  (status: number, body: string | object): RequestListener =>
  (_request, response) =>
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));

test('inputs go in the path, query or body, and the token only where it is needed', async () => {
  const requests: unknown[] = [];
  const api = apiOn(async (request, response) => {
    const {method, url, headers} = request;
    requests.push([
      `${method} ${url}`,
      await text(request),
      headers.authorization,
    ]);
    response.end('{"items": [], "nextCursor": null, "now": 1}');
  }, '/keys/');

  await api.listTrips({vehicleId, cursor: 'a&b=c', limit: undefined});
  await api.markAllRead({vehicleId, throughSeq: 4});
  await api.markRead({vehicleId, eventId: 'a/b'});
  await api.signOut({});
  await api.readTime({});

  const car = `/keys/v1/vehicles/${vehicleId}`;
  const bearer = `Bearer ${TOKEN}`;
  expect(requests).toEqual([
    [`GET ${car}/trips?cursor=a%26b%3Dc`, '', bearer],
    [`PUT ${car}/read`, '{"throughSeq":4}', bearer],
    [`PUT ${car}/events/a%2Fb/read`, '{}', bearer],
    ['DELETE /keys/v1/sessions/current', '', bearer],
    ['GET /keys/v1/time', '', undefined],
  ]);
});

const limited = {code: 'rate_limited', message: 'Wait.', retryAfterS: 30};

test.each<[string, RequestListener, object]>([
  ["the server's refusal", answering(429, limited), limited],
  [
    "a proxy's 401",
    answering(401, '<html>Log in</html>'),
    {code: 'unreachable'},
  ],
  [
    "a proxy's 502",
    answering(502, {error: 'Bad gateway'}),
    {code: 'unreachable'},
  ],
  [
    "a captive portal's page",
    answering(200, '<html>Wi-Fi</html>'),
    {code: 'unreachable'},
  ],
  [
    'a dropped connection',
    request => request.socket.destroy(),
    {code: 'unreachable'},
  ],
  [
    'an answer of the wrong shape',
    answering(200, {vehicles: 3}),
    {code: 'internal'},
  ],
])('%s is an ApiError without the token', async (_name, listener, failure) => {
  const error = await apiOn(listener)
    .listVehicles({})
    .catch(thrown => thrown);
  expect(error).toBeInstanceOf(ApiError);
  expect(error.failure).toMatchObject(failure);
  expect(inspect(error, {depth: null, showHidden: true})).not.toContain(TOKEN);
});

test('the late refusal of a replaced session does not end the new one', async () => {
  const api = apiOn(answering(401, new ApiError('session_expired').failure));
  const call = api.readAccount({});
  api.setToken('the-next-token');
  await expect(call).rejects.toMatchObject({code: 'unreachable'});
  await expect(api.readAccount({})).rejects.toMatchObject({
    code: 'session_expired',
  });
});
