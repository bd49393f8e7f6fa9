import {randomBytes} from 'node:crypto';
import type {Server} from 'node:http';
import {
  CHALLENGE_BYTES,
  LINK_PATH,
  MAX_LINK_MESSAGE_BYTES,
  parseUnitMessage,
} from '@fobless/protocol';
import {WebSocketServer, type WebSocket} from 'ws';
import type {Metrics} from '../metrics/metrics';
import {Link, SWEEP_MS, type DropReason} from './Link';
import type {Links} from './Links';
import type {UnitMessages} from './UnitMessages';

const SOCKET_OPTIONS = {
  noServer: true,
  clientTracking: false,
  maxPayload: MAX_LINK_MESSAGE_BYTES,
  // A unit out of signal never answers a close, and must not hold up a stop.
  closeTimeout: 2000,
};

/** Accepts units' WebSockets until the function that it gives is called, which closes them all. */
export function serveUnits(
  http: Server,
  links: Links,
  messages: UnitMessages,
  metrics: Metrics,
): () => void {
  const sockets = new WebSocketServer(SOCKET_OPTIONS);
  const open = new Set<Link>();
  const sweeper = setInterval(
    () => open.forEach(link => link.sweep()),
    SWEEP_MS,
  );

  function onEnd(link: Link, reason?: DropReason) {
    open.delete(link);
    links.remove(link);
    if (reason) {
      metrics.unitsDropped.inc({reason});
    }
  }

  function accept(socket: WebSocket) {
    const link = new Link(socket, onEnd);
    const challenge = randomBytes(CHALLENGE_BYTES).toString('base64');
    const end = () => link.close();
    open.add(link);
    socket.on('close', end).on('error', end);
    // The library answers these by itself, so they count towards the limits too.
    socket.on('ping', () => link.admit());
    socket.on('message', (data, isBinary) => {
      if (link.admit()) {
        const message = isBinary ? null : parseUnitMessage(data.toString());
        messages.hear(link, message, challenge);
      }
    });
    link.send({type: 'challenge', challenge});
  }

  // socket.io takes its own path, and ends every upgrade that nobody took.
  http.on('upgrade', (request, socket, head) => {
    if (request.url === LINK_PATH) {
      sockets.handleUpgrade(request, socket, head, accept);
    }
  });

  return () => {
    clearInterval(sweeper);
    sockets.close();
    open.forEach(link => link.close('stopping'));
  };
}
