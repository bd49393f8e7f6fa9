import type {Snapshot, UnitMessage} from '@fobless/protocol';
import type {Dispatcher} from '../commands/Dispatcher';
import type {Context} from '../context';
import type {ReportsMessage} from '../ingest/delivery';
import type {Ingest} from '../ingest/Ingest';
import type {Statuses} from '../status/Statuses';
import {helloChecker, type Hello} from './helloChecker';
import type {Link} from './Link';
import type {Links} from './Links';

/** Takes each message of a unit to where it belongs. */
export class UnitMessages {
  private readonly checkHello;

  constructor(
    private readonly context: Context,
    private readonly links: Links,
    private readonly statuses: Statuses,
    private readonly ingest: Ingest,
    private readonly dispatcher: Dispatcher,
  ) {
    this.checkHello = helloChecker(context);
  }

  hear(link: Link, message: UnitMessage | null, challenge: string): void {
    if (message?.type === 'hello' && link.phase === 'challenged') {
      this.orClose(link, this.logIn(link, message, challenge));
    } else if (!message || message.type === 'hello') {
      link.close('malformed');
    } else if (link.phase !== 'welcomed') {
      link.close('refused');
    } else if (message.type === 'reports') {
      this.hearReports(link, message);
    } else if (message.type === 'state') {
      this.hearState(link, message.state);
    } else if (message.type === 'result') {
      this.hearState(link, message.state);
      this.dispatcher.hearResult(link, message);
    } else {
      link.noteUptime(message.uptimeMs);
      link.send({type: 'pong', now: Date.now()});
    }
  }

  private async logIn(link: Link, hello: Hello, challenge: string) {
    link.phase = 'checking';
    link.noteUptime(hello.uptimeMs);
    if (!(await this.checkHello(hello, Buffer.from(challenge, 'base64')))) {
      link.close('refused');
      return;
    }
    link.serial = hello.serial;
    link.epoch = hello.epoch;
    link.configVersion = hello.configVersion;
    await this.links.add(link);
  }

  private hearState(link: Link, snapshot: Snapshot) {
    const {vehicle, epoch, configVersion} = link;
    // A state of any other epoch would outrank, or hide behind, every true one.
    if (snapshot.epoch !== epoch) {
      return;
    }
    if (snapshot.configVersion > configVersion) {
      this.orClose(link, this.holdState(link, snapshot));
    } else if (
      vehicle &&
      snapshot.configVersion >= vehicle.firstConfigVersion
    ) {
      this.statuses.report(vehicle.id, snapshot);
    }
  }

  /** A phone has carried a configuration to the unit ahead of the bus. It may be a new owner's. */
  private async holdState(link: Link, snapshot: Snapshot) {
    const isFirst = !link.heldState;
    link.heldState = snapshot;
    if (isFirst) {
      await this.links.refresh(link);
      const latest = link.heldState;
      link.heldState = null;
      link.configVersion = Math.max(link.configVersion, snapshot.configVersion);
      if (link.isOpen) {
        this.hearState(link, latest);
      }
    }
  }

  private hearReports(link: Link, message: ReportsMessage) {
    // A repeat of what is still being stored: the acknowledgement will answer both.
    if (link.awaitsAck) {
      return;
    }
    link.awaitsAck = true;
    if (link.vehicle?.id === message.ownershipId) {
      this.deliver(link, message);
    } else {
      // Reports are discarded on the database's word, never on this process's memory.
      const checked = this.links.refresh(link);
      this.orClose(
        link,
        checked.then(() => this.deliver(link, message)),
      );
    }
  }

  private deliver(link: Link, {ownershipId, reports}: ReportsMessage) {
    const {vehicle} = link;
    if (vehicle?.id === ownershipId) {
      this.ingest.add({sender: link, vehicle, reports, receivedAt: Date.now()});
    } else {
      link.settle(reports.at(-1)?.seq ?? null);
    }
  }

  private orClose(link: Link, work: Promise<void>) {
    work.catch((err: unknown) => {
      this.context.log.debug({err, serial: link.serial}, 'unit turned away');
      link.close('try_later');
    });
  }
}
