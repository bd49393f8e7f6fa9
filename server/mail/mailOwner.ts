import type {Preferences} from '@fobless/protocol';
import type {Context} from '../context';
import type {Letter} from './letter';
import {sendLetter} from './mailer';
import {TEXTS} from './texts';
import type {Texts} from './texts/en';

/** Writes to an account in its language, unless it has been deleted since. */
export async function mailOwner(
  context: Context,
  accountId: string,
  write: (texts: Texts, owner: Preferences) => Omit<Letter, 'to' | 'language'>,
): Promise<void> {
  const owner = await context.db
    .selectFrom('accounts')
    .select(['email', 'language', 'distanceUnit', 'timeZone'])
    .where('id', '=', accountId)
    .executeTakeFirst();
  if (owner) {
    const {email: to, language} = owner;
    await sendLetter(context, {to, language, ...write(TEXTS[language], owner)});
  }
}
