import {
  createTransport,
  type NodemailerError,
  type Transporter,
} from 'nodemailer';
import type {Logger} from 'pino';
import {isLoopback} from '../settings/settingKinds';
import type {Settings} from '../settings/settings';
import {htmlOf, textOf, type Letter} from './letter';

export function createMailer({smtpUrl, mailFrom}: Settings): Transporter {
  const isLocal = isLoopback(new URL(smtpUrl));
  return createTransport(
    {
      url: smtpUrl,
      // Sign-in codes and positions never leave this host in the clear.
      requireTLS: !isLocal,
      ignoreTLS: isLocal,
      dnsTimeout: 10_000,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 20_000,
    },
    {from: mailFrom, headers: {'Auto-Submitted': 'auto-generated'}},
  );
}

/** "No such mailbox". Any other refusal may be the relay's own fault, and is tried again. */
const isUndeliverable = ({command, response = ''}: NodemailerError) =>
  command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[1-3]\b/.test(response);

/** Throws when the mail should be tried again. */
export async function sendLetter(
  {mailer, log}: {mailer: Transporter; log: Logger},
  letter: Letter,
): Promise<void> {
  try {
    await mailer.sendMail({
      to: {name: '', address: letter.to},
      // A mail reader would decode "=?…?=" in a nickname into other text, line breaks included.
      subject: letter.subject.replaceAll('=?', '= ?'),
      text: textOf(letter),
      html: htmlOf(letter),
    });
  } catch (error) {
    const fault = error as NodemailerError;
    // Refusals quote the recipient, who stays out of the log.
    const reason = fault.message.replaceAll(letter.to, '(recipient)');
    if (!isUndeliverable(fault)) {
      throw new Error(`The server at SMTP_URL took no mail: ${reason}`);
    }
    log.warn({reason}, 'mail dropped');
  }
}
