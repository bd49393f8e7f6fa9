import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

interface ReceivedMail {
  /** The envelope's recipient. A mail to several is kept once for each. */
  to: string;
  subject: string;
  text: string;
  html: string;
  at: number;
}

/** An SMTP server on loopback that keeps what it receives and passes nothing on. */
export class Inbox {
  /** Oldest first. */
  readonly mails: ReceivedMail[] = [];
  private port = 0;
  private server: SMTPServer | null = null;

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** Takes a free port, and the same one again after a stop. */
  async start(): Promise<this> {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream, {envelope}, done) => {
        const recipients = envelope.rcptTo.map(({address}) => address);
        simpleParser(stream).then(({subject = '', text = '', html}) => {
          const mail = {subject, text, html: html || '', at: Date.now()};
          this.mails.push(...recipients.map(to => ({...mail, to})));
          done();
        }, done);
      },
    });
    // A sender that hangs up is reported here, and is no fault of the inbox.
    server.on('error', () => {});
    const listener = server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
    this.server = server;
    return this;
  }

  async stop(): Promise<void> {
    const {server} = this;
    this.server = null;
    if (server) {
      await new Promise<void>(closed => server.close(closed));
    }
  }

  mailsTo(address: string): ReceivedMail[] {
    return this.mails.filter(({to}) => to === address);
  }
}
