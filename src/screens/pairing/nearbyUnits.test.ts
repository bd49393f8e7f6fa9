import {stillHeard, withSighting} from './nearbyUnits';

const far = {serial: 'FAR1', rssi: -90, heardAt: 0};
const near = {serial: 'NEAR', rssi: -50, heardAt: 500};

test('a stronger unit joins the end, and a new reading keeps its place', () => {
  const both = withSighting([far], {serial: 'NEAR', rssi: -50}, 500);
  expect(withSighting(both, {serial: 'FAR1', rssi: -80}, 1000)).toEqual([
    {serial: 'FAR1', rssi: -80, heardAt: 1000},
    near,
  ]);
});

test('a repeat within a second, or a non-reading, renders nothing anew', () => {
  const units = [far];
  expect(withSighting(units, {serial: 'FAR1', rssi: -70}, 999)).toBe(units);
  expect(withSighting(units, {serial: 'FAR1', rssi: 127}, 5000)).toBe(units);
});

test('a unit that has gone quiet leaves the list', () => {
  expect(stillHeard([far, near], 10_000)).toEqual([near]);
});
