import type {Db} from '../database/database';

/** The vehicle's keys that have not been revoked, oldest first. */
export const liveKeys = (db: Db, vehicleId: string) =>
  db
    .selectFrom('vehicleKeys')
    .select(['keyId', 'phoneId'])
    .where('vehicleId', '=', vehicleId)
    .where('revokedInVersion', 'is', null)
    .orderBy('pairedAt')
    .orderBy('keyId')
    .execute();
