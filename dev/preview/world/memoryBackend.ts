import {FACTORY_SECRET_BYTES, toBase64} from '@fobless/protocol';
import {MemoryApi} from '../../api/MemoryApi';
import type {SentMail} from '../../backend/ServerControls';
import type {Disk} from '../../standins/Disk';
import {Observable} from '../../standins/Observable';
import {portableCrypto} from '../../standins/portableCrypto';
import {realClock} from '../../standins/realClock';
import {TEST_LOGIN} from '../../testLogin';
import type {Backend} from './Backend';

const sixDigits = () =>
  String(Math.floor(Math.random() * 1e6)).padStart(6, '0');

/** It lives on the world's own disk, so it knows the world's units and ends with it. */
export function memoryBackend(disk: Disk): Backend {
  const mails = new Observable<SentMail[]>([]);
  const api = new MemoryApi({
    clock: realClock,
    crypto: portableCrypto,
    disk,
    onMail: mail => mails.set([...mails.get(), mail]),
  });
  api.addAccount(TEST_LOGIN);

  return {
    cloud: api,
    uplink: api.unitLink.connect,
    mails,
    async mintUnit() {
      const unit = {
        serial: `FB-${sixDigits()}`,
        code: sixDigits(),
        secret: portableCrypto.randomBytes(FACTORY_SECRET_BYTES),
      };
      api.addUnit(unit);
      return {...unit, secret: toBase64(unit.secret)};
    },
    knowsUnit: async () => true,
    startOver: async () => {},
    expireSessions: async () => api.expireSessions(),
  };
}
