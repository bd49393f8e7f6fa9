import {
  RETENTION_DAYS,
  type EventType,
  type LatLon,
  type Trip,
  type VehicleEvent,
} from '@fobless/protocol';
import {pointsOf, totalsOf, type SampleDrive} from './sampleDrive';

/** A made-up past for benchmarks and screenshots. Only this is stored; the rows follow from it. */
export interface SampleRecipe {
  vehicleId: string;
  until: number;
  around: LatLon;
  /** All of them read, so that none is announced. */
  alerts: number;
  trips: number;
  /** The length of the latest trip. */
  longTripMinutes: number | null;
}

const MINUTE_MS = 60_000;
const USUAL_GAP_MINUTES = 7 * 60 + 13;

const ALERTS: [EventType, number | null][] = [
  ['ignition_off', null],
  ['speeding', 124],
  ['ignition_on', null],
  ['alarm', 0],
  ['ignition_off', null],
  ['ignition_on', null],
  ['tow', 85],
];
const STREETS = [
  'Station Road',
  'Mill Lane',
  'Harbour Street',
  'Park Avenue',
  'Market Square',
  'Orchard Way',
];

const nth = <Item>(items: Item[], n: number) => items[n % items.length] as Item;

/** Spreads `count` rows over no more than the days that are kept. */
const gapMinutes = (count: number) =>
  Math.min(USUAL_GAP_MINUTES, ((RETENTION_DAYS - 1) * 24 * 60) / count);

function sampleAlert(recipe: SampleRecipe, age: number): VehicleEvent {
  const {vehicleId, until, around, alerts} = recipe;
  const [type, value] = nth(ALERTS, age);
  return {
    id: `sample-${age}`,
    vehicleId,
    seq: 1,
    read: true,
    type,
    value,
    at: until - Math.round((20 + age * gapMinutes(alerts)) * MINUTE_MS),
    lat: around.lat + 0.003 * Math.sin(age),
    lon: around.lon + 0.005 * Math.sin(age * 1.7),
  };
}

function sampleDrive(recipe: SampleRecipe, age: number): SampleDrive {
  const {until, around, trips, longTripMinutes} = recipe;
  const gap = gapMinutes(trips);
  const usual = Math.ceil(Math.min(10 + ((age * 11) % 31), gap * 0.8));
  const endedMinutesAgo =
    20 + age * gap + (age > 0 ? (longTripMinutes ?? 0) : 0);
  const minutes = age === 0 ? (longTripMinutes ?? usual) : usual;
  return {
    from: around,
    startAt: until - Math.round((endedMinutesAgo + minutes) * MINUTE_MS),
    minutes,
    meanKmh: 54 - ((age * 7) % 23),
    course: age * 2.4,
  };
}

function makeHistory(recipe: SampleRecipe) {
  const oldestFirst = (length: number) =>
    Array.from({length}, (_, index) => length - 1 - index);
  const drives = new Map<Trip, SampleDrive>();
  const trips = oldestFirst(recipe.trips).map(age => {
    const drive = sampleDrive(recipe, age);
    const trip = {
      ...totalsOf(drive),
      id: `sample-${age}`,
      vehicleId: recipe.vehicleId,
      startAddress: nth(STREETS, age + 1),
      endAddress: nth(STREETS, age),
      points: [],
    };
    drives.set(trip, drive);
    return trip;
  });
  return {
    events: oldestFirst(recipe.alerts).map(age => sampleAlert(recipe, age)),
    trips,
    /** Undefined for a trip that was really driven. */
    pointsOf(trip: Trip) {
      const drive = drives.get(trip);
      return drive && pointsOf(drive);
    },
  };
}

const made = new WeakMap<SampleRecipe, ReturnType<typeof makeHistory>>();

export function sampleHistory(recipe: SampleRecipe) {
  const history = made.get(recipe) ?? makeHistory(recipe);
  made.set(recipe, history);
  return history;
}
