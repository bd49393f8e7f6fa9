import {sql} from 'kysely';
import type {Db} from '../database/database';
import {channelOf, type BusMessage} from './messages';

/** PostgreSQL refuses a payload of 8,000 bytes. */
const MAX_PAYLOAD_BYTES = 7900;

function toPayloads(messages: readonly BusMessage[]): string[] {
  const groups: string[][] = [];
  let group: string[] = [];
  let bytes = Infinity;
  for (const message of messages) {
    const text = JSON.stringify(message);
    const size = Buffer.byteLength(text) + 1;
    if (bytes + size > MAX_PAYLOAD_BYTES) {
      group = [];
      groups.push(group);
      bytes = 0;
    }
    group.push(text);
    bytes += size;
  }
  return groups.map(texts => `[${texts.join()}]`);
}

/**
 * Tells every process, this one included, or only `node`. Inside a
 * transaction, the messages go out when and if it commits.
 */
export async function publish(
  db: Db,
  messages: readonly BusMessage[],
  node?: number,
): Promise<void> {
  if (messages.length > 0) {
    await sql`
      select pg_notify(${channelOf(node)}, payload)
      from unnest(${toPayloads(messages)}::text[]) as payload
    `.execute(db);
  }
}
