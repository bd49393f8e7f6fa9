import type {VehicleState} from '@fobless/protocol';
import {sql} from 'kysely';
import {Routine} from '../batching/Routine';
import type {Context} from '../context';
import type {Db} from '../database/database';

const TICK_MS = 100;
/** A state in which only the position moved is written within about this time. */
const MOVEMENT_DELAY_MS = 10_000;
const MIN_BATCH = 20;
const MAX_BATCH = 1000;

const storeStates = (db: Db, states: VehicleState[]) =>
  sql`
    insert into vehicle_states as stored (vehicle_id, epoch, seq, state)
    select vehicles.id, (state->>'epoch')::integer, (state->>'seq')::bigint, state
    from json_array_elements(${JSON.stringify(states)}) as state
    join vehicles on vehicles.id = (state->>'vehicleId')::uuid
    order by vehicles.id
    on conflict (vehicle_id) do update
      set epoch = excluded.epoch, seq = excluded.seq, state = excluded.state
      where (excluded.epoch, excluded.seq) > (stored.epoch, stored.seq)
  `.execute(db);

/** Writes each vehicle's latest state behind, in batches. */
export class StateWriter {
  /** Longest waiting first. */
  private readonly unwritten = new Map<string, VehicleState>();
  private readonly urgent = new Set<string>();
  private readonly routine: Routine;

  constructor(private readonly context: Context) {
    this.routine = new Routine(context.log, 'states not stored', TICK_MS, () =>
      this.write((this.unwritten.size * TICK_MS) / MOVEMENT_DELAY_MS),
    );
  }

  save(state: VehicleState): void {
    this.unwritten.set(state.vehicleId, state);
  }

  /** Has a saved state written with the next batch. */
  hurry(vehicleId: string): void {
    this.urgent.add(vehicleId);
  }

  unwrittenOf(vehicleId: string): VehicleState | undefined {
    return this.unwritten.get(vehicleId);
  }

  async stop(): Promise<void> {
    await this.routine.stop();
    while (this.unwritten.size > 0) {
      await this.write(MAX_BATCH);
    }
  }

  private async write(share: number) {
    const urgent = first(this.urgent, MAX_BATCH);
    const oldest = first(this.unwritten.keys(), Math.max(MIN_BATCH, share));
    urgent.forEach(vehicleId => this.urgent.delete(vehicleId));
    const states = [...new Set([...urgent, ...oldest])].flatMap(
      vehicleId => this.unwritten.get(vehicleId) ?? [],
    );
    if (states.length === 0) {
      return;
    }
    try {
      await storeStates(this.context.db, states);
    } catch (error) {
      urgent.forEach(vehicleId => this.hurry(vehicleId));
      throw error;
    }
    for (const state of states) {
      const latest = this.unwritten.get(state.vehicleId);
      this.unwritten.delete(state.vehicleId);
      if (latest && latest !== state) {
        this.save(latest);
      }
    }
  }
}

function first(ids: Iterable<string>, count: number): string[] {
  const taken: string[] = [];
  for (const id of ids) {
    if (taken.push(id) >= count) {
      break;
    }
  }
  return taken;
}
