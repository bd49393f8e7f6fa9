import {
  ApiError,
  lowersGuard,
  requireThresholdGap,
  type Vehicle,
  type VehicleSettings,
} from '@fobless/protocol';
import type {LiveSession} from '../accounts/sessions';
import type {Context} from '../context';
import type {VehicleRow} from '../database/accountTables';
import {inTransaction} from '../database/transaction';
import {liveKeys} from '../keys/liveKeys';
import {lockUnitOf} from '../units/lockUnit';
import {reseal} from '../units/reseal';
import {announce} from './announce';
import {readVehicle} from './readVehicles';

type Changes = Partial<
  VehicleSettings & Pick<VehicleRow, 'setupDone' | 'serviceUntil'>
>;

export const changeVehicle = (
  context: Context,
  {vehicle, session}: {vehicle: VehicleRow; session: LiveSession},
  changes: Changes,
): Promise<Vehicle> =>
  inTransaction(context, async tx => {
    const unit = await lockUnitOf(tx, vehicle);
    const changed = {...unit.vehicle, ...changes};
    requireThresholdGap(changed);
    if (lowersGuard(unit.vehicle, changed)) {
      const keys = await liveKeys(tx.db, vehicle.id);
      if (!keys.some(({phoneId}) => phoneId === session.phoneId)) {
        throw new ApiError('key_required');
      }
    }
    await tx.db
      .updateTable('vehicles')
      .set(changes)
      .where('id', '=', vehicle.id)
      .execute();
    await reseal(tx, unit);
    await announce(tx.db, vehicle, ['vehicles']);
    return readVehicle(tx.db, vehicle.id);
  });
