/** Ends the run with one line, before any test, when there is no database to test on. */
export default function requireDatabase() {
  if (!process.env.DATABASE_URL) {
    console.error(
      'Set DATABASE_URL to a PostgreSQL server on which tests may create databases, such as postgres://postgres@localhost:5432/postgres',
    );
    process.exit(1);
  }
}
