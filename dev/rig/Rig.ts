import {
  CHALLENGE_BYTES,
  FACTORY_SECRET_BYTES,
  linkAnswer,
  parseUnitMessage,
  sealConfig,
  toBase64,
  unownedConfig,
  type FactoryCrypto,
  type Refusal,
  type Report,
  type ReportOf,
  type ServerMessage,
  type Snapshot,
  type UnitConfig,
  type UnitIdentity,
} from '@fobless/protocol';
import {SimulatedCar} from '../car/SimulatedCar';
import type {Uplink} from '../car/simulatedUplink';
import {portableCrypto} from '../standins/portableCrypto';
import {VirtualClock} from '../standins/VirtualClock';

/** A workbench: an owned car on a virtual clock, whose link ends in a recorder instead of a server. */
export class Rig {
  readonly vehicleId = '00000000-0000-4000-8000-000000000001';
  readonly clock = new VirtualClock();
  readonly disk = new Map<string, string>();
  readonly car: SimulatedCar;
  readonly reports: Report[] = [];
  readonly results = new Map<string, Refusal | null>();
  config: UnitConfig = {...unownedConfig(1), ownershipId: this.vehicleId};
  state: Snapshot | null = null;
  /** Sends on the unit's present link. With none, the message is lost. */
  send = (_message: ServerMessage): void => {};
  private readonly secret: Uint8Array;
  private readonly seen = new Set<string>();

  constructor(readonly crypto: FactoryCrypto = portableCrypto) {
    const {clock, disk, uplink} = this;
    this.secret = crypto.randomBytes(FACTORY_SECRET_BYTES);
    this.car = new SimulatedCar({
      serial: 'FB-RIG',
      secret: this.secret,
      clock,
      crypto,
      disk,
      uplink,
    });
  }

  get identity(): UnitIdentity {
    return {
      serial: this.car.serial,
      secret: this.secret,
      epoch: this.car.epoch,
    };
  }

  get sealedConfig(): string {
    return toBase64(sealConfig(this.crypto, this.identity, this.config));
  }

  configure(changes: Partial<UnitConfig>): void {
    this.config = {
      ...this.config,
      ...changes,
      version: this.config.version + 1,
    };
    this.send({type: 'config', sealedConfig: this.sealedConfig});
  }

  reportsOf<Kind extends Report['kind']>(kind: Kind): ReportOf<Kind>[] {
    return this.reports.filter(
      (report): report is ReportOf<Kind> => report.kind === kind,
    );
  }

  private readonly uplink: Uplink = unit => {
    const challenge = this.crypto.randomBytes(CHALLENGE_BYTES);
    const send = (message: ServerMessage) => {
      void Promise.resolve().then(() =>
        unit.onMessage(JSON.stringify(message)),
      );
    };
    send({type: 'challenge', challenge: toBase64(challenge)});
    return {close() {}, send: text => this.receive(text, challenge, send)};
  };

  private receive(
    text: string,
    challenge: Uint8Array,
    send: Rig['send'],
  ): void {
    const message = parseUnitMessage(text);
    const now = this.clock.now();
    switch (message?.type) {
      case 'hello':
        if (
          message.answer ===
          toBase64(linkAnswer(this.crypto, this.identity, challenge))
        ) {
          this.send = send;
          send({type: 'welcome', now, sealedConfig: this.sealedConfig});
        }
        return;
      case 'ping':
        return send({type: 'pong', now});
      case 'result':
        this.results.set(message.commandId, message.refusal);
        this.state = message.state;
        return;
      case 'state':
        this.state = message.state;
        return;
      case 'reports':
        for (const report of message.reports) {
          const number = `${this.car.epoch}/${report.seq}`;
          if (report.kind === 'unreadable') {
            throw new Error(`The unit sent an unreadable report: ${text}`);
          } else if (
            !this.seen.has(number) &&
            message.ownershipId === this.config.ownershipId
          ) {
            this.seen.add(number);
            this.reports.push(report);
          }
        }
        return send({type: 'ack', seq: message.reports.at(-1)!.seq});
      default:
        throw new Error(`The unit sent a malformed message: ${text}`);
    }
  }
}
