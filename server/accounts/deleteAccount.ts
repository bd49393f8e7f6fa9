import {ApiError, type CheckedInputOf} from '@fobless/protocol';
import {publish} from '../bus/publish';
import type {Tx} from '../database/transaction';
import {requireProof} from '../keys/proofs';
import {lockUnitOf} from '../units/lockUnit';
import {ownedVehicles} from '../vehicles/ownership';
import {unpair} from '../vehicles/unpair';

/** The caller has locked the account. */
export async function deleteAccount(
  tx: Tx,
  accountId: string,
  {proofs}: CheckedInputOf<'deleteAccount'>,
): Promise<void> {
  // Every proof is checked first: deleting one car's history could outlast the next one's deadline.
  const units = [];
  for (const vehicle of await ownedVehicles(tx.db, accountId)) {
    const given = proofs.find(({vehicleId}) => vehicleId === vehicle.id);
    if (!given) {
      throw new ApiError('key_required');
    }
    units.push(await lockUnitOf(tx, vehicle));
    await requireProof(tx, vehicle.id, 'unpair', given.proof);
  }
  for (const unit of units) {
    await unpair(tx, unit);
  }
  await tx.db.deleteFrom('accounts').where('id', '=', accountId).execute();
  await publish(tx.db, [{kind: 'sessionsEnded', accountId}]);
}
