import {
  decodeFrame,
  encodeFrame,
  HEARTBEAT_MS,
  PacketJoiner,
  pairingAnswer,
  signFrame,
  Timer,
  toPackets,
  type Frame,
  type FrameOf,
  type PlainFrame,
  type SignedFrame,
} from '@fobless/protocol';
import type {Controller, StateChange} from '../Controller';
import type {Connection, ConnectionHandlers} from '../Hardware';
import {PhoneSession} from './PhoneSession';

/** The state is repeated this often, which carries the position and makes good a lost frame. */
const STATE_REPEAT_MS = 5000;
/** A radio takes only a few connections, so one that proves no key must give way. */
const IDLE_MS = 30_000;

/** The unit's end of one Bluetooth connection. Whatever fails a check gets no answer. */
export class PhoneLink implements ConnectionHandlers<Uint8Array> {
  private readonly joiner = new PacketJoiner();
  private readonly clock;
  private readonly heartbeat;
  private session: PhoneSession | null = null;
  private provedAt: number;
  private stateSentAt = 0;

  constructor(
    private readonly unit: Controller,
    private readonly phone: Connection<Uint8Array>,
  ) {
    this.clock = unit.hardware.clock;
    this.provedAt = this.clock.uptime();
    this.heartbeat = new Timer(this.clock, () => this.beat());
    this.heartbeat.start(HEARTBEAT_MS);
    unit.listeners.add(this.onStateChange);
  }

  onMessage(packet: Uint8Array): void {
    const data = this.joiner.add(packet);
    const frame = data && decodeFrame(data, this.liveSession()?.signer ?? null);
    if (frame) {
      this.onFrame(frame);
    }
  }

  onClose(): void {
    this.heartbeat.stop();
    this.unit.listeners.delete(this.onStateChange);
    if (this.session?.proved) {
      this.unit.rules.passiveEntry.presence.disconnected(this.session.keyId);
    }
    this.session = null;
  }

  private onFrame(frame: Frame): void {
    const {crypto, identity} = this.unit.hardware;
    const {session} = this;
    if (frame.type === 'pairRequest') {
      this.sendPlain({
        type: 'pairAnswer',
        epoch: identity.epoch,
        answer: pairingAnswer(crypto, identity, frame.challenge),
      });
    } else if (frame.type === 'config') {
      this.unit.configuration.offer(frame.sealed);
    } else if (frame.type === 'hello') {
      this.greet(frame);
    } else if (session && frame.type === 'command') {
      this.onCommand(session, frame);
    } else if (session && frame.type === 'presence') {
      const askedAt = session.answer(frame.nonce);
      if (askedAt !== null) {
        this.provedAt = askedAt;
        this.unit.rules.passiveEntry.hear(
          session.keyId,
          frame.whereabouts,
          frame.lockAfterS * 1000,
          askedAt,
        );
      }
    }
  }

  private greet(hello: FrameOf<'hello'>): void {
    this.session = new PhoneSession(this.unit.hardware, hello);
    const session = this.liveSession();
    if (session) {
      const counter = this.unit.commands.counterOf(session.keyId);
      this.send(session, {
        type: 'greeting',
        counter,
        ...this.stateFor(session),
      });
    }
  }

  private onCommand(session: PhoneSession, frame: FrameOf<'command'>): void {
    const {commands} = this.unit;
    const {keyId, counter, commandId} = frame;
    if (
      keyId === session.keyId &&
      counter > commands.counterOf(keyId) &&
      session.spend(frame.nonce, frame.validMs)
    ) {
      commands.run(
        frame,
        refusal =>
          this.session === session &&
          this.send(session, {
            type: 'result',
            commandId,
            refusal,
            ...this.stateFor(session),
          }),
        counter,
      );
    }
  }

  private beat(): void {
    const now = this.clock.uptime();
    if (now - this.provedAt > IDLE_MS) {
      this.phone.close();
      this.onClose();
      return;
    }
    this.heartbeat.start(HEARTBEAT_MS);
    if (now - this.stateSentAt >= STATE_REPEAT_MS) {
      this.onStateChange('state');
    }
    const session = this.liveSession();
    if (session) {
      this.send(session, {type: 'heartbeat', nonce: session.issue()});
    }
  }

  private readonly onStateChange = (change: StateChange): void => {
    const session = this.liveSession();
    if (session && change === 'state') {
      this.send(session, {type: 'state', ...this.stateFor(session)});
    }
  };

  /** Ends the session of a key that is not, or no longer, in the configuration, and tells the phone. */
  private liveSession(): PhoneSession | null {
    const {configuration} = this.unit;
    if (this.session && !configuration.knowsKey(this.session.keyId)) {
      this.session = null;
      this.sendPlain({
        type: 'unknownKey',
        configVersion: configuration.value.version,
      });
    }
    return this.session;
  }

  private stateFor(session: PhoneSession) {
    this.stateSentAt = this.clock.uptime();
    return {nonce: session.issue(), state: this.unit.snapshot()};
  }

  private send(session: PhoneSession, frame: SignedFrame): void {
    this.write(signFrame(frame, session.signer));
  }

  private sendPlain(frame: PlainFrame): void {
    this.write(encodeFrame(frame));
  }

  private write(frame: Uint8Array): void {
    toPackets(frame).forEach(packet => this.phone.send(packet));
  }
}
