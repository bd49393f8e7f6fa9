import {emailSchema, passwordSchema, type User} from '@fobless/protocol';
import type {Context} from '../context';
import type {AccountRow} from '../database/accountTables';
import {hashPassword} from './passwords';

export const toUser = ({
  passwordHash,
  createdAt,
  eventSeq: _,
  ...account
}: AccountRow): User => ({
  ...account,
  hasPassword: passwordHash !== null,
  createdAt: createdAt.getTime(),
});

/** Makes an account without the sign-in mail, or sets the password of one that exists. */
export async function createAccount(
  {db}: Context,
  {email, password}: {email: string; password: string},
): Promise<User> {
  const passwordHash = await hashPassword(passwordSchema.parse(password));
  const account = await db
    .insertInto('accounts')
    .values({
      email: emailSchema.parse(email),
      passwordHash,
      language: 'en',
      distanceUnit: 'km',
      timeZone: 'UTC',
    })
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet({passwordHash}),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(account);
}
