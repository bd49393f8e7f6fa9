/** Only `confirmed` is approval. */
export type OwnerCheckResult =
  'confirmed' | 'cancelled' | 'no_screen_lock' | 'failed';

/** The system's biometric or passcode prompt. */
export interface OwnerCheck {
  /** Never rejects. */
  confirm(prompt: {title: string; cancel: string}): Promise<OwnerCheckResult>;
}
