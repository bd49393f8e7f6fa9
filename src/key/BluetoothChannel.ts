import {
  NONCE_LIFE_MS,
  type CommandError,
  type FrameCommand,
  type Nonce,
} from '@fobless/protocol';
import type {CarLink} from './CarLink';
import type {UnitFrame} from './Conversation';
import {answered, unconfirmed, type Order, type Outcome} from './Order';
import type {StoredKey} from './StoredKey';
import type {KeyServices} from './types';

const RESEND_MS = 2000;

/** Commands with the same subject undo each other. */
const SUBJECT: Record<FrameCommand, string> = {
  unlock_auto: 'doors',
  lock: 'doors',
  unlock: 'doors',
  arm: 'doors',
  disarm: 'doors',
  start: 'engine',
  stop: 'engine',
  immobilize: 'immobilizer',
  release: 'immobilizer',
  trunk: 'trunk',
  locate: 'horn',
};

interface Waiting {
  order: Order;
  sendAt: number;
  settle(outcome: Outcome): void;
  onDrop?: () => void;
}

/** Sends commands as signed frames, again and again until the unit answers or their time is up. */
export class BluetoothChannel {
  private readonly waiting = new Map<string, Waiting>();
  private unspent: {nonce: Nonce; receivedAt: number} | null = null;

  constructor(
    private readonly services: Pick<KeyServices, 'clock'>,
    private readonly link: CarLink,
    private readonly storedKey: StoredKey,
  ) {}

  /** Whether a command that `cmd` would undo is still under way. */
  isBusyWith(cmd: FrameCommand): boolean {
    return this.rivalsOf(cmd).length > 0;
  }

  /** Stops trying the commands that `cmd` undoes, so that the owner's last word stands. */
  supersede(cmd: FrameCommand): void {
    for (const rival of this.rivalsOf(cmd)) {
      rival.sendAt = Infinity;
      delete rival.onDrop;
    }
  }

  /** `onDrop` is called once if the link goes down while the command waits. */
  send(order: Order, onDrop?: () => void): Promise<Outcome> {
    const {clock} = this.services;
    return new Promise(resolve => {
      const settle = (outcome: Outcome) => {
        cancel();
        this.waiting.delete(order.id);
        resolve(outcome);
      };
      const cancel = clock.after(order.deadline - clock.uptime(), () =>
        settle(unconfirmed('ble')),
      );
      this.waiting.set(order.id, {order, sendAt: -Infinity, settle, onDrop});
      this.sendNext();
    });
  }

  onFrame(frame: UnitFrame): void {
    this.unspent = {
      nonce: frame.nonce,
      receivedAt: this.services.clock.uptime(),
    };
    if (frame.type === 'result') {
      this.waiting.get(frame.commandId)?.settle(answered('ble', frame.refusal));
      this.storedKey.reserve();
    }
    this.sendNext();
  }

  onDrop(): void {
    this.unspent = null;
    for (const waiting of this.waiting.values()) {
      waiting.onDrop?.();
      delete waiting.onDrop;
    }
  }

  /** Takes an answer that came by another way. */
  settle(id: string, outcome: Outcome): void {
    this.waiting.get(id)?.settle(outcome);
  }

  failAll(error: CommandError): void {
    this.waiting.forEach(({settle}) => settle(answered('ble', error)));
  }

  private rivalsOf(cmd: FrameCommand): Waiting[] {
    return [...this.waiting.values()].filter(
      ({order}) => SUBJECT[order.cmd] === SUBJECT[cmd],
    );
  }

  private sendNext(): void {
    const now = this.services.clock.uptime();
    const {conversation} = this.link;
    for (const waiting of this.waiting.values()) {
      const {id, cmd, deadline} = waiting.order;
      if (now >= deadline) {
        waiting.settle(unconfirmed('ble'));
      } else if (conversation && this.unspent && now >= waiting.sendAt) {
        conversation.send({
          type: 'command',
          keyId: conversation.key.keyId,
          counter: this.storedKey.nextCounter(),
          cmd,
          nonce: this.unspent.nonce,
          commandId: id,
          // The unit counts this from when it issued the nonce, which is no later than when it came.
          validMs: Math.floor(
            Math.min(NONCE_LIFE_MS, deadline - this.unspent.receivedAt),
          ),
        });
        waiting.sendAt = now + RESEND_MS;
        this.unspent = null;
      }
    }
  }
}
