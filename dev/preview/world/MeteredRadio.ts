import {FakeRadio} from '../../standins/FakeRadio';

const FRESH_MS = 2000;

/** Notes what the phone last read from each unit, for the panel to show. */
export class MeteredRadio extends FakeRadio {
  private readonly latest = new Map<string, {rssi: number; at: number}>();

  override read(serial: string): number {
    const rssi = super.read(serial);
    if (rssi < 0) {
      this.latest.set(serial, {rssi, at: performance.now()});
    }
    return rssi;
  }

  signalFrom(serial: string): number | null {
    const reading = this.latest.get(serial);
    return reading && performance.now() - reading.at < FRESH_MS
      ? reading.rssi
      : null;
  }
}
