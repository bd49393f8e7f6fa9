// First, so that every schema is compiled: checking units' messages is much of the server's work.
import 'zod/compile';
import {exitWith} from './OperatorError';
import {startServer} from './server';
import {readSettings} from './settings/settings';

/** Inside the 30 s after which most supervisors kill a process. */
const STOP_LIMIT_MS = 25_000;

async function main() {
  const server = await startServer(readSettings(process.env));
  const {log} = server.context;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      log.info({signal}, 'stopping');
      setTimeout(
        () => exitWith(new Error('The stop took too long.')),
        STOP_LIMIT_MS,
      ).unref();
      server.stop().then(() => log.info('stopped'), exitWith);
    });
  }
}

main().catch(exitWith);
