/** A unit advertises `service`, with its serial as the local name. */
export const GATT = {
  service: 'f0b1e550-7c3a-4b8e-9d21-5a6c0e4f8b17',
  /** The phone writes packets here, with response. */
  toUnit: 'f0b1e551-7c3a-4b8e-9d21-5a6c0e4f8b17',
  /** The unit notifies packets here. */
  toPhone: 'f0b1e552-7c3a-4b8e-9d21-5a6c0e4f8b17',
} as const;
