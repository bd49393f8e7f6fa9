import type {Snapshot} from '@fobless/protocol';
import type {Tracker} from './gps/Tracker';
import type {GpsFix, Sensors} from './Hardware';
import {Alarm} from './rules/Alarm';
import {Ignition} from './rules/Ignition';
import {Immobilizer} from './rules/Immobilizer';
import {PassiveEntry} from './rules/PassiveEntry';
import {RemoteStart} from './rules/RemoteStart';
import type {RuleContext} from './rules/RuleContext';
import {Speeding} from './rules/Speeding';
import {Tow} from './rules/Tow';
import {TripRecorder} from './rules/TripRecorder';

export type CarFacts = Omit<Snapshot, 'epoch' | 'seq'>;

/** Hands what the car and the receiver say to each rule, and gathers what the rules know. */
export class Rules {
  readonly alarm;
  readonly passiveEntry;
  readonly immobilizer;
  readonly remoteStart;
  readonly tow;
  private readonly ignition;
  private readonly speeding;
  private readonly trips;
  private sensors: Sensors;

  constructor(
    private readonly unit: RuleContext,
    private readonly tracker: Tracker,
  ) {
    this.alarm = new Alarm(unit);
    this.passiveEntry = new PassiveEntry(unit, this.alarm);
    this.immobilizer = new Immobilizer(unit);
    this.remoteStart = new RemoteStart(unit);
    this.tow = new Tow(unit, this.alarm);
    this.ignition = new Ignition(unit);
    this.speeding = new Speeding(unit);
    this.trips = new TripRecorder(unit);
    // A door or the ignition that was forced while the unit was down still raises the alarm.
    this.sensors = {...unit.car.read(), doorOpen: false, ignitionOn: false};
  }

  onSensors(): void {
    const before = this.sensors;
    const now = this.unit.car.read();
    this.sensors = now;
    if (before.ignitionOn && !now.ignitionOn) {
      this.tracker.park().forEach(step => this.trips.onStep(step));
    }
    this.trips.onIgnition(now.ignitionOn);
    this.ignition.onSensors(now);
    this.alarm.onSensors(now, before);
    this.tow.check();
    this.remoteStart.onSensors(now, before);
    this.immobilizer.engageIfParked();
    this.passiveEntry.onSensors(now, before);
    this.unit.changed();
  }

  onFix(fix: GpsFix): void {
    const at = this.unit.clock.uptime();
    const steps = this.tracker.add(fix, at);
    const {position} = this.tracker;
    for (const step of steps) {
      this.trips.onStep(step);
      this.speeding.onPosition(step);
      if (step.metres > 0) {
        this.tow.onPlace(step, true);
      }
    }
    const believed = position?.at === at;
    if (believed && steps.length === 0) {
      this.speeding.onPosition(position);
      this.tow.onPlace(position, false);
    }
    this.immobilizer.onSpeed(believed ? fix.speedKmh : null);
    this.unit.changed();
  }

  /** The next owner starts with no trip under way, and with no alarm that they could not switch off. */
  onNewOwner(): void {
    this.alarm.setArmed(false);
    this.remoteStart.stop();
    this.trips.abandon();
    this.trips.onIgnition(this.sensors.ignitionOn);
  }

  /** A driven car that has lost its fix counts as moving until it is seen to stop. */
  get moving(): boolean {
    const speedKmh = this.tracker.position?.speedKmh ?? 0;
    return (
      this.immobilizer.carIsRolling || (this.sensors.ignitionOn && speedKmh > 0)
    );
  }

  facts(): CarFacts {
    const {tiltDeg: _, batteryV, ...sensed} = this.unit.car.read();
    const {position} = this.tracker;
    return {
      ...sensed,
      batteryV: Math.round(batteryV * 10) / 10,
      armed: this.alarm.armed,
      alarmSounding: this.alarm.sounding,
      immobilized: this.immobilizer.mode === 'on',
      immobilizePending: this.immobilizer.mode === 'pending',
      phonePresent: this.passiveEntry.presence.anyoneHere,
      cooldownLeftMs: this.passiveEntry.cooldownLeftMs,
      remoteStartLeftS: this.remoteStart.leftS,
      configVersion: this.unit.config().version,
      position: position && {
        lat: position.lat,
        lon: position.lon,
        speedKmh: position.speedKmh,
        heading: position.heading,
        ageS: Math.floor((this.unit.clock.uptime() - position.at) / 1000),
      },
    };
  }
}
