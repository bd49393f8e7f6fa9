import {FACTORY_SECRET_BYTES, fromBase64, toBase64} from '@fobless/protocol';
import {MemoryApi} from '../../api/MemoryApi';
import type {SentMail, UnitLabel} from '../../backend/ServerControls';
import {folder, stored} from '../../phone/stored';
import type {Disk} from '../../standins/Disk';
import {Observable} from '../../standins/Observable';
import {portableCrypto} from '../../standins/portableCrypto';
import {realClock} from '../../standins/realClock';
import {TEST_LOGIN} from '../../testLogin';
import type {Backend} from './Backend';

const sixDigits = () =>
  String(Math.floor(Math.random() * 1e6)).padStart(6, '0');

const mintUnit = (): UnitLabel => ({
  serial: `FB-${sixDigits()}`,
  code: sixDigits(),
  secret: toBase64(portableCrypto.randomBytes(FACTORY_SECRET_BYTES)),
});

export function memoryBackend(disk: Disk): Backend {
  const kept = stored<UnitLabel | null>(disk, 'unit', null);
  const unit = kept.get() ?? mintUnit();
  kept.set(unit);

  const mails = new Observable<SentMail[]>([]);
  const api = new MemoryApi({
    clock: realClock,
    crypto: portableCrypto,
    disk: folder(disk, 'api'),
    onMail: mail => mails.set([...mails.get(), mail]),
  });
  api.addUnit({...unit, secret: fromBase64(unit.secret)});
  api.addAccount(TEST_LOGIN);

  return {
    cloud: api,
    unit,
    mails,
    uplink: api.unitLink.connect,
    expireSession: async () => api.expireSessions(),
    forgetWorld: async () => {},
  };
}
