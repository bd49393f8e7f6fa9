import {
  fromBase64,
  type CloudStatus,
  type UnitIdentity,
  type User,
  type Vehicle,
} from '@fobless/protocol';
import {refuse, type Backend} from './backend';
import type {AccountRow, UnitRow, VehicleRow} from './tables';

export const accountById = ({tables}: Backend, id: string) =>
  tables.accounts.find(({user}) => user.id === id) ?? refuse('not_found');

export const accountByEmail = ({tables}: Backend, email: string) =>
  tables.accounts.find(({user}) => user.email === email);

export const phoneByToken = ({tables}: Backend, token: string | null) =>
  tables.phones.find(phone => token !== null && phone.token === token);

export const unitBySerial = ({tables}: Backend, serial: string) =>
  tables.units.find(unit => unit.serial === serial);

export const unitOf = (backend: Backend, {facts}: VehicleRow) =>
  unitBySerial(backend, facts.unitSerial) ?? refuse('unknown_unit');

export const vehicleBySerial = ({tables}: Backend, serial: string) =>
  tables.vehicles.find(({facts}) => facts.unitSerial === serial);

export const vehiclesOf = ({tables}: Backend, accountId: string) =>
  tables.vehicles.filter(({facts}) => facts.ownerId === accountId);

export const liveKeysOf = ({keys}: VehicleRow) =>
  keys.filter(key => key.revokedInVersion === null);

export const identityOf = (
  {serial, secret, epoch}: UnitRow,
  claimedEpoch = epoch,
): UnitIdentity => ({serial, secret: fromBase64(secret), epoch: claimedEpoch});

export const asUser = ({user, password}: AccountRow): User => ({
  ...user,
  hasPassword: password !== null,
});

export function asVehicle(backend: Backend, vehicle: VehicleRow): Vehicle {
  const {config, sealedConfig} = unitOf(backend, vehicle);
  return {...vehicle.facts, configVersion: config.version, sealedConfig};
}

export const asStatus = (
  {clock, onlineUnits}: Backend,
  {facts, state}: VehicleRow,
): CloudStatus => ({
  vehicleId: facts.id,
  online: onlineUnits.has(facts.unitSerial),
  state,
  serverTime: clock.now(),
});
