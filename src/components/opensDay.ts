import type {Format} from '../i18n/createFormat';

/** Whether a row is the first listed of its local day. Asked a row at a time, so a long list costs no more. */
export function opensDay<Item>(
  item: Item,
  above: Item | undefined,
  timeOf: (item: Item) => number,
  {dayKey}: Pick<Format, 'dayKey'>,
): boolean {
  return !above || dayKey(timeOf(above)) !== dayKey(timeOf(item));
}
