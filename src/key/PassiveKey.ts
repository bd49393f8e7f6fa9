import {
  inServiceMode,
  LINK_LOSS_MS,
  PRESENCE_MS,
  HEARTBEAT_MS,
  type CommandType,
  type Nonce,
  type Whereabouts,
} from '@fobless/protocol';
import type {BluetoothChannel} from './BluetoothChannel';
import type {CarLink} from './CarLink';
import type {UnitFrame} from './Conversation';
import {newOrder} from './Order';
import {ProximityEngine} from './ProximityEngine';
import {isReading} from './SignalAverage';
import type {CarSettings, KeyServices, Signal} from './types';

/** Short, because the owner may have walked on. The engine asks again if the unlock is still due. */
const UNLOCK_LIFE_MS = 3000;

interface PassiveHandlers {
  settings(): Pick<CarSettings, 'passiveEntry' | 'serviceUntil'>;
  onSignal(signal: Signal): void;
  /** The phone has left a car that the unit must now lock. */
  onLeft(): void;
}

/** Runs the proximity engine on the unit's heartbeat, and tells the unit what it decides. */
export class PassiveKey {
  private readonly engine = new ProximityEngine();
  private unanswered: Nonce | null = null;
  private told: {whereabouts: Whereabouts; at: number} = {
    whereabouts: 'unsure',
    at: -Infinity,
  };
  private measuring = false;

  constructor(
    private readonly services: KeyServices,
    private readonly link: CarLink,
    private readonly bluetooth: BluetoothChannel,
    private readonly handlers: PassiveHandlers,
  ) {}

  onFrame(frame: UnitFrame): void {
    const now = this.services.clock.uptime();
    this.engine.thresholds =
      this.handlers.settings().passiveEntry ?? this.engine.thresholds;
    this.engine.onContact(now);
    if ('state' in frame) {
      this.engine.onCar(frame.state, now);
    }
    this.unanswered = frame.nonce;
    if (frame.type === 'heartbeat' && !this.measuring) {
      void this.measure();
    } else if (frame.type === 'heartbeat' || frame.type === 'greeting') {
      // A reading that is slow to come must not make the unit think that the phone has gone.
      this.answer();
    }
  }

  /** Answers at once, so that the unit hears of any change before the next command. */
  onCommand(type: CommandType): void {
    this.engine.onCommand(type, this.services.clock.uptime());
    this.answer();
  }

  onDrop(): void {
    this.engine.average.clear();
    this.unanswered = null;
    // Told now, because a phone in a pocket may be asleep by the time that the unit locks.
    this.noteTold('gone', -Infinity);
  }

  private get enabled(): boolean {
    const settings = this.handlers.settings();
    return (
      settings.passiveEntry !== null &&
      !inServiceMode(settings, this.services.clock.now())
    );
  }

  private async measure(): Promise<void> {
    const {clock, motion} = this.services;
    const {conversation} = this.link;
    this.measuring = true;
    motion.stillForMs().then(
      ms => (this.engine.stillForMs = ms),
      () => (this.engine.stillForMs = null),
    );
    const rssi = (await conversation?.link.readRssi().catch(() => 0)) ?? 0;
    this.measuring = false;
    if (conversation !== this.link.conversation) {
      return;
    }
    const now = clock.uptime();
    this.engine.onReading(rssi, now);
    if (
      this.enabled &&
      this.engine.wantsUnlock(now) &&
      !this.bluetooth.isBusyWith('unlock_auto')
    ) {
      void this.unlock();
    }
    this.answer();
    if (isReading(rssi)) {
      this.handlers.onSignal({rssi, average: this.engine.average.at(now)});
    }
  }

  private async unlock(): Promise<void> {
    const {error} = await this.bluetooth.send(
      newOrder(this.services, 'unlock_auto', UNLOCK_LIFE_MS),
    );
    if (error === 'held' || error === 'service_mode') {
      this.engine.hold();
    }
  }

  private answer(): void {
    const now = this.services.clock.uptime();
    const nonce = this.unanswered;
    const whereabouts = this.enabled ? this.engine.whereabouts(now) : 'off';
    const due = now - this.told.at > PRESENCE_MS - HEARTBEAT_MS / 2;
    if (nonce && (due || whereabouts !== this.told.whereabouts)) {
      this.unanswered = null;
      this.link.conversation?.send({
        type: 'presence',
        nonce,
        whereabouts,
        lockAfterS: LINK_LOSS_MS / 1000,
      });
      this.noteTold(whereabouts, now);
    }
  }

  private noteTold(whereabouts: Whereabouts, at: number): void {
    const left =
      this.told.whereabouts === 'here' &&
      (whereabouts === 'around' || whereabouts === 'gone');
    this.told = {whereabouts, at};
    if (left && this.engine.carNeedsLock) {
      this.handlers.onLeft();
    }
  }
}
