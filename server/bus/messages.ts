import type {
  Change,
  CloudStatus,
  Command,
  CommandType,
  VehicleState,
} from '@fobless/protocol';

/** A command on its way to the process that holds the unit's link. */
export interface Order {
  vehicleId: string;
  serial: string;
  commandId: string;
  type: CommandType;
  keyId: string | null;
  expiresAt: number;
}

/** What server processes tell each other. A `node` is one process. */
export type BusMessage =
  | ({kind: 'changed'; accountId: string} & Change)
  /** The unit's configuration, ownership or epoch is new. */
  | {kind: 'config'; serial: string}
  | {kind: 'sessionsEnded'; accountId: string}
  /** A process has started to listen, or listens again after a gap. */
  | {kind: 'joined'; node: number}
  /** A process is gone. Each of the others notices by itself. */
  | {kind: 'left'; node: number}
  /** This process may have missed messages, and reads afresh what they would have told it. */
  | {kind: 'gap'}
  /** A unit has logged in or left. */
  | {kind: 'link'; serial: string; linkNo: number; vehicleId: string | null}
  | {kind: 'watch'; node: number; vehicleId: string; watching: boolean}
  | {kind: 'state'; state: VehicleState}
  | {kind: 'order'; order: Order}
  | {kind: 'outcome'; command: Command; status: CloudStatus};

export type BusMessageOf<Kind extends BusMessage['kind']> = Extract<
  BusMessage,
  {kind: Kind}
>;

/** The channel of one process, or with no argument the one that all hear. */
export const channelOf = (node?: number): string =>
  node === undefined ? 'fobless' : `fobless_${node}`;

/** One `changed` message for each vehicle named, however often. */
export function changesOf(
  subject: Change['subject'],
  vehicles: {ownerId: string; vehicleId: string}[],
): BusMessage[] {
  const owners = new Map(vehicles.map(each => [each.vehicleId, each.ownerId]));
  return [...owners].map(([vehicleId, accountId]) => ({
    kind: 'changed',
    accountId,
    subject,
    vehicleId,
  }));
}
