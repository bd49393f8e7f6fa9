import type {Clock, Stop} from '@fobless/protocol';
import type {
  Acceleration,
  Spec,
} from '../../platform/native/spec/NativeFoblessPhone';

/** The app's own native module. */
export class PhoneDouble implements Spec {
  /** What the sensor reads. Null while the app is suspended, or on a phone with no sensor. */
  read: () => Acceleration | null = () => ({x: 0, y: 0, z: -1});
  stationarySince: number | null = null;
  startsByItself = false;
  private listener?: (sample: Acceleration) => unknown;
  private cancelSample: Stop | null = null;

  constructor(private readonly clock: Clock) {}

  get sampling() {
    return this.cancelSample !== null;
  }

  uptimeMs = () => this.clock.uptime();

  onAcceleration = (listener: (sample: Acceleration) => unknown): any => {
    this.listener = listener;
    return {remove: () => (this.listener = undefined)};
  };

  startAccelerometer(intervalMs: number) {
    this.stopAccelerometer();
    this.cancelSample = this.clock.after(intervalMs, () => {
      this.startAccelerometer(intervalMs);
      const sample = this.read();
      if (sample) {
        this.listener?.(sample);
      }
    });
  }

  stopAccelerometer() {
    this.cancelSample?.();
    this.cancelSample = null;
  }

  async stationaryForMs() {
    const now = this.clock.uptime();
    return now - (this.stationarySince ?? now);
  }

  setStartsByItself(wanted: boolean) {
    this.startsByItself = wanted;
  }
}
