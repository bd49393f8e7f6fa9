import {useSession} from '../hooks/useSession';
import {AccountScreen} from '../screens/account/AccountScreen';
import {PasswordScreen} from '../screens/account/PasswordScreen';
import {CalibrationScreen} from '../screens/calibration/CalibrationScreen';
import {FindCarScreen} from '../screens/findCar/FindCarScreen';
import {EventMapScreen} from '../screens/map/EventMapScreen';
import {PairUnitScreen} from '../screens/pairing/PairUnitScreen';
import {PhonesScreen} from '../screens/phones/PhonesScreen';
import {ServiceModeScreen} from '../screens/serviceMode/ServiceModeScreen';
import {VehicleSetupScreen} from '../screens/setup/VehicleSetupScreen';
import {PlaybackScreen} from '../screens/trips/PlaybackScreen';
import {VehiclesScreen} from '../screens/vehicles/VehiclesScreen';
import {signInScreens} from './AuthStack';
import {Stack, useStackOptions} from './Stack';
import {Tabs} from './Tabs';
import {withConnectionPill} from './withConnectionPill';
import {withVehicle} from './withVehicle';

export function SignedInStack() {
  const {status} = useSession();
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      layout={withConnectionPill}>
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="PairUnit" component={PairUnitScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Group screenLayout={withVehicle}>
        <Stack.Screen name="VehicleSetup" component={VehicleSetupScreen} />
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="FindCar" component={FindCarScreen} />
        <Stack.Screen
          name="Playback"
          component={PlaybackScreen}
          // The scrubber starts at the edge, where the back swipe would take the touch.
          options={{gestureEnabled: false}}
        />
        <Stack.Screen name="EventMap" component={EventMapScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="Phones" component={PhonesScreen} />
        <Stack.Screen name="ServiceMode" component={ServiceModeScreen} />
      </Stack.Group>
      {/* These leave the stack by themselves once the session is renewed. */}
      {status === 'expired' && signInScreens}
    </Stack.Navigator>
  );
}
