import {ApiError} from '@fobless/protocol';
import type {FastifyInstance} from 'fastify';
import {collectDefaultMetrics, type Registry} from 'prom-client';
import {nodeCrypto} from '../crypto/nodeCrypto';
import {hashToken} from '../crypto/tokens';

/** Serves `/metrics` to whoever brings the token as a bearer. */
export function addMetricsRoute(
  app: FastifyInstance,
  registry: Registry,
  token: string,
): void {
  const expected = hashToken(`Bearer ${token}`);
  collectDefaultMetrics({register: registry});

  app.get(
    '/metrics',
    {schema: {hide: true}, logLevel: 'silent'},
    (request, reply) => {
      const given = hashToken(request.headers.authorization ?? '');
      if (!nodeCrypto.equal(given, expected)) {
        throw new ApiError('session_expired', {
          message: 'Send METRICS_TOKEN as a bearer token.',
        });
      }
      reply.type(registry.contentType);
      return registry.metrics();
    },
  );
}
