import type {
  CheckedInputOf,
  EndpointName,
  endpoints,
  OutputOf,
} from '@fobless/protocol';
import type {LiveSession} from '../accounts/sessions';
import type {VehicleRow} from '../database/accountTables';

/** What the route has established before its handler runs. */
export type Call<Name extends EndpointName> = {
  /** The caller's IPv4 address or IPv6 network. */
  address: string;
} & ((typeof endpoints)[Name] extends {open: true}
  ? unknown
  : {session: LiveSession}) &
  ('vehicleId' extends keyof (typeof endpoints)[Name]['input']['shape']
    ? {vehicle: VehicleRow}
    : unknown);

/** One handler an endpoint. Each refuses by throwing an `ApiError`. */
export type Handlers = {
  [Name in EndpointName]: (
    input: CheckedInputOf<Name>,
    call: Call<Name>,
  ) => Promise<OutputOf<Name>>;
};
