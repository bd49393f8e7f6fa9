import {XMLParser} from 'fast-xml-parser';
import {tripGpx} from './tripGpx';

const point = {
  t: Date.parse('2027-01-07T02:30Z'),
  lat: 48,
  lon: 11,
  speedKmh: 72,
  limitKmh: 110,
};

const read = (text: string) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
  }).parse(text).gpx;

test('each point has its place, its UTC time and its speed in m/s', () => {
  const gpx = read(tripGpx('Van', [point, {...point, lat: -48.001}]));
  expect(gpx.version).toBe('1.1');
  expect(gpx.trk.trkseg.trkpt).toEqual([
    {
      lat: '48.0000000',
      lon: '11.0000000',
      time: '2027-01-07T02:30:00.000Z',
      extensions: {TrackPointExtension: {speed: '20.00'}},
    },
    expect.objectContaining({lat: '-48.0010000'}),
  ]);
});

test('places near the equator and on the antimeridian fit the schema', () => {
  const {trkpt} = read(tripGpx('Van', [{...point, lat: 2e-7, lon: 180}])).trk
    .trkseg;
  expect(trkpt).toMatchObject({lat: '0.0000002', lon: '-180.0000000'});
});

test.each(['</name><x a="1">', 'R&D &amp; "Ñu" 🚗', ']]><!--'])(
  'the name %s stays text',
  name => {
    expect(read(tripGpx(name, [point])).trk.name).toBe(name);
  },
);
