import {Pool, TypeOverrides, types, type PoolConfig} from 'pg';
import type {Logger} from 'pino';

const CONNECT_TIMEOUT_MS = 8000;

/** For a process that serves. An operator's command may take as long as it needs. */
export const SERVING_TIMEOUTS: PoolConfig = {
  statement_timeout: 10_000,
  // Frees the locks of a host that vanished in mid-transaction.
  idle_in_transaction_session_timeout: 10_000,
  // For a database that says nothing at all. A phone waits 15 s.
  query_timeout: 12_000,
  // Only in this mode does the driver close a connection that timed out.
  // Otherwise it returns to the pool, perhaps inside its open transaction.
  pipeline: true,
};

export function createPool(
  url: string,
  size: number,
  log: Logger,
  timeouts?: PoolConfig,
): Pool {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    ...timeouts,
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
