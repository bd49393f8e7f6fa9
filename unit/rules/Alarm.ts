import {ALARM_CAUSES, Timer, type AlarmCause} from '@fobless/protocol';
import type {Sensors} from '../Hardware';
import {Durable} from '../storage/Durable';
import type {RuleContext} from './RuleContext';

const SIREN_MS = 30_000;
/** A released lid may stay down until the owner has walked round to lift it. */
const TRUNK_ALLOWED_MS = 60_000;

const SENSOR_OF = {
  door: 'doorOpen',
  trunk: 'trunkOpen',
  ignition: 'ignitionOn',
} as const;

/** While armed, a door, the trunk or the ignition sounds the siren, with one event for each cause. */
export class Alarm {
  private readonly record;
  private readonly siren;
  private readonly causes = new Set<AlarmCause>();
  private trunkAllowedUntil = 0;

  constructor(private readonly unit: RuleContext) {
    this.record = new Durable(unit.flash, 'alarm', {armed: false});
    this.siren = new Timer(unit.clock, () => this.silence());
    unit.car.setSiren(false);
  }

  get armed(): boolean {
    return this.record.value.armed;
  }

  get sounding(): boolean {
    return this.siren.running;
  }

  setArmed(armed: boolean): void {
    this.record.update({armed});
    if (!armed) {
      this.silence();
    }
    this.unit.changed();
  }

  /** The owner's own opening of the trunk raises no alarm. */
  openTrunk(): void {
    this.trunkAllowedUntil = this.unit.clock.uptime() + TRUNK_ALLOWED_MS;
    this.unit.car.openTrunk();
  }

  onSensors(now: Sensors, before: Sensors): void {
    for (const cause of ALARM_CAUSES) {
      if (!now[SENSOR_OF[cause]] || before[SENSOR_OF[cause]]) {
        continue;
      }
      if (
        cause === 'trunk' &&
        this.unit.clock.uptime() < this.trunkAllowedUntil
      ) {
        this.trunkAllowedUntil = 0;
      } else if (this.armed && !this.causes.has(cause)) {
        this.causes.add(cause);
        this.unit.car.setSiren(true);
        this.siren.start(SIREN_MS);
        this.unit.log('alarm', ALARM_CAUSES.indexOf(cause));
      }
    }
  }

  private silence(): void {
    this.siren.stop();
    this.causes.clear();
    this.unit.car.setSiren(false);
    this.unit.changed();
  }
}
