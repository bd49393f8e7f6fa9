import type {Change} from '@fobless/protocol';
import {publish} from '../bus/publish';
import type {VehicleRow} from '../database/accountTables';
import type {Db} from '../database/database';

/** Tells the owner's phones what to fetch again, once the transaction commits. */
export const announce = (
  db: Db,
  {id, ownerId}: VehicleRow,
  subjects: Change['subject'][],
) =>
  publish(
    db,
    subjects.map(subject => ({
      kind: 'changed',
      accountId: ownerId,
      subject,
      vehicleId: id,
    })),
  );
