import type {UnitMessage} from '@fobless/protocol';

export type ReportsMessage = Extract<UnitMessage, {type: 'reports'}>;

export interface Ownership {
  /** The vehicle's id. */
  id: string;
  ownerId: string;
  pairedAt: number;
}

/** A trip as last committed. While it still fits, a point is one inserted row and no more. */
export interface KnownTrip {
  id: number;
  vehicleId: string;
  startSeq: number;
  maxSpeedKmh: number;
}

export interface Sender {
  readonly serial: string;
  readonly epoch: number;
  trip: KnownTrip | null;
  /** With the last `seq` that is committed or discarded, or null if the unit must send again. */
  settle(seq: number | null): void;
}

/** One `reports` message on its way to the database. */
export interface Delivery {
  sender: Sender;
  vehicle: Ownership;
  reports: ReportsMessage['reports'];
  receivedAt: number;
}
