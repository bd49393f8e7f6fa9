import type {TripPoint} from '@fobless/protocol';
import XmlBuilder from 'fast-xml-builder';

/** A GPX 1.1 track. GPX has no speed of its own, so that goes in Garmin's widely read extension, in m/s. */
export function tripGpx(name: string, points: TripPoint[]): string {
  const trkpt = points.map(({lat, lon, t, speedKmh}) => ({
    // The schema takes no exponent, and no longitude of +180.
    '@_lat': lat.toFixed(7),
    '@_lon': lon.toFixed(7).replace(/^180/, '-180'),
    time: new Date(t).toISOString(),
    extensions: {
      'gpxtpx:TrackPointExtension': {
        'gpxtpx:speed': (speedKmh / 3.6).toFixed(2),
      },
    },
  }));
  return new XmlBuilder({ignoreAttributes: false, format: true}).build({
    '?xml': {'@_version': '1.0', '@_encoding': 'UTF-8'},
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Fobless',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_xmlns:gpxtpx':
        'http://www.garmin.com/xmlschemas/TrackPointExtension/v2',
      trk: {name, trkseg: {trkpt}},
    },
  });
}
