import type {SentMail} from '../../backend/ServerControls';
import {webSocketUplink} from '../../car/webSocketUplink';
import {Observable} from '../../standins/Observable';
import type {Backend} from './Backend';
import {control} from './control';

const MAIL_POLL_MS = 1000;

function watchInbox(): Observable<SentMail[]> {
  const mails = new Observable<SentMail[]>([]);
  // While the dev server is stopped there is no new mail, and nothing to report.
  setInterval(() => control('mails').then(mails.set, () => {}), MAIL_POLL_MS);
  return mails;
}

export const serverBackend = (url: string): Backend => ({
  cloud: url,
  uplink: webSocketUplink(url, WebSocket),
  mails: watchInbox(),
  mintUnit: () => control('mintUnit'),
  knowsUnit: unit => control('knowsUnit', unit),
  startOver: serials => control('startOver', serials),
  expireSessions: accountId => control('expireSessions', accountId),
});
