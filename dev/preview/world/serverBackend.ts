import type {SentMail, UnitLabel} from '../../backend/ServerControls';
import {webSocketUplink} from '../../car/webSocketUplink';
import {erase, stored} from '../../phone/stored';
import type {Disk} from '../../standins/Disk';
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

export async function serverBackend(url: string, disk: Disk): Promise<Backend> {
  const kept = stored<UnitLabel | null>(disk, 'unit', null);
  let unit = kept.get();
  if (!unit || !(await control('knowsUnit', unit))) {
    erase(disk);
    unit = await control('mintUnit');
    kept.set(unit);
  }
  const {serial} = unit;

  return {
    cloud: url,
    unit,
    mails: watchInbox(),
    uplink: webSocketUplink(url, WebSocket),
    expireSession: token => control('expireSession', token),
    forgetWorld: () => control('startOver', serial),
  };
}
