import {
  ApiError,
  hasThresholdGap,
  MIN_THRESHOLD_GAP_DB,
  type Vehicle,
  type VehicleSettings,
} from '@fobless/protocol';
import type {Context} from '../context';
import type {VehicleRow} from '../database/accountTables';
import {inTransaction} from '../database/transaction';
import {lockUnitOf} from '../units/lockUnit';
import {reseal} from '../units/reseal';
import {announce} from './announce';
import {readVehicle} from './readVehicles';

type Changes = Partial<
  VehicleSettings & Pick<VehicleRow, 'setupDone' | 'serviceUntil'>
>;

export const changeVehicle = (
  context: Context,
  vehicle: VehicleRow,
  changes: Changes,
): Promise<Vehicle> =>
  inTransaction(context, async tx => {
    const unit = await lockUnitOf(tx, vehicle);
    if (!hasThresholdGap({...unit.vehicle, ...changes})) {
      throw new ApiError('invalid_input', {
        field: 'lockRssi',
        message: `The lock threshold lies at least ${MIN_THRESHOLD_GAP_DB} dB below the unlock threshold.`,
      });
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
