import {randomBytes} from 'node:crypto';
import {Client, type Pool} from 'pg';

/** Runs one statement on the server at DATABASE_URL, outside any test's database. */
export async function administer(statement: string) {
  const client = new Client(process.env.DATABASE_URL);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database of the caller's own. */
export async function createTestDatabase() {
  const name = `fobless_test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name} template template0`);
  const url = new URL(process.env.DATABASE_URL ?? '');
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => administer(`drop database if exists ${name} with (force)`),
  };
}

/** Every row of every table as text, with bytes in hex: what a stolen backup would show. */
export async function everythingIn(pool: Pool): Promise<string> {
  const {rows: tables} = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const {rows} = await pool.query(
    tables.map(({name}) => `select t::text from ${name} t`).join(' union all '),
  );
  return rows.map(({t}) => t).join('\n');
}

/** Cuts every connection to a test's database, and refuses new ones until `work` is done. */
export async function duringOutage(name: string, work: () => Promise<void>) {
  await administer(`alter database ${name} allow_connections false`);
  try {
    await administer(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
    await work();
  } finally {
    await administer(`alter database ${name} allow_connections true`);
  }
}

/** Keeps a transaction open, with the locks that `statement` takes, until `commit`. */
export async function holdOpen(url: string, statement: string) {
  const client = new Client(url);
  await client.connect();
  await client.query(`begin; ${statement}`);
  const waiting = () =>
    client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
  return {
    countWaiting: async () => (await waiting()).rowCount,
    async commit() {
      await client.query('commit');
      await client.end();
    },
  };
}
