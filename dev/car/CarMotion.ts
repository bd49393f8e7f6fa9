import {Timer, type Clock, type LatLon} from '@fobless/protocol';
import type {GpsFix} from '@fobless/unit';
import type {Disk} from '../standins/Disk';
import {displaced} from '../standins/displaced';
import {Observable} from '../standins/Observable';
import type {CarBody} from './CarBody';

/** One row of a recorded or made-up drive. */
export interface DriveFix extends GpsFix {
  tMs: number;
}

const FIX_MS = 1000;

/** Where the car is, and the receiver that reports it once a second. */
export class CarMotion {
  readonly place: Observable<LatLon>;
  /** A steady speed eastwards. With the engine off, the car is being towed. */
  readonly speedKmh = new Observable(0);
  readonly gpsOn = new Observable(true);
  /** How much of a drive has been played, 0 to 1, or null when none is playing. */
  readonly progress = new Observable<number | null>(null);
  onFix = (_fix: GpsFix): void => {};
  private readonly timer;
  private drive: {
    fixes: DriveFix[];
    next: number;
    startedAt: number;
    onEnd(): void;
  } | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly disk: Disk,
    private readonly body: CarBody,
    home: LatLon,
  ) {
    this.place = new Observable(
      (JSON.parse(disk.get('place') ?? 'null') as LatLon | null) ?? home,
    );
    this.timer = new Timer(clock, () => this.tick());
    this.timer.start(0);
  }

  /** Drives these fixes at their own pace, with the ignition on from the first to the last. */
  play(fixes: DriveFix[]): Promise<void> {
    this.endDrive();
    this.speedKmh.set(0);
    return new Promise(onEnd => {
      this.drive = {
        fixes,
        next: 0,
        startedAt: this.clock.uptime() - (fixes[0]?.tMs ?? 0),
        onEnd,
      };
      this.body.set({ignitionOn: true});
      this.tick();
    });
  }

  /** Parks where the drive has got to. */
  endDrive(): void {
    const {drive} = this;
    if (drive) {
      this.drive = null;
      this.body.set({ignitionOn: false});
      this.progress.set(null);
      this.timer.start(FIX_MS);
      drive.onEnd();
    }
  }

  stop(): void {
    this.timer.stop();
  }

  moveTo({lat, lon}: LatLon): void {
    this.place.set({lat, lon});
    this.disk.set('place', JSON.stringify({lat, lon}));
  }

  private tick(): void {
    const {drive} = this;
    if (!drive) {
      this.timer.start(FIX_MS);
      this.roll();
      return;
    }
    const fix = drive.fixes[drive.next];
    const following = drive.fixes[drive.next + 1];
    const canDrive = this.body.state.get().engineRunning;
    if (fix && canDrive) {
      drive.next += 1;
      this.moveTo(fix);
      this.progress.set(drive.next / drive.fixes.length);
      this.report(fix);
    }
    if (following && canDrive) {
      this.timer.start(drive.startedAt + following.tMs - this.clock.uptime());
    } else {
      this.endDrive();
    }
  }

  private roll(): void {
    const {ignitionOn, immobilized} = this.body.state.get();
    if (ignitionOn && immobilized) {
      this.speedKmh.set(0);
    }
    const speedKmh = this.speedKmh.get();
    if (speedKmh > 0) {
      const metres = speedKmh / 3.6;
      this.moveTo(displaced(this.place.get(), 0, metres));
    }
    this.report({...this.place.get(), speedKmh, hdop: 0.9});
  }

  private report({lat, lon, speedKmh, hdop}: GpsFix): void {
    if (this.gpsOn.get()) {
      this.onFix({lat, lon, speedKmh, hdop});
    }
  }
}
