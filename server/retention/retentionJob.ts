import {RETENTION_DAYS} from '@fobless/protocol';
import {sql, type RawBuilder} from 'kysely';
import * as z from 'zod';
import type {Db} from '../database/database';
import {defineJob, enqueue, type Job} from '../jobs/job';

const CUTOFF = sql`now() - make_interval(days => ${RETENTION_DAYS})`;

/** Says whether more may be left. Rows that another transaction holds wait for the next run. */
async function deleteSome(
  db: Db,
  name: string,
  isExpired: RawBuilder<unknown>,
  most: number,
) {
  const table = sql.table(name);
  const {numAffectedRows} = await sql`
    delete from ${table} where ctid = any(array(
      select ctid from ${table} where ${isExpired} limit ${most} for update skip locked
    ))`.execute(db);
  return Number(numAffectedRows) === most;
}

/** Deletes a little and queues itself again, so that no transaction, or stop, waits long for it. */
export const retentionJob: Job = defineJob({
  name: 'delete-old-history',
  payload: z.unknown(),
  cron: '23 * * * *',
  async run(_payload, {db}) {
    const ended = sql`start_at < ${CUTOFF} and coalesce(end_at, start_at) < ${CUTOFF}`;
    const more = [
      // Each takes its points along, which for a long trip are thousands.
      await deleteSome(db, 'trips', ended, 50),
      await deleteSome(db, 'events', sql`at < ${CUTOFF}`, 5000),
      await deleteSome(db, 'commands', sql`created_at < ${CUTOFF}`, 5000),
    ];
    if (more.includes(true)) {
      await enqueue(db, retentionJob, {}, {key: retentionJob.name});
    }
  },
});
