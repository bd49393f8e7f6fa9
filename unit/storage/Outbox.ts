import type {Report} from '@fobless/protocol';
import type {Flash} from '../Hardware';
import type {Calendar} from './Calendar';
import {Durable} from './Durable';

/** About 125 hours of driving with no signal. Past it, points give way to events and trip totals. */
const POINT_CAPACITY = 90_000;
const CAPACITY = 100_000;

type Unnumbered<R> = R extends Report ? Omit<R, 'seq' | 'at'> : never;
export type NewReport = Unnumbered<Report>;

interface Entry {
  report: Report;
  boot: number;
  uptime: number;
}

const nameOf = (seq: number) => `report/${seq}`;

/** Reports that the server has yet to acknowledge, one flash record each. */
export class Outbox {
  onAdd = (): void => {};
  private readonly head;
  private next: number;

  constructor(
    private readonly flash: Flash,
    private readonly calendar: Calendar,
  ) {
    this.head = new Durable(flash, 'outbox', {first: 1});
    this.next = this.head.value.first;
    while (flash.read(nameOf(this.next)) !== undefined) {
      this.next += 1;
    }
    // A power cut in the middle of `dropThrough` leaves these behind.
    for (
      let seq = this.head.value.first - 1;
      flash.read(nameOf(seq)) !== undefined;
      seq -= 1
    ) {
      flash.remove(nameOf(seq));
    }
  }

  /** Gives the report's number. */
  add(report: NewReport, uptime: number): number {
    const seq = this.next;
    if (
      report.kind === 'point' &&
      seq - this.head.value.first >= POINT_CAPACITY
    ) {
      return seq;
    }
    const {boot} = this.calendar;
    const entry: Entry = {
      report: {...report, seq, at: this.calendar.timeAt(uptime)},
      boot,
      uptime,
    };
    this.flash.write(nameOf(seq), JSON.stringify(entry));
    this.next += 1;
    this.dropThrough(seq - CAPACITY);
    this.onAdd();
    return seq;
  }

  /** The oldest reports. Those made since the last start are dated afresh, in case the clock was set meanwhile. */
  peek(most: number): Report[] {
    const {first} = this.head.value;
    return Array.from(
      {length: Math.min(most, this.next - first)},
      (_, index) => {
        const {report, boot, uptime} = JSON.parse(
          this.flash.read(nameOf(first + index))!,
        ) as Entry;
        return boot === this.calendar.boot
          ? {...report, at: this.calendar.timeAt(uptime)}
          : report;
      },
    );
  }

  dropThrough(seq: number): void {
    const {first} = this.head.value;
    const last = Math.min(seq, this.next - 1);
    if (last >= first) {
      this.head.update({first: last + 1});
      for (let each = first; each <= last; each += 1) {
        this.flash.remove(nameOf(each));
      }
    }
  }

  clear(): void {
    this.dropThrough(Infinity);
  }
}
