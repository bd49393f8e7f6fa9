import {XMLParser} from 'fast-xml-parser';
import * as z from 'zod';
import type {DriveFix} from '../car/CarMotion';
import {inTimeOrder, readTable} from './readTable';

const decimal = z.string().min(1).transform(Number).pipe(z.number());
const metresPerSecond = decimal.optional();

const trackPointSchema = z.object({
  lat: decimal,
  lon: decimal,
  time: z.iso.datetime({offset: true, local: true}),
  hdop: decimal.optional(),
  // GPX 1.0 has a speed of its own; in 1.1 each maker puts it in an extension.
  speed: metresPerSecond,
  extensions: z
    .object({
      speed: metresPerSecond,
      TrackPointExtension: z.object({speed: metresPerSecond}).optional(),
    })
    .catch({}),
});

const gpxSchema = z.object({
  gpx: z.object({
    trk: z.array(
      z.object({
        trkseg: z
          .array(z.object({trkpt: z.array(z.unknown())}).catch({trkpt: []}))
          .default([]),
      }),
    ),
  }),
});

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  removeNSPrefix: true,
  isArray: name => ['trk', 'trkseg', 'trkpt'].includes(name),
});

function readGpx(text: string): DriveFix[] {
  const tracks = gpxSchema.safeParse(xml.parse(text.trim(), true)).data?.gpx
    .trk;
  if (!tracks) {
    throw new Error('The GPX file holds no track.');
  }
  const fixes = inTimeOrder(
    tracks
      .flatMap(track => track.trkseg.flatMap(segment => segment.trkpt))
      .map((raw, index) => {
        const {data, error} = trackPointSchema.safeParse(raw);
        if (error) {
          throw new Error(
            `Track point ${index + 1} has no valid ${String(error.issues[0]?.path[0] ?? 'position')}.`,
          );
        }
        const {lat, lon, time, hdop = null, extensions} = data;
        const speed =
          data.speed ??
          extensions.speed ??
          extensions.TrackPointExtension?.speed;
        return {
          tMs: Date.parse(time),
          lat,
          lon,
          hdop,
          speedKmh: speed === undefined ? null : speed * 3.6,
        };
      }),
  );
  return fixes.map(fix => ({...fix, tMs: fix.tMs - fixes[0]!.tMs}));
}

const readCsv = (text: string): DriveFix[] =>
  inTimeOrder(
    readTable(text, ['t_ms', 'lat', 'lon'], ['speed_kmh', 'hdop'])
      // A logger leaves the position empty while it has no fix.
      .filter(
        row => row.optional('lat') !== null || row.optional('lon') !== null,
      )
      .map(row => ({
        tMs: row.milliseconds('t_ms'),
        lat: row.number('lat'),
        lon: row.number('lon'),
        speedKmh: row.optional('speed_kmh'),
        hdop: row.optional('hdop'),
      })),
  );

/** Reads a drive from GPX, or from CSV with `t_ms,lat,lon,speed_kmh,hdop`. */
export const readDrive = (text: string): DriveFix[] =>
  text.trimStart().startsWith('<') ? readGpx(text) : readCsv(text);
