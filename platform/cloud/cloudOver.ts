import {
  ApiError,
  endpoints,
  type Clock,
  type Endpoint,
} from '@fobless/protocol';
import type {Api} from '../../src/services/Api';
import type {CloudServices} from '../../src/services/Services';
import {createAlertChannel} from './alertChannel';
import {apiCalls} from './apiCalls';
import {SharedFeed} from './SharedFeed';
import type {Transport} from './Transport';

/** One phone's session, calls, live feed and alerts, over any way to a backend. */
export function cloudOver(
  transport: Transport,
  clock: Pick<Clock, 'after'>,
): CloudServices {
  const live = new SharedFeed(transport);
  let token: string | null = null;

  const api: Api = {
    ...apiCalls(name => async input => {
      const {open, output}: Endpoint = endpoints[name];
      const sent = open ? null : token;
      const answer = await transport
        .call(name, input, sent)
        .catch((error: ApiError) => {
          // The late refusal of a replaced session says nothing about the present one.
          const outdated = error.code === 'session_expired' && sent !== token;
          throw outdated ? new ApiError('unreachable') : error;
        });
      const checked = output.safeParse(answer);
      if (!checked.success) {
        throw new ApiError('internal', {
          message: "The server's answer could not be read.",
        });
      }
      return checked.data;
    }),
    setToken(next) {
      token = next;
      live.setToken(next);
    },
  };

  return {api, live, alerts: createAlertChannel({api, live, clock})};
}
