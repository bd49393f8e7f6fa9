import type {Command, CommandError} from '@fobless/protocol';
import type {Db} from '../database/database';
import type {FleetTables} from '../database/fleetTables';

export type CommandRow = FleetTables['commands'];
export type CommandName = Pick<CommandRow, 'vehicleId' | 'id'>;

export function toCommand(row: CommandRow): Command {
  const {expiresAt: _, createdAt, ackAt, ...rest} = row;
  return {
    ...rest,
    channel: 'cloud',
    createdAt: createdAt.getTime(),
    ackAt: ackAt && ackAt.getTime(),
  };
}

/** How a command ended: it was carried out unless there is an error. */
export const endingOf = (error: CommandError | null) =>
  error
    ? {status: 'failed' as const, error, ackAt: null}
    : {status: 'acked' as const, error, ackAt: new Date()};
type Ending = ReturnType<typeof endingOf>;

/** False if the id has been used before. */
export async function insertCommand(db: Db, row: CommandRow) {
  const {numInsertedOrUpdatedRows} = await db
    .insertInto('commands')
    .values(row)
    .onConflict(clash => clash.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}

export const findCommand = (db: Db, {vehicleId, id}: CommandName) =>
  db
    .selectFrom('commands')
    .selectAll()
    .where(eb => eb.and({vehicleId, id}))
    .executeTakeFirst();

const updating = (db: Db, {vehicleId, id}: CommandName) =>
  db.updateTable('commands').where(eb => eb.and({vehicleId, id}));

/** A timeout only means "not confirmed", so a late ending replaces it. */
export const endCommand = (db: Db, name: CommandName, ending: Ending) =>
  updating(db, name)
    .set(ending)
    .where('status', 'in', ['pending', 'timeout'])
    .returningAll()
    .executeTakeFirst();

export const timeOutCommand = (db: Db, name: CommandName) =>
  updating(db, name)
    .set({status: 'timeout'})
    .where('status', '=', 'pending')
    .execute();
