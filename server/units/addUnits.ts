import {sealConfig, unownedConfig} from '@fobless/protocol';
import {sql} from 'kysely';
import type {Context} from '../context';
import {nodeCrypto} from '../crypto/nodeCrypto';
import {inTransaction, type Tx} from '../database/transaction';
import {OperatorError} from '../OperatorError';
import {openSecrets, sealSecrets, type FactoryUnit} from './factorySecrets';

const UNITS_PER_STATEMENT = 5000;

async function insertUnits({db, secrets}: Tx, units: FactoryUnit[]) {
  const configs = units.map(unit =>
    sealConfig(nodeCrypto, {...unit, epoch: 1}, unownedConfig(0)),
  );
  const {numAffectedRows} = await sql`
    insert into units (serial, sealed_secrets, sealed_config)
    select * from unnest(
      ${units.map(({serial}) => serial)}::text[],
      ${units.map(unit => sealSecrets(secrets, unit))}::bytea[],
      ${configs}::bytea[]
    )
    on conflict do nothing`.execute(db);
  return Number(numAffectedRows);
}

async function requireStoredAsGiven({db, secrets}: Tx, units: FactoryUnit[]) {
  const given = new Map(units.map(unit => [unit.serial, unit]));
  const rows = await db
    .selectFrom('units')
    .select(['serial', 'sealedSecrets'])
    .where('serial', '=', sql<string>`any(${[...given.keys()]})`)
    .execute();
  for (const {serial, sealedSecrets} of rows) {
    const {code, secret} = openSecrets(secrets, serial, sealedSecrets);
    const unit = given.get(serial);
    if (unit?.code !== code || !nodeCrypto.equal(unit.secret, secret)) {
      throw new OperatorError(
        `Unit ${serial} is already stored with another code or secret. Nothing was added.`,
      );
    }
  }
}

/** Stores all or none, and counts the new ones. A unit that is already stored as given is skipped. */
export const addUnits = (
  context: Context,
  units: FactoryUnit[],
): Promise<number> =>
  inTransaction(context, async tx => {
    let added = 0;
    for (let from = 0; from < units.length; from += UNITS_PER_STATEMENT) {
      const batch = units.slice(from, from + UNITS_PER_STATEMENT);
      const inserted = await insertUnits(tx, batch);
      if (inserted < batch.length) {
        await requireStoredAsGiven(tx, batch);
      }
      added += inserted;
    }
    return added;
  });
