import {toBase64, type CloudStatus} from '@fobless/protocol';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Handlers} from '../http/handlers';
import {readKeyHolders} from '../keys/keyHolders';
import {requireProof} from '../keys/proofs';
import {lockUnitOf} from '../units/lockUnit';
import {changeVehicle} from './changeVehicle';
import {readVehiclesOf} from './readVehicles';
import {unpair} from './unpair';

export const vehicleHandlers = (
  context: Context,
  statusesOf: (vehicleIds: string[]) => Promise<CloudStatus[]>,
) =>
  ({
    async listVehicles(_input, {session}) {
      const vehicles = await readVehiclesOf(context.db, session.accountId);
      return {vehicles, statuses: await statusesOf(vehicles.map(({id}) => id))};
    },

    saveSettings: ({vehicleId: _, ...settings}, {vehicle}) =>
      changeVehicle(context, vehicle, {...settings, setupDone: true}),

    async startServiceMode({minutes, proof}, {vehicle}) {
      await requireProof(context, vehicle.id, `service/${minutes}`, proof);
      const serviceUntil = new Date(Date.now() + minutes * 60_000);
      return changeVehicle(context, vehicle, {serviceUntil});
    },

    endServiceMode: (_input, {vehicle}) =>
      changeVehicle(context, vehicle, {serviceUntil: null}),

    unpair: ({proof}, {vehicle}) =>
      inTransaction(context, async tx => {
        const unit = await lockUnitOf(tx, vehicle);
        await requireProof(tx, vehicle.id, 'unpair', proof);
        return {sealedConfig: toBase64(await unpair(tx, unit))};
      }),

    async listKeyHolders(_input, {vehicle, session}) {
      const [status] = await statusesOf([vehicle.id]);
      const holders = await readKeyHolders(context.db, {
        vehicleId: vehicle.id,
        thisPhoneId: session.phoneId,
        confirmedVersion: status?.state?.configVersion ?? 0,
      });
      return {holders};
    },
  }) satisfies Partial<Handlers>;
