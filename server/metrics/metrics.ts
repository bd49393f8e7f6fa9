import {Counter, Gauge, Histogram, Registry} from 'prom-client';

/** What one process counts. */
export function createMetrics() {
  const registry = new Registry();
  const named = (name: string, help: string, ...labelNames: string[]) => ({
    name: `fobless_${name}`,
    help,
    labelNames,
    registers: [registry],
  });
  const counter = (name: string, help: string, ...labelNames: string[]) =>
    new Counter(named(`${name}_total`, help, ...labelNames));

  return {
    registry,
    /** A value that is read at each scrape. */
    gauge: (name: string, help: string, read: () => number) =>
      new Gauge({
        ...named(name, help),
        collect() {
          this.set(read());
        },
      }),
    reportsAcknowledged: counter(
      'reports_acknowledged',
      'Reports acknowledged after a commit, repeats included.',
    ),
    reportsDeferred: counter(
      'reports_deferred',
      'Reports left for their unit to send again.',
    ),
    reportsDiscarded: counter(
      'reports_discarded',
      'Reports that the database refused.',
    ),
    unitsDropped: counter(
      'units_dropped',
      'Unit links ended by the server.',
      'reason',
    ),
    phonesDropped: counter(
      'phones_dropped',
      'Phone sockets ended by the server.',
      'reason',
    ),
    batchSeconds: new Histogram(
      named('batch_seconds', 'Time to commit a batch of reports.'),
    ),
    commandSeconds: new Histogram(
      named('command_seconds', 'Time from a command to its outcome.', 'status'),
    ),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
