import {Timer, type Clock, type Stop} from '@fobless/protocol';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import type {HoldHandlers, Radio, Sighting} from '../../src/services/Radio';
import type {Antenna} from '../car/Antenna';
import {FakeRadioLink, type Air} from './FakeRadioLink';
import {Observable} from './Observable';

const RANGE_M = 30;
const START_DISTANCE_M = 8;
const ADVERTISING_MS = 250;
/** What iOS gives when it has no reading. */
export const NO_READING = 127;

/** One row of a recording of signal strengths. */
export interface RssiRow {
  tMs: number;
  rssi: number;
}

/** Log-distance path loss: the default thresholds fall at about 2.5 m and 16 m. */
const rssiAt = (metres: number): number =>
  Math.round(-55 - 25 * Math.log10(Math.max(0.3, metres)));

/** One phone's Bluetooth, and the air between it and the simulated cars. */
export class FakeRadio implements Radio, Air {
  readonly powered = new Observable(true);
  /** The last reading given, or null with no connection. */
  readonly lastRssi = new Observable<number | null>(null);
  readonly playing = new Observable(false);
  /** Takes the place of distance and noise, and keeps every car in range. */
  signal: (() => number) | null = null;
  /** Replace it to lose, delay, repeat or change packets. */
  carry: Air['carry'] = (_direction, packet, deliver) => deliver(packet);

  private readonly distances = new Map<string, Observable<number>>();
  private readonly holds = new Map<string, () => void>();
  private readonly random = xoroshiro128plus(1);
  private readonly recordingEnd;

  constructor(
    private readonly clock: Clock,
    private readonly antennas: Antenna[],
  ) {
    this.powered.subscribe(this.checkHolds);
    this.recordingEnd = new Timer(clock, () => this.stopRecording());
  }

  distanceTo(serial: string): Observable<number> {
    let distance = this.distances.get(serial);
    if (!distance) {
      distance = new Observable(START_DISTANCE_M);
      distance.subscribe(this.checkHolds);
      this.distances.set(serial, distance);
    }
    return distance;
  }

  /** Each reading is the latest row not yet read. The link holds to the last row. */
  playRecording(rows: RssiRow[], inMs = 0): void {
    const startedAt = this.clock.uptime() + inMs - (rows[0]?.tMs ?? 0);
    let next = 0;
    this.signal = () => {
      let rssi = NO_READING;
      for (
        let row = rows[next];
        row && row.tMs <= this.clock.uptime() - startedAt;
        row = rows[++next]
      ) {
        rssi = row.rssi;
      }
      return rssi;
    };
    this.playing.set(true);
    this.recordingEnd.start(
      startedAt + (rows.at(-1)?.tMs ?? 0) + 1 - this.clock.uptime(),
    );
  }

  stopRecording(): void {
    this.recordingEnd.stop();
    this.signal = null;
    this.playing.set(false);
    this.checkHolds();
  }

  onPower = (listener: (on: boolean) => void): Stop =>
    this.powered.follow(listener);

  scan(onSighting: (sighting: Sighting) => void): Stop {
    return this.onEachAdvertisement(() =>
      this.antennas
        .filter(this.hears)
        .forEach(({serial}) =>
          onSighting({serial, rssi: this.noisyRssi(serial)}),
        ),
    );
  }

  hold(serial: string, handlers: HoldHandlers): Stop {
    if (this.holds.has(serial)) {
      throw new Error(`${serial} is already held.`);
    }
    let link: FakeRadioLink | null = null;
    let sighted = false;
    const find = () =>
      this.antennas.find(
        antenna => antenna.serial === serial && this.hears(antenna),
      );
    const check = () => find() ?? link?.reset();
    this.holds.set(serial, check);
    const stopListening = this.onEachAdvertisement(() => {
      const antenna = link?.connected ? undefined : find();
      if (antenna && sighted) {
        link = new FakeRadioLink(antenna, this, handlers);
      } else if (antenna) {
        handlers.onSighting();
      }
      sighted = antenna !== undefined;
    });
    return () => {
      stopListening();
      link?.abandon();
      if (this.holds.get(serial) === check) {
        this.holds.delete(serial);
      }
    };
  }

  read(serial: string): number {
    const rssi = this.signal ? this.signal() : this.noisyRssi(serial);
    if (rssi < 0) {
      this.lastRssi.set(rssi);
    }
    return rssi;
  }

  onDrop(): void {
    this.lastRssi.set(null);
  }

  private noisyRssi(serial: string): number {
    return (
      rssiAt(this.distanceTo(serial).get()) +
      uniformInt(this.random, -2, 2) +
      uniformInt(this.random, -2, 2)
    );
  }

  private readonly hears = (antenna: Antenna): boolean =>
    this.powered.get() &&
    antenna.accept.get() !== null &&
    (this.signal !== null || this.distanceTo(antenna.serial).get() <= RANGE_M);

  private readonly checkHolds = (): void =>
    this.holds.forEach(check => check());

  private onEachAdvertisement(task: () => void): Stop {
    const timer = new Timer(this.clock, () => {
      timer.start(ADVERTISING_MS);
      task();
    });
    timer.start(ADVERTISING_MS);
    return () => timer.stop();
  }
}
