import {STALE_AFTER_MS, type Snapshot} from '@fobless/protocol';
import {Commands} from './Commands';
import {Tracker} from './gps/Tracker';
import type {Hardware} from './Hardware';
import {Rules} from './Rules';
import type {RuleContext} from './rules/RuleContext';
import {Calendar} from './storage/Calendar';
import {Configuration} from './storage/Configuration';
import {Durable} from './storage/Durable';
import {Outbox} from './storage/Outbox';

/** `position` when nothing but the position differs. */
export type StateChange = 'state' | 'position';

/** The unit without its links: it decides, acts and records. */
export class Controller {
  readonly calendar;
  readonly configuration;
  readonly outbox;
  readonly rules;
  readonly commands;
  readonly listeners = new Set<(change: StateChange) => void>();
  private readonly tracker;
  private readonly owner;
  private snapshots = 0;
  private announced = {state: '', position: ''};
  private announcing = false;

  constructor(readonly hardware: Hardware) {
    this.calendar = new Calendar(hardware);
    this.configuration = new Configuration(hardware);
    this.outbox = new Outbox(hardware.flash, this.calendar);
    this.tracker = new Tracker(hardware, this.calendar);
    this.owner = new Durable<{ownershipId: string | null}>(
      hardware.flash,
      'owner',
      {ownershipId: null},
    );
    const context = this.ruleContext();
    this.rules = new Rules(context, this.tracker);
    this.commands = new Commands(context, this.rules);

    this.configuration.onChange = () => this.onConfiguration();
    hardware.car.onChange(() => {
      this.rules.onSensors();
      this.commands.confirm();
    });
    hardware.gps.onFix(fix => this.rules.onFix(fix));
    this.onConfiguration();
    this.rules.onSensors();
  }

  snapshot(): Snapshot {
    this.snapshots += 1;
    return {
      ...this.rules.facts(),
      epoch: this.hardware.identity.epoch,
      seq: this.calendar.boot * 2 ** 32 + this.snapshots,
    };
  }

  private ruleContext(): RuleContext {
    const {car, clock, flash, modem} = this.hardware;
    // A unit that nobody owns records nothing.
    const report: RuleContext['report'] = (newReport, uptime) =>
      this.owner.value.ownershipId === null
        ? 0
        : this.outbox.add(newReport, uptime);
    return {
      car,
      clock,
      flash,
      modem,
      report,
      config: () => this.configuration.value,
      now: () => this.calendar.now(),
      changed: () => this.announceSoon(),
      log: (type, value) => {
        const now = clock.uptime();
        const {position} = this.tracker;
        const known = position && now - position.at <= STALE_AFTER_MS;
        const {lat, lon} = known ? position : {lat: null, lon: null};
        report({kind: 'event', type, lat, lon, value: value ?? null}, now);
      },
    };
  }

  /** Also runs at the start, so that a power cut cannot hand one owner's reports to the next. */
  private onConfiguration(): void {
    const {ownershipId} = this.configuration.value;
    if (ownershipId !== this.owner.value.ownershipId) {
      this.outbox.clear();
      this.owner.update({ownershipId});
      this.rules.onNewOwner();
    }
    this.announceSoon();
  }

  /** Waits for the present action to finish, so that nobody sees it half done. */
  private announceSoon(): void {
    if (!this.announcing) {
      this.announcing = true;
      void Promise.resolve().then(() => this.announce());
    }
  }

  private announce(): void {
    this.rules.tow.check();
    this.announcing = false;
    // The countdowns and the voltage change all the time, and wait for the next snapshot.

    const {position, cooldownLeftMs, batteryV, remoteStartLeftS, ...steady} =
      this.rules.facts();
    const before = this.announced;
    this.announced = {
      state: JSON.stringify([steady, remoteStartLeftS > 0]),
      // The flag announces the first fix after a gap, even at the same place.
      position: JSON.stringify(
        position && {...position, ageS: position.ageS > 2},
      ),
    };
    const change = (['state', 'position'] as const).find(
      part => this.announced[part] !== before[part],
    );
    if (change) {
      this.listeners.forEach(listener => listener(change));
    }
  }
}
