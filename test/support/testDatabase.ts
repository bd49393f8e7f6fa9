import {randomBytes} from 'node:crypto';
import {Client} from 'pg';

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
