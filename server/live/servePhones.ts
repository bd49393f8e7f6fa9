import type {Server as HttpServer} from 'node:http';
import {changeSchema, LIVE_PATH} from '@fobless/protocol';
import {Server} from 'socket.io';
import {findSession} from '../accounts/sessions';
import {Batcher} from '../batching/Batcher';
import {Routine} from '../batching/Routine';
import type {Bus} from '../bus/Bus';
import type {Context} from '../context';
import type {Metrics} from '../metrics/metrics';
import type {Watches} from '../status/Watches';
import {closeEndedSessions} from './closeEndedSessions';
import {hearWatches} from './hearWatches';
import {limitPhone} from './limitPhone';
import {
  accountRoom,
  cutOff,
  socketsOf,
  vehicleOfRoom,
  vehicleRoom,
  type PhoneServer,
  type PhoneSocket,
} from './phoneSocket';

const MAX_MESSAGE_BYTES = 8 * 1024;
const SESSION_CHECK_MS = 60_000;

/** Serves phones' sockets until the function that it gives is called, which closes them all. */
export function servePhones(
  context: Context,
  http: HttpServer,
  bus: Bus,
  watches: Watches,
  metrics: Metrics,
): () => Promise<void> {
  const {db, log} = context;
  let stopping = false;
  const io: PhoneServer = new Server(http, {
    path: LIVE_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    // Ends upgrades to other paths. A unit's is answered at once, so the usual second only delays a stop.
    destroyUpgradeTimeout: 50,
    allowRequest: (_request, answer) => answer(null, !stopping),
  });
  const phones = io.sockets.sockets;
  metrics.gauge('phones_online', 'Phones with a socket.', () => phones.size);

  const checks = new Batcher<PhoneSocket>(all => closeEndedSessions(db, all));
  const check = async (sockets: Iterable<PhoneSocket>) => {
    await Promise.all([...sockets].map(socket => checks.add(socket)));
  };
  const expiry = new Routine(
    log,
    'sessions not checked',
    SESSION_CHECK_MS,
    () => check(phones.values()),
  );

  io.engine.on('connection', connection => limitPhone(connection, metrics));
  io.use(async (socket, next) => {
    const {token} = socket.handshake.auth;
    try {
      const session =
        typeof token === 'string' && (await findSession(db, token));
      if (session) {
        socket.data = {sessionId: session.id, accountId: session.accountId};
      }
      next(session ? undefined : new Error('session_expired'));
    } catch (err) {
      log.debug({err}, 'phone turned away');
      cutOff(socket.conn);
    }
  });
  io.on('connection', socket => {
    void socket.join(accountRoom(socket.data.accountId));
    hearWatches(context, socket, vehicleId => {
      const known = watches.add(vehicleId);
      if (known) {
        socket.emit('status', known);
      }
    });
    // The session may have ended between the handshake and joining the room.
    bus.guard(checks.add(socket));
  });

  watches.onStatus = status =>
    io.to(vehicleRoom(status.vehicleId)).emit('status', status);
  io.sockets.adapter.on('delete-room', (room: string) => {
    const vehicleId = vehicleOfRoom(room);
    if (vehicleId) {
      watches.remove(vehicleId);
    }
  });

  bus.on('changed', ({accountId, subject, vehicleId}) => {
    io.to(accountRoom(accountId)).emit('changed', {subject, vehicleId});
  });
  bus.on('sessionsEnded', ({accountId}) => check(socketsOf(io, accountId)));
  bus.on('gap', async () => {
    await check(phones.values());
    for (const subject of changeSchema.shape.subject.options) {
      io.emit('changed', {subject, vehicleId: null});
    }
  });

  return async () => {
    stopping = true;
    io.engine.close();
    await expiry.stop();
  };
}
