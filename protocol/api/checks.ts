import {isBluetoothOnly, needsKey, type CommandError} from '../model/command';
import {
  hasThresholdGap,
  MIN_THRESHOLD_GAP_DB,
  type Thresholds,
  type VehicleSettings,
} from '../model/vehicle';
import type {CheckedInputOf} from './endpoints';
import {ApiError} from './errors';
import {
  isLiveDeadline,
  type KeyProof,
  type ProofAction,
  type ProofFault,
} from './proof';

/** Why the server itself will not send a command, if it will not. */
export async function objectionTo(
  {id, type, expiresAt, proof}: CheckedInputOf<'sendCommand'>,
  now: number,
  checkProof: (
    action: ProofAction,
    proof: KeyProof,
  ) => ProofFault | Promise<ProofFault>,
): Promise<CommandError | null> {
  if (isBluetoothOnly(type)) {
    return 'bluetooth_only';
  }
  if (!isLiveDeadline(expiresAt, now)) {
    return 'expired';
  }
  if (!needsKey(type)) {
    return null;
  }
  if (!proof) {
    return 'key_required';
  }
  // The signature has to cover the deadline on which the command runs.
  const fault = await checkProof(`${type}/${id}`, {...proof, expiresAt});
  return fault === 'proof_expired' ? 'expired' : fault;
}

export function requireThresholdGap(thresholds: Thresholds): void {
  if (!hasThresholdGap(thresholds)) {
    throw new ApiError('invalid_input', {
      field: 'lockRssi',
      message: `The lock threshold lies at least ${MIN_THRESHOLD_GAP_DB} dB below the unlock threshold.`,
    });
  }
}

/** Whether the car would open sooner, lock later or be stolen unannounced. Saving that takes a key. */
export const lowersGuard = (from: VehicleSettings, to: VehicleSettings) =>
  to.proximityEnabled !== from.proximityEnabled ||
  to.unlockRssi < from.unlockRssi ||
  to.lockRssi < from.lockRssi ||
  (from.alerts.tow && !to.alerts.tow) ||
  (from.alerts.alarm && !to.alerts.alarm);
