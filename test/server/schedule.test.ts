import {until} from '../support/until';
import {withServer} from './support/fixtures';

const HOUR_MS = 3_600_000;
/** Retention falls due at 23 minutes past. Yesterday's, so that the database finds it due too. */
const DUE = new Date(Date.now() - 24 * HOUR_MS).setUTCMinutes(23, 0, 0);

// The calendar stands still just short of that time, and timers run as ever.
jest.useFakeTimers({
  now: DUE - 20,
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
const {server, query} = withServer();

it('runs a scheduled job once each time it is due, among three servers', async () => {
  const others = [await server.startAnother(), await server.startAnother()];
  await query(`
    create table runs ();
    create function note_run() returns trigger language plpgsql
      as 'begin insert into runs default values; return null; end';
    create trigger note_run after delete on commands execute function note_run()`);
  const count = async (table: string) =>
    (await query(`select from ${table}`)).length;
  await until(() => count('graphile_worker._private_known_crontabs'));

  for (const hour of [0, 1, 2]) {
    jest.setSystemTime(DUE + hour * HOUR_MS + 59_980);
    await until(async () => (await count('runs')) > hour);
    await until(async () => !(await count('graphile_worker.jobs')));
  }
  await Promise.all(others.map(other => other.stop()));
  await until(async () => !(await count('graphile_worker.jobs')));
  expect(await count('runs')).toBe(3);
});
