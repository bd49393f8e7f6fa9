import type {TFunction} from 'i18next';
import {toFailure} from '../store/failure';
import {spanFormats} from './spanFormats';

/** Any error, as a sentence for the owner. */
export function errorText(t: TFunction, error: unknown): string {
  const {code, retryAfterS, message} = toFailure(error);
  if (retryAfterS && (code === 'rate_limited' || code === 'pairing_locked')) {
    // Whole minutes are rounded up, so that waiting as told is enough.
    const seconds =
      retryAfterS < 60 ? retryAfterS : Math.ceil(retryAfterS / 60) * 60;
    const wait = spanFormats(t).duration(seconds * 1000);
    return t(`errors.wait.${code}`, {wait});
  }
  return t([`errors.${code}`, 'errors.internal'], {message});
}
