import type {Hardware} from '../Hardware';
import {Durable} from './Durable';

/** Smaller differences are the network's delay, not the clock's error. */
const TOLERANCE_MS = 2000;

/** The date and time: the server's word, carried forward on uptime. It labels reports and decides no command. */
export class Calendar {
  /** How many times the unit has started in this epoch. */
  readonly boot: number;
  private readonly record;
  private offset: number;

  constructor(private readonly hardware: Pick<Hardware, 'clock' | 'flash'>) {
    const {clock, flash} = hardware;
    this.record = new Durable(flash, 'calendar', {boot: 0, clockErrorMs: 0});
    this.boot = this.record.value.boot + 1;
    this.record.update({boot: this.boot});
    this.offset = clock.now() - this.record.value.clockErrorMs - clock.uptime();
  }

  now(): number {
    return this.timeAt(this.hardware.clock.uptime());
  }

  timeAt(uptime: number): number {
    return Math.max(0, Math.round(uptime + this.offset));
  }

  correct(serverNow: number): void {
    const {clock} = this.hardware;
    if (Math.abs(serverNow - this.now()) > TOLERANCE_MS) {
      this.offset = serverNow - clock.uptime();
      this.record.update({clockErrorMs: clock.now() - serverNow});
    }
  }
}
