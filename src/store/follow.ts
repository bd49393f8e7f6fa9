import type {Stop} from '@fobless/protocol';
import type {State} from './slices';
import type {AppStore} from './types';

/**
 * Runs `effect` now and whenever the selected value changes, after undoing its
 * last run: `useEffect` for an app that may have no screen.
 */
export function follow<Value>(
  store: AppStore,
  select: (state: State) => Value,
  effect: (value: Value) => Stop | void,
): Stop {
  let last: {value: Value} | undefined;
  let undo: Stop | void;
  let running = false;

  const check = () => {
    // An effect may dispatch. What that changes is picked up once it has returned.
    if (running) {
      return;
    }
    const value = select(store.getState());
    if (last && Object.is(value, last.value)) {
      return;
    }
    last = {value};
    running = true;
    try {
      undo?.();
      undo = effect(value);
    } finally {
      running = false;
    }
    check();
  };

  const unsubscribe = store.subscribe(check);
  check();
  return stopAll(unsubscribe, () => undo?.());
}

/** Runs `effect` for as long as a condition holds. */
export const whileTrue = (
  store: AppStore,
  holds: (state: State) => boolean,
  effect: () => Stop | void,
): Stop => follow(store, holds, yes => (yes ? effect() : undefined));

export const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach(stop => stop());
