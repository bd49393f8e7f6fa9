import type {Change, CloudStatus, Stop} from '@fobless/protocol';

export interface LiveHandlers {
  /** Also false after a failed attempt. Nothing missed meanwhile is replayed: fetch again. */
  onConnection(connected: boolean): void;
  onStatus(status: CloudStatus): void;
  onChange(change: Change): void;
  onSessionExpired(): void;
}

/** The server's news for the signed-in account. */
export interface LiveFeed {
  /** Connects with the Api's token, and reconnects until stopped. */
  open(handlers: LiveHandlers): Stop;
  /** The vehicles whose every status is wanted. It holds across reconnects. */
  watch(vehicleIds: string[]): void;
}
