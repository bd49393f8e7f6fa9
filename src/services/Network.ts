import type {Stop} from '@fobless/protocol';

export interface Network {
  /** Whether the phone has a network: once known, then on each change. The server may still be out of reach. */
  onChange(listener: (connected: boolean) => void): Stop;
}
