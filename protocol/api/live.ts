import * as z from 'zod';
import type {CloudStatus} from '../model/state';
import {MAX_VEHICLES_PER_ACCOUNT} from '../model/vehicle';

/** socket.io, WebSocket transport only, with `auth: {token}` in the handshake. */
export const LIVE_PATH = '/v1/live';

/** Says what to fetch again. It carries no data, so a missed one is made good by any later fetch. */
export const changeSchema = z.object({
  subject: z.enum(['account', 'vehicles', 'keys', 'events', 'trips']),
  vehicleId: z.uuid().nullable(),
});
export type Change = z.infer<typeof changeSchema>;

export const watchSchema = z.array(z.uuid()).max(MAX_VEHICLES_PER_ACCOUNT);

export interface ServerToPhoneEvents {
  /** To the phones that watch the vehicle: once when they start, then on every change. */
  status(status: CloudStatus): void;
  /** To every phone of the account. */
  changed(change: Change): void;
  /** The server closes the socket after this. A refused handshake fails with this word too. */
  session_expired(): void;
}

export interface PhoneToServerEvents {
  /** Replaces the watched vehicles. Those of other accounts are left out. */
  watch(vehicleIds: string[]): void;
}
