import {distanceM, inServiceMode, Timer, type LatLon} from '@fobless/protocol';
import {Durable} from '../storage/Durable';
import type {Alarm} from './Alarm';
import type {RuleContext} from './RuleContext';

const TOW_M = 50;
/** More than a gust or a flat tyre, and less than a jack or a ramp. */
const TILT_DEG = 4;
/** After this long at rest, a further move is a new tow. */
const SETTLED_MS = 30 * 60_000;

interface Watch {
  origin: LatLon | null;
  tiltDeg: number | null;
  raised: boolean;
}

const UNWATCHED: Watch = {origin: null, tiltDeg: null, raised: false};

/** One alert when an armed, parked car is moved or lifted. */
export class Tow {
  private readonly record;
  private readonly settled;

  constructor(
    private readonly unit: RuleContext,
    private readonly alarm: Pick<Alarm, 'armed'>,
  ) {
    this.record = new Durable(unit.flash, 'tow', UNWATCHED);
    this.settled = new Timer(unit.clock, () => {
      this.record.update(UNWATCHED);
      this.check();
    });
    if (this.record.value.raised) {
      this.settled.start(SETTLED_MS);
    }
  }

  /** Starts or ends the watch as the car's state requires, and looks at the tilt. Gives whether it is on. */
  check(): boolean {
    const {ignitionOn, tiltDeg} = this.unit.car.read();
    if (
      !this.alarm.armed ||
      ignitionOn ||
      inServiceMode(this.unit.config(), this.unit.now())
    ) {
      this.settled.stop();
      this.record.update(UNWATCHED);
      return false;
    }
    const parkedTilt = this.record.value.tiltDeg;
    if (parkedTilt === null) {
      this.record.update({tiltDeg});
    } else if (Math.abs(tiltDeg - parkedTilt) >= TILT_DEG) {
      this.raise();
    }
    return true;
  }

  /** The origin is a place seen during the watch: the last fix before a garage's ramp would not do. */
  onPlace({lat, lon}: LatLon, moving: boolean): void {
    if (!this.check()) {
      return;
    }
    const {origin} = this.record.value;
    if (!origin) {
      this.record.update({origin: {lat, lon}});
      return;
    }
    const movedM = distanceM(origin, {lat, lon});
    if (movedM > TOW_M) {
      this.raise(Math.round(movedM));
      if (moving) {
        this.settled.start(SETTLED_MS);
      }
    }
  }

  private raise(movedM?: number): void {
    if (!this.record.value.raised) {
      this.unit.log('tow', movedM);
      this.record.update({raised: true});
      this.settled.start(SETTLED_MS);
    }
  }
}
