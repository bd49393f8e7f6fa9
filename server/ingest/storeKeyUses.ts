import {sql} from 'kysely';
import type {Db} from '../database/database';

export interface KeyUse {
  vehicleId: string;
  keyId: string;
  at: number;
}

export async function storeKeyUses(db: Db, uses: KeyUse[]): Promise<void> {
  if (uses.length > 0) {
    await sql`
      update vehicle_keys set last_used_at = greatest(last_used_at, used.at)
      from (
        select "vehicleId", "keyId", to_timestamp(max(at) / 1000.0) as at
        from json_to_recordset(${JSON.stringify(uses)})
          as ("vehicleId" uuid, "keyId" text, at bigint)
        group by 1, 2
      ) as used
      where vehicle_id = used."vehicleId" and key_id = used."keyId"
    `.execute(db);
  }
}
