export interface Dialer {
  /** Opens the dialer on an E.164 number, or rejects. The owner places the call. */
  open(phone: string): Promise<void>;
}
