import {compassPoint, coordinatesText, headingOf, isStale} from './position';

const NOW = 1_800_000_000_000;
const position = {
  lat: 48,
  lon: -11.123456,
  speedKmh: 0,
  heading: 90,
  fixAt: NOW,
};

test.each([
  [0, false],
  [60_000, false],
  [60_001, true],
  [600_000, true],
])('a fix %d ms old is stale: %s', (ageMs, stale) => {
  expect(isStale(position, NOW + ageMs)).toBe(stale);
});

test.each([
  ['parked', false, 1, null],
  ['waiting at a light', true, 0, 90],
  ['being towed', false, 20, 90],
])('the heading of a car that is %s', (_, ignitionOn, speedKmh, heading) => {
  expect(headingOf({ignitionOn, position: {...position, speedKmh}})).toBe(
    heading,
  );
});

test('a bearing takes the nearest of eight points', () => {
  expect([0, 22, 23, 180, 337, 338, 360].map(compassPoint).join(' ')).toBe(
    'n n ne s nw n n',
  );
});

test('coordinates can be pasted into a map app', () => {
  expect(coordinatesText(position)).toBe('48.00000, -11.12346');
});
