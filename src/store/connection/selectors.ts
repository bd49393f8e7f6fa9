import type {State} from '../slices';

/** The number of the session in which the server can be called, if there is one. */
export const selectLiveSession = ({
  session,
  connection,
}: State): number | null =>
  session.user && !session.expired && connection.sessionNo > 0
    ? connection.sessionNo
    : null;

/** Whether the phone reaches the server. It says nothing of whether the car does. */
export function selectConnection({
  session,
  connection,
}: State): 'online' | 'connecting' | 'offline' {
  if (!connection.network) {
    return 'offline';
  }
  // Without a session nothing keeps asking the server, so only the network is known.
  if (!session.user || session.expired || connection.reached) {
    return 'online';
  }
  return connection.reached === null ? 'connecting' : 'offline';
}
