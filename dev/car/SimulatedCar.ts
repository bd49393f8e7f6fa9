import type {Clock, FactoryCrypto, LatLon} from '@fobless/protocol';
import {startUnit, type GpsFix} from '@fobless/unit';
import type {Disk} from '../standins/Disk';
import {ManualClock} from '../standins/ManualClock';
import {Observable} from '../standins/Observable';
import {portableCrypto} from '../standins/portableCrypto';
import {Antenna} from './Antenna';
import {CarBody} from './CarBody';
import {CarMotion, type DriveFix} from './CarMotion';
import {PowerSupply} from './PowerSupply';
import {simulatedUplink, type Uplink} from './simulatedUplink';

export interface CarOptions {
  serial: string;
  secret: Uint8Array;
  clock: Clock;
  /** The way to the server. Without one, the unit never gets through. */
  uplink?: Uplink;
  disk?: Disk;
  /** Where it is first parked. */
  home?: LatLon;
  crypto?: FactoryCrypto;
}

export interface Sms {
  at: number;
  to: string;
  text: string;
}

const FLASH = 'flash/';

/** The real unit controller, in a simulated car. It starts switched on, locked and parked. */
export class SimulatedCar {
  readonly serial: string;
  readonly body: CarBody;
  readonly motion: CarMotion;
  readonly antenna: Antenna;
  readonly mobileSignal = new Observable(true);
  /** Off, commands are lost on both channels while the links stay up. */
  readonly hearsCommands = new Observable(true);
  readonly sms = new Observable<Sms[]>([]);
  private readonly disk: Disk;
  private power: PowerSupply | null = null;

  constructor(private readonly options: CarOptions) {
    this.serial = options.serial;
    this.disk = options.disk ?? new Map();
    this.body = new CarBody(this.disk);
    this.motion = new CarMotion(
      options.clock,
      this.disk,
      this.body,
      options.home ?? {lat: 48, lon: 11},
    );
    this.antenna = new Antenna(options.serial, this.hearsCommands);
    this.restart();
  }

  get epoch(): number {
    return Number(this.disk.get('epoch') ?? 1);
  }

  /** Hands the unit one fix. Switch `motion.gpsOn` off first, or the car's own come too. */
  feed(fix: GpsFix): void {
    this.motion.onFix(fix);
  }

  powerOff(): void {
    this.power?.cut();
    this.power = null;
  }

  restart(): void {
    this.powerOn(this.options.clock, this.options.uplink);
  }

  /** A factory reset. */
  wipe(): void {
    this.powerOff();
    [...this.disk.keys()]
      .filter(name => name.startsWith(FLASH))
      .forEach(name => this.disk.delete(name));
    this.disk.set('epoch', String(this.epoch + 1));
    this.restart();
  }

  /** Makes a whole drive at once, as one that has just ended out of signal. The unit then sends its backlog. */
  driveEarlier(fixes: DriveFix[]): void {
    const durationMs = (fixes.at(-1)?.tMs ?? 0) - (fixes[0]?.tMs ?? 0);
    const past = new ManualClock(this.options.clock.now() - durationMs);
    const earlier = new CarMotion(
      past,
      this.disk,
      this.body,
      this.motion.place.get(),
    );
    this.motion.endDrive();
    this.powerOn(past, undefined);
    earlier.onFix = this.motion.onFix;
    void earlier.play(fixes);
    while (past.stepUntil(Math.ceil(durationMs)));
    this.motion.moveTo(earlier.place.get());
    this.restart();
  }

  /** Ends the simulation, leaving no timer or connection behind. */
  stop(): void {
    this.powerOff();
    this.motion.stop();
  }

  private powerOn(clock: Clock, uplink: Uplink | undefined): void {
    const {serial, secret, crypto = portableCrypto} = this.options;
    const {antenna, body, disk, motion, sms} = this;
    this.powerOff();
    const power = (this.power = new PowerSupply(clock));
    power.plug(() => {
      antenna.accept.set(null);
      motion.onFix = () => {};
    });
    const whilePowered = (task: () => void) => this.power === power && task();
    startUnit({
      identity: {serial, secret, epoch: this.epoch},
      clock: power.clock,
      crypto,
      flash: {
        read: name => disk.get(FLASH + name),
        write: (name, value) =>
          whilePowered(() => disk.set(FLASH + name, value)),
        remove: name => whilePowered(() => disk.delete(FLASH + name)),
      },
      car: {
        ...body.wiring,
        onChange: listener => power.plug(body.state.subscribe(listener)),
      },
      gps: {onFix: listener => (motion.onFix = listener)},
      modem: {
        connect: simulatedUplink(uplink, this, power),
        sendSms: (to, text) =>
          sms.set([...sms.get(), {at: clock.now(), to, text}]),
      },
      bluetooth: {listen: antenna.accept.set},
    });
  }
}
