import type {Trip} from '@fobless/protocol';
import type {Format} from '../../i18n/createFormat';

/** Whether a trip is the first listed of its local day. Asked a row at a time, so a long list costs no more. */
export function opensDay(
  trips: Pick<Trip, 'startAt'>[],
  index: number,
  {dayKey}: Pick<Format, 'dayKey'>,
): boolean {
  const above = trips[index - 1];
  return !above || dayKey(above.startAt) !== dayKey(trips[index]!.startAt);
}
