import type {Clock} from '@fobless/protocol';

export const realClock: Clock = {
  now: () => Date.now(),
  uptime: () => Math.round(performance.now()),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
