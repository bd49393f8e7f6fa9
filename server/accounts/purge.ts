import {sql} from 'kysely';
import * as z from 'zod';
import {NOW} from '../database/database';
import {defineJob} from '../jobs/job';

const SHORT_LIVED = ['signInMails', 'counters', 'pairingChallenges'] as const;

export const purgeJob = defineJob({
  name: 'purge-expired',
  payload: z.object({}),
  cron: '7 * * * *',
  async run(_payload, {db}) {
    for (const table of SHORT_LIVED) {
      await db.deleteFrom(table).where('expiresAt', '<=', NOW).execute();
    }
    // A phone that still holds a key needs its expired session to sign out.
    await sql`
      delete from sessions
      where expires_at <= now() and not exists (
        select from vehicle_keys
        where phone_id = sessions.phone_id and revoked_in_version is null
      )`.execute(db);
  },
});
