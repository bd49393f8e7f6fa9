import {
  SIGN_IN_LINK,
  type PhoneIdentity,
  type Preferences,
  type Session,
} from '@fobless/protocol';
import {
  randomHex,
  randomUuid,
  refuse,
  type Backend,
  type Handlers,
} from '../backend';
import {accountByEmail, asUser} from '../lookups';
import type {AccountRow} from '../tables';

const MAIL_LIFE_MS = 15 * 60_000;

export function ensureAccount(
  backend: Backend,
  email: string,
  preferences: Preferences,
): AccountRow {
  let account = accountByEmail(backend, email);
  if (!account) {
    const createdAt = backend.clock.now();
    const user = {...preferences, id: randomUuid(backend), email, createdAt};
    account = {user, password: null, eventSeq: 0};
    backend.tables.accounts.push(account);
  }
  return account;
}

function startSession(
  backend: Backend,
  account: AccountRow,
  identity: PhoneIdentity,
): Session {
  const {phones} = backend.tables;
  const accountId = account.user.id;
  const token = randomHex(backend, 32);
  const signedIn = {...identity, accountId, token, expired: false};
  const known = phones.find(
    phone =>
      phone.accountId === accountId && phone.installId === identity.installId,
  );
  if (known) {
    Object.assign(known, signedIn);
  } else {
    phones.push({...signedIn, id: randomUuid(backend)});
  }
  return {token, user: asUser(account), alertCursor: account.eventSeq};
}

const liveSignIns = ({tables, clock}: Backend) =>
  tables.signIns.filter(({expiresAt}) => clock.now() < expiresAt);

function spendMail(
  backend: Backend,
  email: string,
  {phone, preferences}: {phone: PhoneIdentity; preferences: Preferences},
): Session {
  backend.tables.signIns = liveSignIns(backend).filter(
    signIn => signIn.email !== email,
  );
  const account = ensureAccount(backend, email, preferences);
  return startSession(backend, account, phone);
}

export const signInHandlers = {
  signInWithPassword(backend, {email, password, phone}) {
    const account = accountByEmail(backend, email);
    return account?.password === password
      ? startSession(backend, account, phone)
      : refuse('wrong_credentials');
  },

  requestSignInMail(backend, {email}) {
    const number = parseInt(randomHex(backend, 6), 16) % 1e6;
    const code = String(number).padStart(6, '0');
    const token = randomHex(backend, 32);
    const link = `${SIGN_IN_LINK}?token=${token}`;
    const expiresAt = backend.clock.now() + MAIL_LIFE_MS;
    backend.tables.signIns.push({email, code, token, expiresAt});
    backend.mail({
      to: email,
      subject: 'Sign in to Fobless',
      text: `Enter this code in the app:\n\n${code}\n\nOr open this link on your phone:\n${link}`,
      code,
      link,
    });
    return {};
  },

  signInWithCode(backend, {email, code, ...from}) {
    const mailed = liveSignIns(backend).filter(mail => mail.email === email);
    if (!mailed.some(mail => mail.code === code)) {
      refuse(mailed.length > 0 ? 'wrong_code' : 'code_expired');
    }
    return spendMail(backend, email, from);
  },

  signInWithLink(backend, {token, ...from}) {
    const {email} =
      liveSignIns(backend).find(mail => mail.token === token) ??
      refuse('code_expired');
    return spendMail(backend, email, from);
  },
} satisfies Partial<Handlers>;
