import {ApiError, type Stop} from '@fobless/protocol';
import {apiCalls} from '../../platform/cloud/apiCalls';
import type {CloudServices} from '../../src/services/Services';
import type {Observable} from '../standins/Observable';

/** Keeps what `start` begins running only while the internet is on. */
function whileOnline(
  online: Observable<boolean>,
  start: () => Stop,
  onCut?: () => void,
): Stop {
  let stop: Stop | undefined;
  const unfollow = online.follow(on => {
    stop?.();
    stop = on ? start() : undefined;
    if (!on) {
      onCut?.();
    }
  });
  return () => {
    unfollow();
    stop?.();
    stop = undefined;
  };
}

/** A call that is cut in flight loses its answer, and may still be carried out. */
function unlessCut<Answer>(
  online: Observable<boolean>,
  call: () => Promise<Answer>,
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const cut = () => reject(new ApiError('unreachable'));
    if (online.get()) {
      call().then(resolve, reject).finally(online.subscribe(cut));
    } else {
      cut();
    }
  });
}

/** The same backend, as a phone has it whose internet can be switched off. */
export function behindInternet(
  {api, live, alerts}: CloudServices,
  online: Observable<boolean>,
): CloudServices {
  let stopAlerts: Stop | undefined;
  return {
    api: {
      ...apiCalls(
        name => input =>
          unlessCut<unknown>(online, () => api[name](input as never)),
      ),
      setToken: token => api.setToken(token),
    },
    live: {
      open: handlers =>
        whileOnline(
          online,
          () => live.open(handlers),
          () => handlers.onConnection(false),
        ),
      watch: vehicleIds => live.watch(vehicleIds),
    },
    alerts: {
      subscribe(handler, after) {
        let cursor = after;
        stopAlerts?.();
        stopAlerts = whileOnline(online, () => {
          alerts.subscribe(alert => {
            cursor = alert.seq;
            handler(alert);
          }, cursor);
          return () => alerts.unsubscribe();
        });
      },
      unsubscribe: () => stopAlerts?.(),
    },
  };
}
