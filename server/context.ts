import type {Transporter} from 'nodemailer';
import type {Pool, PoolConfig} from 'pg';
import type {Logger} from 'pino';
import {createSecrets, type Secrets} from './crypto/secrets';
import {connect, type Db} from './database/database';
import {checkDatabase} from './database/migrate';
import {createLog} from './log';
import {createMailer} from './mail/mailer';
import type {Settings} from './settings/settings';

/** What every part of the server works with. */
export interface Context {
  settings: Settings;
  db: Db;
  pool: Pool;
  log: Logger;
  secrets: Secrets;
  mailer: Transporter;
}

/** Refuses a database that does not answer, is not migrated, or was sealed under another key. */
export async function openContext(
  settings: Settings,
  timeouts?: PoolConfig,
): Promise<Context> {
  const log = createLog(settings);
  const secrets = createSecrets(settings.encryptionKey);
  const {db, pool} = await connect(settings, log, timeouts);
  try {
    await checkDatabase(db, secrets);
    return {settings, db, pool, log, secrets, mailer: createMailer(settings)};
  } catch (error) {
    await pool.end();
    throw error;
  }
}

export async function closeContext({mailer, pool}: Context): Promise<void> {
  mailer.close();
  await pool.end();
}
