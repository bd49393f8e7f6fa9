import {useInView} from '../../hooks/useInView';

/** The unit records a point this often. */
const POINT_INTERVAL_MS = 5000;

/** Query options for what may still be growing: fetched on opening, and again and again while `wanted` and in view. */
export function useTripPolling(wanted: boolean) {
  return {
    refetchOnMountOrArgChange: true,
    pollingInterval: useInView() && wanted ? POINT_INTERVAL_MS : 0,
  };
}
