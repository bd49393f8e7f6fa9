import type {Language} from '@fobless/protocol';
import {clientOf} from './testClient';
import type {TestServer} from './testServer';
import {until} from './until';

/** The sign-in mails that an address has received, oldest first, each with its secrets. */
export const signInMailsTo = ({inbox}: TestServer, email: string) =>
  inbox.mailsTo(email).flatMap(mail => {
    const [link, token] = /^\S+token=(\S+)$/m.exec(mail.text) ?? [];
    const [code] = /^\d{6}$/m.exec(mail.text) ?? [];
    return link && token && code ? {...mail, link, token, code} : [];
  });

export async function receiveSignInMail(
  server: TestServer,
  email: string,
  language: Language = 'en',
) {
  const earlier = signInMailsTo(server, email).length;
  await clientOf(server.url).requestSignInMail({email, language});
  return until(() => signInMailsTo(server, email)[earlier]);
}
