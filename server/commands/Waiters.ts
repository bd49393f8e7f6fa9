import type {CloudStatus, Command} from '@fobless/protocol';
import type {CommandName} from './commandRows';

export interface Outcome {
  command: CommandName & Pick<Command, 'status' | 'error' | 'ackAt'>;
  status: CloudStatus;
}

export interface Waiter {
  /** The outcome, or null if there is none by then. */
  until(deadline: number): Promise<Outcome | null>;
  leave(): void;
}

const keyOf = ({vehicleId, id}: CommandName) => `${vehicleId}/${id}`;

/** The requests on this process that wait for a command's outcome. */
export class Waiters {
  private readonly waiting = new Map<string, Set<(outcome: Outcome) => void>>();

  /** Hears from now on, so that an outcome that comes before `until` is not missed. */
  join(name: CommandName): Waiter {
    const key = keyOf(name);
    const group = this.waiting.get(key) ?? new Set();
    let wake: (outcome: Outcome | null) => void;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const outcome = new Promise<Outcome | null>(resolve => {
      wake = resolve;
      this.waiting.set(key, group.add(wake));
    });
    return {
      until: deadline => {
        timer = setTimeout(
          () => wake(null),
          Math.max(0, deadline - Date.now()),
        );
        return outcome;
      },
      leave: () => {
        clearTimeout(timer);
        if (group.delete(wake) && group.size === 0) {
          this.waiting.delete(key);
        }
      },
    };
  }

  tell(outcome: Outcome): void {
    this.waiting.get(keyOf(outcome.command))?.forEach(wake => wake(outcome));
  }
}
