import type {KeyHolder} from '@fobless/protocol';
import type {Db} from '../database/database';

interface Question {
  vehicleId: string;
  thisPhoneId: string;
  /** The configuration that the unit last reported. A key revoked after it still opens the car. */
  confirmedVersion: number;
}

export async function readKeyHolders(
  db: Db,
  {vehicleId, thisPhoneId, confirmedVersion}: Question,
): Promise<KeyHolder[]> {
  const rows = await db
    .selectFrom('vehicleKeys')
    .innerJoin('phones', 'phones.id', 'phoneId')
    .select(['phoneId', 'keyId', 'name', 'platform'])
    .select(['pairedAt', 'lastUsedAt', 'revokedInVersion'])
    .where('vehicleId', '=', vehicleId)
    .where(is =>
      is.or([
        is('revokedInVersion', 'is', null),
        is('revokedInVersion', '>', confirmedVersion),
      ]),
    )
    .orderBy('pairedAt')
    .execute();
  return rows.map(row => ({
    ...row,
    isThisPhone: row.phoneId === thisPhoneId,
    pairedAt: row.pairedAt.getTime(),
    lastUsedAt: row.lastUsedAt?.getTime() ?? null,
  }));
}
