import {parse} from 'papaparse';
import {createFormat} from '../../../i18n/createFormat';
import {createI18n} from '../../../i18n/createI18n';
import {tripsCsv} from './tripsCsv';

const trip = {
  id: '1',
  vehicleId: 'v',
  startAt: Date.parse('2027-01-07T02:30Z'),
  endAt: Date.parse('2027-01-07T06:00:30Z'),
  distanceKm: 160.9344,
  maxSpeedKmh: 112.7,
  startAddress: 'Main Street, "Old" Town',
  endAddress: 'Weßling',
};

function csv(changes: object, nickname = 'Van', distanceUnit: any = 'km') {
  const {t} = createI18n('en');
  const timeZone = 'America/Chicago';
  const locale = {
    languageTags: ['en-US'],
    region: 'US',
    timeZone,
    uses24HourClock: false,
    distanceUnit,
  };
  const format = createFormat({t, locale, distanceUnit});
  return tripsCsv([{...trip, ...changes}], {t, format, timeZone, nickname});
}

const rows = (text: string) => parse(text, {header: true}).data;

test('a trip is a row in local time, in a file marked as UTF-8', () => {
  expect(csv({})[0]).toBe('\uFEFF');
  expect(rows(csv({}))).toEqual([
    {
      Vehicle: 'Van',
      Start: '2027-01-06 20:30:00',
      End: '2027-01-07 00:00:30',
      'Time zone': 'America/Chicago',
      From: 'Main Street, "Old" Town',
      To: 'Weßling',
      'Distance (km)': '160.93',
      'Duration (min)': '210.5',
      'Top speed (km/h)': '113',
    },
  ]);
});

test('an owner who uses miles gets miles', () => {
  expect(rows(csv({}, 'Van', 'mi'))).toMatchObject([
    {'Distance (mi)': '100.00', 'Top speed (mph)': '70'},
  ]);
});

test('what is not known yet is left empty', () => {
  expect(rows(csv({endAt: null, endAddress: null}))).toMatchObject([
    {End: '', To: '', 'Duration (min)': ''},
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
  '%j is not run as a formula',
  text => {
    expect(rows(csv({startAddress: text}, text))).toMatchObject([
      {Vehicle: `'${text}`, From: `'${text}`},
    ]);
  },
);
