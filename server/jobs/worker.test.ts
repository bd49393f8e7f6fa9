import * as z from 'zod';
import {startTestServer, type TestServer} from '../../test/support/testServer';
import {duringOutage} from '../../test/support/testDatabase';
import {until} from '../../test/support/until';
import {defineJob, enqueue} from './job';
import {startWorker} from './worker';

let server: TestServer;
let runs: string[];

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(() => {
  runs = [];
});
afterEach(() => jest.useRealTimers());

const noting = (name: string, cron?: string) =>
  defineJob({
    name,
    cron,
    payload: z.object({}),
    run: async () => {
      runs.push(name);
    },
  });
const runsOf = (name: string) => runs.filter(run => run === name).length;
const waiting = async (name: string) =>
  (
    await server.context.pool.query(
      'select from graphile_worker.jobs where task_identifier = $1',
      [name],
    )
  ).rowCount;

test('a job that a database outage cuts short is run again when it ends', async () => {
  const stalling = defineJob({
    name: 'stalling',
    payload: z.object({}),
    async run(_payload, {pool}) {
      runs.push('started');
      await pool.query('select pg_sleep($1)', [runs.length === 1 ? 600 : 0]);
      runs.push('finished');
    },
  });
  const isReady = async () => (await fetch(`${server.url}/ready`)).ok;
  const stop = startWorker(server.context, [stalling]);
  await enqueue(server.context.db, stalling, {});
  await until(() => runsOf('started'));

  await duringOutage(server.database.name, async () => {
    await until(async () => !(await isReady()));
  });
  await until(isReady);
  await until(async () => !(await waiting('stalling')));
  await stop();
  expect(runsOf('finished')).toBeGreaterThan(0);
});

test('a worker whose first look at the queue fails recovers', async () => {
  const {pool, db, log} = server.context;
  const warned = jest.spyOn(log, 'warn');
  const rename = (from: string, to: string) =>
    pool.query(`alter table graphile_worker.${from} rename to ${to}`);
  await enqueue(db, noting('late'), {});
  await rename('_private_tasks', 'away');
  const stop = startWorker(server.context, [noting('late')]);
  await until(() => /_private_tasks/.test(warned.mock.calls.join()));
  await rename('away', '_private_tasks');

  await until(() => runsOf('late'));
  await stop();
  expect(runs).toEqual(['late']);
});

test('a scheduled job runs once each time, with two workers', async () => {
  const lastMoment = Date.parse('2026-01-01T00:00:59.950Z');
  jest.useFakeTimers({
    now: lastMoment,
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
      'hrtime',
      'performance',
    ],
  });
  const stops = [];
  for (const name of ['first', 'second']) {
    stops.push(
      startWorker(server.context, [noting(name), noting('tick', '* * * * *')]),
    );
    await enqueue(server.context.db, noting(name), {});
    await until(() => runsOf(name));
  }

  for (const minutes of [1, 2, 3]) {
    jest.setSystemTime(lastMoment + minutes * 60_000);
    await until(
      async () => runsOf('tick') >= minutes && !(await waiting('tick')),
    );
  }
  await Promise.all(stops.map(stop => stop()));
  expect(runsOf('tick')).toBe(3);
  expect(await waiting('tick')).toBe(0);
});
