const CLOCK_SLACK_MS = 5 * 60_000;

/**
 * The time under which a report is filed. One dated before its vehicle was
 * paired, or in the future, came from a wrong clock and takes its arrival time.
 */
export const reportTime = (
  claimed: number,
  pairedAt: number,
  receivedAt: number,
): number =>
  claimed < pairedAt - CLOCK_SLACK_MS || claimed > receivedAt + CLOCK_SLACK_MS
    ? receivedAt
    : claimed;
