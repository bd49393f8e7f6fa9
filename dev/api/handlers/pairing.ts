import {
  CHALLENGE_BYTES,
  DEFAULT_SETTINGS,
  fromBase64,
  MAX_KEYS_PER_VEHICLE,
  MAX_VEHICLES_PER_ACCOUNT,
  pairingAnswer,
  phoneSecret,
  SHORT_ID_BYTES,
  toBase64,
  type CheckedInputOf,
} from '@fobless/protocol';
import {
  randomHex,
  randomUuid,
  refuse,
  type Backend,
  type Handlers,
} from '../backend';
import {
  asVehicle,
  identityOf,
  liveKeysOf,
  unitBySerial,
  vehicleBySerial,
  vehiclesOf,
} from '../lookups';
import type {UnitRow, VehicleRow} from '../tables';
import {acceptEpoch, revokeKeys} from '../units';

const CHALLENGE_LIFE_MS = 5 * 60_000;

function pairableUnit(backend: Backend, serial: string, accountId: string) {
  const unit = unitBySerial(backend, serial) ?? refuse('unknown_unit');
  const ownerId = vehicleBySerial(backend, serial)?.facts.ownerId ?? accountId;
  return ownerId === accountId ? unit : refuse('unit_owned');
}

/** Spends the challenge, whatever the answer. */
function isAtTheCar(
  {tables, clock, crypto}: Backend,
  unit: UnitRow,
  accountId: string,
  {challenge, epoch, answer}: CheckedInputOf<'registerUnit'>,
): boolean {
  const issued = tables.challenges.find(
    row =>
      row.challenge === challenge &&
      row.serial === unit.serial &&
      row.accountId === accountId &&
      clock.now() < row.expiresAt,
  );
  tables.challenges = tables.challenges.filter(row => row !== issued);
  return (
    issued !== undefined &&
    epoch >= unit.epoch &&
    answer ===
      toBase64(
        pairingAnswer(crypto, identityOf(unit, epoch), fromBase64(challenge)),
      )
  );
}

function addVehicle(backend: Backend, unitSerial: string, ownerId: string) {
  if (vehiclesOf(backend, ownerId).length >= MAX_VEHICLES_PER_ACCOUNT) {
    refuse('too_many_vehicles');
  }
  const vehicle: VehicleRow = {
    facts: {
      ...DEFAULT_SETTINGS,
      id: randomUuid(backend),
      ownerId,
      unitSerial,
      setupDone: false,
      serviceUntil: null,
      createdAt: backend.clock.now(),
    },
    keys: [],
    state: null,
    events: [],
    trips: [],
    sample: null,
  };
  backend.tables.vehicles.push(vehicle);
  return vehicle;
}

/** The new key replaces any that the phone held. */
function issueKey(backend: Backend, vehicle: VehicleRow, phoneId: string) {
  const others = liveKeysOf(vehicle).filter(key => key.phoneId !== phoneId);
  if (others.length >= MAX_KEYS_PER_VEHICLE) {
    refuse('too_many_keys');
  }
  const keyId = randomHex(backend, SHORT_ID_BYTES);
  vehicle.keys.push({
    keyId,
    phoneId,
    pairedAt: backend.clock.now(),
    lastUsedAt: null,
    revokedInVersion: null,
  });
  revokeKeys(
    backend,
    vehicle,
    key => key.phoneId === phoneId && key.keyId !== keyId,
  );
  return keyId;
}

export const pairingHandlers = {
  startPairing(backend, {serial}, {phone: {accountId}}) {
    pairableUnit(backend, serial, accountId);
    const challenge = toBase64(backend.crypto.randomBytes(CHALLENGE_BYTES));
    const expiresAt = backend.clock.now() + CHALLENGE_LIFE_MS;
    backend.tables.challenges.push({challenge, accountId, serial, expiresAt});
    return {challenge};
  },

  registerUnit(backend, input, {account: {user}, phone}) {
    const unit = pairableUnit(backend, input.serial, user.id);
    if (!isAtTheCar(backend, unit, user.id, input)) {
      refuse('pairing_failed');
    }
    if (input.code !== unit.code) {
      refuse('wrong_code');
    }
    acceptEpoch(backend, unit, input.epoch);
    const vehicle =
      vehicleBySerial(backend, unit.serial) ??
      addVehicle(backend, unit.serial, user.id);
    const keyId = issueKey(backend, vehicle, phone.id);
    backend.mail({
      to: user.email,
      subject: `A new key to ${vehicle.facts.nickname}`,
      text: `${phone.name} now holds a key to ${vehicle.facts.nickname}.`,
    });
    return {
      vehicle: asVehicle(backend, vehicle),
      keyId,
      secret: toBase64(phoneSecret(backend.crypto, identityOf(unit), keyId)),
    };
  },
} satisfies Partial<Handlers>;
