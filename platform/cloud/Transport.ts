import type {EndpointName} from '@fobless/protocol';
import type {LiveHandlers} from '../../src/services/LiveFeed';

export interface LiveConnection {
  /** Called only while connected. The server forgets it when the connection drops. */
  watch(vehicleIds: string[]): void;
  /** No handler is called afterwards. */
  close(): void;
}

/** The way to a backend. It keeps nothing between calls. */
export interface Transport {
  /** Gives the answer unchecked, or rejects with an `ApiError`. */
  call(
    name: EndpointName,
    input: Record<string, unknown>,
    token: string | null,
  ): Promise<unknown>;
  /** Keeps reconnecting until it is closed or the session expires. It calls no handler before it returns. */
  connect(token: string, handlers: LiveHandlers): LiveConnection;
}
