import type {LatLon, TripPoint} from '@fobless/protocol';

const POINT_MS = 5000;
const KM_PER_DEGREE = 111.195;
const LIMIT_KMH = 70;
const SWING_KMH = 26;
/** The speed rises and falls once in about this time. */
const SWING_MINUTES = 4;

/** A drive by formula, so that its totals need none of its points. */
export interface SampleDrive {
  from: LatLon;
  startAt: number;
  minutes: number;
  meanKmh: number;
  /** The direction in which it sets off, in radians. */
  course: number;
}

export const totalsOf = ({startAt, minutes, meanKmh}: SampleDrive) => ({
  startAt,
  endAt: startAt + minutes * 60_000,
  distanceKm: (meanKmh * minutes) / 60,
  maxSpeedKmh: meanKmh + SWING_KMH,
});

export function pointsOf(drive: SampleDrive): TripPoint[] {
  const steps = (drive.minutes * 60_000) / POINT_MS;
  const swings = Math.ceil(drive.minutes / SWING_MINUTES);
  let {lat, lon} = drive.from;
  return Array.from({length: steps + 1}, (_, step) => {
    const swing = Math.cos((2 * Math.PI * swings * step) / steps);
    const speedKmh = Math.round(drive.meanKmh - SWING_KMH * swing);
    const t = drive.startAt + step * POINT_MS;
    const point = {t, lat, lon, speedKmh, limitKmh: LIMIT_KMH};
    const course =
      drive.course +
      0.7 * (Math.sin(step / 7) + Math.sin(step / 53) + Math.sin(step / 610));
    const degrees = (speedKmh * POINT_MS) / 3_600_000 / KM_PER_DEGREE;
    lon += (degrees * Math.sin(course)) / Math.cos((lat * Math.PI) / 180);
    lat += degrees * Math.cos(course);
    return point;
  });
}
