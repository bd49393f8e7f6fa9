import type {DistanceUnit} from '@fobless/protocol';
import type {DeviceLocale} from '../services/Device';
import {createFormat} from './createFormat';
import {createI18n, languageOf} from './createI18n';

const chicago: DeviceLocale = {
  languageTags: ['en-US'],
  region: 'US',
  timeZone: 'America/Chicago',
  uses24HourClock: true,
  distanceUnit: 'mi',
};
const {t} = createI18n('en');
const formatIn = (
  locale: Partial<DeviceLocale> = {},
  distanceUnit: DistanceUnit = 'km',
) => createFormat({t, locale: {...chicago, ...locale}, distanceUnit});
const at = Date.parse;
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

test.each([
  [['es-MX', 'en-US'], 'es'],
  [['de-DE', 'es', 'en'], 'es'],
  [['de-DE'], 'en'],
  [[], 'en'],
])('a phone set to %j gets %s', (languageTags, language) => {
  expect(languageOf({...chicago, languageTags})).toBe(language);
});

test("an instant falls on the phone's own day", () => {
  const format = formatIn();
  const start = at('2027-01-07T02:30Z');
  const now = at('2027-02-01T12:00Z');
  expect(format.dayKey(start)).toBe('2027-01-06');
  expect(format.day(start, now)).toBe('Wednesday, January 6');
  expect(format.dateTime(start, now)).toBe('Jan 6, 20:30');
  expect(format.dateTime(at('2027-01-01T03:00Z'), now)).toBe(
    'Dec 31, 2026, 21:00',
  );
});

test("times follow the phone's clock setting, not its language", () => {
  const pastMidnight = at('2027-01-07T06:05Z');
  expect(formatIn().time(pastMidnight)).toBe('00:05');
  expect(
    formatIn({languageTags: ['en-GB'], uses24HourClock: false}).time(
      pastMidnight,
    ),
  ).toMatch(/^12:05\sam$/);
});

test('near days are named, across a change of the clocks too', () => {
  const {day} = formatIn();
  const lateOnTheLongDay = at('2027-11-07T23:45-06:00');
  expect(day(at('2027-11-07T00:10-05:00'), lateOnTheLongDay)).toBe('Today');
  expect(day(at('2027-11-06T00:10-05:00'), lateOnTheLongDay)).toBe('Yesterday');
  expect(day(at('2027-11-08T00:00-06:00'), lateOnTheLongDay)).toBe('Tomorrow');
});

test("dates and numbers are in the app's language", () => {
  const noon = at('2027-01-06T18:00Z');
  const spanish = formatIn({languageTags: ['de-DE', 'es-ES']});
  const german = formatIn({languageTags: ['de-DE']});
  expect(spanish.day(noon, noon + 99 * HOUR)).toBe('Miércoles, 6 de enero');
  expect(spanish.distance(8.64)).toBe('8,6 km');
  expect(german.day(noon, noon + 99 * HOUR)).toBe('Wednesday, January 6');
});

test.each([
  [-5 * MINUTE, 'just now'],
  [59_999, 'just now'],
  [10 * MINUTE, '10 min ago'],
  [HOUR, '1 h ago'],
  [24 * HOUR, '1 day ago'],
  [71 * HOUR, '2 days ago'],
])('%d ms back is "%s"', (ms, text) => {
  expect(formatIn().ago(0, ms)).toBe(text);
});

test.each([
  [-1, '0 s', '0:00'],
  [45_000, '45 s', '0:45'],
  [59_600, '1 min', '1:00'],
  [HOUR - 20_000, '1 h', '59:40'],
  [65 * MINUTE + 1, '1 h 5 min', '1:05:01'],
])('%d ms lasts "%s" and counts down as %s', (ms, duration, countdown) => {
  expect(formatIn().duration(ms)).toBe(duration);
  expect(formatIn().countdown(ms)).toBe(countdown);
});

test.each<[DistanceUnit, string[]]>([
  ['km', ['8.6 km', '1,234 km', '40 m', '1.0 km', '100 km/h']],
  ['mi', ['5.3 mi', '767 mi', '131 ft', '0.6 mi', '62 mph']],
])('distances and speeds in %s', (unit, texts) => {
  const {distance, range, speed} = formatIn({}, unit);
  expect([
    distance(8.6),
    distance(1234),
    range(40),
    range(999.6),
    speed(100),
  ]).toEqual(texts);
});

test('a long list makes each Intl object once', () => {
  const made = jest.spyOn(Intl, 'DateTimeFormat');
  const format = formatIn();
  expect(made).not.toHaveBeenCalled();
  for (let row = 0; row < 100; row++) {
    format.time(row * HOUR);
  }
  expect(made).toHaveBeenCalledTimes(1);
  made.mockRestore();
});
