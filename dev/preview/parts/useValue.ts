import {useSyncExternalStore} from 'react';
import type {Observable} from '../../standins/Observable';

export const useValue = <T>({
  subscribe,
  get,
}: Pick<Observable<T>, 'get' | 'subscribe'>): T =>
  useSyncExternalStore(subscribe, get);

const POLL_MS = 250;

function poll(check: () => void) {
  const timer = setInterval(check, POLL_MS);
  return () => clearInterval(timer);
}

/** For a plain value that announces no change. */
export const usePolled = <T extends string | number | boolean | null>(
  read: () => T,
): T => useSyncExternalStore(poll, read);
