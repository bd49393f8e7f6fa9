import type {Clock, Stop} from '@fobless/protocol';

/** One spell of the unit being switched on. Cutting it ends every timer and connection at once. */
export class PowerSupply {
  /** Its uptime starts at zero. */
  readonly clock: Clock;
  private readonly loads = new Set<Stop>();

  constructor(world: Clock) {
    const startedAt = world.uptime();
    this.clock = {
      now: () => world.now(),
      uptime: () => world.uptime() - startedAt,
      after: (ms, task) => {
        const cancel = world.after(ms, () => {
          unplug();
          task();
        });
        const unplug = this.plug(cancel);
        return () => {
          unplug();
          cancel();
        };
      },
    };
  }

  /** Runs `onCut` when the power goes, unless unplugged before. */
  plug(onCut: Stop): Stop {
    this.loads.add(onCut);
    return () => this.loads.delete(onCut);
  }

  cut(): void {
    this.loads.forEach(onCut => onCut());
    this.loads.clear();
  }
}
