import type {TFunction} from 'i18next';

export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Lengths of time. Hermes has no Intl.RelativeTimeFormat, so the words are ours. */
export function spanFormats(t: TFunction) {
  return {
    ago(at: number, now: number): string {
      const minutes = Math.floor((now - at) / 60_000);
      const hours = Math.floor(minutes / 60);
      if (minutes < 1) {
        return t('format.justNow');
      }
      if (hours < 1) {
        return t('format.minutesAgo', {minutes});
      }
      return hours < 24
        ? t('format.hoursAgo', {hours})
        : t('format.daysAgo', {count: Math.floor(hours / 24)});
    },

    duration(ms: number): string {
      const seconds = Math.max(0, Math.round(ms / 1000));
      if (seconds < 60) {
        return t('format.seconds', {seconds});
      }
      const total = Math.round(seconds / 60);
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      if (hours === 0) {
        return t('format.minutes', {minutes});
      }
      return minutes === 0
        ? t('format.hours', {hours})
        : t('format.hoursMinutes', {hours, minutes});
    },

    /** Rounds up, so that it shows 0:00 only when the time is over. */
    countdown(ms: number): string {
      const total = Math.max(0, Math.ceil(ms / 1000));
      const hours = Math.floor(total / 3600);
      const minutes = Math.floor(total / 60) % 60;
      const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
      return `${lead}:${twoDigits(total % 60)}`;
    },
  };
}
