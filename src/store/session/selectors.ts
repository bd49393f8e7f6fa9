import type {DistanceUnit} from '@fobless/protocol';
import type {State} from '../slices';

export function selectSessionStatus({phone, session}: State) {
  if (!phone.started) {
    return 'starting';
  }
  if (!session.user) {
    return 'signed_out';
  }
  return session.expired ? 'expired' : 'active';
}

export const selectDistanceUnit = ({session, phone}: State): DistanceUnit =>
  (session.user ?? phone.locale).distanceUnit;
