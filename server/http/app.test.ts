import {
  apiFailureSchema,
  ENDPOINT_NAMES,
  endpoints,
  type Endpoint,
} from '@fobless/protocol';
import {outcomeOf, outcomesOf} from '../../test/support/outcomes';
import {
  clientOf,
  fromNewPhone,
  PASSWORD,
  signIn,
} from '../../test/support/testClient';
import {duringOutage} from '../../test/support/testDatabase';
import {startTestServer, type TestServer} from '../../test/support/testServer';
import {until} from '../../test/support/until';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ALLOWED_ORIGINS: 'https://app.example.com'});
});
afterAll(() => server.stop());

const request = (path: string, init?: RequestInit) =>
  fetch(server.url + path, init);
const post = (body?: string, type = 'application/json') => ({
  method: 'POST',
  body,
  headers: {'content-type': type},
});
const MAILS = '/v1/sign-in-mails';

test.each([
  ['an unknown route', '/v1/nothing', {}, 404, 'not_found'],
  ['a broken address', '/v1/vehicles/%zz/state', {}, 400, 'invalid_input'],
  ['broken JSON', MAILS, post('{"email":'), 400, 'invalid_input'],
  ['an empty body', MAILS, post(), 400, 'invalid_input'],
  ['no body', MAILS, {method: 'POST'}, 400, 'invalid_input'],
  ['a list for a body', MAILS, post('[]'), 400, 'invalid_input'],
  [
    'a form',
    MAILS,
    post('a=b', 'application/x-www-form-urlencoded'),
    400,
    'invalid_input',
  ],
  [
    'a body past the limit',
    MAILS,
    post(`"${'a'.repeat(66_000)}"`),
    413,
    'too_large',
  ],
  [
    'headers past the limit',
    '/v1/time',
    {headers: {cookie: 'a'.repeat(20_000)}},
    413,
    'too_large',
  ],
])(
  'refuses %s in the shape of every other error',
  async (_name, path, init, status, code) => {
    const response = await request(path, init);
    expect(response.status).toBe(status);
    expect(apiFailureSchema.strict().parse(await response.json()).code).toBe(
      code,
    );
  },
);

test('refuses a flood from one address before it reaches the database, and says how long to wait', async () => {
  const {url} = await server.startAnother({REQUESTS_PER_MINUTE: '5'});
  const flooder = {'x-forwarded-for': '192.0.2.1'};
  expect(
    await outcomesOf(8, () => clientOf(url, 'guess', flooder).readAccount({})),
  ).toEqual({session_expired: 5, rate_limited: 3});

  const response = await fetch(`${url}/v1/time`, {headers: flooder});
  const {retryAfterS} = apiFailureSchema.parse(await response.json());
  expect(retryAfterS).toBeGreaterThan(0);
  expect(response.headers.get('retry-after')).toBe(String(retryAfterS));
  expect(await outcomeOf(clientOf(url).readTime({}))).toBe('ok');
});

test('a database outage is `unreachable`, signs nobody out, and passes by itself', async () => {
  const {api, user} = await signIn(server);
  const login = {...fromNewPhone(), email: user.email, password: PASSWORD};
  await duringOutage(server.database.name, async () => {
    await until(async () => (await outcomeOf(api.readAccount({}))) !== 'ok');
    expect(await outcomesOf(10, () => api.readAccount({}))).toEqual({
      unreachable: 10,
    });
    expect(await outcomeOf(api.signInWithPassword(login))).toBe('unreachable');
    expect((await request('/ready')).status).toBe(503);
    expect((await request('/health')).status).toBe(200);
  });
  await until(async () => (await request('/ready')).ok);
  expect(await api.readAccount({})).toEqual(user);
});

test('a fault of the server gives nothing away', async () => {
  const {api} = await signIn(server);
  const {pool} = server.context;
  await pool.query('alter table vehicles rename owner_id to gone');
  const {failure} = await api.listVehicles({}).catch(error => error);
  await pool.query('alter table vehicles rename gone to owner_id');
  expect(failure).toEqual({
    code: 'internal',
    message: 'Something went wrong on the server.',
  });
});

test('only a listed origin may read an answer, and no cache may keep one', async () => {
  const headersFor = async (origin: string) =>
    (await request('/v1/time', {headers: {origin}})).headers;
  const listed = await headersFor('https://app.example.com');
  const other = await headersFor('https://other.example.com');
  expect(listed.get('access-control-allow-origin')).toBe(
    'https://app.example.com',
  );
  expect(other.get('access-control-allow-origin')).toBeNull();
  expect(other.get('cache-control')).toBe('no-store');
});

test('OpenAPI describes every endpoint from its schemas', async () => {
  const {paths}: any = await (await request('/openapi.json')).json();
  expect(Object.values<object>(paths).flatMap(Object.keys)).toHaveLength(
    ENDPOINT_NAMES.length,
  );
  for (const name of ENDPOINT_NAMES) {
    const {path, method, summary, open}: Endpoint = endpoints[name];
    expect(
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()],
    ).toMatchObject({
      operationId: name,
      summary,
      security: open ? [] : [{session: []}],
      responses: {200: {}, default: {}},
    });
  }
  const {content} = paths['/v1/vehicles/{vehicleId}'].patch.requestBody;
  expect(content['application/json'].schema.properties.speedLimitKmh).toEqual({
    type: 'integer',
    minimum: 20,
    maximum: 250,
  });
});
