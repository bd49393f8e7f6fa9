import {frameAround} from './frames';
import {projection} from './projection';

/** Leaves a clear square from (20, 50) to (320, 350). */
const padding = {top: 50, right: 20, bottom: 250, left: 20};

function drawn(...places: [number, number][]) {
  const way = places.map(([lat, lon]) => ({lat, lon}));
  const project = projection(
    {frame: frameAround(way), padding},
    {width: 340, height: 600},
  );
  return way.map(project).map(({x, y}) => `${Math.round(x)},${Math.round(y)}`);
}

test('one place is in the middle of what the padding leaves', () => {
  expect(drawn([48, 11])).toEqual(['170,200']);
});

test('a way due north fills the height, going up', () => {
  expect(drawn([48, 11], [48.1, 11])).toEqual(['170,350', '170,50']);
});

test('a way of a few metres is not blown up to fill the view', () => {
  expect(drawn([48, 11], [48.0001, 11])).toEqual(['170,205', '170,195']);
});

test('a way over the antimeridian runs straight across, in either direction', () => {
  expect(drawn([0, 179.9], [0, 180], [0, -179.9])).toEqual([
    '20,200',
    '170,200',
    '320,200',
  ]);
  expect(drawn([0, -179.9], [0, 179.9])).toEqual(['320,200', '20,200']);
});
