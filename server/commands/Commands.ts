import {
  ApiError,
  needsKey,
  type CloudStatus,
  type CommandError,
  type OutputOf,
  type UnitMessage,
} from '@fobless/protocol';
import type {Bus} from '../bus/Bus';
import type {Order} from '../bus/messages';
import type {Context} from '../context';
import type {Link} from '../link/Link';
import {findLinkNode} from '../link/linkRows';
import type {Links} from '../link/Links';
import type {Metrics} from '../metrics/metrics';
import {statusOf, type Statuses} from '../status/Statuses';
import {
  endCommand,
  endingOf,
  findCommand,
  insertCommand,
  timeOutCommand,
  toCommand,
  type CommandName,
  type CommandRow,
} from './commandRows';
import {objectionTo, type CommandRequest} from './objectionTo';
import {Waiters, type Waiter} from './Waiters';

type Answer = OutputOf<'sendCommand'>;

/** A link remembers this many commands that it has sent and heard no result of. */
const MAX_UNANSWERED = 100;

/** Takes a command from a phone on any process to a unit on any process, and its outcome back. */
export class Commands {
  private readonly waiters = new Waiters();
  private readonly busy = new Set<Promise<unknown>>();
  private stopping = false;

  constructor(
    private readonly context: Context,
    private readonly bus: Bus,
    private readonly links: Links,
    private readonly statuses: Statuses,
    private readonly metrics: Metrics,
  ) {
    bus.on('order', ({order}) => this.deliver(order));
    bus.on('outcome', outcome => this.waiters.tell(outcome));
  }

  async send(request: CommandRequest, serial: string): Promise<Answer> {
    if (this.stopping) {
      throw new ApiError('unreachable');
    }
    const stopTimer = this.metrics.commandSeconds.startTimer();
    const waiter = this.waiters.join(request);
    const answer = await this.track(
      this.open(request, serial)
        .then(row => this.outcomeOf(row, waiter))
        .finally(waiter.leave),
    );
    stopTimer({status: answer.command.status});
    return answer;
  }

  hearResult(
    link: Link,
    {commandId, refusal}: Extract<UnitMessage, {type: 'result'}>,
  ): void {
    const vehicleId = link.vehicle?.id;
    if (vehicleId && link.unanswered.includes(commandId)) {
      link.unanswered = link.unanswered.filter(id => id !== commandId);
      const state = this.statuses.localState(vehicleId);
      const status = statusOf(vehicleId, true, state);
      this.bus.guard(this.track(this.end(commandId, refusal, status)));
    }
  }

  /** Waits for the commands in flight, each until its deadline at most. */
  async stop(): Promise<void> {
    this.stopping = true;
    while (this.busy.size > 0) {
      await Promise.allSettled(this.busy);
    }
  }

  private track<Result>(work: Promise<Result>) {
    this.busy.add(work);
    return work.finally(() => this.busy.delete(work));
  }

  /** Only the request that records an id sends the command, so a repeat acts once. */
  private async open(request: CommandRequest, serial: string) {
    const {db} = this.context;
    const {vehicleId, id, type, expiresAt, proof} = request;
    const objection = await objectionTo(this.context, request);
    const node = await this.nodeOf(serial);
    const error = objection ?? (node === null ? 'car_offline' : null);
    const row: CommandRow = {
      vehicleId,
      id,
      type,
      status: error ? 'failed' : 'pending',
      error,
      createdAt: new Date(),
      expiresAt: new Date(expiresAt),
      ackAt: null,
    };
    if (!(await insertCommand(db, row))) {
      const first = await this.read(row);
      if (first.type !== type) {
        const message = 'Another command has this id.';
        throw new ApiError('invalid_input', {field: 'id', message});
      }
      return first;
    }
    if (!objection && node !== null) {
      const keyId = needsKey(type) && proof ? proof.keyId : null;
      const order = {vehicleId, serial, commandId: id, type, keyId, expiresAt};
      if (node === this.bus.node) {
        await this.deliver(order);
      } else {
        this.bus.send({kind: 'order', order}, node);
      }
    }
    return row;
  }

  private async nodeOf(serial: string) {
    if (this.links.get(serial)) {
      return this.bus.node;
    }
    const node = await findLinkNode(this.context.db, serial);
    return this.bus.isAlive(node) ? node : null;
  }

  private async outcomeOf(row: CommandRow, waiter: Waiter): Promise<Answer> {
    if (row.status !== 'pending') {
      const status = await this.statuses.of(row.vehicleId);
      return {command: toCommand(row), status};
    }
    const outcome = await waiter.until(row.expiresAt.getTime());
    if (outcome) {
      const command = {...toCommand(row), ...outcome.command};
      return {command, status: outcome.status};
    }
    await timeOutCommand(this.context.db, row);
    return this.outcomeOf(await this.read(row), waiter);
  }

  private async read(name: CommandName) {
    const row = await findCommand(this.context.db, name);
    if (!row) {
      throw new ApiError('not_found');
    }
    return row;
  }

  private async deliver(order: Order) {
    const {vehicleId, serial, commandId, type, keyId, expiresAt} = order;
    const link = this.links.get(serial);
    // Pairing may be so recent that the link has yet to hear of it.
    if (link && link.vehicle?.id !== vehicleId) {
      await this.links.refresh(link);
    }
    if (!link?.isOpen || link.vehicle?.id !== vehicleId) {
      await this.end(
        commandId,
        'car_offline',
        await this.statuses.of(vehicleId),
      );
    } else if (Date.now() >= expiresAt) {
      await this.end(commandId, 'expired', await this.statuses.of(vehicleId));
    } else {
      link.unanswered = [...link.unanswered, commandId].slice(-MAX_UNANSWERED);
      const deadlineUptimeMs = link.uptimeAt(expiresAt);
      link.send({
        type: 'command',
        commandId,
        cmd: type,
        keyId,
        deadlineUptimeMs,
      });
    }
  }

  /** A request on this process is answered before the ending is recorded. */
  private async end(
    id: string,
    error: CommandError | null,
    status: CloudStatus,
  ) {
    const name = {vehicleId: status.vehicleId, id};
    const ending = endingOf(error);
    const ackAt = ending.ackAt && ending.ackAt.getTime();
    this.waiters.tell({command: {...name, ...ending, ackAt}, status});
    const row = await endCommand(this.context.db, name, ending);
    if (row) {
      this.bus.send({kind: 'outcome', command: toCommand(row), status});
    }
  }
}
