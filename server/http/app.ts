import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import {ApiError} from '@fobless/protocol';
import {fastify, type FastifyBaseLogger, type FastifyInstance} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type {ZodType} from 'zod';
import type {Settings} from '../settings/settings';
import {MAX_BODY_BYTES, sendFailure, sendSocketFailure} from './failures';

const RECEIVE_TIMEOUT_MS = 30_000;

/** Fastify with the limits, headers and error shape that every route shares. */
export async function createApp(
  settings: Settings,
  log: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: log,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    frameworkErrors: sendFailure,
    clientErrorHandler: sendSocketFailure,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  // An answer holds only what its schema names. The provider's serializer would
  // encode it, which zod does not compile and is slow for a trip's points.
  app.setSerializerCompiler<ZodType>(
    ({schema}) =>
      answer =>
        JSON.stringify(schema.parse(answer)),
  );
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', {message: 'There is no such route.'});
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('cache-control', 'no-store');
    // Kept alive, the connection of a request in progress would hold up a stop.
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
    done();
  });

  await app.register(helmet);
  await app.register(cors, {
    origin: settings.allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
    strictPreflight: false,
  });
  await app.register(rateLimit, {
    global: false,
    max: settings.requestsPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, {ttl}) =>
      new ApiError('rate_limited', {
        message: 'Too many requests from this address. Try again later.',
        retryAfterS: Math.ceil(ttl / 1000),
      }),
  });
  // Added by hand so that it runs before a route's session check reaches the database.
  app.addHook('onRequest', app.rateLimit());

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Fobless API', version: '1'},
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
  return app;
}
