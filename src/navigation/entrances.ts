import type {Vehicle} from '@fobless/protocol';
import type {StackRoutes} from './routes';

const overVehicles = (...names: (keyof StackRoutes)[]) => ({
  index: names.length,
  routes: ['Vehicles' as const, ...names].map(name => ({name})),
});

/** A car whose setup was left unfinished opens there. */
export const entranceOf = ({setupDone}: Pick<Vehicle, 'setupDone'>) =>
  setupDone ? 'Tabs' : 'VehicleSetup';

export const vehicleStack = (vehicle: Pick<Vehicle, 'setupDone'>) =>
  overVehicles(entranceOf(vehicle));

/** Where a signed-in owner starts. */
export function firstStack(start: {
  selected: Vehicle | undefined;
  justSignedIn: boolean;
  hasNoVehicles: boolean;
}) {
  if (start.selected) {
    return vehicleStack(start.selected);
  }
  return start.justSignedIn && start.hasNoVehicles
    ? overVehicles('PairUnit')
    : overVehicles();
}
