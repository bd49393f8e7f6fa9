import {sql} from 'kysely';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import {lockUnit} from './lockUnit';
import {reseal} from './reseal';

/**
 * Cars and phones remember numbers that a restored database has forgotten, and
 * would ignore its configurations and alerts as old. This moves both counts
 * past anything issued before, by taking them from the clock. Gives the number of units.
 */
export async function afterRestore(context: Context): Promise<number> {
  const now = Date.now();
  const version = Math.floor(now / 10_000);
  await context.db
    .updateTable('accounts')
    .set({eventSeq: sql`greatest(event_seq, ${now})`})
    .execute();

  const units = await context.db.selectFrom('units').select('serial').execute();
  const waiting = units.values();
  async function resealWaiting() {
    for (const {serial} of waiting) {
      await inTransaction(context, async tx => {
        const unit = await lockUnit(tx, serial);
        const configVersion = Math.max(unit.configVersion + 1, version);
        await reseal(tx, {...unit, configVersion});
      });
    }
  }
  await Promise.all(
    Array.from({length: context.settings.databasePoolSize}, resealWaiting),
  );
  return units.length;
}
