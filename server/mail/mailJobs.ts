import {sql} from 'kysely';
import * as z from 'zod';
import {defineJob, type Job} from '../jobs/job';
import {alertMailJob} from './alertMail';
import {newKeyMailJob} from './newKeyMail';
import {signInMailJob} from './signInMail';
import {unitFreedMailJob} from './unitFreedMail';

const LETTER_JOBS: Job[] = [
  signInMailJob,
  newKeyMailJob,
  alertMailJob,
  unitFreedMailJob,
];

/**
 * Left to itself, the queue waits up to six hours between tries, and four for a
 * job whose process was killed. A tow alert cannot. Anyone can ask for a sign-in
 * mail to a bad address, so those are hurried for only an hour.
 */
export const hurryMailJob = defineJob({
  name: 'hurry-mail',
  payload: z.object({}),
  cron: '* * * * *',
  async run(_payload, {db}) {
    const letters = sql`
      graphile_worker.jobs
      where task_identifier = any(${LETTER_JOBS.map(({name}) => name)})`;
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from ${letters} and locked_at < now() - interval '3 minutes'
      ))`.execute(db);
    // A low count of attempts keeps the queue's own waits short, and it from giving up.
    await sql`
      select from graphile_worker.reschedule_jobs(
        array(
          select id from ${letters}
          and attempts > 0
          and created_at > now() - case task_identifier
            when ${signInMailJob.name} then interval '1 hour' else interval '7 days' end
        ),
        run_at => now(),
        attempts => 3
      )`.execute(db);
  },
});

export const mailJobs: Job[] = [...LETTER_JOBS, hurryMailJob];
