import {fromKm, SPEED_SYMBOL, type Trip} from '@fobless/protocol';
import type {TFunction} from 'i18next';
import {unparse} from 'papaparse';
import type {Format} from '../../../i18n/createFormat';
import {localStamp} from './localStamp';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The library's own pattern misses a formula with a line break in it. */
const FORMULA = /^[=+\-@\t\r]/;

interface Sheet {
  t: TFunction;
  format: Format;
  timeZone: string;
  nickname: string;
}

/** A row a trip, in the owner's unit and local time. A trip in progress has no end or duration. */
export function tripsCsv(
  trips: Trip[],
  {t, format, timeZone, nickname}: Sheet,
): string {
  const unit = format.distanceUnit;
  const stamp = localStamp(format, timeZone);
  const columns: [title: string, cell: (trip: Trip) => string | null][] = [
    [t('trips.csv.vehicle'), () => nickname],
    [t('trips.csv.start'), ({startAt}) => stamp(startAt)],
    [t('trips.csv.end'), ({endAt}) => (endAt === null ? null : stamp(endAt))],
    [t('trips.csv.timeZone'), () => timeZone],
    [t('trips.csv.from'), trip => trip.startAddress],
    [t('trips.csv.to'), trip => trip.endAddress],
    [
      t('trips.csv.distance', {unit}),
      trip => fromKm(trip.distanceKm, unit).toFixed(2),
    ],
    [
      t('trips.csv.duration'),
      ({startAt, endAt}) =>
        endAt === null
          ? null
          : (Math.max(0, endAt - startAt) / 60_000).toFixed(1),
    ],
    [
      t('trips.csv.topSpeed', {unit: SPEED_SYMBOL[unit]}),
      trip => fromKm(trip.maxSpeedKmh, unit).toFixed(0),
    ],
  ];
  const table = {
    fields: columns.map(([title]) => title),
    data: trips.map(trip => columns.map(([, cell]) => cell(trip))),
  };
  return BYTE_ORDER_MARK + unparse(table, {escapeFormulae: FORMULA});
}
