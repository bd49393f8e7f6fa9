import type {LatLon, Stop} from '@fobless/protocol';

export interface PhonePosition extends LatLon {
  accuracyM: number;
}

/** The phone's own position. It needs the location permission and never asks for it. */
export interface PhoneLocation {
  /** Positions may follow an error. */
  watch(
    onPosition: (position: PhonePosition) => void,
    onError: () => void,
  ): Stop;
}
