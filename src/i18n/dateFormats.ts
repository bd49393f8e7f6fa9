import type {TFunction} from 'i18next';
import type {DeviceLocale} from '../services/Device';

const DAY_MS = 86_400_000;
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Times and days as the phone's own clock and calendar show them. */
export function dateFormats(
  t: TFunction,
  tag: string,
  {timeZone, uses24HourClock}: DeviceLocale,
) {
  /** A formatter is slow to make, so each is made once, at its first use. */
  const formatter = (options: Intl.DateTimeFormatOptions, locale = tag) => {
    let made: Intl.DateTimeFormat | undefined;
    return (at: number) => {
      made ??= new Intl.DateTimeFormat(locale, {...options, timeZone});
      return made.format(at);
    };
  };

  const clockFace: Intl.DateTimeFormatOptions = {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };
  const time = formatter(clockFace);
  const monthDayYear = formatter(
    {year: 'numeric', month: '2-digit', day: '2-digit'},
    'en-US',
  );

  /** The local date as YYYY-MM-DD, for grouping. */
  const dayKey = (at: number) => {
    const [month, day, year] = monthDayYear(at).split('/');
    return `${year}-${month}-${day}`;
  };

  const dayNamer = (options: Intl.DateTimeFormatOptions) => {
    const thisYear = formatter(options);
    const otherYear = formatter({...options, year: 'numeric'});
    return (at: number, now: number) => {
      const [day, today] = [dayKey(at), dayKey(now)];
      // Dates are compared, not instants: a day can have 23 or 25 hours.
      const near =
        NEAR_DAYS[(Date.parse(day) - Date.parse(today)) / DAY_MS + 1];
      if (near) {
        return t(`format.${near}`);
      }
      return (day.slice(0, 4) === today.slice(0, 4) ? thisYear : otherYear)(at);
    };
  };
  const longDay = dayNamer({weekday: 'long', month: 'long', day: 'numeric'});
  const shortDay = dayNamer({month: 'short', day: 'numeric'});

  return {
    time,
    exactTime: formatter({...clockFace, second: '2-digit'}),
    dayKey,
    /** A heading, so it starts with a capital also where weekdays have none. */
    day: (at: number, now: number): string =>
      longDay(at, now).replace(/^./, first => first.toUpperCase()),
    dateTime: (at: number, now: number): string =>
      t('format.dateTime', {day: shortDay(at, now), time: time(at)}),
  };
}
