import {lowersGuard, requireThresholdGap} from '@fobless/protocol';
import {refuse, type Backend, type Handlers} from '../backend';
import {asStatus, asVehicle, unitOf, vehiclesOf} from '../lookups';
import {requireProof} from '../proofs';
import type {VehicleRow} from '../tables';
import {removeVehicle, vehicleChanged} from '../units';

function change(
  backend: Backend,
  vehicle: VehicleRow,
  facts: Partial<VehicleRow['facts']>,
) {
  Object.assign(vehicle.facts, facts);
  vehicleChanged(backend, vehicle);
  return asVehicle(backend, vehicle);
}

export const vehicleHandlers = {
  readTime: ({clock}) => ({now: clock.now()}),

  listVehicles(backend, _input, {account}) {
    const vehicles = vehiclesOf(backend, account.user.id);
    return {
      vehicles: vehicles.map(vehicle => asVehicle(backend, vehicle)),
      statuses: vehicles.map(vehicle => asStatus(backend, vehicle)),
    };
  },

  readStatus: (backend, _input, {vehicle}) => asStatus(backend, vehicle),

  saveSettings(backend, {vehicleId: _, ...settings}, {vehicle, phone}) {
    const changed = {...vehicle.facts, ...settings};
    requireThresholdGap(changed);
    const holdsKey = vehicle.keys.some(
      key => key.phoneId === phone.id && key.revokedInVersion === null,
    );
    if (!holdsKey && lowersGuard(vehicle.facts, changed)) {
      refuse('key_required');
    }
    return change(backend, vehicle, {...settings, setupDone: true});
  },

  startServiceMode(backend, {minutes, proof}, {vehicle}) {
    requireProof(backend, vehicle, `service/${minutes}`, proof);
    const serviceUntil = backend.clock.now() + minutes * 60_000;
    return change(backend, vehicle, {serviceUntil});
  },

  endServiceMode: (backend, _input, {vehicle}) =>
    change(backend, vehicle, {serviceUntil: null}),

  unpair(backend, {proof}, {vehicle}) {
    requireProof(backend, vehicle, 'unpair', proof);
    removeVehicle(backend, vehicle);
    return {sealedConfig: unitOf(backend, vehicle).sealedConfig};
  },

  listKeyHolders({tables}, _input, {vehicle, phone}) {
    const confirmed = vehicle.state?.configVersion ?? 0;
    const holders = vehicle.keys
      .filter(key => (key.revokedInVersion ?? Infinity) > confirmed)
      .flatMap(key =>
        tables.phones
          .filter(({id}) => id === key.phoneId)
          .map(({id, name, platform}) => ({
            ...key,
            name,
            platform,
            isThisPhone: id === phone.id,
          })),
      );
    return {holders};
  },
} satisfies Partial<Handlers>;
