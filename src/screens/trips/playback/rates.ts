const RATES = [1, 2, 5, 10, 30, 60, 120, 300, 600, 1200, 3000, 6000];
const USUAL_PLAYBACK_MS = 45_000;

/** Multiples of real time: slow, usual and fast. The usual one plays even a day's drive in under a minute. */
export function ratesFor(lengthMs: number): [number, number, number] {
  const tooSlow = RATES.slice(1, -2).filter(
    rate => lengthMs / rate > USUAL_PLAYBACK_MS,
  ).length;
  return [RATES[tooSlow]!, RATES[tooSlow + 1]!, RATES[tooSlow + 2]!];
}
