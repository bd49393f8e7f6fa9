import type {Clock, LatLon, VehicleEvent} from '@fobless/protocol';
import type {AlertChannel} from '../../src/services/AlertChannel';

const VALUES = {tow: 120, speeding: 134, sos: null};

/** Passes on a real channel's alerts, and adds made-up ones on request. */
export class ScriptedAlerts implements AlertChannel {
  private handler: ((alert: VehicleEvent) => void) | null = null;
  private cursor = 0;
  private emitted = 0;

  constructor(
    private readonly real: AlertChannel,
    private readonly clock: Clock,
  ) {}

  subscribe(handler: (alert: VehicleEvent) => void, after: number): void {
    this.handler = handler;
    this.cursor = after;
    this.real.subscribe(alert => {
      this.cursor = alert.seq;
      handler(alert);
    }, after);
  }

  unsubscribe(): void {
    this.handler = null;
    this.real.unsubscribe();
  }

  /** False when nobody is subscribed. */
  emit(
    type: keyof typeof VALUES,
    vehicleId: string,
    place?: LatLon | null,
  ): boolean {
    this.emitted += 1;
    this.handler?.({
      id: `scripted-${this.emitted}`,
      // A number of its own would move the app's cursor past the next real alert.
      seq: this.cursor,
      vehicleId,
      type,
      at: this.clock.now(),
      lat: place?.lat ?? null,
      lon: place?.lon ?? null,
      value: VALUES[type],
      read: false,
    });
    return this.handler !== null;
  }
}
