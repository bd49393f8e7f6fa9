import {selectSessionStatus} from '../store/session/selectors';
import {useAppSelector} from './useStore';

export const useSession = () => ({
  status: useAppSelector(selectSessionStatus),
  user: useAppSelector(state => state.session.user),
  /** Signed in during this run, rather than restored. */
  fresh: useAppSelector(state => state.phone.signedInThisRun),
});
