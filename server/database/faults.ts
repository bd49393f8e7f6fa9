import {DatabaseError} from 'pg';

/** Connection faults, exhausted resources, a shutdown, and a primary that became a standby. */
const OUTAGE_STATES = /^(08|53|57|58|25006)/;
const NETWORK_CODES =
  /^E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|NOENT|AI_AGAIN)$/;
/** The driver's own errors have no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* is not queryable|Cannot use a pool after)/;

/** The database is away, as against refusing one statement. */
export function isOutage(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    return error.severity === 'FATAL' || OUTAGE_STATES.test(error.code ?? '');
  }
  const {code = '', message = ''}: Partial<NodeJS.ErrnoException> = error ?? {};
  return NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message);
}

export const isDeadlock = (error: unknown): boolean =>
  error instanceof DatabaseError && error.code === '40P01';

/** The row belongs to a vehicle that has been unpaired since it was read. */
export const isVehicleGone = (error: unknown): boolean =>
  error instanceof DatabaseError &&
  /_vehicle_id_fkey$/.test(error.constraint ?? '');
