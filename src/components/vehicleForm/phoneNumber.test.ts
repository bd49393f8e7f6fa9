import {getCountries, getExampleNumber} from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import {phoneText, readPhone} from './phoneNumber';

test.each([
  ['+1 (415) 555-0100', 'DE', '+14155550100'],
  ['(415) 555-0100', 'US', '+14155550100'],
  ['415.555.0100', 'US', '+14155550100'],
  ['\u202A+1\u00A0(415)\u00A0555\u20110100\u202C', 'GB', '+14155550100'],
  ['\u200E\u2066020 7946 0958\u2069\n', 'GB', '+442079460958'],
  ['＋４４ ２０ ７９４６ ０９５８', 'JP', '+442079460958'],
  ['+٤٤٢٠٧٩٤٦٠٩٥٨', 'EG', '+442079460958'],
  ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  ['(+44) 20 7946 0958', 'US', '+442079460958'],
  ['tel:+442079460958', '', '+442079460958'],
  ['011 44 20 7946 0958', 'US', '+442079460958'],
  ['0011 44 20 7946 0958', 'AU', '+442079460958'],
  ['030 / 2312 5000', 'DE', '+493023125000'],
  ['+44 7700 900123', 'IE', '+447700900123'],
  [' \u202A\u202C ', 'US', null],
])('%j in %j is %s', (text, region, e164) => {
  expect(readPhone(text, region)).toEqual({e164});
});

test('00 starts a country code in every region', () => {
  const read = getCountries().map(
    region => readPhone('0044 20 7946 0958', region).e164,
  );
  expect(new Set(read)).toEqual(new Set(['+442079460958']));
});

test.each([
  ['112', 'DE', 'tooShort'],
  ['911', 'US', 'tooShort'],
  ['+', 'US', 'tooShort'],
  ['555 0100', 'US', 'tooShort'],
  ['+1 415 555 0100 0100', 'US', 'tooLong'],
  ['+49 30 1234 5678 90123', 'DE', 'tooLong'],
  ['9'.repeat(5000), 'US', 'tooLong'],
  ['+999 1234 5678', 'US', 'country'],
  ['415 555 0100', '', 'country'],
  ['087 123 4567', 'US', 'country'],
  ['+1 415 555 0100 ext. 12', 'US', 'notDigits'],
  ['+14155550100, +14155550101', 'US', 'notDigits'],
  ['home', 'US', 'notDigits'],
])('refusal %#', (text, region, fault) => {
  expect(readPhone(text, region)).toEqual({e164: null, fault});
});

test('a stored number of any country reads back from its shown form', () => {
  const stored = getCountries()
    .map(country => getExampleNumber(country, examples)!.number)
    .filter(number => number.length > 8);
  expect(stored.map(e164 => readPhone(phoneText(e164), 'IE').e164)).toEqual(
    stored,
  );
});
