import type {Clock, Stop} from '@fobless/protocol';
import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {
  PhoneLocation,
  PhonePosition,
} from '../../src/services/PhoneLocation';
import {Listeners} from './Listeners';

const RETRY_MS = 5000;
const MAX_AGE_MS = 15_000;

interface Watcher {
  onPosition(position: PhonePosition): void;
  onError(): void;
}

const positionOf = ({coords}: GeolocationResponse): PhonePosition => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
});

function watchSystem({onPosition, onError}: Watcher): Stop {
  let awaitingFirst = true;
  const watchId = Geolocation.watchPosition(
    response => {
      awaitingFirst = false;
      onPosition(positionOf(response));
    },
    onError,
    {enableHighAccuracy: true, distanceFilter: 1, maximumAge: MAX_AGE_MS},
  );
  // Android's watch uses GPS alone, which finds nothing under a roof.
  if (Platform.OS === 'android') {
    Geolocation.getCurrentPosition(
      response => awaitingFirst && onPosition(positionOf(response)),
      () => awaitingFirst && onError(),
      {enableHighAccuracy: false, maximumAge: MAX_AGE_MS, timeout: 20_000},
    );
  }
  return () => {
    awaitingFirst = false;
    Geolocation.clearWatch(watchId);
  };
}

/** All share one watch, since the library gives a new watch the id of a running one. */
export function createLocation(clock: Clock): PhoneLocation {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  let latest: PhonePosition | null = null;
  let stopWatch: Stop | null = null;
  let cancelRetry: Stop | undefined;

  const watchers = new Listeners<Watcher>(() => {
    if (watchers.all.length === 0) {
      stop();
    } else if (!stopWatch) {
      restart();
    }
  });

  function stop() {
    cancelRetry?.();
    stopWatch?.();
    stopWatch = null;
    latest = null;
  }

  function restart() {
    stop();
    stopWatch = watchSystem({
      onPosition(position) {
        cancelRetry?.();
        latest = position;
        watchers.tell(watcher => watcher.onPosition(position));
      },
      onError() {
        cancelRetry?.();
        // An Android watch that began with location switched off stays dead.
        cancelRetry = clock.after(RETRY_MS, restart);
        watchers.tell(watcher => watcher.onError());
      },
    });
  }

  return {
    watch(onPosition, onError) {
      if (latest) {
        onPosition(latest);
      }
      return watchers.add({onPosition, onError});
    },
  };
}
