import {openConfig, sealConfig} from '@fobless/protocol';
import {sql} from 'kysely';
import {publish} from '../bus/publish';
import type {Context} from '../context';
import {nodeCrypto} from '../crypto/nodeCrypto';
import {inTransaction, type Tx} from '../database/transaction';
import {openSecrets} from './factorySecrets';

const UNITS_PER_TRANSACTION = 2000;

/** Renumbers the configurations of the units that follow a serial, and gives their serials. */
async function renumber({db, secrets}: Tx, after: string, lowest: number) {
  const rows = await db
    .selectFrom('units')
    .select(['serial', 'epoch', 'sealedSecrets', 'sealedConfig'])
    .where('serial', '>', after)
    .orderBy('serial')
    .limit(UNITS_PER_TRANSACTION)
    .forNoKeyUpdate()
    .execute();
  const configs = rows.map(({serial, epoch, sealedSecrets, sealedConfig}) => {
    const unit = {...openSecrets(secrets, serial, sealedSecrets), epoch};
    const config = openConfig(nodeCrypto, unit, sealedConfig);
    if (!config) {
      throw new Error(`The stored configuration of ${serial} is damaged.`);
    }
    const version = Math.max(config.version + 1, lowest);
    return {
      version,
      sealed: sealConfig(nodeCrypto, unit, {...config, version}),
    };
  });
  const serials = rows.map(({serial}) => serial);
  await sql`
    update units set config_version = version, sealed_config = sealed
    from unnest(
      ${serials}::text[],
      ${configs.map(({version}) => version)}::integer[],
      ${configs.map(({sealed}) => sealed)}::bytea[]
    ) as renumbered (serial, version, sealed)
    where units.serial = renumbered.serial`.execute(db);
  await publish(
    db,
    serials.map(serial => ({kind: 'config', serial})),
  );
  return serials;
}

/**
 * Cars and phones remember numbers that a restored database has forgotten, and
 * would ignore its configurations and alerts as old. Taken from the clock, both
 * counts pass anything issued before. Gives the number of units.
 */
export async function afterRestore(context: Context): Promise<number> {
  const now = Date.now();
  await context.db
    .updateTable('accounts')
    .set({eventSeq: sql`greatest(event_seq, ${now})`})
    .execute();

  // In steps of 10 s, to fit a version's 31 bits.
  const version = Math.floor(now / 10_000);
  let count = 0;
  let last: string | undefined = '';
  while (last !== undefined) {
    const after: string = last;
    const serials = await inTransaction(context, tx =>
      renumber(tx, after, version),
    );
    count += serials.length;
    last = serials.at(-1);
  }
  return count;
}
