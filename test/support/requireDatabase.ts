import {Client} from 'pg';

const ADVICE =
  'Set DATABASE_URL to a PostgreSQL server on which tests may create databases, such as postgres://postgres@localhost:5432/postgres';

function giveUp(line: string): never {
  console.error(line);
  process.exit(1);
}

/** Ends the run with one line, before any test, when there is no database to test on. */
export default async function requireDatabase() {
  const connectionString = process.env.DATABASE_URL || giveUp(ADVICE);
  try {
    const client = new Client({
      connectionString,
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
    await client.end();
  } catch (error: any) {
    giveUp(`${ADVICE} (the present one gives: ${error.message || error.code})`);
  }
}
