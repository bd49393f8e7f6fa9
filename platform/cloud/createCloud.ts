import type {CloudServices} from '../../src/services/Services';
import {cloudOver} from './cloudOver';
import {httpCalls} from './httpCalls';
import {liveSocket} from './liveSocket';

/** The server at `baseUrl`, from a phone, a browser or Node. */
export function createCloud(baseUrl: string): CloudServices {
  const address = baseUrl.trim().replace(/\/+$/, '');
  return cloudOver(
    {call: httpCalls(address), connect: liveSocket(address)},
    {
      after(ms, task) {
        const timer = setTimeout(task, ms);
        return () => clearTimeout(timer);
      },
    },
  );
}
