import {
  isLiveDeadline,
  isSignedProof,
  phoneSecret,
  type KeyProof,
  type ProofAction,
  type ProofFault,
} from '@fobless/protocol';
import {refuse, type Backend} from './backend';
import {identityOf, liveKeysOf, unitOf} from './lookups';
import type {VehicleRow} from './tables';

/** Null for a good proof, which counts as a use of its key. */
export function proofFault(
  backend: Backend,
  vehicle: VehicleRow,
  action: ProofAction,
  proof: KeyProof,
): ProofFault {
  const {clock, crypto} = backend;
  const key = liveKeysOf(vehicle).find(({keyId}) => keyId === proof.keyId);
  const unit = identityOf(unitOf(backend, vehicle));
  const secret = phoneSecret(crypto, unit, proof.keyId);
  const subject = {vehicleId: vehicle.facts.id, action};
  if (!key || !isSignedProof(crypto, secret, proof, subject)) {
    return 'key_not_recognised';
  }
  if (!isLiveDeadline(proof.expiresAt, clock.now())) {
    return 'proof_expired';
  }
  key.lastUsedAt = clock.now();
  return null;
}

export function requireProof(...claim: Parameters<typeof proofFault>): void {
  const fault = proofFault(...claim);
  if (fault) {
    refuse(fault);
  }
}
