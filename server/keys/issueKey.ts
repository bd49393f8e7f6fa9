import {randomBytes} from 'node:crypto';
import {
  ApiError,
  MAX_KEYS_PER_VEHICLE,
  SHORT_ID_BYTES,
} from '@fobless/protocol';
import type {VehicleRow} from '../database/accountTables';
import type {Tx} from '../database/transaction';
import {enqueue} from '../jobs/job';
import {newKeyMailJob} from '../mail/newKeyMail';
import {announce} from '../vehicles/announce';
import {liveKeys} from './liveKeys';

/** Gives the id of a key that replaces any the phone held. The caller reseals the unit. */
export async function issueKey(
  {db}: Tx,
  vehicle: VehicleRow,
  phone: {id: string; name: string},
): Promise<string> {
  await db
    .deleteFrom('vehicleKeys')
    .where('vehicleId', '=', vehicle.id)
    .where('phoneId', '=', phone.id)
    .execute();
  const others = await liveKeys(db, vehicle.id);
  if (others.length >= MAX_KEYS_PER_VEHICLE) {
    throw new ApiError('too_many_keys');
  }
  const keyId = randomBytes(SHORT_ID_BYTES).toString('hex');
  await db
    .insertInto('vehicleKeys')
    .values({vehicleId: vehicle.id, phoneId: phone.id, keyId})
    .execute();
  await enqueue(db, newKeyMailJob, {
    accountId: vehicle.ownerId,
    nickname: vehicle.setupDone ? vehicle.nickname : null,
    serial: vehicle.unitSerial,
    phoneName: phone.name,
    at: Date.now(),
  });
  await announce(db, vehicle, ['vehicles', 'keys']);
  return keyId;
}
