import type {Clock, Stop} from '@fobless/protocol';
import type {Services} from '../services/Services';

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 5000;

export const wait = (clock: Clock, ms: number): Promise<void> =>
  new Promise(resolve => clock.after(ms, resolve));

export function every(clock: Clock, ms: number, task: () => void): Stop {
  const tick = () => {
    cancel = clock.after(ms, tick);
    task();
  };
  let cancel = clock.after(ms, tick);
  return () => cancel();
}

/** Reads from the phone's storage until it answers: a failed read says nothing of what is there. */
export async function readPatiently<Value>(
  {clock, crashes}: Pick<Services, 'clock' | 'crashes'>,
  read: () => Promise<Value>,
): Promise<Value> {
  for (let ms = FIRST_RETRY_MS; ; ms = Math.min(2 * ms, LONGEST_RETRY_MS)) {
    try {
      return await read();
    } catch (error) {
      if (ms === FIRST_RETRY_MS) {
        crashes.capture(error);
      }
      await wait(clock, ms);
    }
  }
}
