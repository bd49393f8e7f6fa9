import {inServiceMode, type CommandType, type Refusal} from '@fobless/protocol';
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

interface Ledger {
  /** The highest frame counter of each key. */
  counters: Record<string, number>;
  outcomes: [commandId: string, refusal: Refusal | null][];
}

/** Decides each command, and acts on it once. */
export class Commands {
  private readonly ledger;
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
   * Gives the refusal, or null when done. A repeated id gets its first outcome.
   * Id and counter reach the flash before the car is touched.
   */
  run(order: Order, counter?: number): Refusal | null {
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
    if (!earlier && !refusal) {
      this.act(order);
      this.noteUse(order.keyId);
      this.unit.changed();
    }
    return refusal;
  }

  private refusalOf({cmd}: Order): Refusal | null {
    const {doorOpen, ignitionOn} = this.unit.car.read();
    const ifDoorOpen = doorOpen ? 'door_open' : null;
    const ifIgnitionOn = ignitionOn ? 'ignition_on' : null;
    switch (cmd) {
      case 'unlock_auto':
        return this.rules.passiveEntry.refusalToUnlock();
      case 'lock':
        return ifDoorOpen;
      case 'arm':
        return ifIgnitionOn ?? ifDoorOpen;
      case 'stop':
        return ifIgnitionOn;
      case 'trunk':
        return this.rules.immobilizer.carIsRolling ? 'moving' : null;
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
        return car.setLocked(true);
      // Unlocking disarms and arming locks: an armed, open car would turn its siren on its owner.
      case 'unlock':
        passiveEntry.unlockedByHand();
        car.setLocked(false);
        return alarm.setArmed(false);
      case 'arm':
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
