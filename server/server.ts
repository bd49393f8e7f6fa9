import type {AddressInfo} from 'node:net';
import {accountHandlers} from './accounts/accountHandlers';
import {purgeJob} from './accounts/purge';
import {signInHandlers} from './accounts/signInHandlers';
import {addSignInPage} from './accounts/signInPage';
import {closeContext, openContext, type Context} from './context';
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

export interface Server {
  url: string;
  port: number;
  context: Context;
  /** Lets requests and jobs in progress finish. Calling it twice is harmless. */
  stop(): Promise<void>;
}

export async function startServer(settings: Settings): Promise<Server> {
  const context = await openContext(settings);
  /** The last part to start is the first to stop. */
  const stops: (() => Promise<unknown>)[] = [() => closeContext(context)];
  let stopping: Promise<void> | undefined;
  const stopAll = async () => {
    for (const stopPart of stops) {
      await stopPart();
    }
  };
  const stop = () => (stopping ??= stopAll());

  try {
    const app = await createApp(settings, context.log);
    const fleet = await startFleet(context, app);
    stops.unshift(
      () => fleet.stop(),
      () => app.close(),
    );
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
    const url = await app.listen({host, port}).catch(error => {
      throw error.syscall
        ? new OperatorError(`HOST and PORT cannot be used: ${error.message}`)
        : error;
    });
    stops.unshift(startWorker(context, [...mailJobs, purgeJob, ...fleet.jobs]));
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
