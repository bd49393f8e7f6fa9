import type {EndpointName, InputOf, OutputOf} from '@fobless/protocol';

/** One method an endpoint. Each rejects with an `ApiError`, and with nothing else. */
export type ApiCalls = {
  [Name in EndpointName]: (input: InputOf<Name>) => Promise<OutputOf<Name>>;
};

export interface Api extends ApiCalls {
  /** The session for later calls, and for the live feed and the alert channel. */
  setToken(token: string | null): void;
}
