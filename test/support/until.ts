import {setTimeout as sleep} from 'node:timers/promises';

type Falsy = false | 0 | '' | null | undefined;

/** Polls until `read` gives something truthy, and gives that. */
export async function until<Value>(
  read: () => Value | Falsy | Promise<Value | Falsy>,
  limitMs = 40_000,
): Promise<Value> {
  const deadline = performance.now() + limitMs;
  while (performance.now() < deadline) {
    const value = await read();
    if (value) {
      return value;
    }
    await sleep(20);
  }
  throw new Error(`Still not so after ${limitMs} ms: ${read}`);
}
