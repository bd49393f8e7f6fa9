import type {PhoneToServerEvents, ServerToPhoneEvents} from '@fobless/protocol';
import type {DefaultEventsMap, Server, Socket} from 'socket.io';

interface PhoneData {
  sessionId: string;
  accountId: string;
}

export type PhoneServer = Server<
  PhoneToServerEvents,
  ServerToPhoneEvents,
  DefaultEventsMap,
  PhoneData
>;
export type PhoneSocket = Socket<
  PhoneToServerEvents,
  ServerToPhoneEvents,
  DefaultEventsMap,
  PhoneData
>;
/** What carries a socket, from before its session is checked. */
export type Connection = PhoneSocket['conn'];

export const accountRoom = (accountId: string) => `account/${accountId}`;
export const vehicleRoom = (vehicleId: string) => `vehicle/${vehicleId}`;

/** The vehicle that a room stands for, if it stands for one. */
export const vehicleOfRoom = (room: string) => /^vehicle\/(.+)/.exec(room)?.[1];

export const socketsOf = (io: PhoneServer, accountId: string): PhoneSocket[] =>
  [...(io.sockets.adapter.rooms.get(accountRoom(accountId)) ?? [])].flatMap(
    id => io.sockets.sockets.get(id) ?? [],
  );

/** Unlike a refusal or `disconnect`, this has the phone connect again by itself. */
export function cutOff(connection: Connection): void {
  connection.close(true);
}
