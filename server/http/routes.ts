import {normalizeIP} from '@fastify/rate-limit';
import {
  ApiError,
  apiFailureSchema,
  ENDPOINT_NAMES,
  endpoints,
  pathParamsOf,
  type Endpoint,
  type EndpointName,
} from '@fobless/protocol';
import type {FastifyInstance, FastifyRequest, FastifySchema} from 'fastify';
import {
  findAnySession,
  findSession,
  type LiveSession,
} from '../accounts/sessions';
import type {Db} from '../database/database';
import {requireOwnedVehicle} from '../vehicles/ownership';
import type {Handlers} from './handlers';

type Inputs = Record<string, unknown>;
type Parts = {Params: Inputs; Querystring: Inputs; Body: Inputs};

function schemaOf(name: EndpointName, endpoint: Endpoint): FastifySchema {
  const inPath: Record<string, true> = Object.fromEntries(
    pathParamsOf(endpoint).map(param => [param, true]),
  );
  const rest = endpoint.input.omit(inPath);
  const restPlace = endpoint.method === 'GET' ? 'querystring' : 'body';
  return {
    operationId: name,
    summary: endpoint.summary,
    security: endpoint.open ? [] : [{session: []}],
    params: endpoint.input.pick(inPath),
    ...(Object.keys(rest.shape).length > 0 && {[restPlace]: rest}),
    response: {200: endpoint.output, default: apiFailureSchema},
  };
}

async function authenticate(
  db: Db,
  name: EndpointName,
  request: FastifyRequest,
) {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  // A phone whose session has run out must still be able to give up its keys.
  const find = name === 'signOut' ? findAnySession : findSession;
  const session = token && (await find(db, token));
  if (!session) {
    throw new ApiError('session_expired');
  }
  request.setDecorator('session', session);
}

/** Every route checks the session, then the input, then that the vehicle is the caller's. */
export function addRoutes(app: FastifyInstance, db: Db, handlers: Handlers) {
  app.decorateRequest('session', null);

  for (const name of ENDPOINT_NAMES) {
    const endpoint: Endpoint = endpoints[name];
    const schema = schemaOf(name, endpoint);
    // The table gives both the handler's type and the checks, which TypeScript cannot follow through a loop.
    const handle = handlers[name] as (input: object, call: object) => unknown;

    app.route<Parts>({
      method: endpoint.method,
      url: endpoint.path,
      schema,
      onRequest: endpoint.open
        ? []
        : [request => authenticate(db, name, request)],
      async handler(request) {
        const input = {
          ...(schema.querystring ? request.query : {}),
          ...(schema.body ? request.body : {}),
          ...request.params,
        };
        const address = normalizeIP(request.ip);
        if (endpoint.open) {
          return handle(input, {address});
        }
        const session = request.getDecorator<LiveSession>('session');
        if (typeof input.vehicleId !== 'string') {
          return handle(input, {address, session});
        }
        const vehicle = await requireOwnedVehicle(
          db,
          session.accountId,
          input.vehicleId,
        );
        // The id as stored, whatever its letter case in the request.
        return handle(
          {...input, vehicleId: vehicle.id},
          {address, session, vehicle},
        );
      },
    });
  }
}
