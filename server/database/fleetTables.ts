import type {
  Command,
  CommandError,
  CommandType,
  EventType,
  VehicleState,
} from '@fobless/protocol';
import type {Generated} from 'kysely';

export interface FleetTables {
  unitLinks: {
    serial: string;
    /** Rises with each login, so that the newest link wins on any process. */
    linkNo: number;
    /** The process that holds the link. It counts only while that process lives. */
    node: number | null;
  };
  vehicleStates: {
    vehicleId: string;
    epoch: number;
    seq: number;
    state: VehicleState;
  };
  commands: {
    vehicleId: string;
    id: string;
    type: CommandType;
    status: Command['status'];
    error: CommandError | null;
    createdAt: Date;
    expiresAt: Date;
    ackAt: Date | null;
  };
  events: {
    id: Generated<string>;
    vehicleId: string;
    /** What makes a repeat a repeat: the report's epoch and number, or the SOS's id. */
    source: string;
    seq: number;
    type: EventType;
    routine: boolean;
    at: Date;
    lat: number | null;
    lon: number | null;
    value: number | null;
    read: boolean;
  };
  trips: {
    id: Generated<number>;
    vehicleId: string;
    epoch: number;
    startSeq: number;
    startAt: Date;
    endAt: Date | null;
    /** Lags while the trip is in progress: its last point has the distance so far. */
    distanceM: number;
    maxSpeedKmh: number;
    startAddress: string | null;
    endAddress: string | null;
    /** When an address is next due to be looked up. */
    lookupAt: Date | null;
  };
  /** `E7` and `E1` are whole numbers of ten-millionths and of tenths. */
  tripPoints: {
    atMs: number;
    tripId: number;
    seq: number;
    latE7: number;
    lonE7: number;
    distanceM: number;
    speedE1: number;
    limitKmh: number;
  };
}
