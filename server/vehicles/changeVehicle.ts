import {
  requireThresholdGap,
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
    requireThresholdGap({...unit.vehicle, ...changes});
    await tx.db
      .updateTable('vehicles')
      .set(changes)
      .where('id', '=', vehicle.id)
      .execute();
    await reseal(tx, unit);
    await announce(tx.db, vehicle, ['vehicles']);
    return readVehicle(tx.db, vehicle.id);
  });
