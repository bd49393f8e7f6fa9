import {STALE_AFTER_MS} from '@fobless/protocol';
import {useCarLink, useCarState, useCloudLink} from '../../hooks/useCarState';
import {useNow} from '../../hooks/useNow';

/** Whether the state on show is the car's present one, rather than the last known. */
export function useInContact(vehicleId: string): boolean {
  const now = useNow(5000);
  const link = useCarLink(vehicleId);
  const cloud = useCloudLink(vehicleId);
  return useCarState(
    vehicleId,
    state =>
      state !== null &&
      (link === 'connected' ||
        (cloud === 'online' && now - state.updatedAt <= STALE_AFTER_MS)),
  );
}
