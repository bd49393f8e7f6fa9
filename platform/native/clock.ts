import type {Clock} from '@fobless/protocol';
import Phone from './spec/NativeFoblessPhone';

export const clock: Clock = {
  now: () => Date.now(),
  // On both systems, performance.now() stands still while the phone sleeps.
  uptime: () => Phone.uptimeMs(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
