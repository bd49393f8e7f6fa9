import type {Stop} from '@fobless/protocol';

/** Shares one source among listeners. `onChange` follows each arrival and departure. */
export class Listeners<Listener> {
  private readonly entries = new Set<{listener: Listener}>();

  constructor(private readonly onChange?: () => void) {}

  get all(): Listener[] {
    return Array.from(this.entries, entry => entry.listener);
  }

  add(listener: Listener): Stop {
    const entry = {listener};
    this.entries.add(entry);
    this.onChange?.();
    return () => {
      if (this.entries.delete(entry)) {
        this.onChange?.();
      }
    };
  }

  /** Passes over listeners that come or go meanwhile. */
  tell(call: (listener: Listener) => void): void {
    for (const entry of [...this.entries]) {
      if (this.entries.has(entry)) {
        call(entry.listener);
      }
    }
  }
}
