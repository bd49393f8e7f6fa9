import type {FastifyInstance} from 'fastify';
import {Bus} from './bus/Bus';
import {Commands} from './commands/Commands';
import {Dispatcher} from './commands/Dispatcher';
import type {Context} from './context';
import {eventHandlers} from './events/eventHandlers';
import {startAddressLookups} from './geocoding/startAddressLookups';
import type {Handlers} from './http/handlers';
import {Ingest} from './ingest/Ingest';
import {Links} from './link/Links';
import {serveUnits} from './link/serveUnits';
import {UnitMessages} from './link/UnitMessages';
import {servePhones} from './live/servePhones';
import {addMetricsRoute} from './metrics/addMetricsRoute';
import {createMetrics} from './metrics/metrics';
import {retentionJob} from './retention/retentionJob';
import {Statuses} from './status/Statuses';
import {Watches} from './status/Watches';
import {tripHandlers} from './trips/tripHandlers';

/** Starts everything that deals with cars as they run: links, live status, commands and history. */
export async function startFleet(context: Context, app: FastifyInstance) {
  const metrics = createMetrics();
  const bus = new Bus(context);
  const statuses = new Statuses(context, bus);
  const watches = new Watches(bus, statuses);
  const links = new Links(context, bus, statuses);
  const ingest = new Ingest(context, metrics);
  const dispatcher = new Dispatcher(context.db, bus, links, statuses);
  const commands = new Commands(context, dispatcher, statuses, metrics);
  const messages = new UnitMessages(
    context,
    links,
    statuses,
    ingest,
    dispatcher,
  );
  await bus.start();

  const closeUnits = serveUnits(app.server, links, messages, metrics);
  const closePhones = servePhones(context, app.server, bus, watches, metrics);
  const lookups = startAddressLookups(context);
  metrics.gauge('units_online', 'Units that are logged in.', () => links.size);
  if (context.settings.metricsToken) {
    addMetricsRoute(app, metrics.registry, context.settings.metricsToken);
  }

  const handlers = {
    ...eventHandlers(context),
    ...tripHandlers(context),
    readStatus: ({vehicleId}) => statuses.of(vehicleId),
    sendCommand: (input, {vehicle}) => commands.send(input, vehicle.unitSerial),
  } satisfies Partial<Handlers>;

  return {
    handlers,
    jobs: [retentionJob],
    statusesOf: (vehicleIds: string[]) => statuses.ofMany(vehicleIds),
    isReady: () => bus.isListening,
    async stop(): Promise<void> {
      await Promise.all([commands.stop(), lookups.stop()]);
      await ingest.stop();
      await closePhones();
      closeUnits();
      await Promise.all([statuses.stop(), links.flush()]).catch(err =>
        context.log.warn({err}, 'last states not stored'),
      );
      await bus.stop();
    },
  };
}
