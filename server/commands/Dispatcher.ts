import type {CloudStatus, CommandError, UnitMessage} from '@fobless/protocol';
import {InFlight} from '../batching/InFlight';
import type {Bus} from '../bus/Bus';
import type {Order} from '../bus/messages';
import type {Db} from '../database/database';
import type {Link} from '../link/Link';
import {findLinkNode} from '../link/linkRows';
import type {Links} from '../link/Links';
import {statusOf, type Statuses} from '../status/Statuses';
import {endCommand, endingOf, toCommand} from './commandRows';
import {Waiters} from './Waiters';

/** A link remembers this many commands that it has sent and heard no result of. */
const MAX_UNANSWERED = 100;

/** Takes a command to its unit on any process, and the outcome to whoever waits on any process. */
export class Dispatcher {
  readonly waiters = new Waiters();
  readonly results = new InFlight();

  constructor(
    private readonly db: Db,
    private readonly bus: Bus,
    private readonly links: Links,
    private readonly statuses: Statuses,
  ) {
    bus.on('order', ({order}) => this.deliver(order));
    bus.on('outcome', outcome => this.waiters.tell(outcome));
  }

  /** The process that holds the unit's link, or null if it is offline. */
  async nodeOf(serial: string): Promise<number | null> {
    if (this.links.get(serial)) {
      return this.bus.node;
    }
    const node = await findLinkNode(this.db, serial);
    return this.bus.isAlive(node) ? node : null;
  }

  async send(order: Order, node: number): Promise<void> {
    if (node === this.bus.node) {
      await this.deliver(order);
    } else {
      this.bus.send({kind: 'order', order}, node);
    }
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
      this.bus.guard(this.results.track(this.end(commandId, refusal, status)));
    }
  }

  private async deliver(order: Order) {
    const {vehicleId, serial, commandId, type: cmd, keyId, expiresAt} = order;
    const fail = async (error: CommandError) =>
      this.end(commandId, error, await this.statuses.of(vehicleId));
    const link = this.links.get(serial);
    // Pairing may be so recent that the link has yet to hear of it.
    if (link && link.vehicle?.id !== vehicleId) {
      await this.links.refresh(link);
    }
    if (!link?.isOpen || link.vehicle?.id !== vehicleId) {
      await fail('car_offline');
    } else if (Date.now() >= expiresAt) {
      await fail('expired');
    } else {
      link.unanswered = [...link.unanswered, commandId].slice(-MAX_UNANSWERED);
      const deadlineUptimeMs = link.uptimeAt(expiresAt);
      link.send({type: 'command', commandId, cmd, keyId, deadlineUptimeMs});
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
    const row = await endCommand(this.db, name, ending);
    if (row) {
      this.bus.send({kind: 'outcome', command: toCommand(row), status});
    }
  }
}
