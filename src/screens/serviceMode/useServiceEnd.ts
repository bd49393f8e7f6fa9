import {inServiceMode, type Vehicle} from '@fobless/protocol';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';

/** When service mode ends, in words, or null while it is off. */
export function useServiceEnd(vehicle: Vehicle): string | null {
  const format = useFormat();
  const now = useNow(10_000);
  return inServiceMode(vehicle, now)
    ? format.dateTime(vehicle.serviceUntil ?? now, now)
    : null;
}
