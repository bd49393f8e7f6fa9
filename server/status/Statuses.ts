import {
  dateSnapshot,
  isNewerState,
  STATE_FLAGS,
  type CloudStatus,
  type Snapshot,
  type VehicleState,
} from '@fobless/protocol';
import type {Bus} from '../bus/Bus';
import type {Context} from '../context';
import {newestState} from './newestState';
import {StateWriter} from './StateWriter';

const onlyMoved = (before: VehicleState, after: VehicleState) =>
  before.configVersion === after.configVersion &&
  STATE_FLAGS.every(flag => before[flag] === after[flag]);

export const statusOf = (
  vehicleId: string,
  online: boolean,
  state: VehicleState | null,
): CloudStatus => ({vehicleId, online, state, serverTime: Date.now()});

/** The status of any vehicle: from memory if its unit is on this process, or else as stored. */
export class Statuses {
  /** Hears each new state of a unit on this process. */
  onState: (state: VehicleState) => void = () => {};
  private readonly local = new Map<string, VehicleState | null>();
  private readonly writer: StateWriter;

  constructor(
    private readonly context: Context,
    private readonly bus: Bus,
  ) {
    this.writer = new StateWriter(context);
  }

  /** The vehicle's unit is now on this process. */
  attach(vehicleId: string, stored: VehicleState | null): void {
    this.local.set(
      vehicleId,
      newestState(stored, this.writer.unwrittenOf(vehicleId)),
    );
  }

  detach(vehicleId: string): void {
    this.local.delete(vehicleId);
    this.writer.hurry(vehicleId);
  }

  report(vehicleId: string, snapshot: Snapshot): void {
    const known = this.local.get(vehicleId);
    if (known === undefined || !isNewerState(snapshot, known)) {
      return;
    }
    const state = dateSnapshot(snapshot, vehicleId, 'cloud', Date.now());
    this.local.set(vehicleId, state);
    this.writer.save(state);
    if (!known || !onlyMoved(known, state)) {
      this.writer.hurry(vehicleId);
    }
    this.onState(state);
  }

  localState(vehicleId: string): VehicleState | null {
    return this.local.get(vehicleId) ?? null;
  }

  /** In the order asked for. */
  async ofMany(vehicleIds: string[]): Promise<CloudStatus[]> {
    return vehicleIds.map(await this.load(vehicleIds));
  }

  async of(vehicleId: string): Promise<CloudStatus> {
    return (await this.load([vehicleId]))(vehicleId);
  }

  stop(): Promise<void> {
    return this.writer.stop();
  }

  private async load(vehicleIds: string[]) {
    // Taken before the query, during which a unit may leave and its state be written.
    const held = new Map(
      vehicleIds.map(id => [
        id,
        this.local.get(id) ?? this.writer.unwrittenOf(id),
      ]),
    );
    const rows = await this.readStored(
      vehicleIds.filter(id => !this.local.has(id)),
    );
    const stored = new Map(rows.map(row => [row.id, row]));
    return (id: string): CloudStatus => {
      const {node = null, state} = stored.get(id) ?? {};
      return this.local.has(id)
        ? statusOf(id, true, this.localState(id))
        : statusOf(
            id,
            this.bus.isAlive(node),
            newestState(state, held.get(id)),
          );
    };
  }

  private async readStored(vehicleIds: string[]) {
    return vehicleIds.length === 0
      ? []
      : this.context.db
          .selectFrom('vehicles')
          .leftJoin('unitLinks', 'unitLinks.serial', 'vehicles.unitSerial')
          .leftJoin('vehicleStates', 'vehicleStates.vehicleId', 'vehicles.id')
          .select(['vehicles.id', 'unitLinks.node', 'vehicleStates.state'])
          .where('vehicles.id', 'in', vehicleIds)
          .execute();
  }
}
