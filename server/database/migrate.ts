import {runMigrations} from 'graphile-worker';
import {Migrator, type Migration} from 'kysely';
import {nodeCrypto} from '../crypto/nodeCrypto';
import {createSecrets, type Secrets} from '../crypto/secrets';
import {queueLogger} from '../jobs/queueLogger';
import {createLog} from '../log';
import {OperatorError} from '../OperatorError';
import type {Settings} from '../settings/settings';
import {connect, type Db} from './database';
import * as accounts from './migrations/001_accounts';
import * as fleet from './migrations/002_fleet';

/** They run in the order of their names. A released one is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_fleet': fleet,
};

const migratorOf = (db: Db) =>
  new Migrator({db, provider: {getMigrations: async () => MIGRATIONS}});

export async function checkDatabase(db: Db, secrets: Secrets): Promise<void> {
  const migrations = await migratorOf(db).getMigrations();
  if (migrations.some(({executedAt}) => !executedAt)) {
    throw new OperatorError(
      'The database at DATABASE_URL is not up to date. Run the migrate command.',
    );
  }
  const {keyFingerprint} = await db
    .selectFrom('installation')
    .select('keyFingerprint')
    .executeTakeFirstOrThrow(
      () =>
        new OperatorError('The migrate command did not finish. Run it again.'),
    );
  if (!nodeCrypto.equal(keyFingerprint, secrets.fingerprint)) {
    throw new OperatorError(
      'ENCRYPTION_KEY is not the key that this database was set up with',
    );
  }
}

/** Brings the database up to date, and gives the names of the migrations that ran. */
export async function migrate(settings: Settings): Promise<string[]> {
  const log = createLog(settings);
  const secrets = createSecrets(settings.encryptionKey);
  const {db, pool} = await connect(settings, log);
  try {
    await runMigrations({pgPool: pool, logger: queueLogger(log)});
    const {error, results = []} = await migratorOf(db).migrateToLatest();
    if (error) {
      throw error;
    }
    await db
      .insertInto('installation')
      .values({keyFingerprint: secrets.fingerprint})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await checkDatabase(db, secrets);
    return results.map(({migrationName}) => migrationName);
  } finally {
    await pool.end();
  }
}
