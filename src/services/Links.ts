import type {Stop} from '@fobless/protocol';

/** Addresses that open the app. */
export interface Links {
  /** The one that launched it, if any. */
  initial(): Promise<string | null>;
  onOpen(listener: (url: string) => void): Stop;
}
