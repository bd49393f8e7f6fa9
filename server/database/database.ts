import {CamelCasePlugin, Kysely, PostgresDialect, sql} from 'kysely';
import {Client, Pool, TypeOverrides, types} from 'pg';
import type {Logger} from 'pino';
import {OperatorError} from '../OperatorError';
import type {Settings} from '../settings/settings';
import type {AccountTables} from './accountTables';
import type {FleetTables} from './fleetTables';

export type Tables = AccountTables & FleetTables;
/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 8000;

/** Expiry runs on the database's clock, the one that every process shares. */
export const NOW = sql<Date>`now()`;
export const secondsFromNow = (seconds: number) =>
  sql<Date>`now() + make_interval(secs => ${seconds})`;
export const secondsUntil = (column: string) =>
  sql<number>`greatest(0, ceil(extract(epoch from ${sql.ref(column)} - now())))::int`;

export function createPool(url: string, size: number, log: Logger): Pool {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    max: size,
    application_name: 'fobless',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types: parsers,
  });
  // Without both listeners, a dropped connection would end the process.
  pool.on('error', err => log.debug({err}, 'idle database connection removed'));
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'database connection lost')),
  );
  return pool;
}

export async function connect(
  {databaseUrl, databasePoolSize}: Settings,
  log: Logger,
): Promise<{db: Db; pool: Pool}> {
  const pool = createPool(databaseUrl, databasePoolSize, log);
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const {host, port, database} = new Client(databaseUrl);
    const {message, code} = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `DATABASE_URL names ${host}:${port}/${database}, which cannot be used: ${message || code}`,
    );
  }
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  return {db, pool};
}
