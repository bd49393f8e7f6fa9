const MESSAGES = {
  unit_unreachable: 'The unit did not answer over Bluetooth.',
  vault_failed: "The phone's secure storage is not available.",
};

/** A failure on the phone's side of pairing or unpairing. The server's are `ApiError`s. */
export class KeyError extends Error {
  constructor(readonly code: keyof typeof MESSAGES) {
    super(MESSAGES[code]);
    this.name = 'KeyError';
  }
}
