import {randomInt} from 'node:crypto';
import {Batcher} from '../batching/Batcher';
import {Routine} from '../batching/Routine';
import type {Context} from '../context';
import {Listener} from './Listener';
import type {BusMessage, BusMessageOf} from './messages';
import {publish} from './publish';

const CHECK_EVERY_MS = 500;

type Handler<Message> = (message: Message) => Promise<unknown> | void;

/**
 * This process's place among the others, on LISTEN and NOTIFY. Delivery is not
 * certain: after a lost connection or a failed handler, a `gap` follows.
 */
export class Bus {
  readonly node = randomInt(1, 2 ** 31);
  private readonly nodes = new Set<number>();
  /** Processes not seen alive since the latest check began. One that joins during it is seen. */
  private doubted = new Set<number>();
  private readonly handlers = new Map<string, Handler<BusMessage>[]>();
  private listener: Listener | null = null;
  private routine: Routine | null = null;
  private behind = false;

  private readonly outbox = new Batcher<{message: BusMessage; node?: number}>(
    async letters => {
      for (const node of new Set(letters.map(letter => letter.node))) {
        const messages = letters
          .filter(letter => letter.node === node)
          .map(letter => letter.message);
        await publish(this.context.db, messages, node);
      }
    },
  );

  constructor(private readonly context: Context) {}

  get isListening(): boolean {
    return this.listener !== null;
  }

  isAlive(node: number | null): node is number {
    return node !== null && this.nodes.has(node);
  }

  on<Kind extends BusMessage['kind']>(
    kind: Kind,
    handler: Handler<BusMessageOf<Kind>>,
  ): void {
    const others = this.handlers.get(kind) ?? [];
    this.handlers.set(kind, [...others, handler as Handler<BusMessage>]);
  }

  /** To every process, or only to `node`. Messages sent close together share a NOTIFY. */
  send(message: BusMessage, node?: number): void {
    this.guard(this.outbox.add({message, node}));
  }

  /** Has a `gap` follow if `work` fails. */
  guard(work: Promise<unknown> | void): void {
    work?.catch((err: unknown) => {
      if (!this.behind) {
        this.context.log.warn({err}, 'fell behind the bus');
      }
      this.behind = true;
    });
  }

  async start(): Promise<void> {
    await this.check();
    this.routine = new Routine(
      this.context.log,
      'not listening to the bus',
      CHECK_EVERY_MS,
      () => this.check(),
    );
  }

  async stop(): Promise<void> {
    await this.routine?.stop();
    await this.listener?.close();
    this.listener = null;
    await this.outbox.idle();
  }

  private async check() {
    const listener =
      this.listener ??
      new Listener(this.context.settings.databaseUrl, message =>
        this.dispatch(message),
      );
    try {
      if (!this.listener) {
        this.behind = true;
        await listener.open(this.node);
      }
      await this.lookForNodes(listener);
      this.listener = listener;
    } catch (error) {
      this.listener = null;
      void listener.close();
      throw error;
    }
    if (this.behind) {
      this.behind = false;
      this.send({kind: 'joined', node: this.node});
      this.dispatch({kind: 'gap'});
    }
  }

  private async lookForNodes(listener: Listener) {
    this.doubted = new Set(this.nodes);
    (await listener.liveNodes()).forEach(node => this.noteAlive(node));
    for (const node of this.doubted) {
      this.nodes.delete(node);
      this.dispatch({kind: 'left', node});
    }
  }

  private noteAlive(node: number) {
    this.nodes.add(node);
    this.doubted.delete(node);
  }

  private dispatch(message: BusMessage) {
    if (message.kind === 'joined') {
      this.noteAlive(message.node);
    }
    for (const handler of this.handlers.get(message.kind) ?? []) {
      this.guard(handler(message));
    }
  }
}
