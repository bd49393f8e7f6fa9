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

    saveSettings: ({vehicleId: _, ...settings}, call) =>
      changeVehicle(context, call, {...settings, setupDone: true}),

    async startServiceMode({minutes, proof}, call) {
      await requireProof(context, call.vehicle.id, `service/${minutes}`, proof);
      const serviceUntil = new Date(Date.now() + minutes * 60_000);
      return changeVehicle(context, call, {serviceUntil});
    },

    endServiceMode: (_input, call) =>
      changeVehicle(context, call, {serviceUntil: null}),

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
