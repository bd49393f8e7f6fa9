import {LINK_PATH} from '@fobless/protocol';
import type {Uplink} from './simulatedUplink';

/** As much of a WebSocket as the browser's and the `ws` package's have in common. */
interface Socket {
  addEventListener(
    type: 'message',
    listener: (event: {data: unknown}) => void,
  ): void;
  addEventListener(type: 'close' | 'error', listener: () => void): void;
  send(text: string): void;
  close(): void;
}

/** The way to a real server, whose address is given as `http://` or `https://`. */
export const webSocketUplink =
  (serverUrl: string, WebSocketClass: new (url: string) => Socket): Uplink =>
  handlers => {
    const socket = new WebSocketClass(
      serverUrl.replace(/^http/, 'ws') + LINK_PATH,
    );
    socket.addEventListener('message', ({data}) =>
      handlers.onMessage(String(data)),
    );
    socket.addEventListener('close', () => handlers.onClose());
    // A close follows every error.
    socket.addEventListener('error', () => {});
    return socket;
  };
