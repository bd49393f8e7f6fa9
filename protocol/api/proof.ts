import * as z from 'zod';
import {textToBytes, toBase64} from '../bytes';
import {COMMAND_TIMEOUT_MS, type CommandType} from '../model/command';
import {shortIdSchema, timeSchema} from '../model/fields';
import type {Crypto, FactoryCrypto} from '../primitives';
import {phoneSecret, type UnitIdentity} from '../unit/keys';

/** A phone's word, under its vehicle key, that it wants one thing done soon. */
export const keyProofSchema = z.object({
  keyId: shortIdSchema,
  /** On the server's clock. For a command, the command's own `expiresAt`. */
  expiresAt: timeSchema,
  mac: z.base64().length(44),
});
export type KeyProof = z.infer<typeof keyProofSchema>;

/** A command and its id, unpairing, or service mode and its minutes. */
export type ProofAction =
  `${CommandType}/${string}` | 'unpair' | `service/${number}`;

export interface ProofClaim {
  vehicleId: string;
  action: ProofAction;
  keyId: string;
  expiresAt: number;
}

/** Server processes whose clocks differ by less than this accept each other's deadlines. */
const CLOCK_SLACK_MS = 2000;

/** A deadline that has not passed, and is no further off than a phone may set it. */
export const isLiveDeadline = (expiresAt: number, now: number): boolean =>
  now < expiresAt && expiresAt <= now + COMMAND_TIMEOUT_MS + CLOCK_SLACK_MS;

export function makeProof(
  crypto: Crypto,
  secret: Uint8Array,
  {vehicleId, action, keyId, expiresAt}: ProofClaim,
): KeyProof {
  // A key of its own, so that no proof can pass for a Bluetooth frame's tag.
  const key = crypto.hmacSha256(secret, textToBytes('fobless/1/cloud'));
  const claim = textToBytes([vehicleId, keyId, action, expiresAt].join('\n'));
  return {keyId, expiresAt, mac: toBase64(crypto.hmacSha256(key, claim))};
}

export type ProofFault = 'key_not_recognised' | 'proof_expired' | null;

/** Null when the key that a proof names signed this action in time. The caller checks that the key is live. */
export function faultOfProof(
  crypto: FactoryCrypto,
  unit: UnitIdentity,
  proof: KeyProof & ProofClaim,
  now: number,
): ProofFault {
  const {mac} = makeProof(
    crypto,
    phoneSecret(crypto, unit, proof.keyId),
    proof,
  );
  if (!crypto.equal(textToBytes(proof.mac), textToBytes(mac))) {
    return 'key_not_recognised';
  }
  return isLiveDeadline(proof.expiresAt, now) ? null : 'proof_expired';
}
