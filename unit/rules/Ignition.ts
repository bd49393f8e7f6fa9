import type {Sensors} from '../Hardware';
import {Durable} from '../storage/Durable';
import type {RuleContext} from './RuleContext';

/** Logs each turn of the key, including one made while the unit was restarting. */
export class Ignition {
  private readonly record;

  constructor(private readonly unit: RuleContext) {
    this.record = new Durable(unit.flash, 'ignition', {on: false});
  }

  onSensors({ignitionOn}: Sensors): void {
    if (ignitionOn !== this.record.value.on) {
      this.unit.log(ignitionOn ? 'ignition_on' : 'ignition_off');
      this.record.update({on: ignitionOn});
    }
  }
}
