import {
  ApiError,
  type CheckedInputOf,
  type PhoneIdentity,
  type Preferences,
} from '@fobless/protocol';
import type {Context} from '../context';
import {hashToken} from '../crypto/tokens';
import {inTransaction} from '../database/transaction';
import type {Handlers} from '../http/handlers';
import {enqueue} from '../jobs/job';
import {signInMailJob} from '../mail/signInMail';
import {countTry} from './limits';
import {isPassword} from './passwords';
import {signPhoneIn} from './phones';
import * as limits from './signInLimits';
import {spendMail, tryCode} from './signInMails';

const signInByMail = (
  context: Context,
  tokenHash: Uint8Array,
  {phone, preferences}: {phone: PhoneIdentity; preferences: Preferences},
) =>
  inTransaction(context, async tx => {
    const email = await spendMail(tx, tokenHash);
    // The update changes nothing, but locks and returns an account that exists.
    const account = await tx.db
      .insertInto('accounts')
      .values({...preferences, email})
      .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
      .returningAll()
      .executeTakeFirstOrThrow();
    return signPhoneIn(tx, account, phone);
  });

async function signInByPassword(
  context: Context,
  {email, password, phone}: CheckedInputOf<'signInWithPassword'>,
) {
  const found = await context.db
    .selectFrom('accounts')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  const passwordHash = found?.passwordHash ?? null;
  if (!(await isPassword(passwordHash, password))) {
    throw new ApiError('wrong_credentials');
  }
  return inTransaction(context, async tx => {
    // The password may have been changed while this one was being checked.
    const account = await tx.db
      .selectFrom('accounts')
      .selectAll()
      .where('email', '=', email)
      .where('passwordHash', '=', passwordHash)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('wrong_credentials'));
    return signPhoneIn(tx, account, phone);
  });
}

export const signInHandlers = (context: Context) =>
  ({
    async signInWithPassword(input, {address}) {
      const {email} = input;
      await countTry(context, limits.triesFrom(context.settings, address));
      const counted = [
        await countTry(context, limits.wrongPasswordsFrom(email, address)),
        await countTry(context, limits.wrongPasswords(email)),
      ];
      const session = await signInByPassword(context, input);
      await Promise.all(counted.map(takeBack => takeBack()));
      return session;
    },

    async requestSignInMail(input, {address}) {
      await countTry(context, limits.mailsFrom(context.settings, address));
      await countTry(context, limits.mailsTo(context.settings, input.email));
      await enqueue(context.db, signInMailJob, input);
      return {};
    },

    async signInWithCode({email, code, ...from}, {address}) {
      await countTry(context, limits.triesFrom(context.settings, address));
      const takeBack = await countTry(context, limits.wrongCodes(email));
      const tokenHash = await tryCode(context, email, code);
      await takeBack();
      return signInByMail(context, tokenHash, from);
    },

    signInWithLink: ({token, ...from}) =>
      signInByMail(context, hashToken(token), from),
  }) satisfies Partial<Handlers>;
