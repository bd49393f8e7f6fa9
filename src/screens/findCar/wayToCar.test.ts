import {wayToCar} from './wayToCar';

const phone = {lat: 48, lon: 11, accuracyM: 10};

test('it gives distance and bearing from the phone to the car', () => {
  expect(wayToCar(phone, {lat: 47.999, lon: 11})).toEqual({
    metres: expect.closeTo(111.2, 1),
    bearing: 180,
  });
});

test('a car a hair west of north is at 0°, not 360°', () => {
  expect(wayToCar(phone, {lat: 48.01, lon: 10.99999}).bearing).toBe(0);
});

test('a car across the antimeridian is close by, to the east', () => {
  expect(
    wayToCar({...phone, lat: 0, lon: 179.999}, {lat: 0, lon: -179.999}),
  ).toEqual({
    metres: expect.closeTo(222.4, 1),
    bearing: 90,
  });
});

test('a rough phone position gives a bound and no direction', () => {
  expect(wayToCar({...phone, accuracyM: 2000}, {lat: 48.001, lon: 11})).toEqual(
    {
      metres: expect.closeTo(2116.2, 1),
      bearing: null,
    },
  );
});
