import {EmitterDouble} from './system';

const UNAVAILABLE = {code: 2, message: 'No location provider available.'};

const response = (latitude: number, accuracy: number) => ({
  coords: {latitude, longitude: 11, accuracy},
});

/** The native half of @react-native-community/geolocation 3.4: AndroidLocationManager.java. */
export class GeolocationDouble extends EmitterDouble {
  switchedOn = true;
  observing = false;
  asksForPermission = true;
  private request?: (position: object) => void;

  gpsFix(latitude: number) {
    if (this.observing) {
      this.emit('geolocationDidChange', response(latitude, 5));
    }
  }

  networkFix(latitude: number) {
    this.request?.(response(latitude, 80));
    this.request = undefined;
  }

  setConfiguration(configuration: {skipPermissionRequests: boolean}) {
    this.asksForPermission = !configuration.skipPermissionRequests;
  }

  startObserving() {
    this.observing = this.switchedOn;
    if (!this.switchedOn) {
      this.emit('geolocationError', UNAVAILABLE);
    }
  }

  stopObserving() {
    this.observing = false;
  }

  getCurrentPosition(_: object, found: any, failed: any) {
    if (this.switchedOn) {
      this.request = found;
    } else {
      void Promise.resolve(UNAVAILABLE).then(failed);
    }
  }
}
