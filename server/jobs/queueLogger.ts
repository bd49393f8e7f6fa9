import {Logger as QueueLogger} from 'graphile-worker';
import type {Logger} from 'pino';

/** Passes on the queue's messages, and not their details, which hold each job's payload. */
export const queueLogger = (log: Logger) =>
  new QueueLogger(() => (level, message) => {
    log[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
  });
