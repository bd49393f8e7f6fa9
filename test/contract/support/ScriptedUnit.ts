import {
  fromBase64,
  linkAnswer,
  parseServerMessage,
  STATE_FLAGS,
  toBase64,
  type ServerMessage,
  type Snapshot,
  type UnitIdentity,
} from '@fobless/protocol';
import type {Uplink} from '../../../dev/car/simulatedUplink';
import {portableCrypto} from '../../../dev/standins/portableCrypto';
import {until} from '../../support/until';

/** Speaks the unit link by hand, for what the real controller would take hours to say, or never. */
export class ScriptedUnit {
  closed = false;
  private readonly unread: ServerMessage[] = [];
  private readonly link: ReturnType<Uplink>;
  private reportSeq = 0;

  constructor(uplink: Uplink) {
    this.link = uplink({
      onMessage: text => this.unread.push(parseServerMessage(text)!),
      onClose: () => (this.closed = true),
    });
  }

  /** Gives the welcome, or null when the backend hangs up. */
  async logIn(unit: UnitIdentity, configVersion = 0) {
    const {challenge} = await this.next('challenge');
    const answer = linkAnswer(portableCrypto, unit, fromBase64(challenge));
    this.send({
      type: 'hello',
      serial: unit.serial,
      epoch: unit.epoch,
      answer: toBase64(answer),
      configVersion,
      uptimeMs: 0,
    });
    await until(() => this.closed || this.unread.length > 0);
    return this.closed ? null : this.next('welcome');
  }

  send(message: object): void {
    this.link.send(JSON.stringify(message));
  }

  async next<Type extends ServerMessage['type']>(type: Type) {
    const message = await until(() => this.unread.find(m => m.type === type));
    this.unread.splice(this.unread.indexOf(message), 1);
    return message as Extract<ServerMessage, {type: Type}>;
  }

  /** Numbers the reports that have no number, and gives the one acknowledged. */
  async report(ownershipId: string, reports: object[]): Promise<number> {
    this.send({
      type: 'reports',
      ownershipId,
      reports: reports.map(report => ({
        seq: ++this.reportSeq,
        at: Date.now(),
        ...report,
      })),
    });
    return (await this.next('ack')).seq;
  }

  close(): void {
    this.link.close();
  }
}

export const snapshot = (facts: Partial<Snapshot>) => ({
  ...Object.fromEntries(STATE_FLAGS.map(flag => [flag, false])),
  epoch: 1,
  seq: 1,
  configVersion: 1,
  batteryV: 12.5,
  remoteStartLeftS: 0,
  cooldownLeftMs: 0,
  position: null,
  ...facts,
});

export const event = (type: string, facts: object = {}) => ({
  kind: 'event',
  type,
  lat: 48,
  lon: 11,
  value: null,
  ...facts,
});
