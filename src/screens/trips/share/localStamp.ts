import type {Format} from '../../../i18n/createFormat';

/** Gives local times as "2027-01-06 20:30:00", which sorts, and which spreadsheets read in any language. */
export function localStamp({dayKey}: Pick<Format, 'dayKey'>, timeZone: string) {
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hourCycle: 'h23',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
  return (at: number): string => `${dayKey(at)} ${clock.format(at)}`;
}
