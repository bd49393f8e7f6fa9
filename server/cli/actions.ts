import {open, readFile, rm, stat} from 'node:fs/promises';
import {resolve} from 'node:path';
import {serialSchema} from '@fobless/protocol';
import {closeContext, openContext, type Context} from '../context';
import {migrate} from '../database/migrate';
import {OperatorError} from '../OperatorError';
import {count} from '../settings/settingKinds';
import {readSettings} from '../settings/settings';
import {addUnits} from '../units/addUnits';
import {afterRestore} from '../units/afterRestore';
import {readFactoryCsv, writeFactoryCsv} from '../units/factoryCsv';
import {mintUnits} from '../units/mintUnits';
import {freeUnit} from '../vehicles/unpair';

const MAX_MINTED = 1_000_000;
const MAX_FILE_MB = 200;

async function withContext(work: (context: Context) => Promise<string>) {
  const context = await openContext(readSettings(process.env));
  try {
    console.log(await work(context));
  } finally {
    await closeContext(context);
  }
}

/** npm runs a script in the workspace's folder, and names the one it was called from. */
const pathOf = (file: string) => resolve(process.env.INIT_CWD ?? '', file);

function refuseFile({message}: Error): never {
  throw new OperatorError(`The file cannot be used. ${message}`);
}

export async function runMigrate() {
  const names = await migrate(readSettings(process.env));
  console.log(`The database is up to date. Migrations run: ${names.length}.`);
}

export const runMint = (howMany: string, file: string) =>
  withContext(async context => {
    const {data: wanted, error} = count(1, MAX_MINTED).safeParse(howMany);
    if (error) {
      throw new OperatorError(`The count ${error.issues[0]?.message}.`);
    }
    // Opened first, so that no unit is stored whose secret has nowhere to go.
    const path = pathOf(file);
    const output = await open(path, 'wx', 0o600).catch(refuseFile);
    try {
      await output.writeFile(writeFactoryCsv(await mintUnits(context, wanted)));
    } catch (fault) {
      await rm(path);
      throw fault;
    } finally {
      await output.close();
    }
    return `Units minted: ${wanted}. Their secrets are in ${path}`;
  });

export const runImport = (file: string) =>
  withContext(async context => {
    const path = pathOf(file);
    const {size} = await stat(path).catch(refuseFile);
    if (size > MAX_FILE_MB * 1e6) {
      throw new OperatorError(`The file is over ${MAX_FILE_MB} MB. Split it.`);
    }
    const units = readFactoryCsv(
      await readFile(path, 'utf8').catch(refuseFile),
    );
    const added = await addUnits(context, units);
    return `Units added: ${added}. Already stored: ${units.length - added}.`;
  });

export const runFree = (typed: string, {yes}: {yes?: boolean}) =>
  withContext(async context => {
    const serial = serialSchema.catch(typed).parse(typed);
    const {nickname, email} = await context.db
      .selectFrom('units')
      .leftJoin('vehicles', 'unitSerial', 'serial')
      .leftJoin('accounts', 'accounts.id', 'ownerId')
      .select(['nickname', 'email'])
      .where('serial', '=', serial)
      .executeTakeFirstOrThrow(
        () => new OperatorError(`No unit has the serial ${serial}.`),
      );
    if (email && !yes) {
      throw new OperatorError(
        `${serial} is in "${nickname}" of ${email}. Add --yes to revoke its keys and delete its history for good.`,
      );
    }
    return (await freeUnit(context, serial))
      ? `${serial} is free. Its owner will be told by e-mail.`
      : `${serial} had no owner, and can be paired now.`;
  });

export const runAfterRestore = () =>
  withContext(
    async context => `Units resealed: ${await afterRestore(context)}.`,
  );
