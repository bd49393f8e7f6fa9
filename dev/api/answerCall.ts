import {
  ApiError,
  endpoints,
  type Endpoint,
  type EndpointName,
} from '@fobless/protocol';
import {refuse, type Backend, type Caller, type Handlers} from './backend';
import {closeExpiredFeeds} from './feeds';
import {accountHandlers} from './handlers/account';
import {commandHandlers} from './handlers/commands';
import {historyHandlers} from './handlers/history';
import {pairingHandlers} from './handlers/pairing';
import {signInHandlers} from './handlers/signIn';
import {vehicleHandlers} from './handlers/vehicles';
import {accountById, phoneByToken, vehiclesOf} from './lookups';
import type {PhoneRow} from './tables';

const handlers: Handlers = {
  ...signInHandlers,
  ...accountHandlers,
  ...pairingHandlers,
  ...vehicleHandlers,
  ...commandHandlers,
  ...historyHandlers,
};

/** Neither side gets the other's objects, or anything that JSON cannot carry. */
const overTheWire = (value: unknown): unknown =>
  JSON.parse(JSON.stringify(value));

function checkInput({input: schema}: Endpoint, input: unknown) {
  const checked = schema.safeParse(overTheWire(input));
  if (checked.success) {
    return checked.data;
  }
  const [issue] = checked.error.issues;
  throw new ApiError('invalid_input', {
    field: issue?.path[0]?.toString(),
    message: issue?.message,
  });
}

const callerOf = (
  backend: Backend,
  phone: PhoneRow | undefined,
  vehicleId: unknown,
): Caller => ({
  get phone() {
    return phone ?? refuse('session_expired');
  },
  get account() {
    return accountById(backend, this.phone.accountId);
  },
  get vehicle() {
    const owned = vehiclesOf(backend, this.phone.accountId);
    return (
      owned.find(({facts}) => facts.id === vehicleId) ?? refuse('not_found')
    );
  },
});

export async function answerCall(
  backend: Backend,
  name: EndpointName,
  input: unknown,
  token: string | null,
): Promise<unknown> {
  const endpoint: Endpoint = endpoints[name];
  const phone = phoneByToken(backend, token);
  if (!endpoint.open && (!phone || (phone.expired && name !== 'signOut'))) {
    refuse('session_expired');
  }
  const checked = checkInput(endpoint, input);
  const caller = callerOf(backend, phone, checked.vehicleId);
  try {
    return overTheWire(await handlers[name](backend, checked as never, caller));
  } finally {
    if (endpoint.method !== 'GET') {
      closeExpiredFeeds(backend);
      backend.save();
    }
  }
}
