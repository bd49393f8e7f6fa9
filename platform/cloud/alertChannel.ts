import type {Clock, Stop, VehicleEvent} from '@fobless/protocol';
import type {AlertChannel} from '../../src/services/AlertChannel';
import type {Api} from '../../src/services/Api';
import type {LiveFeed} from '../../src/services/LiveFeed';

const RETRY_MS = 3000;

interface Sources {
  api: Pick<Api, 'listNewAlerts'>;
  live: Pick<LiveFeed, 'open'>;
  clock: Pick<Clock, 'after'>;
}

/**
 * The feed only says when to look. Alerts are pulled by cursor, one pull at a
 * time, so a dropped connection can neither lose, repeat nor reorder them.
 */
function followAlerts(
  {api, live, clock}: Sources,
  handler: (alert: VehicleEvent) => void,
  after: number,
): Stop {
  let cursor = after;
  let connected = false;
  let stopped = false;
  let pulling = false;
  let due = false;
  let cancelRetry: Stop | undefined;

  async function pull() {
    due = true;
    if (pulling) {
      return;
    }
    pulling = true;
    cancelRetry?.();
    try {
      while (due && connected && !stopped) {
        due = false;
        const {items, more} = await api.listNewAlerts({after: cursor});
        due ||= more;
        for (const alert of items) {
          if (!stopped) {
            cursor = alert.seq;
            handler(alert);
          }
        }
      }
    } catch {
      if (!stopped) {
        cancelRetry = clock.after(due ? 0 : RETRY_MS, pull);
      }
    } finally {
      pulling = false;
    }
  }

  const closeFeed = live.open({
    onConnection(up) {
      connected = up;
      void pull();
    },
    onChange({subject}) {
      if (subject === 'events') {
        void pull();
      }
    },
    onStatus() {},
    onSessionExpired() {},
  });

  return () => {
    stopped = true;
    cancelRetry?.();
    closeFeed();
  };
}

export function createAlertChannel(sources: Sources): AlertChannel {
  let stop: Stop | undefined;
  return {
    subscribe(handler, after) {
      stop?.();
      stop = followAlerts(sources, handler, after);
    },
    unsubscribe: () => stop?.(),
  };
}
