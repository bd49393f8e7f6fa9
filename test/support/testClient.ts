import {randomBytes} from 'node:crypto';
import {
  ApiError,
  apiFailureSchema,
  COMMAND_TIMEOUT_MS,
  ENDPOINT_NAMES,
  endpoints,
  fromBase64,
  makeProof,
  pairingAnswer,
  toBase64,
  type EndpointName,
  type PhoneIdentity,
  type Preferences,
  type ProofAction,
} from '@fobless/protocol';
import {
  createAccount,
  mintUnits,
  type Context,
  type FactoryUnit,
} from '@fobless/server';
import {nodeCrypto} from '../../server/crypto/nodeCrypto';
import type {ApiCalls} from '../../src/services/Api';

type Target = {url: string; context: Context};
export type TestUnit = FactoryUnit & {epoch: number};

export const PASSWORD = randomBytes(12).toString('hex');
export const PREFERENCES: Preferences = {
  language: 'en',
  distanceUnit: 'km',
  timeZone: 'UTC',
};

export const newEmail = () => `${randomBytes(6).toString('hex')}@example.com`;

export const newPhone = (name = 'Phone'): PhoneIdentity => ({
  installId: randomBytes(16).toString('hex'),
  name,
  platform: 'android',
});

/** What every way of signing in takes, for a phone that the server has not seen. */
export const fromNewPhone = () => ({
  phone: newPhone(),
  preferences: PREFERENCES,
});

/** Unlike the app's client, it sends input unchecked, and any header. */
export function clientOf(
  url: string,
  token?: string,
  headers: Record<string, string> = {},
): ApiCalls {
  async function call(name: EndpointName, input: object) {
    const {method, path} = endpoints[name];
    const rest: Record<string, any> = {...input};
    const filled = path.replace(/:(\w+)/g, (_, param) => {
      const value = rest[param];
      delete rest[param];
      return encodeURIComponent(value);
    });
    const json = JSON.stringify(rest);
    const query =
      method === 'GET' ? `?${new URLSearchParams(JSON.parse(json))}` : '';
    const hasBody = method !== 'GET' && method !== 'DELETE';
    const response = await fetch(url + filled + query, {
      method,
      body: hasBody ? json : undefined,
      headers: {
        ...(hasBody && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
        ...headers,
      },
    });
    const body = await response.json();
    if (!response.ok) {
      const {code, ...details} = apiFailureSchema.parse(body);
      throw new ApiError(code, details);
    }
    return body;
  }
  return Object.fromEntries(
    ENDPOINT_NAMES.map(name => [name, (input: object) => call(name, input)]),
  ) as ApiCalls;
}

/** Signs a new phone in to the account, which is made if need be. */
export async function signIn(
  {url, context}: Target,
  email = newEmail(),
  phone = newPhone(),
) {
  const login = {email, password: PASSWORD};
  const {rowCount} = await context.pool.query(
    'select from accounts where email = $1 and password_hash is not null',
    [email],
  );
  if (!rowCount) {
    await createAccount(context, login);
  }
  const session = await clientOf(url).signInWithPassword({
    ...login,
    phone,
    preferences: PREFERENCES,
  });
  return {...session, phone, api: clientOf(url, session.token)};
}

export async function mintUnit({context}: Target): Promise<TestUnit> {
  const [unit] = await mintUnits(context, 1);
  return {...unit!, epoch: 1};
}

/** What a phone that stands at the unit would send to `registerUnit`. */
export async function registration(api: ApiCalls, unit: TestUnit) {
  const {serial, code, epoch} = unit;
  const {challenge} = await api.startPairing({serial});
  const answer = pairingAnswer(nodeCrypto, unit, fromBase64(challenge));
  return {serial, code, epoch, challenge, answer: toBase64(answer)};
}

/** Pairs the phone with this unit, or with a newly minted one. */
export async function pair(server: Target, api: ApiCalls, given?: TestUnit) {
  const unit = given ?? (await mintUnit(server));
  const paired = await api.registerUnit(await registration(api, unit));
  const {vehicle, keyId} = paired;
  const secret = fromBase64(paired.secret);
  const proof = (
    action: ProofAction,
    expiresAt = Date.now() + COMMAND_TIMEOUT_MS,
  ) =>
    makeProof(nodeCrypto, secret, {
      vehicleId: vehicle.id,
      action,
      keyId,
      expiresAt,
    });
  return {unit, vehicle, vehicleId: vehicle.id, keyId, secret, proof};
}
