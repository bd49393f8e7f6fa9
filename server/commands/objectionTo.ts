import {
  isBluetoothOnly,
  isLiveDeadline,
  needsKey,
  type CheckedInputOf,
  type CommandError,
} from '@fobless/protocol';
import type {Context} from '../context';
import {checkProof} from '../keys/proofs';

export type CommandRequest = CheckedInputOf<'sendCommand'>;

/** Why the server itself will not send a command, if it will not. */
export async function objectionTo(
  context: Context,
  {vehicleId, id, type, expiresAt, proof}: CommandRequest,
): Promise<CommandError | null> {
  if (isBluetoothOnly(type)) {
    return 'bluetooth_only';
  }
  if (!isLiveDeadline(expiresAt, Date.now())) {
    return 'expired';
  }
  if (!needsKey(type)) {
    return null;
  }
  if (!proof) {
    return 'key_required';
  }
  // The signature has to cover the deadline on which the command runs.
  const fault = await checkProof(context, vehicleId, `${type}/${id}`, {
    ...proof,
    expiresAt,
  });
  return fault === 'proof_expired' ? 'expired' : fault;
}
