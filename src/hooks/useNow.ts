import {useEffect, useReducer} from 'react';
import {every} from '../store/timing';
import {useServices} from './useServices';
import {useAppSelector} from './useStore';

/** The time of this render. Another follows every `everyMs` while the app is on screen. */
export function useNow(everyMs: number): number {
  const {clock} = useServices();
  const foreground = useAppSelector(state => state.phone.foreground);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(
    () => (foreground ? every(clock, everyMs, tick) : undefined),
    [clock, everyMs, foreground],
  );
  return clock.now();
}
