import type {FastifyRequest} from 'fastify';
import {pino, type Logger} from 'pino';
import type {Settings} from './settings/settings';

/** Leaves out the error's other fields: PostgreSQL's quote the row, with its position. */
const describeError = (error: Partial<NodeJS.ErrnoException> | null) => ({
  type: error?.name,
  code: error?.code,
  message: error?.message ?? String(error),
  stack: error?.stack,
});

export const createLog = ({logLevel}: Settings): Logger =>
  pino({
    level: logLevel,
    serializers: {
      err: describeError,
      // The route's pattern, never the address as it was sent.
      req: ({method, routeOptions}: FastifyRequest) => ({
        method,
        route: routeOptions.url,
      }),
    },
  });
