import type {VehicleEvent} from '@fobless/protocol';

/** Delivers the account's alerts from the backend. */
export interface AlertChannel {
  /**
   * Hands over each unread event whose `seq` is above `after`, once and in
   * order, including those raised while the phone was out of reach.
   */
  subscribe(handler: (alert: VehicleEvent) => void, after: number): void;
  unsubscribe(): void;
}
