import type {ReportOf, UnitConfig} from '@fobless/protocol';
import type {Hardware} from '../Hardware';
import type {NewReport} from '../storage/Outbox';

/** What a rule may touch. */
export interface RuleContext extends Pick<
  Hardware,
  'car' | 'clock' | 'flash' | 'modem'
> {
  config(): UnitConfig;
  /** The date and time, for what must outlast a restart. Deadlines run on `clock.uptime`. */
  now(): number;
  report(report: NewReport, uptime: number): number;
  /** Reports an event at the car's position. */
  log(type: ReportOf<'event'>['type'], value?: number): void;
  /** Tells the phones and the server, if the snapshot now differs. */
  changed(): void;
}
