import {e164Schema} from '@fobless/protocol';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js';

type PhoneFault = 'notDigits' | 'country' | 'tooShort' | 'tooLong' | 'length';

/** Spaces, dashes, brackets, dots, slashes, and the unseen marks that contacts apps add. */
const DECORATION = /^\s*tel:|[\s\p{Pd}\p{Cf}−()./]/giu;

const FAULTS = {
  NOT_A_NUMBER: 'tooShort',
  INVALID_COUNTRY: 'country',
  TOO_SHORT: 'tooShort',
  TOO_LONG: 'tooLong',
  INVALID_LENGTH: 'length',
} as const;

/** Reads a number as people write it. One with no country code belongs to `region`. */
export function readPhone(
  text: string,
  region: string,
): {e164: string | null; fault?: PhoneFault} {
  const bare = text.normalize('NFKC').replace(DECORATION, '');
  if (bare === '') {
    return {e164: null};
  }
  if (!/^\+?\p{Nd}*$/u.test(bare)) {
    return {e164: null, fault: 'notDigits'};
  }

  // 00 means "+" everywhere, unless the region's own exit code (Australia's 0011) reads better.
  const international = bare.replace(/^00/, '+');
  const country = isSupportedCountry(region) ? region : undefined;
  const readings = [international, bare]
    .flatMap(each => parsePhoneNumberFromString(each, country) ?? [])
    .filter(each => e164Schema.safeParse(each.number).success);
  // A range newer than the library's tables is taken, if its country was given.
  const best =
    readings.find(each => each.isValid()) ??
    readings.find(each => each.isPossible() && international.startsWith('+'));
  if (best) {
    return {e164: best.number};
  }

  const length = validatePhoneNumberLength(international, country);
  if (length) {
    return {e164: null, fault: FAULTS[length]};
  }
  // Its country allows that length: either E.164 does not, or the number is another country's.
  const pastE164 = bare.length > 15 ? 'tooLong' : 'tooShort';
  return {e164: null, fault: readings.length > 0 ? 'country' : pastE164};
}

/** An E.164 number in its country's groups. */
export const phoneText = (e164: string | null): string =>
  e164 ? (parsePhoneNumberFromString(e164)?.formatInternational() ?? e164) : '';
