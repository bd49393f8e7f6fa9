import {
  ApiError,
  faultOfProof,
  type KeyProof,
  type ProofAction,
  type ProofFault,
} from '@fobless/protocol';
import type {Context} from '../context';
import {nodeCrypto} from '../crypto/nodeCrypto';
import {openSecrets} from '../units/factorySecrets';

/** A run of commands costs one write. */
const LAST_USE_STEP_MS = 60_000;

/** Null when a live key of the vehicle signed this action in time. Notes the key's use. */
export async function checkProof(
  {db, secrets}: Context,
  vehicleId: string,
  action: ProofAction,
  proof: KeyProof,
): Promise<ProofFault> {
  const now = Date.now();
  const key = await db
    .selectFrom('vehicleKeys')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .innerJoin('units', 'serial', 'unitSerial')
    .select(['serial', 'epoch', 'sealedSecrets', 'lastUsedAt'])
    .where('vehicleId', '=', vehicleId)
    .where('keyId', '=', proof.keyId)
    .where('revokedInVersion', 'is', null)
    .executeTakeFirst();
  if (!key) {
    return 'key_not_recognised';
  }
  const {serial, epoch, sealedSecrets, lastUsedAt} = key;
  const unit = {...openSecrets(secrets, serial, sealedSecrets), epoch};
  const fault = faultOfProof(
    nodeCrypto,
    unit,
    {...proof, vehicleId, action},
    now,
  );
  if (fault) {
    return fault;
  }
  if (now - (lastUsedAt?.getTime() ?? 0) > LAST_USE_STEP_MS) {
    await db
      .updateTable('vehicleKeys')
      .set({lastUsedAt: new Date(now)})
      .where('vehicleId', '=', vehicleId)
      .where('keyId', '=', proof.keyId)
      .execute();
  }
  return null;
}

export async function requireProof(...claim: Parameters<typeof checkProof>) {
  const fault = await checkProof(...claim);
  if (fault) {
    throw new ApiError(fault);
  }
}
