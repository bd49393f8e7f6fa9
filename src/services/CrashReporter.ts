export interface CrashReporter {
  /** Never throws. It sends no key, token, phone number or position. */
  capture(error: unknown, vehicleId?: string): void;
  /** The vehicle to name in reports that give none, crashes included. */
  setVehicle(vehicleId: string | null): void;
}
