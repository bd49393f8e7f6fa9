import type {CloudStatus, VehicleState} from '@fobless/protocol';
import {Batcher} from '../batching/Batcher';
import type {Bus} from '../bus/Bus';
import type {BusMessageOf} from '../bus/messages';
import {newestState} from './newestState';
import {statusOf, type Statuses} from './Statuses';

/** Follows the vehicles that phones watch. Only their states cross between processes. */
export class Watches {
  /** Hears each change of a vehicle that is watched from this process. */
  onStatus: (status: CloudStatus) => void = () => {};
  /** What this process's phones were last told. */
  private readonly here = new Map<string, CloudStatus | null>();
  private readonly elsewhere = new Map<string, Set<number>>();

  private readonly reads = new Batcher<string>(async vehicleIds => {
    const statuses = await this.statuses.ofMany([...new Set(vehicleIds)]);
    statuses.forEach(status => this.show(status));
  });

  constructor(
    private readonly bus: Bus,
    private readonly statuses: Statuses,
  ) {
    statuses.onState = state => {
      this.showState(state, true);
      this.elsewhere
        .get(state.vehicleId)
        ?.forEach(node => bus.send({kind: 'state', state}, node));
    };
    // It may arrive after the news that its unit has left, so it brings no car online.
    bus.on('state', ({state}) =>
      this.showState(state, this.here.get(state.vehicleId)?.online ?? true),
    );
    bus.on('watch', watch => this.noteElsewhere(watch));
    bus.on('link', async ({vehicleId}) => {
      if (vehicleId && this.here.has(vehicleId)) {
        await this.reads.add(vehicleId);
      }
    });
    bus.on('left', ({node}) => {
      this.forget(node);
      return this.readAll();
    });
    bus.on('joined', async ({node}) => {
      if (node !== bus.node) {
        this.forget(node);
        await this.announceAll();
      }
    });
    bus.on('gap', () => this.announceAll());
  }

  /** Gives the status of a vehicle that is followed already. Any other's goes to `onStatus`. */
  add(vehicleId: string): CloudStatus | null {
    const known = this.here.get(vehicleId);
    if (known === undefined) {
      this.here.set(vehicleId, null);
      this.announce(vehicleId, true);
      this.bus.guard(this.reads.add(vehicleId));
    }
    return known ? statusOf(vehicleId, known.online, known.state) : null;
  }

  remove(vehicleId: string): void {
    if (this.here.delete(vehicleId)) {
      this.announce(vehicleId, false);
    }
  }

  private showState(state: VehicleState, online: boolean) {
    if (this.here.has(state.vehicleId)) {
      this.show(statusOf(state.vehicleId, online, state));
    }
  }

  private show({vehicleId, online, state}: CloudStatus) {
    const known = this.here.get(vehicleId);
    const newest = newestState(known?.state, state);
    if (
      known === null ||
      (known && (known.online !== online || known.state !== newest))
    ) {
      const status = statusOf(vehicleId, online, newest);
      this.here.set(vehicleId, status);
      this.onStatus(status);
    }
  }

  private announce(vehicleId: string, watching: boolean) {
    this.bus.send({kind: 'watch', node: this.bus.node, vehicleId, watching});
  }

  private announceAll() {
    this.here.forEach((_, vehicleId) => this.announce(vehicleId, true));
    return this.readAll();
  }

  private readAll() {
    return Promise.all([...this.here.keys()].map(id => this.reads.add(id)));
  }

  private noteElsewhere({
    node,
    vehicleId,
    watching,
  }: Omit<BusMessageOf<'watch'>, 'kind'>) {
    if (node === this.bus.node) {
      return;
    }
    const nodes = this.elsewhere.get(vehicleId) ?? new Set();
    if (watching) {
      this.elsewhere.set(vehicleId, nodes.add(node));
      const state = this.statuses.localState(vehicleId);
      if (state) {
        this.bus.send({kind: 'state', state}, node);
      }
    } else if (nodes.delete(node) && nodes.size === 0) {
      this.elsewhere.delete(vehicleId);
    }
  }

  private forget(node: number) {
    for (const vehicleId of this.elsewhere.keys()) {
      this.noteElsewhere({node, vehicleId, watching: false});
    }
  }
}
