import {bearingDeg, between, distanceM} from './geometry';

const west = {lat: 0, lon: 179.999};
const east = {lat: 0, lon: -179.999};

it('measures a thousandth of a degree of latitude as 111.2 m', () => {
  expect(distanceM({lat: 48, lon: 11}, {lat: 48.001, lon: 11})).toBeCloseTo(
    111.2,
    1,
  );
});

it('takes the short way across the antimeridian', () => {
  expect(distanceM(west, east)).toBeCloseTo(222.4, 1);
  expect(bearingDeg(west, east)).toBeCloseTo(90);
  expect(bearingDeg(east, west)).toBeCloseTo(270);
  expect(between(west, east, 0.75).lon).toBeCloseTo(-179.9995, 6);
});

it('gives bearings clockwise from north', () => {
  const from = {lat: 48, lon: 11};
  expect(bearingDeg(from, {lat: 49, lon: 11})).toBeCloseTo(0);
  expect(bearingDeg(from, {lat: 47, lon: 11})).toBeCloseTo(180);
});

it('measures half the world between opposite points', () => {
  expect(
    distanceM({lat: 48, lon: 11}, {lat: -48, lon: -169}) / 1000,
  ).toBeCloseTo(20_015, 0);
});
