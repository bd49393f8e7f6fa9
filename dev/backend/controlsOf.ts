import {toBase64} from '@fobless/protocol';
import {
  createAccount,
  expireSessions,
  freeUnit,
  mintUnits,
  type Server,
} from '@fobless/server';
import {findUnits} from '../../server/units/unitRecords';
import type {Inbox} from '../inbox';
import {TEST_LOGIN} from '../testLogin';
import type {ServerControls} from './ServerControls';

export const controlsOf = (
  {url, context}: Server,
  inbox: Inbox,
): ServerControls => ({
  url: async () => url,

  async mintUnit() {
    const [unit] = await mintUnits(context, 1);
    if (!unit) {
      throw new Error('No unit was minted.');
    }
    return {...unit, secret: toBase64(unit.secret)};
  },

  async knowsUnit({serial, secret}) {
    const unit = (await findUnits(context, [serial])).get(serial);
    return unit !== undefined && toBase64(unit.secret) === secret;
  },

  async startOver(serials) {
    for (const serial of serials) {
      await freeUnit(context, serial);
    }
    await createAccount(context, TEST_LOGIN);
  },

  expireSessions: accountId => expireSessions(context.db, accountId),

  mails: async () => inbox.mails.map(({html: _, ...mail}) => mail),
});
