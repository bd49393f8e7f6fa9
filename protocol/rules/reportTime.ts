const EARLY_SLACK_MS = 24 * 60 * 60_000;
const LATE_SLACK_MS = 5 * 60_000;

/**
 * The time under which a report is filed. One dated well before its vehicle was
 * paired, or in the future, came from a wrong clock and takes its arrival time.
 */
export const reportTime = (
  claimed: number,
  pairedAt: number,
  receivedAt: number,
): number =>
  claimed < pairedAt - EARLY_SLACK_MS || claimed > receivedAt + LATE_SLACK_MS
    ? receivedAt
    : claimed;
