import {Mutex} from 'async-mutex';
import * as z from 'zod';
import type {KeyVault} from '../../../src/services/KeyVault';
import type {Secrets} from './Secrets';

const KEY = 'key.';
const countSchema = z.object({keyId: z.string(), counter: z.int()});
const keySchema = countSchema.extend({secret: z.string()});

const slotsOf = (vehicleId: string) =>
  [`counter.a.${vehicleId}`, `counter.b.${vehicleId}`] as const;

/**
 * A key's own item is written once. Its counter has two more, and each write
 * replaces the lower, so one that is cut short loses nothing that counts.
 */
export function createKeyVault(secrets: Secrets): KeyVault {
  const turn = new Mutex();

  async function readItem<T>(name: string, schema: z.ZodType<T>) {
    const text = await secrets.read(name);
    return text === null ? null : schema.parse(JSON.parse(text));
  }

  async function load(vehicleId: string) {
    const stored = await readItem(KEY + vehicleId, keySchema);
    if (!stored) {
      return null;
    }
    const readSlot = async (slot: string) => {
      const count = await readItem(slot, countSchema);
      return count?.keyId === stored.keyId ? count.counter : -1;
    };
    const [slotA, slotB] = slotsOf(vehicleId);
    const [a, b] = await Promise.all([readSlot(slotA), readSlot(slotB)]);
    return {
      key: {...stored, vehicleId, counter: Math.max(stored.counter, a, b)},
      spareSlot: a <= b ? slotA : slotB,
    };
  }

  return {
    read: vehicleId =>
      turn.runExclusive(async () => (await load(vehicleId))?.key ?? null),

    save: ({vehicleId, keyId, secret, counter}) =>
      turn.runExclusive(() =>
        secrets.write(
          KEY + vehicleId,
          JSON.stringify({keyId, secret, counter}),
        ),
      ),

    saveCounter: (vehicleId, counter) =>
      turn.runExclusive(async () => {
        const held = await load(vehicleId);
        if (held) {
          const count = {keyId: held.key.keyId, counter};
          await secrets.write(held.spareSlot, JSON.stringify(count));
        }
      }),

    remove: vehicleId =>
      turn.runExclusive(async () => {
        for (const name of [KEY + vehicleId, ...slotsOf(vehicleId)]) {
          await secrets.remove(name);
        }
      }),

    list: () =>
      turn.runExclusive(async () =>
        (await secrets.names())
          .filter(name => name.startsWith(KEY))
          .map(name => name.slice(KEY.length)),
      ),
  };
}
