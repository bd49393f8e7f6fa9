import type {Clock, Stop, Thresholds} from '@fobless/protocol';
import {calibrate, CALIBRATION_MS} from '../../key/calibration';

/** Time to put the phone away. A phone in the hand reads far stronger. */
export const POCKET_MS = 5000;
const TICK_MS = 1000;

export interface Progress {
  stage: 'pocket' | 'measuring';
  secondsLeft: number;
  seconds: number;
}

export interface Measurement {
  read(rssi: number): void;
  stop: Stop;
}

/** Goes by timestamps, and any reading can end it: timers stop on a pocketed phone. */
export function startMeasurement(
  clock: Clock,
  onProgress: (progress: Progress) => void,
  onEnd: (result: Thresholds | null) => void,
): Measurement {
  const from = clock.uptime() + POCKET_MS;
  const until = from + CALIBRATION_MS;
  const readings: number[] = [];
  let running = true;
  let cancelTick: Stop | undefined;

  function stop() {
    running = false;
    cancelTick?.();
  }

  function tick() {
    const now = clock.uptime();
    if (now >= until) {
      stop();
      return onEnd(calibrate(readings));
    }
    const pocketing = now < from;
    const left = (pocketing ? from : until) - now;
    cancelTick = clock.after(left % TICK_MS || TICK_MS, tick);
    onProgress({
      stage: pocketing ? 'pocket' : 'measuring',
      secondsLeft: Math.ceil(left / 1000),
      seconds: (pocketing ? POCKET_MS : CALIBRATION_MS) / 1000,
    });
  }

  tick();
  return {
    stop,
    read(rssi) {
      const now = clock.uptime();
      if (running && now >= until) {
        tick();
      } else if (running && now >= from) {
        readings.push(rssi);
      }
    },
  };
}
