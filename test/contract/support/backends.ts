import {randomBytes} from 'node:crypto';
import {createAccount} from '@fobless/server';
import {WebSocket} from 'ws';
import {MemoryApi} from '../../../dev/api/MemoryApi';
import type {Uplink} from '../../../dev/car/simulatedUplink';
import {webSocketUplink} from '../../../dev/car/webSocketUplink';
import {portableCrypto} from '../../../dev/standins/portableCrypto';
import {realClock} from '../../../dev/standins/realClock';
import {createCloud} from '../../../platform/cloud/createCloud';
import type {CloudServices} from '../../../src/services/Services';
import {mintUnit, type TestUnit} from '../../support/testClient';
import {startTestServer} from '../../support/testServer';

type Mail = {to: string; subject: string; text: string};

/** All that a contract test may know of a backend. */
export interface Backend {
  cloudForPhone(): CloudServices;
  uplink: Uplink;
  addAccount(login: {email: string; password: string}): Promise<unknown>;
  mintUnit(): Promise<TestUnit>;
  mailsTo(email: string): Mail[];
  stop(): Promise<void>;
}

async function inMemory(): Promise<Backend> {
  const mails: Mail[] = [];
  const api = new MemoryApi({
    clock: realClock,
    crypto: portableCrypto,
    onMail: mail => mails.push(mail),
  });
  return {
    cloudForPhone: () => api.cloudForPhone(),
    uplink: api.unitLink.connect,
    addAccount: async login => api.addAccount(login),
    async mintUnit() {
      const serial = `FB-${randomBytes(4).toString('hex').toUpperCase()}`;
      const unit = {serial, code: '042137', secret: randomBytes(32), epoch: 1};
      api.addUnit(unit);
      return unit;
    },
    mailsTo: email => mails.filter(({to}) => to === email),
    async stop() {},
  };
}

async function realServer(): Promise<Backend> {
  const server = await startTestServer();
  return {
    cloudForPhone: () => createCloud(server.url),
    uplink: webSocketUplink(server.url, WebSocket),
    addAccount: login => createAccount(server.context, login),
    mintUnit: () => mintUnit(server),
    mailsTo: email => server.inbox.mailsTo(email),
    stop: server.stop,
  };
}

export const BACKENDS = [
  ['the in-memory API', inMemory],
  ['the server', realServer],
] as const;
