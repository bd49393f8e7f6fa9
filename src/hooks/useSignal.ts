import {useEffect, useEffectEvent, useState} from 'react';
import {listenToSignal, type SignalListener} from '../store/cars/keyThunks';
import {useCarLink} from './useCarState';
import {useInView} from './useInView';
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

/** The latest reading, or null with no link. While in sight it renders twice a second, so keep it in a leaf. */
export function useSignal(vehicleId: string): Signal | null {
  const [signal, setSignal] = useState<Signal | null>(null);
  const connected = useCarLink(vehicleId) === 'connected';
  const wanted = useInView() && connected;
  useSignalListener(vehicleId, reading => wanted && setSignal(reading));
  if (signal && !wanted) {
    setSignal(null);
  }
  return signal;
}
