import type {Metrics} from '../metrics/metrics';
import {cutOff, type Connection} from './phoneSocket';

const MAX_UNSENT_PACKETS = 1000;
const MAX_PACKETS_PER_MINUTE = 300;

/** Cuts off a phone that reads too slowly or sends too fast. */
export function limitPhone(connection: Connection, metrics: Metrics): void {
  let unsent = 0;
  let heard = 0;
  let minuteEndsAt = 0;

  function drop(reason: string) {
    metrics.phonesDropped.inc({reason});
    cutOff(connection);
  }

  connection.on('drain', () => (unsent = 0));
  connection.on('packetCreate', () => {
    if (++unsent === MAX_UNSENT_PACKETS) {
      drop('slow_reader');
    }
  });
  connection.on('packet', () => {
    if (performance.now() > minuteEndsAt) {
      minuteEndsAt = performance.now() + 60_000;
      heard = 0;
    }
    if (++heard > MAX_PACKETS_PER_MINUTE) {
      drop('too_fast');
    }
  });
}
