import {distanceM} from '@fobless/protocol';
import {PARKING_PLACE} from './plan';
import {drawTown} from './town';
import {townDrive} from './townDrive';

const rows = townDrive();

test('the drive is a round trip of two to three minutes, one fix a second', () => {
  expect(rows.map(row => row.tMs)).toEqual(rows.map((_, i) => i * 1000));
  expect(rows.length).toBeGreaterThan(120);
  expect(rows.length).toBeLessThanOrEqual(180);
  for (const end of [rows[0], rows.at(-1)]) {
    expect(end).toMatchObject({...PARKING_PLACE, speedKmh: 0});
  }
});

test('it is above 110 km/h once, for at least 15 s', () => {
  const fast = rows.filter(row => row.speedKmh > 110);
  const seconds = (fast.at(-1).tMs - fast[0].tMs) / 1000;
  expect(seconds).toBeGreaterThanOrEqual(15);
  expect(fast).toHaveLength(seconds + 1);
});

test('its speeds agree with the ground that it covers', () => {
  rows.slice(1).forEach((row, i) => {
    const metres = (row.speedKmh + rows[i].speedKmh) / 2 / 3.6;
    // The straight line between two fixes cuts a corner by a few metres.
    expect(Math.abs(distanceM(rows[i], row) - metres)).toBeLessThan(4);
  });
});

test('it keeps to the drawn streets', () => {
  const streets = drawTown()
    .features.filter(({properties}) => properties.layer === 'road')
    .filter(({properties}) => properties.kind !== 'path')
    .flatMap(({geometry}: any) => geometry.coordinates)
    .map(([lon, lat]) => ({lat, lon}));
  const astray = rows.filter(row =>
    streets.every(spot => distanceM(row, spot) > 10),
  );
  expect(astray).toEqual([]);
});
