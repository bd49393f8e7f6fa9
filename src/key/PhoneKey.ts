import {
  ApiError,
  type Command,
  type CommandType,
  type KeyProof,
  type ProofAction,
  type Stop,
  type Vehicle,
} from '@fobless/protocol';
import {CarKey} from './CarKey';
import {inVault} from './inVault';
import {pairUnit} from './pairing';
import type {KeyReport, KeyServices, KeySettings, Signal} from './types';

/** The phone as the key to all its cars. Settings are pushed in, and reports come out. */
export class PhoneKey {
  private readonly cars = new Map<string, CarKey>();
  private readonly signalListeners = new Map<
    (signal: Signal) => void,
    string
  >();
  /** The serials whose radio pairing has borrowed. */
  private readonly pairing = new Set<string>();
  /** The vehicles whose link must last until the unit has been told. */
  private readonly unpairing = new Map<string, Promise<unknown>>();
  private settings: KeySettings = {cars: [], bluetoothAllowed: false};
  private stopMotion: Stop | null = null;

  constructor(
    private readonly services: KeyServices,
    private readonly report: (report: KeyReport) => void,
  ) {}

  configure(settings: KeySettings): void {
    this.settings = settings;
    this.watchMotion(settings.cars.some(car => car.passiveEntry));
    for (const vehicleId of this.cars.keys()) {
      if (
        !this.unpairing.has(vehicleId) &&
        !settings.cars.some(car => car.vehicleId === vehicleId)
      ) {
        this.close(vehicleId);
      }
    }
    for (const car of settings.cars) {
      const {vehicleId, serial} = car;
      const onSignal = (signal: Signal) =>
        this.signalListeners.forEach(
          (wanted, listener) => wanted === vehicleId && listener(signal),
        );
      const carKey =
        this.cars.get(vehicleId) ??
        new CarKey(this.services, car, {report: this.report, onSignal});
      this.cars.set(vehicleId, carKey);
      carKey.configure(
        car,
        settings.bluetoothAllowed && !this.pairing.has(serial),
      );
    }
  }

  /** Resolves with the command's outcome, within ten seconds. The vehicle must be in the settings. */
  send(vehicleId: string, type: CommandType): Promise<Command> {
    return this.car(vehicleId).send(type);
  }

  async prove(vehicleId: string, action: ProofAction): Promise<KeyProof> {
    return this.car(vehicleId).cloud.prove(action);
  }

  async pair(serial: string, code: string): Promise<Vehicle> {
    this.pairing.add(serial);
    this.configure(this.settings);
    try {
      const vehicle = await pairUnit(this.services, serial, code);
      const {id, configVersion, sealedConfig} = vehicle;
      // A car that was already known starts again with the new key, and the configuration that names it.
      const cars = this.settings.cars
        .filter(car => car.serial !== serial || car.vehicleId === id)
        .map(car =>
          car.vehicleId === id ? {...car, configVersion, sealedConfig} : car,
        );
      this.settings = {...this.settings, cars};
      this.close(id);
      return vehicle;
    } finally {
      this.pairing.delete(serial);
      this.configure(this.settings);
    }
  }

  /** Has the server revoke every key, tells the unit if it is in range, and deletes this phone's key. */
  async unpair(vehicleId: string): Promise<void> {
    const revocation = this.revoke(vehicleId);
    this.unpairing.set(vehicleId, Promise.allSettled([revocation]));
    await revocation.finally(() => this.unpairing.delete(vehicleId));
    await this.forget(vehicleId);
  }

  async forget(vehicleId: string): Promise<void> {
    await this.unpairing.get(vehicleId);
    this.configure({
      ...this.settings,
      cars: this.settings.cars.filter(car => car.vehicleId !== vehicleId),
    });
    await inVault(this.services, vault => vault.remove(vehicleId));
  }

  async forgetAll(): Promise<void> {
    this.stop();
    for (const vehicleId of await inVault(this.services, vault =>
      vault.list(),
    )) {
      await this.forget(vehicleId);
    }
  }

  onSignal(vehicleId: string, listener: (signal: Signal) => void): Stop {
    this.signalListeners.set(listener, vehicleId);
    return () => this.signalListeners.delete(listener);
  }

  stop(): void {
    this.configure({cars: [], bluetoothAllowed: false});
  }

  /** Out of range too: a relay reaches a phone that has been lying far from the car. */
  private watchMotion(wanted: boolean): void {
    if (wanted) {
      this.stopMotion ??= this.services.motion.start();
    } else {
      this.stopMotion?.();
      this.stopMotion = null;
    }
  }

  private async revoke(vehicleId: string): Promise<void> {
    const car = this.car(vehicleId);
    const {sealedConfig} = await this.services.api.unpair({
      vehicleId,
      proof: await car.cloud.prove('unpair'),
    });
    await car.carry(sealedConfig);
  }

  private car(vehicleId: string): CarKey {
    const car = this.cars.get(vehicleId);
    if (!car) {
      throw new ApiError('not_found');
    }
    return car;
  }

  private close(vehicleId: string): void {
    const car = this.cars.get(vehicleId);
    this.cars.delete(vehicleId);
    car?.close();
  }
}
