import {PRESENCE_MS, type Stop, type Whereabouts} from '@fobless/protocol';
import {Durable} from '../storage/Durable';
import type {RuleContext} from './RuleContext';

const NEARNESS = {gone: 0, around: 1, here: 2};

interface Phone {
  place: keyof typeof NEARNESS;
  /** The phone's own rule: silence for this long means that it has left. */
  lockAfterMs: number;
  /** The car was locked with this phone beside it, and stays locked until the phone has left. */
  held: boolean;
}

/** Which phones are about the car. It outlasts a restart, so that no departure goes unnoticed. */
export class Presence {
  private readonly record;
  private readonly deadlines = new Map<string, {at: number; cancel: Stop}>();
  private readonly lost = new Set<string>();

  constructor(
    private readonly unit: RuleContext,
    private readonly onDeparture: () => void,
  ) {
    this.record = new Durable<{phones: Record<string, Phone>}>(
      unit.flash,
      'presence',
      {phones: {}},
    );
    for (const [keyId, {lockAfterMs}] of Object.entries(this.phones)) {
      this.lost.add(keyId);
      this.expect(keyId, unit.clock.uptime() + lockAfterMs);
    }
  }

  get anyoneHere(): boolean {
    return Object.values(this.phones).some(({place}) => place === 'here');
  }

  /** `askedAt` is when the unit sent the heartbeat, so that a delayed answer buys no time. */
  hear(
    keyId: string,
    whereabouts: Whereabouts,
    lockAfterMs: number,
    askedAt: number,
  ): void {
    if (whereabouts === 'off') {
      this.forget(keyId);
      return;
    }
    const before = this.phones[keyId]?.place ?? 'gone';
    const place = whereabouts === 'unsure' ? before : whereabouts;
    const held = place === 'here' && this.isHeld(keyId);
    this.record.update({
      phones: {...this.phones, [keyId]: {place, lockAfterMs, held}},
    });
    this.expect(keyId, askedAt + PRESENCE_MS + lockAfterMs);
    this.lost.delete(keyId);
    if (NEARNESS[place] < NEARNESS[before]) {
      this.onDeparture();
    }
  }

  isHeld(keyId: string): boolean {
    return this.phones[keyId]?.held ?? false;
  }

  /** Holds every phone that is here, and the one that asked for the lock, whose word may still be on its way. */
  hold(askedBy: string | null = null): void {
    const phones = Object.entries(this.phones).map(
      ([keyId, phone]) =>
        [
          keyId,
          {
            ...phone,
            held: phone.held || phone.place === 'here' || keyId === askedBy,
          },
        ] as const,
    );
    this.record.update({phones: Object.fromEntries(phones)});
  }

  disconnected(keyId: string): void {
    const phone = this.phones[keyId];
    const deadline = this.deadlines.get(keyId);
    if (phone && deadline) {
      this.lost.add(keyId);
      this.expect(
        keyId,
        Math.min(deadline.at, this.unit.clock.uptime() + phone.lockAfterMs),
      );
    }
  }

  /** Stops waiting for phones whose link is already down. */
  forgetLost(): void {
    this.lost.forEach(keyId => this.forget(keyId));
  }

  private get phones() {
    return this.record.value.phones;
  }

  private expect(keyId: string, at: number): void {
    const {clock} = this.unit;
    this.deadlines.get(keyId)?.cancel();
    const cancel = clock.after(at - clock.uptime(), () => {
      this.forget(keyId);
      this.onDeparture();
    });
    this.deadlines.set(keyId, {at, cancel});
  }

  private forget(keyId: string): void {
    const {[keyId]: _, ...phones} = this.phones;
    this.deadlines.get(keyId)?.cancel();
    this.deadlines.delete(keyId);
    this.lost.delete(keyId);
    this.record.update({phones});
  }
}
