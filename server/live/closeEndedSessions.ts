import {NOW, type Db} from '../database/database';
import type {PhoneSocket} from './phoneSocket';

export async function closeEndedSessions(
  db: Db,
  sockets: PhoneSocket[],
): Promise<void> {
  const ids = sockets.map(socket => socket.data.sessionId);
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', 'in', ids)
    .where('expiresAt', '>', NOW)
    .execute();
  const live = new Set(rows.map(({id}) => id));
  for (const socket of sockets) {
    if (socket.connected && !live.has(socket.data.sessionId)) {
      socket.emit('session_expired');
      socket.disconnect(true);
    }
  }
}
