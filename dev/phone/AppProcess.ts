import type {Clock, Stop} from '@fobless/protocol';

type AsyncCall = (...args: never[]) => Promise<unknown>;

const forever = () => new Promise<never>(() => {});

/**
 * One run of the app. A killed app gets no chance to tidy up: its timers and
 * listeners end, and its calls neither act nor come back.
 */
export class AppProcess {
  private alive = true;
  private readonly stops = new Set<Stop>();

  kill(): void {
    this.alive = false;
    this.stops.forEach(stop => stop());
  }

  subscription<Args extends unknown[]>(start: (...args: Args) => Stop) {
    return (...args: Args): Stop => {
      if (!this.alive) {
        return () => {};
      }
      const end = start(...args);
      const stop = () => {
        if (this.stops.delete(stop)) {
          end();
        }
      };
      this.stops.add(stop);
      return stop;
    };
  }

  clock(clock: Clock): Clock {
    const after = this.subscription(clock.after.bind(clock));
    return {
      now: () => clock.now(),
      uptime: () => clock.uptime(),
      after(ms, task) {
        const stop = after(ms, () => {
          stop();
          task();
        });
        return stop;
      },
    };
  }

  /** The named methods of a service, as this run sees them. */
  calls<Name extends string, Service extends Record<Name, AsyncCall>>(
    service: Service,
    names: readonly Name[],
  ): Pick<Service, Name> {
    const whileAlive =
      (name: Name): AsyncCall =>
      (...args) =>
        this.alive
          ? service[name](...args).finally(() => this.alive || forever())
          : forever();
    return Object.fromEntries(
      names.map(name => [name, whileAlive(name)]),
    ) as Pick<Service, Name>;
  }
}
