import {REMOTE_START_MS, Timer} from '@fobless/protocol';
import type {Sensors} from '../Hardware';
import type {RuleContext} from './RuleContext';

/** Runs the engine for ten minutes at most. */
export class RemoteStart {
  private readonly timer;
  private endsAt = 0;

  constructor(private readonly unit: RuleContext) {
    this.timer = new Timer(unit.clock, () => this.stop());
    // A restart loses the countdown, so it ends the run.
    unit.car.setRemoteStart(false);
  }

  get leftS(): number {
    return this.timer.running
      ? Math.max(1, Math.ceil((this.endsAt - this.unit.clock.uptime()) / 1000))
      : 0;
  }

  /** A repeat leaves the countdown alone. */
  start(): void {
    if (!this.timer.running) {
      this.endsAt = this.unit.clock.uptime() + REMOTE_START_MS;
      this.timer.start(REMOTE_START_MS);
      this.unit.car.setRemoteStart(true);
    }
  }

  stop(): void {
    this.timer.stop();
    this.unit.car.setRemoteStart(false);
    this.unit.changed();
  }

  /** The ignition takes over, and a stalled engine is not cranked again. */
  onSensors({ignitionOn, engineRunning}: Sensors, before: Sensors): void {
    if (
      this.timer.running &&
      (ignitionOn || (before.engineRunning && !engineRunning))
    ) {
      this.stop();
    }
  }
}
