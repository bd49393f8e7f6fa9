import type {Settings} from '../settings/settings';
import type {Limit} from './limits';
import {MAIL_LIFE_S} from './signInMails';

// A stranger can use up the limits on an e-mail address's password and codes.
// None applies to the mailed link, which cannot be guessed, so it stays a way in.

const HOUR_S = 3600;

export const triesFrom = (settings: Settings, address: string): Limit => ({
  key: ['tries from', address],
  max: settings.signInsPerHour,
  windowS: HOUR_S,
});

/** Counted apart from tries, which a stranger on the owner's network may have used up. */
export const mailsFrom = (settings: Settings, address: string): Limit => ({
  ...triesFrom(settings, address),
  key: ['mails from', address],
});

const USE_MAIL = 'Too many wrong passwords. Sign in by e-mail, or try later.';

export const wrongPasswordsFrom = (email: string, address: string): Limit => ({
  key: ['password', email, address],
  max: 10,
  windowS: HOUR_S / 4,
  message: USE_MAIL,
});

/** High enough that one network address cannot use it up alone. */
export const wrongPasswords = (email: string): Limit => ({
  key: ['password', email],
  max: 100,
  windowS: HOUR_S,
  message: USE_MAIL,
});

export const wrongCodes = (email: string): Limit => ({
  key: ['code', email],
  max: 20,
  windowS: 24 * HOUR_S,
  message: 'Too many wrong codes. Open the link in the e-mail instead.',
});

/** The window is a link's life: whoever fills it has put a live link in the owner's inbox. */
export const mailsTo = (settings: Settings, email: string): Limit => ({
  key: ['mail', email],
  max: Math.floor((settings.signInMailsPerHour * MAIL_LIFE_S) / HOUR_S),
  windowS: MAIL_LIFE_S,
  message: 'Several e-mails were just sent. Use the latest, or try later.',
});
