import {useCarLink, useCloudLink} from '../../hooks/useCarState';
import {useNow} from '../../hooks/useNow';
import {isStale, type CarPosition} from './position';

/** A position is `current` while its fix is recent and the next one can reach this phone. */
export function useFreshness(vehicleId: string, position: CarPosition) {
  const now = useNow(1000);
  const cloud = useCloudLink(vehicleId);
  const bluetooth = useCarLink(vehicleId);
  const inReach = cloud === 'online' || bluetooth === 'connected';
  return {now, current: inReach && !isStale(position, now)};
}
