import {EventEmitter} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  parseCronItems,
  run,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type {Context} from '../context';
import {createPool, SERVING_TIMEOUTS} from '../database/pool';
import type {Job} from './job';
import {queueLogger} from './queueLogger';

const CONCURRENT_JOBS = 4;
const RESTART_DELAY_MS = 2000;
const FIRST_FETCH_WITHIN_MS = 5000;

const optionsFor = (context: Context, jobs: Job[]): RunnerOptions => ({
  logger: queueLogger(context.log),
  concurrency: CONCURRENT_JOBS,
  noHandleSignals: true,
  // Unbatched, a result that cannot be written would end the process, and a
  // fetch that fails during a stop would print a trace outside the log.
  preset: {
    worker: {
      localQueue: {size: CONCURRENT_JOBS},
      completeJobBatchDelay: 0,
      failJobBatchDelay: 0,
    },
  },
  taskList: Object.fromEntries(
    jobs.map(job => [
      job.name,
      (payload: unknown) => job.run(job.payload.parse(payload), context),
    ]),
  ),
  parsedCronItems: parseCronItems(
    jobs.flatMap(({name, cron}) =>
      cron
        ? {task: name, match: cron, options: {backfillPeriod: 0, jobKey: name}}
        : [],
    ),
  ),
});

/** Runs jobs until the function that it gives is called. */
export function startWorker(
  context: Context,
  jobs: Job[],
): () => Promise<void> {
  const {settings, log} = context;
  // Its own connections, because the queue holds one for good to listen on.
  const pgPool = createPool(
    settings.databaseUrl,
    CONCURRENT_JOBS,
    log,
    SERVING_TIMEOUTS,
  );
  const stopping = new AbortController();
  const {signal} = stopping;
  let workerId: string | undefined;

  async function runUntilItEnds() {
    if (workerId) {
      await pgPool.query('select graphile_worker.force_unlock_workers($1)', [
        [workerId],
      ]);
    }
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({workerPool}) => (workerId = workerPool.id));
    let hasFetched = false;
    events.once('localQueue:getJobs:complete', () => (hasFetched = true));
    const runner = await run({...optionsFor(context, jobs), pgPool, events});
    // It rejects only when the runner is stopping already.
    const stop = () => runner.stop().catch(() => {});
    if (signal.aborted) {
      await stop();
    }
    // A runner whose first fetch fails repeats that failure for ever.
    const check = setTimeout(() => hasFetched || stop(), FIRST_FETCH_WITHIN_MS);
    signal.addEventListener('abort', stop);
    await runner.promise.finally(() => {
      clearTimeout(check);
      signal.removeEventListener('abort', stop);
    });
  }

  // A runner ends when it cannot write a result, and a new one takes over its jobs.
  async function keepRunning() {
    while (!signal.aborted) {
      await runUntilItEnds().catch(err => log.warn({err}, 'job queue stopped'));
      await sleep(RESTART_DELAY_MS, null, {signal}).catch(() => {});
    }
  }

  const ended = keepRunning();
  return async () => {
    stopping.abort();
    await ended;
    await pgPool.end();
  };
}
