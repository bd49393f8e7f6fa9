import {UNLOCK_RSSI, type Thresholds} from '@fobless/protocol';
import {AVERAGED_READINGS, isReading} from './SignalAverage';

export const CALIBRATION_MS = 15_000;

const FEWEST_READINGS = 2 * AVERAGED_READINGS;
const UNLOCK_MARGIN_DB = 2;
/** Turning round, with the body between phone and car, costs 20 dB or more. */
const LOCK_GAP_DB = 24;

/** This phone's thresholds, from readings taken at the door. Null when there are too few. */
export function calibrate(readings: number[]): Thresholds | null {
  const sorted = readings.filter(isReading).sort((a, b) => a - b);
  const median = sorted[Math.floor(sorted.length / 2)];
  if (median === undefined || sorted.length < FEWEST_READINGS) {
    return null;
  }
  const unlockRssi = Math.max(
    UNLOCK_RSSI.min,
    Math.min(UNLOCK_RSSI.max, Math.round(median) - UNLOCK_MARGIN_DB),
  );
  return {unlockRssi, lockRssi: unlockRssi - LOCK_GAP_DB};
}
