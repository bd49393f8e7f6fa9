import type {Clock, LatLon} from '@fobless/protocol';
import type {PhoneLocation} from '../../src/services/PhoneLocation';
import {displaced} from '../standins/displaced';
import type {FakePermissions} from './FakePermissions';

const FIX_INTERVAL_MS = 1000;

/** Where an owner stands who is that far from the car: they always walk south. */
export const awayFrom = (car: LatLon, metres: number): LatLon =>
  displaced(car, -metres, 0);

export const fakeLocation = (
  clock: Clock,
  permissions: FakePermissions,
  position: () => LatLon | null,
): PhoneLocation => ({
  watch(onPosition, onError) {
    const report = () => {
      cancel = clock.after(FIX_INTERVAL_MS, report);
      const place = permissions.has('location') && position();
      if (place) {
        onPosition({lat: place.lat, lon: place.lon, accuracyM: 5});
      } else {
        onError();
      }
    };
    let cancel = clock.after(0, report);
    return () => cancel();
  },
});
