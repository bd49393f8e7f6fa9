import {sql} from 'kysely';
import type * as z from 'zod';
import type {Context} from '../context';
import type {Db} from '../database/database';

/** Work for the queue. It runs at least once, in any process, and again if it throws. */
export interface Job<Payload = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
  /** In UTC. Each due time runs once, however many processes there are. */
  cron?: string;
  /** Of the jobs that are due, the lowest runs first. It is 0 unless set. */
  priority?: number;
  run(payload: Payload, context: Context): Promise<void>;
}

export const defineJob = <Payload>(job: Job<Payload>): Job<Payload> => job;

/** Inside a transaction, the job exists only if it commits. A `key` replaces a waiting job of that key. */
export async function enqueue<Payload>(
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  {key}: {key?: string} = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      priority => ${job.priority ?? 0},
      job_key => ${key ?? null}
    )`.execute(db);
}
