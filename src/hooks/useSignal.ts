import {useEffect, useEffectEvent, useState} from 'react';
import {listenToSignal, type SignalListener} from '../store/cars/keyThunks';
import {useCarLink} from './useCarState';
import {useAppDispatch} from './useStore';

type Signal = Parameters<SignalListener>[0];

/** Hears every reading without rendering. */
export function useSignalListener(vehicleId: string, listener: SignalListener) {
  const dispatch = useAppDispatch();
  const hear = useEffectEvent(listener);
  useEffect(
    () => dispatch(listenToSignal(vehicleId, signal => hear(signal))),
    [dispatch, vehicleId],
  );
}

/** The latest reading, or null with no link. It renders twice a second, so keep it in a leaf. */
export function useSignal(vehicleId: string): Signal | null {
  const [signal, setSignal] = useState<Signal | null>(null);
  const connected = useCarLink(vehicleId) === 'connected';
  useSignalListener(vehicleId, setSignal);
  if (signal && !connected) {
    setSignal(null);
  }
  return signal;
}
