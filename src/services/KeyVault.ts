export interface VehicleKey {
  vehicleId: string;
  keyId: string;
  /** Base64. */
  secret: string;
  /** No frame has used a higher counter: they are reserved ahead in blocks. */
  counter: number;
}

/**
 * Vehicle keys in secure storage, readable while the phone is locked. A
 * rejection means "try again", and never that a key is gone.
 */
export interface KeyVault {
  /** Null only when the phone certainly holds no key to this vehicle. */
  read(vehicleId: string): Promise<VehicleKey | null>;
  save(key: VehicleKey): Promise<void>;
  /** A kill during this write leaves the key whole, with the old counter or the new. */
  saveCounter(vehicleId: string, counter: number): Promise<void>;
  remove(vehicleId: string): Promise<void>;
  /** The ids of the vehicles that have a key here. */
  list(): Promise<string[]>;
}
