import {
  ApiError,
  DEFAULT_SETTINGS,
  phoneSecret,
  SHORT_ID_BYTES,
  toBase64,
  toHex,
  type Thresholds,
} from '@fobless/protocol';
import {PhoneKey} from '../../src/key/PhoneKey';
import type {KeyReport, KeyServices} from '../../src/key/types';
import {FakeKeyVault} from '../standins/FakeKeyVault';
import {FakeRadio} from '../standins/FakeRadio';
import type {Rig} from './Rig';

const unreachable = () => Promise.reject(new ApiError('unreachable'));

/** A paired phone with no screens and no internet: the real key on a fake radio. It starts out of range. */
export class RigPhone {
  readonly keyId: string;
  readonly radio: FakeRadio;
  readonly keyVault = new FakeKeyVault();
  readonly errors: unknown[] = [];
  readonly api: KeyServices['api'] = {
    readTime: unreachable,
    registerUnit: unreachable,
    sendCommand: unreachable,
    startPairing: unreachable,
    unpair: unreachable,
  };
  key!: PhoneKey;
  stillForMs: number | null = null;
  onReport = (_report: KeyReport): void => {};

  constructor(
    private readonly rig: Rig,
    private passiveEntry: Thresholds | null = DEFAULT_SETTINGS,
  ) {
    const {car, clock, crypto, vehicleId} = rig;
    const keyId = (this.keyId = toHex(crypto.randomBytes(SHORT_ID_BYTES)));
    this.radio = new FakeRadio(clock, [car.antenna]);
    this.radio.distanceTo(car.serial).set(Infinity);
    rig.configure({keyIds: [...rig.config.keyIds, keyId]});
    void this.keyVault.save({
      vehicleId,
      keyId,
      secret: toBase64(phoneSecret(crypto, rig.identity, keyId)),
      counter: 0,
    });
    this.launch();
  }

  /** Starts the app afresh, as after a kill. */
  launch(): void {
    const {api, keyVault, radio} = this;
    const {clock, crypto} = this.rig;
    const crashes = {
      capture: (error: unknown) => this.errors.push(error),
      setVehicle() {},
    };
    const motion = {
      start: () => () => {},
      stillForMs: async () => this.stillForMs,
    };
    this.key?.stop();
    this.key = new PhoneKey(
      {api, clock, crashes, crypto, keyVault, motion, radio},
      report => this.onReport(report),
    );
    this.configure(this.passiveEntry);
  }

  configure(passiveEntry: Thresholds | null): void {
    const {car, config, sealedConfig, vehicleId} = this.rig;
    this.passiveEntry = passiveEntry;
    this.key.configure({
      bluetoothAllowed: true,
      cars: [
        {
          vehicleId,
          serial: car.serial,
          configVersion: config.version,
          sealedConfig,
          passiveEntry,
          serviceUntil: config.serviceUntil,
        },
      ],
    });
  }

  /** Holds the signal steady, or with null goes out of range. */
  setSignal(rssi: number | null): void {
    if (rssi === null) {
      this.radio.stopRecording();
    } else {
      this.radio.signal = () => rssi;
    }
  }
}
