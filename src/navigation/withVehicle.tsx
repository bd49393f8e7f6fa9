import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, type PropsWithChildren} from 'react';
import {VehicleContext} from '../hooks/useVehicle';
import {useSelectedVehicle} from '../hooks/useVehicles';

function VehicleGate({children}: PropsWithChildren) {
  const navigation = useNavigation();
  const vehicle = useSelectedVehicle();

  useEffect(() => {
    if (!vehicle) {
      navigation.dispatch(StackActions.popTo('Vehicles'));
    }
  }, [navigation, vehicle]);

  // The key keeps one car's unsaved form from showing under another's name.
  return vehicle ? (
    <VehicleContext key={vehicle.id} value={vehicle}>
      {children}
    </VehicleContext>
  ) : null;
}

/** A screen layout: shows the screen only with its vehicle, and leaves when that is removed. */
export const withVehicle = ({children}: PropsWithChildren) => (
  <VehicleGate>{children}</VehicleGate>
);
