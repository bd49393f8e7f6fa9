import type {AddressInfo} from 'node:net';
import {accountHandlers} from './accounts/accountHandlers';
import {purgeJob} from './accounts/purge';
import {signInHandlers} from './accounts/signInHandlers';
import {addSignInPage} from './accounts/signInPage';
import {closeContext, openContext, type Context} from './context';
import {SERVING_TIMEOUTS} from './database/pool';
import {startFleet} from './fleet';
import {createApp} from './http/app';
import {addHealthRoutes} from './http/health';
import {addRoutes} from './http/routes';
import {startWorker} from './jobs/worker';
import {mailJobs} from './mail/mailJobs';
import {OperatorError} from './OperatorError';
import {pairingHandlers} from './pairing/pairingHandlers';
import type {Settings} from './settings/settings';
import {vehicleHandlers} from './vehicles/vehicleHandlers';

/** After a restart a whole fleet dials at once. The system caps this at its own limit. */
const BACKLOG = 16_384;

export interface Server {
  url: string;
  port: number;
  context: Context;
  /** Lets requests and jobs in progress finish. Calling it twice is harmless. */
  stop(): Promise<void>;
}

export async function startServer(settings: Settings): Promise<Server> {
  const context = await openContext(settings, SERVING_TIMEOUTS);
  let stopServing = async () => {};
  let stopWorker = async () => {};
  let stopping: Promise<void> | undefined;
  // Side by side, so that a mail that hangs cannot use up the time for storing the last states.
  const stopAll = async () => {
    await Promise.all([stopServing(), stopWorker()]);
    await closeContext(context);
  };
  const stop = () => (stopping ??= stopAll());

  try {
    const app = await createApp(settings, context.log);
    const fleet = await startFleet(context, app);
    stopServing = async () => {
      await fleet.stop();
      await app.close();
    };
    addHealthRoutes(app, context.pool, () => !stopping && fleet.isReady());
    addSignInPage(app);
    addRoutes(app, context.db, {
      readTime: async () => ({now: Date.now()}),
      ...signInHandlers(context),
      ...accountHandlers(context),
      ...pairingHandlers(context),
      ...vehicleHandlers(context, ids => fleet.statusesOf(ids)),
      ...fleet.handlers,
    });

    const {host, port} = settings;
    const url = await app
      .listen({host, port, backlog: BACKLOG})
      .catch(error => {
        throw error.syscall
          ? new OperatorError(`HOST and PORT cannot be used: ${error.message}`)
          : error;
      });
    stopWorker = startWorker(context, [...mailJobs, purgeJob, ...fleet.jobs]);
    return {
      url,
      port: (app.server.address() as AddressInfo).port,
      context,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
