import {
  changeSchema,
  cloudStatusSchema,
  LIVE_PATH,
  type PhoneToServerEvents,
  type ServerToPhoneEvents,
} from '@fobless/protocol';
import {io, type Socket} from 'socket.io-client';
import type {ZodType} from 'zod';
import type {Transport} from './Transport';

const REFUSED_RETRY_MS = 3000;

const ifValid =
  <T>(schema: ZodType<T>, handle: (message: T) => void) =>
  (message: unknown) => {
    const checked = schema.safeParse(message);
    if (checked.success) {
      handle(checked.data);
    }
  };

export function liveSocket(baseUrl: string): Transport['connect'] {
  // socket.io would take a path in the address for a namespace.
  const prefix = baseUrl.replace(/^\w+:\/\/[^/]*/, '');
  const origin = baseUrl.slice(0, baseUrl.length - prefix.length);

  return (token, handlers) => {
    const socket: Socket<ServerToPhoneEvents, PhoneToServerEvents> = io(
      origin,
      {
        path: prefix + LIVE_PATH,
        transports: ['websocket'],
        auth: {token},
        forceNew: true,
      },
    );
    let retry: ReturnType<typeof setTimeout> | undefined;

    const close = () => {
      clearTimeout(retry);
      socket.off().disconnect();
    };
    const onExpired = () => {
      close();
      handlers.onSessionExpired();
    };
    const onLost = () => {
      // socket.io retries a lost transport by itself, but not a refusal or the server's goodbye.
      if (!socket.active) {
        clearTimeout(retry);
        retry = setTimeout(
          () => socket.connect(),
          REFUSED_RETRY_MS * (0.5 + Math.random()),
        );
      }
      handlers.onConnection(false);
    };

    socket
      .on('connect', () => handlers.onConnection(true))
      .on('disconnect', onLost)
      .on('connect_error', ({message}) =>
        message === 'session_expired' ? onExpired() : onLost(),
      )
      .on('session_expired', onExpired)
      .on('status', ifValid(cloudStatusSchema, handlers.onStatus))
      .on('changed', ifValid(changeSchema, handlers.onChange));

    return {watch: vehicleIds => socket.emit('watch', vehicleIds), close};
  };
}
