import type {Stop} from '@fobless/protocol';

/** A value of the simulated world. `subscribe` and `get` suit React's `useSyncExternalStore`. */
export class Observable<T> {
  private readonly listeners = new Set<(value: T) => void>();

  constructor(private value: T) {}

  get = (): T => this.value;

  set = (value: T): void => {
    if (value !== this.value) {
      this.value = value;
      [...this.listeners].forEach(listener => listener(this.value));
    }
  };

  subscribe = (listener: (value: T) => void): Stop => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Like `subscribe`, and starts with the present value. */
  follow = (listener: (value: T) => void): Stop => {
    listener(this.value);
    return this.subscribe(listener);
  };
}
