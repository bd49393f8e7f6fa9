import {
  CHALLENGE_BYTES,
  dateSnapshot,
  isNewerState,
  linkAnswer,
  MAX_LINK_MESSAGE_BYTES,
  parseUnitMessage,
  toBase64,
  type ServerMessage,
  type Snapshot,
  type UnitMessage,
} from '@fobless/protocol';
import type {Backend, OnlineUnit} from './backend';
import {tellStatus} from './feeds';
import {identityOf, unitBySerial, vehicleBySerial} from './lookups';
import {storeReport} from './reports';
import type {UnitRow} from './tables';
import {acceptEpoch} from './units';

type MessageOf<Type> = Extract<UnitMessage, {type: Type}>;

export interface LinkHandlers {
  onMessage(text: string): void;
  onClose(): void;
}

/** One connection from a unit, which holds it as it would a WebSocket. */
export class UnitLink {
  private open = true;
  private unit: UnitRow | null = null;
  private readonly challenge: Uint8Array;
  private readonly online: OnlineUnit = {
    startedAt: 0,
    awaitedResults: new Map(),
    send: message => this.reply(message),
    drop: () => this.drop(),
  };

  constructor(
    private readonly backend: Backend,
    private handlers: LinkHandlers | null,
  ) {
    this.challenge = backend.crypto.randomBytes(CHALLENGE_BYTES);
    this.reply({type: 'challenge', challenge: toBase64(this.challenge)});
  }

  send = (text: string): void =>
    queueMicrotask(() => {
      if (this.open) {
        const fits = text.length <= MAX_LINK_MESSAGE_BYTES;
        this.receive(fits ? parseUnitMessage(text) : null);
        this.backend.save();
      }
    });

  /** What was sent before still arrives. The handlers hear nothing more. */
  close = (): void => {
    this.handlers = null;
    queueMicrotask(() => this.drop());
  };

  private reply(message: ServerMessage): void {
    queueMicrotask(() => this.handlers?.onMessage(JSON.stringify(message)));
  }

  private drop(): void {
    if (this.open) {
      this.open = false;
      queueMicrotask(() => this.handlers?.onClose());
      if (this.unit) {
        this.backend.onlineUnits.delete(this.unit.serial);
        this.publishStatus(this.unit);
      }
    }
  }

  private receive(message: UnitMessage | null): void {
    const {unit, online} = this;
    if (!unit) {
      return message?.type === 'hello' ? this.logIn(message) : this.drop();
    }
    switch (message?.type) {
      case 'state':
        return this.publishStatus(unit, message.state);
      case 'result':
        this.publishStatus(unit, message.state);
        return online.awaitedResults.get(message.commandId)?.(message.refusal);
      case 'reports':
        return this.store(unit, message);
      case 'ping':
        return this.reply({type: 'pong', now: this.compareClocks(message)});
      default:
        return this.drop();
    }
  }

  private compareClocks({uptimeMs}: {uptimeMs: number}): number {
    const now = this.backend.clock.now();
    this.online.startedAt = now - uptimeMs;
    return now;
  }

  private logIn(hello: MessageOf<'hello'>): void {
    const {backend, challenge} = this;
    const {serial, epoch, answer, configVersion} = hello;
    const unit = unitBySerial(backend, serial);
    if (
      !unit ||
      epoch < unit.epoch ||
      answer !==
        toBase64(linkAnswer(backend.crypto, identityOf(unit, epoch), challenge))
    ) {
      return this.drop();
    }
    backend.onlineUnits.get(serial)?.drop();
    acceptEpoch(backend, unit, epoch);
    this.unit = unit;
    backend.onlineUnits.set(serial, this.online);
    this.reply({
      type: 'welcome',
      now: this.compareClocks(hello),
      sealedConfig:
        configVersion < unit.config.version ? unit.sealedConfig : null,
    });
    this.publishStatus(unit);
  }

  private publishStatus({serial}: UnitRow, snapshot?: Snapshot): void {
    const {backend} = this;
    const vehicle = vehicleBySerial(backend, serial);
    if (!vehicle) {
      return;
    }
    if (snapshot && isNewerState(snapshot, vehicle.state)) {
      const now = backend.clock.now();
      vehicle.state = dateSnapshot(snapshot, vehicle.facts.id, 'cloud', now);
    }
    tellStatus(backend, vehicle);
  }

  /** Repeats and a past ownership's reports are acknowledged, and not stored. */
  private store(unit: UnitRow, message: MessageOf<'reports'>): void {
    const vehicle = vehicleBySerial(this.backend, unit.serial);
    for (const report of message.reports) {
      if (report.seq > unit.reportSeq) {
        unit.reportSeq = report.seq;
        if (
          report.kind !== 'unreadable' &&
          vehicle?.facts.id === message.ownershipId
        ) {
          storeReport(this.backend, vehicle, unit.epoch, report);
        }
      }
    }
    const seq = Math.max(...message.reports.map(report => report.seq));
    this.reply({type: 'ack', seq});
  }
}
