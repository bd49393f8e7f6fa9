import type {Vehicle} from '@fobless/protocol';
import {createContext, useContext} from 'react';

export const VehicleContext = createContext<Vehicle | null>(null);

/** The vehicle that this screen is about. */
export function useVehicle(): Vehicle {
  const vehicle = useContext(VehicleContext);
  if (!vehicle) {
    throw new Error('useVehicle needs a VehicleContext above it.');
  }
  return vehicle;
}
