import {bearingDeg, distanceM, type LatLon} from '@fobless/protocol';
import type {PhonePosition} from '../../services/PhoneLocation';

/** A good fix of the car's is off by about this much. */
const CAR_ACCURACY_M = 5;

export interface Way {
  metres: number;
  /** Whole degrees from north. Null when the car is somewhere within `metres`. */
  bearing: number | null;
}

/** Inside the error of the two fixes, an arrow would point anywhere. */
export function wayToCar(phone: PhonePosition, car: LatLon): Way {
  const metres = distanceM(phone, car);
  const doubt = phone.accuracyM + CAR_ACCURACY_M;
  return metres > doubt
    ? {metres, bearing: Math.round(bearingDeg(phone, car)) % 360}
    : {metres: metres + doubt, bearing: null};
}
