import type {Format} from '../../../i18n/createFormat';
import {twoDigits} from '../../../i18n/spanFormats';

/** Gives local times as "2027-01-06 20:30:00", which sorts, and which spreadsheets read in any language. */
export function localStamp({dayKey}: Pick<Format, 'dayKey'>, timeZone: string) {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
  return (at: number): string => {
    // An iPhone's 24-hour switch may override any hour cycle that is asked for, so both forms are read.
    const text = clock.format(at);
    const [hour = 0, ...rest] = (text.match(/\d+/g) ?? []).map(Number);
    const afternoon = /pm/i.test(text) ? 12 : 0;
    const time = [
      /[ap]m/i.test(text) ? (hour % 12) + afternoon : hour,
      ...rest,
    ];
    return `${dayKey(at)} ${time.map(twoDigits).join(':')}`;
  };
}
