import {isDeepStrictEqual} from 'node:util';
import {
  openConfig,
  sealConfig,
  unownedConfig,
  type UnitConfig,
} from '@fobless/protocol';
import {publish} from '../bus/publish';
import {nodeCrypto} from '../crypto/nodeCrypto';
import type {Db} from '../database/database';
import type {Tx} from '../database/transaction';
import {liveKeys} from '../keys/liveKeys';
import type {LockedUnit} from './lockUnit';

async function dueConfig(
  db: Db,
  {serial, configVersion: version}: LockedUnit,
): Promise<UnitConfig> {
  const vehicle = await db
    .selectFrom('vehicles')
    .innerJoin('accounts', 'accounts.id', 'ownerId')
    .select(['vehicles.id as ownershipId', 'nickname', 'serviceUntil'])
    .select(['speedLimitKmh', 'smsWarnPhone', 'language', 'distanceUnit'])
    .where('unitSerial', '=', serial)
    .executeTakeFirst();
  if (!vehicle) {
    return unownedConfig(version);
  }
  const keys = await liveKeys(db, vehicle.ownershipId);
  return {
    ...vehicle,
    version,
    keyIds: keys.map(({keyId}) => keyId),
    serviceUntil: vehicle.serviceUntil?.getTime() ?? null,
  };
}

/**
 * Brings the sealed configuration in line with the database, once for each
 * `lockUnit`. The version rises by one if the content changed, and not otherwise.
 */
export async function reseal(
  {db}: Tx,
  unit: LockedUnit,
  epoch = unit.epoch,
): Promise<Uint8Array> {
  const {serial} = unit;
  const due = await dueConfig(db, unit);
  const held = openConfig(nodeCrypto, unit, unit.sealedConfig);
  const isSame = isDeepStrictEqual(due, held);
  if (isSame && epoch === unit.epoch) {
    return unit.sealedConfig;
  }
  const version = isSame ? due.version : due.version + 1;
  const sealedConfig = sealConfig(
    nodeCrypto,
    {...unit, epoch},
    {...due, version},
  );
  await db
    .updateTable('units')
    .set({epoch, configVersion: version, sealedConfig})
    .where('serial', '=', serial)
    .execute();
  await publish(db, [{kind: 'config', serial}]);
  return sealedConfig;
}
