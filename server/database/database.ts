import {CamelCasePlugin, Kysely, PostgresDialect, sql} from 'kysely';
import {Client, type Pool, type PoolConfig} from 'pg';
import type {Logger} from 'pino';
import {OperatorError} from '../OperatorError';
import type {Settings} from '../settings/settings';
import type {AccountTables} from './accountTables';
import type {FleetTables} from './fleetTables';
import {createPool} from './pool';

export type Tables = AccountTables & FleetTables;
/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/** Expiry runs on the database's clock, the one that every process shares. */
export const NOW = sql<Date>`now()`;
export const secondsFromNow = (seconds: number) =>
  sql<Date>`now() + make_interval(secs => ${seconds})`;
export const secondsUntil = (column: string) =>
  sql<number>`greatest(0, ceil(extract(epoch from ${sql.ref(column)} - now())))::int`;

/** Where the address leads, without its password. */
function placeOf(databaseUrl: string): string {
  try {
    const {host, port, database} = new Client(databaseUrl);
    return `${host}:${port}/${database}`;
  } catch (error) {
    throw new OperatorError(
      `DATABASE_URL cannot be read: ${(error as Error).message}. In a password, write # / ? as %23 %2F %3F`,
    );
  }
}

export async function connect(
  {databaseUrl, databasePoolSize}: Settings,
  log: Logger,
  timeouts?: PoolConfig,
): Promise<{db: Db; pool: Pool}> {
  const place = placeOf(databaseUrl);
  const pool = createPool(databaseUrl, databasePoolSize, log, timeouts);
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const {message, code} = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `DATABASE_URL names ${place}, which cannot be used: ${message || code}`,
    );
  }
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  return {db, pool};
}
