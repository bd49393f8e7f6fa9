import {
  ApiError,
  needsKey,
  objectionTo,
  type CheckedInputOf,
  type OutputOf,
} from '@fobless/protocol';
import {InFlight} from '../batching/InFlight';
import type {Context} from '../context';
import {checkProof} from '../keys/proofs';
import type {Metrics} from '../metrics/metrics';
import type {Statuses} from '../status/Statuses';
import {
  findCommand,
  insertCommand,
  timeOutCommand,
  toCommand,
  type CommandName,
  type CommandRow,
} from './commandRows';
import type {Dispatcher} from './Dispatcher';
import type {Waiter} from './Waiters';

type CommandRequest = CheckedInputOf<'sendCommand'>;
type Answer = OutputOf<'sendCommand'>;

/** Checks and records a phone's command, and answers with its outcome. */
export class Commands {
  private readonly requests = new InFlight();
  private stopping = false;

  constructor(
    private readonly context: Context,
    private readonly dispatcher: Dispatcher,
    private readonly statuses: Statuses,
    private readonly metrics: Metrics,
  ) {}

  async send(request: CommandRequest, serial: string): Promise<Answer> {
    if (this.stopping) {
      throw new ApiError('unreachable');
    }
    const stopTimer = this.metrics.commandSeconds.startTimer();
    const waiter = this.dispatcher.waiters.join(request);
    const answer = await this.requests.track(
      this.open(request, serial)
        .then(row => this.outcomeOf(row, waiter))
        .finally(waiter.leave),
    );
    stopTimer({status: answer.command.status});
    return answer;
  }

  /** Waits for the commands in flight, each until its deadline at most. */
  async stop(): Promise<void> {
    this.stopping = true;
    await this.requests.idle();
    await this.dispatcher.results.idle();
  }

  /** Only the request that records an id sends the command, so a repeat acts once. */
  private async open(request: CommandRequest, serial: string) {
    const {db} = this.context;
    const {vehicleId, id, type, expiresAt, proof} = request;
    const objection = await objectionTo(request, Date.now(), (...claim) =>
      checkProof(this.context, vehicleId, ...claim),
    );
    const node = await this.dispatcher.nodeOf(serial);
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
      await this.dispatcher.send(order, node);
    }
    return row;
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
}
