import {
  COMMAND_TIMEOUT_MS,
  inServiceMode,
  type CommandType,
  type Refusal,
} from '@fobless/protocol';
import type {Sensors} from './Hardware';
import type {Rules} from './Rules';
import type {RuleContext} from './rules/RuleContext';
import {Durable} from './storage/Durable';

/** Far more than can arrive within one command's ten seconds. */
const REMEMBERED = 64;
const KEY_USE_GAP_MS = 60_000;

/** An authentic, timely command from either channel. */
export type Order = {commandId: string} & (
  {cmd: CommandType; keyId: string | null} | {cmd: 'unlock_auto'; keyId: string}
);

type Respond = (refusal: Refusal | null) => void;

/** What the sensors must show before a command is acknowledged. */
const DONE_WHEN: Partial<Record<Order['cmd'], (car: Sensors) => boolean>> = {
  lock: car => car.locked,
  arm: car => car.locked,
  unlock: car => !car.locked,
  unlock_auto: car => !car.locked,
  trunk: car => car.trunkOpen,
  start: car => car.engineRunning,
  stop: car => !car.engineRunning,
};

interface Ledger {
  /** The highest frame counter of each key. */
  counters: Record<string, number>;
  outcomes: [commandId: string, refusal: Refusal | null][];
}

/** Decides each command, and acts on it once. */
export class Commands {
  private readonly ledger;
  private unconfirmed: {cmd: Order['cmd']; respond: Respond; until: number}[] =
    [];
  private readonly keyUsedAt = new Map<string, number>();

  constructor(
    private readonly unit: RuleContext,
    private readonly rules: Rules,
  ) {
    this.ledger = new Durable<Ledger>(unit.flash, 'commands', {
      counters: {},
      outcomes: [],
    });
  }

  counterOf(keyId: string): number {
    return this.ledger.value.counters[keyId] ?? 0;
  }

  /**
   * Responds with the refusal, or with null once the car shows the command done.
   * A repeated id does not act again: id and counter reach the flash first.
   */
  run(order: Order, respond: Respond, counter?: number): void {
    const {outcomes} = this.ledger.value;
    const earlier = outcomes.find(
      ([commandId]) => commandId === order.commandId,
    );
    const refusal = earlier ? earlier[1] : this.refusalOf(order);
    const counters = this.unit
      .config()
      .keyIds.map(
        keyId =>
          [
            keyId,
            (keyId === order.keyId ? counter : undefined) ??
              this.counterOf(keyId),
          ] as const,
      );
    this.ledger.update({
      counters: Object.fromEntries(counters),
      outcomes: earlier
        ? outcomes
        : [...outcomes.slice(1 - REMEMBERED), [order.commandId, refusal]],
    });
    if (refusal) {
      return respond(refusal);
    }
    if (!earlier) {
      this.act(order);
      this.noteUse(order.keyId);
      this.unit.changed();
    }
    this.unconfirmed.push({
      cmd: order.cmd,
      respond,
      until: this.unit.clock.uptime() + COMMAND_TIMEOUT_MS,
    });
    this.confirm();
  }

  confirm(): void {
    const {car, clock} = this.unit;
    const waiting = this.unconfirmed.filter(
      ({until}) => clock.uptime() <= until,
    );
    const done = waiting.filter(
      ({cmd}) => DONE_WHEN[cmd]?.(car.read()) ?? true,
    );
    this.unconfirmed = waiting.filter(each => !done.includes(each));
    done.forEach(({respond}) => respond(null));
  }

  private refusalOf({cmd, keyId}: Order): Refusal | null {
    const {doorOpen, ignitionOn} = this.unit.car.read();
    const ifDoorOpen = doorOpen ? 'door_open' : null;
    const ifIgnitionOn = ignitionOn ? 'ignition_on' : null;
    switch (cmd) {
      case 'unlock_auto':
        return this.rules.passiveEntry.refusalToUnlock(keyId);
      case 'lock':
        return ifDoorOpen;
      case 'arm':
        return ifIgnitionOn ?? ifDoorOpen;
      case 'stop':
        return ifIgnitionOn;
      case 'trunk':
        return this.rules.moving ? 'moving' : null;
      case 'start':
        if (this.rules.immobilizer.mode !== 'off') {
          return 'immobilized';
        }
        return inServiceMode(this.unit.config(), this.unit.now())
          ? 'service_mode'
          : ifIgnitionOn;
      default:
        return null;
    }
  }

  private act(order: Order): void {
    const {car} = this.unit;
    const {alarm, immobilizer, passiveEntry, remoteStart} = this.rules;
    switch (order.cmd) {
      case 'unlock_auto':
        return passiveEntry.unlockFor(order.keyId);
      case 'lock':
        passiveEntry.presence.hold(order.keyId);
        return car.setLocked(true);
      // Unlocking disarms and arming locks: an armed, open car would turn its siren on its owner.
      case 'unlock':
        passiveEntry.unlockedByHand();
        alarm.setArmed(false);
        return car.setLocked(false);
      case 'arm':
        passiveEntry.presence.hold(order.keyId);
        car.setLocked(true);
        return alarm.setArmed(true);
      case 'disarm':
        return alarm.setArmed(false);
      case 'trunk':
        return alarm.openTrunk();
      case 'start':
        return remoteStart.start();
      case 'stop':
        return remoteStart.stop();
      case 'immobilize':
        remoteStart.stop();
        return immobilizer.request();
      case 'release':
        return immobilizer.release();
      case 'locate':
        return car.hornAndFlash();
    }
  }

  private noteUse(keyId: string | null): void {
    const now = this.unit.clock.uptime();
    if (
      keyId !== null &&
      now - (this.keyUsedAt.get(keyId) ?? -Infinity) >= KEY_USE_GAP_MS
    ) {
      this.keyUsedAt.set(keyId, now);
      this.unit.report({kind: 'key_used', keyId}, now);
    }
  }
}
