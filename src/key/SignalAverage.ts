export const AVERAGED_READINGS = 5;
const READING_LIFE_MS = 15_000;

/** Radios report 0 or 127 when they have no reading. */
export const isReading = (rssi: number): boolean => rssi < 0;

/** The mean of the last five signal readings. */
export class SignalAverage {
  private readings: {rssi: number; at: number}[] = [];

  add(rssi: number, at: number): void {
    if (isReading(rssi)) {
      this.readings = [
        ...this.readings.slice(1 - AVERAGED_READINGS),
        {rssi, at},
      ];
    }
  }

  clear(): void {
    this.readings = [];
  }

  /** Null until there are five fresh readings. */
  at(now: number): number | null {
    const fresh = this.readings.filter(({at}) => now - at <= READING_LIFE_MS);
    return fresh.length < AVERAGED_READINGS
      ? null
      : fresh.reduce((sum, {rssi}) => sum + rssi, 0) / fresh.length;
  }
}
