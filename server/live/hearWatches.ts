import {watchSchema} from '@fobless/protocol';
import type {Context} from '../context';
import {ownedVehicleIds} from '../vehicles/ownership';
import {
  cutOff,
  vehicleOfRoom,
  vehicleRoom,
  type PhoneSocket,
} from './phoneSocket';

/** Keeps a phone in the rooms of the vehicles that it last named and that its account owns. */
export function hearWatches(
  {db, log}: Context,
  socket: PhoneSocket,
  onWatch: (vehicleId: string) => void,
): void {
  let latest: string[] | undefined;

  async function watch(asked: string[]) {
    latest = asked;
    const owned = await ownedVehicleIds(db, socket.data.accountId, asked);
    if (asked !== latest || !socket.connected) {
      return;
    }
    const rooms = owned.map(vehicleRoom);
    for (const room of socket.rooms) {
      if (vehicleOfRoom(room) && !rooms.includes(room)) {
        void socket.leave(room);
      }
    }
    void socket.join(rooms);
    owned.forEach(onWatch);
  }

  socket.on('watch', vehicleIds => {
    watch(watchSchema.safeParse(vehicleIds).data ?? []).catch(err => {
      log.debug({err}, 'phone turned away');
      cutOff(socket.conn);
    });
  });
}
