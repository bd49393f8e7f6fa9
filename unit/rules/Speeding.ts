import {speedText, type Language} from '@fobless/protocol';
import type {Position} from '../gps/Movement';
import {Durable} from '../storage/Durable';
import type {RuleContext} from './RuleContext';

const OVER_FOR_MS = 10_000;
const SMS_GAP_MS = 5 * 60_000;
/** An episode ends this far under the limit, or after 10 s at or under it: hovering at the limit is one episode. */
const CLEAR_MARGIN_KMH = 5;
/** Fixes further apart than this do not show that the speed stayed up. */
const MAX_GAP_MS = 20_000;

const SMS: Record<
  Language,
  (car: string, speed: string, limit: string) => string
> = {
  en: (car, speed, limit) =>
    `Fobless: ${car} is doing ${speed}, over your limit of ${limit}.`,
  es: (car, speed, limit) =>
    `Fobless: ${car} va a ${speed}, por encima de tu límite de ${limit}.`,
};

/** One event for each spell above the limit, and an SMS at most every five minutes. */
export class Speeding {
  private readonly record;
  private smsAllowedAt: number;
  /** The present run of readings on one side of the limit. */
  private run: {over: boolean; since: number; last: number} | null = null;
  private raised = false;

  constructor(private readonly unit: RuleContext) {
    this.record = new Durable<{lastSmsAt: number | null}>(
      unit.flash,
      'speeding',
      {lastSmsAt: null},
    );
    const sinceSms = unit.now() - (this.record.value.lastSmsAt ?? -Infinity);
    this.smsAllowedAt =
      unit.clock.uptime() + SMS_GAP_MS - Math.max(0, sinceSms);
  }

  onPosition({speedKmh, at}: Position): void {
    if (!this.unit.car.read().ignitionOn) {
      this.run = null;
      this.raised = false;
      return;
    }
    const limit = this.unit.config().speedLimitKmh;
    const over = speedKmh > limit;
    const since =
      this.run?.over === over && at - this.run.last <= MAX_GAP_MS
        ? this.run.since
        : at;
    const lasted = at - since >= OVER_FOR_MS;
    this.run = {over, since, last: at};
    if (over && lasted && !this.raised) {
      this.raised = true;
      this.unit.log('speeding', speedKmh);
      this.sendSms(speedKmh);
    } else if (!over && (lasted || speedKmh <= limit - CLEAR_MARGIN_KMH)) {
      this.raised = false;
    }
  }

  private sendSms(speedKmh: number): void {
    const {clock, modem} = this.unit;
    const {smsWarnPhone, nickname, speedLimitKmh, distanceUnit, language} =
      this.unit.config();
    if (smsWarnPhone !== null && clock.uptime() >= this.smsAllowedAt) {
      this.smsAllowedAt = clock.uptime() + SMS_GAP_MS;
      this.record.update({lastSmsAt: this.unit.now()});
      modem.sendSms(
        smsWarnPhone,
        SMS[language](
          nickname,
          speedText(speedKmh, distanceUnit),
          speedText(speedLimitKmh, distanceUnit),
        ),
      );
    }
  }
}
