import {toBase64, type UnitIdentity} from '@fobless/protocol';
import {sql} from 'kysely';
import type {Context} from '../context';
import {openSecrets} from './factorySecrets';

/** What a unit's link needs to know. */
export interface UnitRecord extends UnitIdentity {
  configVersion: number;
  /** In base64. */
  sealedConfig: string;
  vehicle: {
    id: string;
    ownerId: string;
    pairedAt: number;
    firstConfigVersion: number;
  } | null;
}

/** One query for any number of serials. Unknown ones are left out. */
export async function findUnits(
  {db, secrets}: Context,
  serials: readonly string[],
): Promise<Map<string, UnitRecord>> {
  const rows = await db
    .selectFrom('units')
    .select(['serial', 'epoch', 'configVersion'])
    .select(['sealedSecrets', 'sealedConfig'])
    .select(
      sql<UnitRecord['vehicle']>`(
        select json_build_object(
          'id', id,
          'ownerId', owner_id,
          'pairedAt', floor(extract(epoch from created_at) * 1000),
          'firstConfigVersion', first_config_version
        )
        from vehicles where unit_serial = serial
      )`.as('vehicle'),
    )
    .where('serial', '=', sql<string>`any(${serials})`)
    .execute();
  return new Map(
    rows.map(({sealedSecrets, sealedConfig, ...row}) => [
      row.serial,
      {
        ...row,
        secret: openSecrets(secrets, row.serial, sealedSecrets).secret,
        sealedConfig: toBase64(sealedConfig),
      },
    ]),
  );
}
