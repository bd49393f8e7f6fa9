import type {Acceleration} from '../spec/NativeFoblessPhone';

/** Above a sensor's noise, and below a tilt of three degrees or the gentlest lift. */
const MOVEMENT_G = 0.05;
/** After a longer silence, nothing is known of what the phone did. */
const SILENCE_MS = 2000;

const differ = (a: Acceleration, b: Acceleration) =>
  Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z) > MOVEMENT_G;

/** An unbroken run of samples that all match its first. */
export interface Rest {
  position: Acceleration;
  since: number;
  /** It began when the samples did, so the phone may have lain still for longer. */
  unseenStart: boolean;
}

/** Finds the phone's present rest in its accelerometer's samples. */
export class Stillness {
  private rest: Rest | null = null;
  private sampledAt = -Infinity;

  add(sample: Acceleration, now: number): void {
    const rest = this.restAt(now);
    if (!rest || differ(rest.position, sample)) {
      this.rest = {position: sample, since: now, unseenStart: !rest};
    }
    this.sampledAt = now;
  }

  /** Null while the sensor is silent. */
  restAt(now: number): Rest | null {
    return now - this.sampledAt <= SILENCE_MS ? this.rest : null;
  }
}
