/** Each heartbeat wakes the phone for one signal reading. */
export const HEARTBEAT_MS = 500;
/** A phone answers a heartbeat this often, and at once when its whereabouts change. */
export const PRESENCE_MS = 1000;
export const NONCE_LIFE_MS = 10_000;
/** A phone whose link has been lost for this long has left. */
export const LINK_LOSS_MS = 8000;
/** Between automatic locks and unlocks. */
export const COOLDOWN_MS = 20_000;

/** A unit sends its state and a ping to the server at least this often. */
export const LINK_PING_MS = 25_000;
/** Either end drops a link that has been silent for this long. */
export const LINK_SILENCE_MS = 60_000;

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 16_000;

/**
 * How long a unit waits to reconnect, after so many tries in vain. `random`, from
 * 0 to 1, keeps a fleet from returning to a restarted server all at once.
 */
export const reconnectDelayMs = (retries: number, random: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** retries, LONGEST_RETRY_MS) *
  (0.1 + 0.9 * random);
