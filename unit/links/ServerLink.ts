import {
  fromBase64,
  isBluetoothOnly,
  LINK_PING_MS,
  LINK_SILENCE_MS,
  linkAnswer,
  MAX_REPORTS_PER_MESSAGE,
  needsKey,
  parseServerMessage,
  reconnectDelayMs,
  Timer,
  toBase64,
  type Refusal,
  type ServerMessage,
  type UnitMessage,
} from '@fobless/protocol';
import type {Controller} from '../Controller';
import type {Connection} from '../Hardware';

const RESEND_MS = 15_000;

type CommandMessage = Extract<ServerMessage, {type: 'command'}>;

/** The unit's link to the server. It reconnects for ever, and sends the state ahead of any backlog. */
export class ServerLink {
  private readonly clock;
  private readonly reconnect;
  private readonly silence;
  private readonly ping;
  /** Runs while reports await their acknowledgement. */
  private readonly resend;
  private connection: Connection<string> | null = null;
  private welcomed = false;
  private retries = 0;

  constructor(private readonly unit: Controller) {
    this.clock = unit.hardware.clock;
    this.reconnect = new Timer(this.clock, () => this.connect());
    this.silence = new Timer(this.clock, () => {
      this.connection?.close();
      this.onClose();
    });
    this.ping = new Timer(this.clock, () => {
      this.send({type: 'ping', uptimeMs: Math.floor(this.clock.uptime())});
      this.sendState();
      this.ping.start(LINK_PING_MS);
    });
    this.resend = new Timer(this.clock, () => this.sendReports());
    unit.listeners.add(() => this.sendState());
    unit.outbox.onAdd = () => this.sendReports();
  }

  connect(): void {
    this.silence.start(LINK_SILENCE_MS);
    this.connection = this.unit.hardware.modem.connect({
      onMessage: text => {
        const message = parseServerMessage(text);
        if (message) {
          this.silence.start(LINK_SILENCE_MS);
          this.onMessage(message);
        }
      },
      onClose: () => this.onClose(),
    });
  }

  private onClose(): void {
    this.connection = null;
    this.welcomed = false;
    [this.silence, this.ping, this.resend].forEach(timer => timer.stop());
    const [high = 0, low = 0] = this.unit.hardware.crypto.randomBytes(2);
    this.reconnect.start(
      reconnectDelayMs(this.retries, (high * 256 + low) / 65_536),
    );
    this.retries += 1;
  }

  private onMessage(message: ServerMessage): void {
    const {calendar, configuration, hardware, outbox} = this.unit;
    switch (message.type) {
      case 'challenge':
        return this.send({
          type: 'hello',
          serial: hardware.identity.serial,
          epoch: hardware.identity.epoch,
          answer: toBase64(
            linkAnswer(
              hardware.crypto,
              hardware.identity,
              fromBase64(message.challenge),
            ),
          ),
          configVersion: configuration.value.version,
          uptimeMs: Math.floor(this.clock.uptime()),
        });
      case 'welcome':
        calendar.correct(message.now);
        if (message.sealedConfig !== null) {
          configuration.offer(fromBase64(message.sealedConfig));
        }
        this.welcomed = true;
        this.retries = 0;
        this.ping.start(LINK_PING_MS);
        this.sendState();
        return this.sendReports();
      case 'config':
        return configuration.offer(fromBase64(message.sealedConfig));
      case 'command':
        return this.onCommand(message);
      case 'ack':
        outbox.dropThrough(message.seq);
        this.resend.stop();
        return this.sendReports();
      case 'pong':
        return calendar.correct(message.now);
    }
  }

  private onCommand(message: CommandMessage): void {
    const {commandId} = message;
    const respond = (refusal: Refusal | null) =>
      this.welcomed &&
      this.send({
        type: 'result',
        commandId,
        refusal,
        state: this.unit.snapshot(),
      });
    const objection = this.objectionTo(message);
    if (objection) {
      respond(objection);
    } else {
      this.unit.commands.run(message, respond);
    }
  }

  private objectionTo({
    cmd,
    keyId,
    deadlineUptimeMs,
  }: CommandMessage): Refusal | null {
    if (this.clock.uptime() > deadlineUptimeMs) {
      return 'expired';
    }
    if (isBluetoothOnly(cmd)) {
      return 'bluetooth_only';
    }
    const allowed =
      keyId === null ? !needsKey(cmd) : this.unit.configuration.knowsKey(keyId);
    return allowed ? null : 'key_not_recognised';
  }

  private sendState(): void {
    if (this.welcomed && this.unit.configuration.value.ownershipId !== null) {
      this.send({type: 'state', state: this.unit.snapshot()});
    }
  }

  private sendReports(): void {
    const {ownershipId} = this.unit.configuration.value;
    if (!this.welcomed || this.resend.running || ownershipId === null) {
      return;
    }
    const reports = this.unit.outbox.peek(MAX_REPORTS_PER_MESSAGE);
    if (reports.length > 0) {
      this.resend.start(RESEND_MS);
      this.send({type: 'reports', ownershipId, reports});
    }
  }

  private send(message: UnitMessage): void {
    this.connection?.send(JSON.stringify(message));
  }
}
