import {
  sealConfig,
  toBase64,
  unownedConfig,
  type UnitConfig,
} from '@fobless/protocol';
import type {Backend} from './backend';
import {tellOwner} from './feeds';
import {
  accountById,
  identityOf,
  liveKeysOf,
  unitOf,
  vehicleBySerial,
} from './lookups';
import type {KeyRow, UnitRow, VehicleRow} from './tables';

function wantedConfig(backend: Backend, unit: UnitRow): UnitConfig {
  const {version} = unit.config;
  const vehicle = vehicleBySerial(backend, unit.serial);
  if (!vehicle) {
    return unownedConfig(version);
  }
  const {id, ownerId, nickname, speedLimitKmh, smsWarnPhone, serviceUntil} =
    vehicle.facts;
  const {language, distanceUnit} = accountById(backend, ownerId).user;
  return {
    version,
    ownershipId: id,
    keyIds: liveKeysOf(vehicle).map(key => key.keyId),
    nickname,
    speedLimitKmh,
    smsWarnPhone,
    serviceUntil,
    language,
    distanceUnit,
  };
}

function issueConfig(backend: Backend, unit: UnitRow): void {
  const version = unit.config.version + 1;
  unit.config = {...wantedConfig(backend, unit), version};
  unit.sealedConfig = toBase64(
    sealConfig(backend.crypto, identityOf(unit), unit.config),
  );
  backend.onlineUnits
    .get(unit.serial)
    ?.send({type: 'config', sealedConfig: unit.sealedConfig});
}

/** Tells the phones, and the unit if the change concerns it. */
export function vehicleChanged(backend: Backend, vehicle: VehicleRow): void {
  const unit = unitOf(backend, vehicle);
  const wanted = wantedConfig(backend, unit);
  if (JSON.stringify(wanted) !== JSON.stringify(unit.config)) {
    issueConfig(backend, unit);
  }
  tellOwner(backend, vehicle, 'vehicles');
}

export function revokeKeys(
  backend: Backend,
  vehicle: VehicleRow,
  isRevoked: (key: KeyRow) => boolean,
): void {
  const version = unitOf(backend, vehicle).config.version + 1;
  for (const key of liveKeysOf(vehicle).filter(isRevoked)) {
    key.revokedInVersion = version;
  }
  vehicleChanged(backend, vehicle);
  tellOwner(backend, vehicle, 'keys');
}

export function removeVehicle(backend: Backend, vehicle: VehicleRow): void {
  const {tables} = backend;
  tables.vehicles = tables.vehicles.filter(other => other !== vehicle);
  vehicleChanged(backend, vehicle);
}

/** A higher epoch is a wiped unit's, on which no earlier key or configuration works. */
export function acceptEpoch(
  backend: Backend,
  unit: UnitRow,
  epoch: number,
): void {
  if (epoch === unit.epoch) {
    return;
  }
  backend.onlineUnits.get(unit.serial)?.drop();
  unit.epoch = epoch;
  unit.reportSeq = 0;
  unit.config = unownedConfig(unit.config.version);
  const vehicle = vehicleBySerial(backend, unit.serial);
  if (vehicle) {
    revokeKeys(backend, vehicle, () => true);
  } else {
    issueConfig(backend, unit);
  }
}
