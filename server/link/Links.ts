import {Batcher} from '../batching/Batcher';
import type {Bus} from '../bus/Bus';
import type {Context} from '../context';
import type {Statuses} from '../status/Statuses';
import {closeAbandonedTrips} from '../trips/closeAbandonedTrips';
import {findUnits} from '../units/unitRecords';
import type {Link} from './Link';
import {claimLinks, readLinks, releaseLinks} from './linkRows';

/** The units that are logged in to this process, kept in step with the database. */
export class Links {
  private readonly bySerial = new Map<string, Link>();
  /** Links that have ended, and may still be recorded as online. */
  private readonly unreleased = new Map<string, Link>();
  // One queue for coming and going, so that a late release cannot undo a new claim.
  private readonly moves = new Batcher<Link | null>(async links => {
    await this.release();
    await this.claim(links.flatMap(link => (link?.isOpen ? link : [])));
  });
  private readonly refreshes = new Batcher<Link>(links => this.update(links));

  constructor(
    private readonly context: Context,
    private readonly bus: Bus,
    private readonly statuses: Statuses,
  ) {
    bus.on('config', ({serial}) => {
      const link = this.get(serial);
      return link && this.refresh(link);
    });
    bus.on('link', ({serial, linkNo}) => {
      const link = this.get(serial);
      if (link && link.linkNo < linkNo) {
        link.close('replaced');
      }
    });
    bus.on('gap', () =>
      Promise.all([
        this.flush(),
        ...[...this.bySerial.values()].map(link => this.refresh(link)),
      ]),
    );
  }

  get size(): number {
    return this.bySerial.size;
  }

  get(serial: string): Link | undefined {
    return this.bySerial.get(serial);
  }

  /** Makes this the unit's one link, on any process, and welcomes it. */
  async add(link: Link): Promise<void> {
    await this.moves.add(link);
    await this.refresh(link);
  }

  remove(link: Link): void {
    if (this.get(link.serial) === link) {
      this.bySerial.delete(link.serial);
      if (link.vehicle) {
        this.statuses.detach(link.vehicle.id);
      }
    }
    if (link.serial) {
      this.unreleased.set(link.serial, link);
      this.bus.guard(this.flush());
    }
  }

  /** Reads the unit's owner and configuration again, and sends it what is new. */
  refresh(link: Link): Promise<void> {
    // A database that failed over may have lost the trip, and given its id to another car's.
    link.trip = null;
    return this.refreshes.add(link);
  }

  /** Records every ended link as offline. */
  flush(): Promise<void> {
    return this.moves.add(null);
  }

  private async release() {
    const ended = [...this.unreleased.values()];
    const gone = ended.filter(link => !this.get(link.serial));
    if (gone.length > 0) {
      const serials = gone.map(link => link.serial);
      const rows = await releaseLinks(this.context.db, this.bus.node, serials);
      rows.forEach(row => this.bus.send({kind: 'link', ...row}));
    }
    for (const link of ended) {
      if (this.unreleased.get(link.serial) === link) {
        this.unreleased.delete(link.serial);
      }
    }
  }

  private async claim(links: Link[]) {
    if (links.length === 0) {
      return;
    }
    const serials = [...new Set(links.map(link => link.serial))];
    const numbers = await claimLinks(this.context.db, this.bus.node, serials);
    for (const link of links.filter(({isOpen}) => isOpen)) {
      this.get(link.serial)?.close('replaced');
      link.linkNo = numbers.get(link.serial) ?? 0;
      this.bySerial.set(link.serial, link);
    }
  }

  private async update(links: Link[]) {
    const {db} = this.context;
    const serials = links.map(link => link.serial);
    const units = await findUnits(this.context, serials);
    const vehicleIds = [...units.values()].flatMap(u => u.vehicle?.id ?? []);
    const closedTrips = await closeAbandonedTrips(db, vehicleIds);
    closedTrips.forEach(change => this.bus.send(change));
    const rows = await readLinks(db, serials);

    for (const link of links.filter(({isOpen}) => isOpen)) {
      const unit = units.get(link.serial);
      const row = rows.get(link.serial);
      if (unit?.epoch !== link.epoch || row?.linkNo !== link.linkNo) {
        link.close('replaced');
        continue;
      }
      const {vehicle, configVersion, sealedConfig} = unit;
      if (vehicle?.id !== link.vehicle?.id) {
        if (link.vehicle) {
          this.statuses.detach(link.vehicle.id);
        }
        if (vehicle) {
          const isOwn = row.state?.vehicleId === vehicle.id;
          this.statuses.attach(vehicle.id, isOwn ? row.state : null);
        }
        link.vehicle = vehicle;
      }

      const isNews = configVersion > link.configVersion;
      link.configVersion = Math.max(link.configVersion, configVersion);
      if (link.phase === 'checking') {
        link.phase = 'welcomed';
        link.send({
          type: 'welcome',
          now: Date.now(),
          sealedConfig: isNews ? sealedConfig : null,
        });
        const {serial, linkNo} = link;
        const vehicleId = vehicle?.id ?? null;
        this.bus.send({kind: 'link', serial, linkNo, vehicleId});
      } else if (isNews) {
        link.send({type: 'config', sealedConfig});
      }
    }
  }
}
