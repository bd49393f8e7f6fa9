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
