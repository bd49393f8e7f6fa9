import {
  LINK_SILENCE_MS,
  type ServerMessage,
  type Snapshot,
} from '@fobless/protocol';
import type {WebSocket} from 'ws';
import type {KnownTrip, Sender} from '../ingest/delivery';
import type {UnitRecord} from '../units/unitRecords';

/** One timer visits every link this often, in place of timers for each. */
export const SWEEP_MS = 5000;
const MAX_MESSAGES_PER_SWEEP = 5000;
const MAX_UNSENT_BYTES = 64 * 1024;
const HELLO_WITHIN_MS = 20_000;

const CLOSE_CODES = {
  stopping: 1001,
  malformed: 1007,
  refused: 1008,
  too_fast: 1008,
  replaced: 1008,
  try_later: 1013,
};
export type DropReason = keyof typeof CLOSE_CODES | 'silent' | 'slow_reader';

/** One unit's connection, and what this process knows about the unit while it lasts. */
export class Link implements Sender {
  phase: 'challenged' | 'checking' | 'welcomed' | 'closed' = 'challenged';
  serial = '';
  epoch = 0;
  linkNo = 0;
  vehicle: UnitRecord['vehicle'] = null;
  /** The highest configuration that the unit has been sent, or has named. */
  configVersion = 0;
  /** A state that waits until the owner of its configuration is known. */
  heldState: Snapshot | null = null;
  trip: KnownTrip | null = null;
  awaitsAck = false;
  /** The ids of commands sent on this link that have had no result. */
  unanswered: string[] = [];
  private uptimeOffset = 0;
  private messages = 0;
  private silentMs = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly onEnd: (link: Link, reason?: DropReason) => void,
  ) {}

  get isOpen(): boolean {
    return this.phase !== 'closed';
  }

  send(message: ServerMessage): void {
    this.closeIfNotReading();
    if (this.isOpen) {
      this.socket.send(JSON.stringify(message));
    }
  }

  settle(seq: number | null): void {
    this.awaitsAck = false;
    if (seq !== null) {
      this.send({type: 'ack', seq});
    }
  }

  /** Counts a message, and says whether it may be read. */
  admit(): boolean {
    if (++this.messages > MAX_MESSAGES_PER_SWEEP) {
      this.close('too_fast');
    }
    return this.isOpen;
  }

  sweep(): void {
    const awaitsHello = this.phase === 'challenged';
    const wasHeard = this.messages > 0 && !awaitsHello;
    this.silentMs = wasHeard ? 0 : this.silentMs + SWEEP_MS;
    this.messages = 0;
    if (this.silentMs >= (awaitsHello ? HELLO_WITHIN_MS : LINK_SILENCE_MS)) {
      this.close('silent');
    }
    this.closeIfNotReading();
  }

  noteUptime(uptimeMs: number): void {
    this.uptimeOffset = uptimeMs - performance.now();
  }

  /** Errs early: the uptime that the unit named had already passed when it arrived. */
  uptimeAt(time: number): number {
    return Math.floor(
      performance.now() + this.uptimeOffset + time - Date.now(),
    );
  }

  /** With no reason, the other end has closed it. */
  close(reason?: DropReason): void {
    if (!this.isOpen) {
      return;
    }
    this.phase = 'closed';
    if (reason === 'silent' || reason === 'slow_reader') {
      this.socket.terminate();
    } else if (reason) {
      this.socket.close(CLOSE_CODES[reason], reason);
    }
    this.onEnd(this, reason);
  }

  private closeIfNotReading() {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) {
      this.close('slow_reader');
    }
  }
}
