import {ApiError, type Preferences, type User} from '@fobless/protocol';
import {publish} from '../bus/publish';
import type {Context} from '../context';
import type {Db} from '../database/database';
import {inTransaction, type Tx} from '../database/transaction';
import type {Handlers} from '../http/handlers';
import {lockUnit} from '../units/lockUnit';
import {reseal} from '../units/reseal';
import {ownedVehicles} from '../vehicles/ownership';
import {toUser} from './accounts';
import {deleteAccount} from './deleteAccount';
import {countTry} from './limits';
import {lockAccount, lockAccountOf} from './lockAccount';
import {hashPassword} from './passwords';
import {dismissPhone, expireSessions} from './phones';
import {triesFrom} from './signInLimits';

const readUser = async (db: Db, accountId: string): Promise<User> =>
  toUser(
    await db
      .selectFrom('accounts')
      .selectAll()
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(() => new ApiError('session_expired')),
  );

async function changeAccount(
  {db}: Tx,
  accountId: string,
  changes: Partial<Preferences & {passwordHash: string}>,
): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await db
      .updateTable('accounts')
      .set(changes)
      .where('id', '=', accountId)
      .execute();
    await publish(db, [
      {kind: 'changed', accountId, subject: 'account', vehicleId: null},
    ]);
  }
  return readUser(db, accountId);
}

export const accountHandlers = (context: Context) =>
  ({
    readAccount: (_input, {session}) => readUser(context.db, session.accountId),

    savePreferences: (preferences, {session}) =>
      inTransaction(context, async tx => {
        const {accountId} = session;
        await lockAccountOf(tx, session);
        const user = await changeAccount(tx, accountId, preferences);
        // Each unit writes its SMS in the owner's language and distance unit.
        for (const {unitSerial} of await ownedVehicles(tx.db, accountId)) {
          await reseal(tx, await lockUnit(tx, unitSerial));
        }
        await publish(tx.db, [
          {kind: 'changed', accountId, subject: 'vehicles', vehicleId: null},
        ]);
        return user;
      }),

    async setPassword({password}, {session, address}) {
      await countTry(context, triesFrom(context.settings, address));
      const passwordHash = await hashPassword(password);
      return inTransaction(context, async tx => {
        await lockAccountOf(tx, session);
        await expireSessions(tx.db, session.accountId, session.phoneId);
        return changeAccount(tx, session.accountId, {passwordHash});
      });
    },

    signOut: (_input, {session: {accountId, phoneId}}) =>
      inTransaction(context, async tx => {
        await lockAccount(tx, accountId);
        await dismissPhone(tx, accountId, phoneId);
        return {};
      }),

    removePhone: ({phoneId}, {session}) =>
      inTransaction(context, async tx => {
        await lockAccountOf(tx, session);
        await dismissPhone(tx, session.accountId, phoneId);
        return {};
      }),

    deleteAccount: (input, {session}) =>
      inTransaction(context, async tx => {
        await lockAccountOf(tx, session);
        await deleteAccount(tx, session.accountId, input);
        return {};
      }),
  }) satisfies Partial<Handlers>;
