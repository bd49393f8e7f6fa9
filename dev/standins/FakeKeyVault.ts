import type {KeyVault, VehicleKey} from '../../src/services/KeyVault';
import type {Disk} from './Disk';

export class FakeKeyVault implements KeyVault {
  /** This many of the next calls fail, as a keychain's can while the phone starts. */
  failures = 0;

  constructor(private readonly disk: Disk = new Map()) {}

  async read(vehicleId: string): Promise<VehicleKey | null> {
    const stored = this.open().get(vehicleId);
    return stored === undefined ? null : (JSON.parse(stored) as VehicleKey);
  }

  async save(key: VehicleKey): Promise<void> {
    this.open().set(key.vehicleId, JSON.stringify(key));
  }

  async saveCounter(vehicleId: string, counter: number): Promise<void> {
    const stored = this.open().get(vehicleId);
    if (stored !== undefined) {
      this.disk.set(
        vehicleId,
        JSON.stringify({...(JSON.parse(stored) as VehicleKey), counter}),
      );
    }
  }

  async remove(vehicleId: string): Promise<void> {
    this.open().delete(vehicleId);
  }

  async list(): Promise<string[]> {
    return [...this.open().keys()];
  }

  private open(): Disk {
    if (this.failures > 0) {
      this.failures -= 1;
      throw new Error('The keychain is not available.');
    }
    return this.disk;
  }
}
