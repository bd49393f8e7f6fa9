import {Client} from 'pg';
import {channelOf, type BusMessage} from './messages';

/** The first key of the advisory lock by which a process shows that it is alive. */
const NODE_LOCKS = 0x666f62;
const TIMEOUT_MS = 10_000;

/** A process's own connection: it hears the bus, and its lock ends when the process does. */
export class Listener {
  private readonly client: Client;

  constructor(databaseUrl: string, hear: (message: BusMessage) => void) {
    this.client = new Client({
      connectionString: databaseUrl,
      application_name: 'fobless-bus',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    // The next call of `liveNodes` fails, and is what reports it.
    this.client.on('error', () => {});
    this.client.on('notification', ({payload}) =>
      (JSON.parse(payload || '[]') as BusMessage[]).forEach(hear),
    );
  }

  async open(node: number): Promise<void> {
    await this.client.connect();
    // The idle timeout frees the lock of a host that vanished without closing its sockets.
    await this.client.query(`
      set idle_session_timeout = ${2 * TIMEOUT_MS};
      listen ${channelOf()};
      listen ${channelOf(node)};
      select pg_advisory_lock_shared(${NODE_LOCKS}, ${node});
    `);
  }

  async liveNodes(): Promise<number[]> {
    const {rows} = await this.client.query<{node: number}>(`
      select objid::integer as node from pg_locks
      where locktype = 'advisory' and classid = ${NODE_LOCKS} and objsubid = 2
        and database = (select oid from pg_database where datname = current_database())
    `);
    return rows.map(({node}) => node);
  }

  close(): Promise<void> {
    return this.client.end();
  }
}
