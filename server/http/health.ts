import {ApiError} from '@fobless/protocol';
import type {FastifyInstance} from 'fastify';
import type {Pool} from 'pg';

const PROBE = {schema: {hide: true}, logLevel: 'silent'} as const;

/** `/health` says that the process runs; `/ready`, that it should be sent traffic. */
export function addHealthRoutes(
  app: FastifyInstance,
  pool: Pool,
  isReady: () => boolean,
) {
  app.get('/health', PROBE, () => ({status: 'ok'}));
  app.get('/ready', PROBE, async () => {
    if (!isReady()) {
      throw new ApiError('unreachable', {message: 'The server is not ready.'});
    }
    await pool.query('select 1');
    return {status: 'ok'};
  });
}
