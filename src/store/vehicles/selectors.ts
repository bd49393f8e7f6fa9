import type {Vehicle} from '@fobless/protocol';
import type {State} from '../slices';

export const selectVehicle = (
  {vehicles}: State,
  vehicleId: string | null,
): Vehicle | undefined => vehicles.all.find(({id}) => id === vehicleId);
