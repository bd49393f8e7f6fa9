import type {Clock} from '@fobless/protocol';
import type {Motion} from '../../../src/services/Motion';
import {Listeners} from '../Listeners';
import Phone from '../spec/NativeFoblessPhone';
import {Stillness, type Rest} from './Stillness';

const SAMPLE_MS = 200;
/** iOS's record is seconds behind, so it counts only once the sensor has agreed for this long. */
const AGREEMENT_MS = 1000;
const RESTART_MS = 1000;

export function createMotion(clock: Clock): Motion {
  const stillness = new Stillness();
  const trueStarts = new WeakMap<Rest, Promise<number>>();
  let startedAt: number | null = null;

  function startSensor() {
    startedAt = clock.uptime();
    Phone.startAccelerometer(SAMPLE_MS);
  }

  const watchers = new Listeners<null>(() => {
    if (watchers.all.length === 0) {
      startedAt = null;
      Phone.stopAccelerometer();
    } else if (startedAt === null) {
      startSensor();
    }
  });
  Phone.onAcceleration(sample => stillness.add(sample, clock.uptime()));

  /** A suspended iPhone app gets no samples, but the system has kept watch. */
  function trueStartOf(rest: Rest): Promise<number> {
    const start =
      trueStarts.get(rest) ??
      Phone.stationaryForMs().then(ms =>
        Math.min(rest.since, clock.uptime() - ms),
      );
    trueStarts.set(rest, start);
    return start;
  }

  return {
    start: () => watchers.add(null),

    async stillForMs() {
      const now = clock.uptime();
      const rest = stillness.restAt(now);
      if (!rest) {
        // iOS may end the samples when the app leaves the screen.
        if (startedAt !== null && now - startedAt >= RESTART_MS) {
          startSensor();
        }
        return null;
      }
      const seenMs = now - rest.since;
      return rest.unseenStart && seenMs >= AGREEMENT_MS
        ? now - (await trueStartOf(rest))
        : seenMs;
    },
  };
}
