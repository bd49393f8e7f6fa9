import type {EventFilter, VehicleEvent} from '@fobless/protocol';
import type {NavigatorScreenParams} from '@react-navigation/native';

/** Also reached while signed in, when the session has expired. */
export type SignInRoutes = {
  SignIn: undefined;
  SignInCode: {email: string};
};

export type TabRoutes = {
  Home: undefined;
  Map: undefined;
  Trips: undefined;
  Alerts: {filter?: EventFilter} | undefined;
  /** `focus` names the field that the owner was sent to fill in. */
  Settings: {focus?: 'sosPhone' | 'proximityEnabled'} | undefined;
};

/** These show the selected vehicle. */
type VehicleRoutes = {
  VehicleSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FindCar: undefined;
  Playback: {tripId: string};
  EventMap: {event: VehicleEvent};
  Calibration: undefined;
  Phones: undefined;
  ServiceMode: undefined;
};

export type StackRoutes = SignInRoutes &
  VehicleRoutes & {
    Vehicles: undefined;
    /** With a serial, pairs this phone to a car that the account already has. */
    PairUnit: {serial: string} | undefined;
    Account: undefined;
    Password: undefined;
  };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
