import {languageSchema} from '@fobless/protocol';
import * as z from 'zod';
import {issueSignInSecrets, MAIL_LIFE_S} from '../accounts/signInMails';
import {SIGN_IN_PAGE} from '../accounts/signInPage';
import {defineJob} from '../jobs/job';
import {sendLetter} from './mailer';
import {TEXTS} from './texts';

/** Link and code are made as the mail goes out, so neither rests in the queue or ages there. */
export const signInMailJob = defineJob({
  name: 'sign-in-mail',
  payload: z.object({email: z.string(), language: languageSchema}),
  // Anyone can ask for these, so a crowd of them must not hold up an alert.
  priority: 1,
  async run({email, language}, context) {
    const {token, code, withdraw} = await issueSignInSecrets(context, email);
    const texts = TEXTS[language].signIn;
    // A browser never sends the fragment, so no log along the way can hold the token.
    const link = `${context.settings.publicUrl}${SIGN_IN_PAGE}#token=${token}`;
    try {
      await sendLetter(context, {
        to: email,
        language,
        subject: texts.subject,
        blocks: [
          texts.enterCode,
          {code},
          texts.openLink,
          {link, label: texts.button},
          texts.note(MAIL_LIFE_S / 60),
        ],
      });
    } catch (error) {
      await withdraw();
      throw error;
    }
  },
});
