import {createFormat} from '../i18n/createFormat';
import {createI18n} from '../i18n/createI18n';
import {opensDay} from './opensDay';

const NOW = Date.parse('2027-01-20T12:00Z');

function listed(timeZone: string, starts: string[]) {
  const format = createFormat({
    t: createI18n('en').t,
    distanceUnit: 'km',
    locale: {
      languageTags: ['en-GB'],
      region: 'GB',
      timeZone,
      uses24HourClock: true,
      distanceUnit: 'km',
    },
  });
  const trips = starts.map(start => ({startAt: Date.parse(start)}));
  return trips.flatMap(({startAt}, index) => [
    ...(opensDay(trips[index], trips[index - 1], trip => trip.startAt, format)
      ? [format.day(startAt, NOW).replace(/^\D+/, '')]
      : []),
    format.time(startAt),
  ]);
}

const STARTS = ['2027-01-07T15:00Z', '2027-01-07T02:30Z', '2027-01-06T14:00Z'];

test('a trip at 02:30 UTC on 7 January is under 6 January, 20:30, in Chicago', () => {
  expect(listed('America/Chicago', STARTS)).toEqual([
    '7 January',
    '09:00',
    '6 January',
    '20:30',
    '08:00',
  ]);
});

test('the same trips fall on other days in Tokyo', () => {
  expect(listed('Asia/Tokyo', STARTS)).toEqual([
    '8 January',
    '00:00',
    '7 January',
    '11:30',
    '6 January',
    '23:00',
  ]);
});

test('a day of 25 hours has one heading', () => {
  expect(
    listed('America/Chicago', ['2026-11-02T05:50Z', '2026-11-01T05:10Z']),
  ).toEqual(['1 November 2026', '23:50', '00:10']);
});
