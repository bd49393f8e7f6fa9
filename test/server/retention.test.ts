import {RETENTION_DAYS} from '@fobless/protocol';
import {enqueue} from '../../server/jobs/job';
import {retentionJob} from '../../server/retention/retentionJob';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {command, event, point, tripEnd, tripStart} from './support/messages';

const {server, onlineCar, query} = withServer();

const count = async (table: string) =>
  (await query(`select count(*) from ${table}`))[0].count;
const counts = () =>
  Promise.all(['trips', 'trip_points', 'events', 'commands'].map(count));

async function age(days: number) {
  const span = `interval '${days} days'`;
  await query(
    `update trips set start_at = start_at - ${span}, end_at = end_at - ${span}`,
  );
  await query(`update events set at = at - ${span}`);
  await query(`update commands set created_at = created_at - ${span}`);
}

async function runRetention() {
  await until(async () => !(await count('trips where lookup_at is not null')));
  await enqueue(server.context.db, retentionJob, {});
  await until(async () => !(await count('graphile_worker.jobs')));
}

it('deletes what is past 90 days, in as many steps as it takes, and keeps the rest', async () => {
  const {api, vehicleId, report} = await onlineCar();
  async function drive(trip: number) {
    await report(
      tripStart(trip),
      point(trip + 1, {trip}),
      event(trip + 2, 'speeding'),
      tripEnd(trip + 3, {trip}),
    );
    await api.sendCommand(command(vehicleId, 'trunk'));
  }
  await drive(1);
  await query(`
    insert into trips (vehicle_id, epoch, start_seq, start_at, end_at, distance_m, max_speed_kmh)
    select '${vehicleId}', 0, n, now(), now(), 0, 0 from generate_series(1, 450) as n`);
  await age(2);
  await drive(5);
  await age(RETENTION_DAYS - 1);
  expect(await counts()).toEqual([452, 2, 2, 2]);

  await runRetention();
  expect(await counts()).toEqual([1, 1, 1, 1]);
  expect(await query('select seq from trip_points')).toEqual([{seq: 6}]);
});

it('keeps the next point of a trip that it deleted for having been open so long', async () => {
  const {api, vehicleId, report} = await onlineCar();
  await report(tripStart(1), point(2));
  await age(RETENTION_DAYS + 1);
  await runRetention();
  expect(await counts()).toEqual([0, 0, 0, 0]);

  await report(point(3));
  expect((await api.listTrips({vehicleId})).items).toMatchObject([
    {distanceKm: 0.111},
  ]);
});
