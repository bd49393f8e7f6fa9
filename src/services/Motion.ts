import type {Stop} from '@fobless/protocol';

/** Whether the phone is being carried. */
export interface Motion {
  /** Keeps watch until stopped. */
  start(): Stop;
  /** How long the phone is known to have lain still, or null with no sensor data. */
  stillForMs(): Promise<number | null>;
}
