import {between, distanceM, type LatLon} from '@fobless/protocol';
import {bypass, follow, place, straight, type Spot} from './plan';

interface DriveRow extends LatLon {
  tMs: number;
  speedKmh: number;
  hdop: number;
}

interface Leg {
  spots: Spot[];
  kmh: number;
  /** A stop at its end. Without one the car only slows for the corner. */
  waitS?: number;
}

const STEP_M = 2;
const CORNER_KMH = 22;
const ACCELERATION = 2.8;
const BRAKING = 3.2;

const street = (from: Spot, to: Spot) => straight(from, to, STEP_M);

const LEGS: Leg[] = [
  {spots: street([0, 0], [-120, 0]), kmh: 38},
  {spots: street([-120, 0], [-120, 130]), kmh: 42, waitS: 3},
  {spots: street([-120, 130], [-380, 130]), kmh: 48},
  {spots: street([-380, 130], [-380, bypass(-380)]), kmh: 52},
  {spots: follow(bypass, -380, 440, STEP_M), kmh: 124},
  {spots: street([440, bypass(440)], [440, 0]), kmh: 56, waitS: 6},
  {spots: street([440, 0], [0, 0]), kmh: 47, waitS: 2},
];

interface Mark {
  at: LatLon;
  /** Metres a second. */
  speed: number;
  waitS: number;
}

/** Lowers each speed to what can be reached from the mark before it. */
function limitChange(marks: Mark[], rate: number): void {
  marks.reduce((before, mark) => {
    const gain = 2 * rate * distanceM(before.at, mark.at);
    mark.speed = Math.min(mark.speed, Math.sqrt(before.speed ** 2 + gain));
    return mark;
  });
}

function planSpeeds(): Mark[] {
  const marks: Mark[] = [{at: place([0, 0]), speed: 0, waitS: 1}];
  for (const {spots, kmh, waitS = 0} of LEGS) {
    for (const spot of spots.slice(1, -1)) {
      marks.push({at: place(spot), speed: kmh / 3.6, waitS: 0});
    }
    const speed = waitS > 0 ? 0 : CORNER_KMH / 3.6;
    marks.push({at: place(spots.at(-1)!), speed, waitS});
  }
  limitChange(marks, ACCELERATION);
  limitChange(marks.toReversed(), BRAKING);
  return marks;
}

/** A round trip from the parking place, one fix a second, that speeds on the bypass. */
export function townDrive(): DriveRow[] {
  const rows: DriveRow[] = [];
  let elapsedS = 0;
  const pass = (from: Mark, to: Mark, seconds: number) => {
    while (rows.length < elapsedS + seconds) {
      const share = (rows.length - elapsedS) / seconds;
      const speed = from.speed + (to.speed - from.speed) * share;
      rows.push({
        tMs: rows.length * 1000,
        ...between(from.at, to.at, share),
        speedKmh: Math.round(speed * 36) / 10,
        hdop: 0.9,
      });
    }
    elapsedS += seconds;
  };
  const marks = planSpeeds();
  marks.forEach((mark, index) => {
    pass(mark, mark, mark.waitS);
    const next = marks[index + 1];
    if (next) {
      const meanSpeed = (mark.speed + next.speed) / 2;
      pass(mark, next, distanceM(mark.at, next.at) / meanSpeed);
    }
  });
  return rows;
}
