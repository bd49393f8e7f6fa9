import {
  faultOfProof,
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
  if (!key) {
    return 'key_not_recognised';
  }
  const unit = identityOf(unitOf(backend, vehicle));
  const claim = {...proof, vehicleId: vehicle.facts.id, action};
  const fault = faultOfProof(crypto, unit, claim, clock.now());
  if (!fault) {
    key.lastUsedAt = clock.now();
  }
  return fault;
}

export function requireProof(...claim: Parameters<typeof proofFault>): void {
  const fault = proofFault(...claim);
  if (fault) {
    refuse(fault);
  }
}
