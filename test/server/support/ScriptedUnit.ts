import type {Socket} from 'node:net';
import {
  LINK_PATH,
  parseServerMessage,
  type ServerMessage,
  type Snapshot,
  type UnitIdentity,
} from '@fobless/protocol';
import WebSocket from 'ws';
import {hello, snapshot} from './messages';

type MessageOf<Type> = Extract<ServerMessage, {type: Type}>;

/** A unit's end of the link that sends only what a test tells it to, right or wrong. */
export class ScriptedUnit {
  /** What has arrived and `next` has not yet taken. */
  readonly unread: ServerMessage[] = [];
  readonly closed: Promise<{code: number; reason: string}>;
  readonly socket: WebSocket;
  tcp!: Socket;
  private isClosed = false;
  private wake = () => {};

  constructor(serverUrl: string) {
    this.socket = new WebSocket(serverUrl.replace('http', 'ws') + LINK_PATH);
    this.socket.on('error', () => {});
    this.socket.on('upgrade', ({socket}) => (this.tcp = socket));
    this.socket.on('message', data => {
      this.unread.push(parseServerMessage(String(data))!);
      this.wake();
    });
    this.closed = new Promise(resolve =>
      this.socket.on('close', (code, reason) => {
        this.isClosed = true;
        this.wake();
        resolve({code, reason: String(reason)});
      }),
    );
  }

  static async logIn(serverUrl: string, identity: UnitIdentity) {
    const unit = new ScriptedUnit(serverUrl);
    await unit.greet(identity);
    await unit.next('welcome');
    return unit;
  }

  async greet(identity: UnitIdentity, configVersion?: number) {
    const {challenge} = await this.next('challenge');
    this.send(hello(identity, challenge, configVersion));
  }

  send(message: unknown) {
    this.socket.send(JSON.stringify(message), () => {});
  }

  /** Rejects if the link closes first. */
  async next<Type extends ServerMessage['type']>(type: Type) {
    for (;;) {
      const index = this.unread.findIndex(message => message.type === type);
      if (index >= 0) {
        return this.unread.splice(index, 1)[0] as MessageOf<Type>;
      }
      if (this.isClosed) {
        throw new Error(`The link closed before a ${type} came.`);
      }
      await new Promise<void>(wake => (this.wake = wake));
    }
  }

  /** Gives the `seq` that the server acknowledges. */
  async report(ownershipId: string, reports: object[]) {
    this.send({type: 'reports', ownershipId, reports});
    return (await this.next('ack')).seq;
  }

  /** Returns once the server has read everything sent so far. */
  async ping(uptimeMs = Math.floor(performance.now())) {
    this.send({type: 'ping', uptimeMs});
    await this.next('pong');
  }

  async state(seq: number, changes?: Partial<Snapshot>) {
    this.send({type: 'state', state: snapshot(seq, changes)});
    await this.ping();
  }

  /** Carries out the next command, and gives it. */
  async obey(state: Snapshot, refusal: string | null = null) {
    const command = await this.next('command');
    this.send({type: 'result', commandId: command.commandId, refusal, state});
    return command;
  }

  async leave() {
    this.socket.terminate();
    await this.closed;
  }
}
