import type {OutputOf, Vehicle} from '@fobless/protocol';
import {statusHeard} from '../cars/carsSlice';
import {vehicleOnPhoneClock} from '../cars/onPhoneClock';
import {selectCar} from '../cars/selectors';
import type {State} from '../slices';
import type {AppThunk} from '../types';
import {vehicleRemoved, vehicleSaved, vehiclesListed} from './vehiclesSlice';

const asHeld = (state: State, vehicle: Vehicle) =>
  vehicleOnPhoneClock(vehicle, selectCar(state, vehicle.id).clockLeadMs);

export const takeSavedVehicle =
  (vehicle: Vehicle): AppThunk<Vehicle> =>
  (dispatch, getState) =>
    dispatch(vehicleSaved(asHeld(getState(), vehicle))).payload;

/** Keys to vehicles that the list lacks are deleted, so it must be newer than the last pairing. */
export const takeVehicleList =
  ({vehicles, statuses}: OutputOf<'listVehicles'>): AppThunk<void> =>
  (dispatch, getState, {services, key}) => {
    for (const {id} of getState().vehicles.all) {
      if (!vehicles.some(listed => listed.id === id)) {
        key.forget(id).catch(error => services.crashes.capture(error, id));
        dispatch(vehicleRemoved(id));
      }
    }
    for (const status of statuses) {
      dispatch(statusHeard(status, services.clock.now()));
    }
    dispatch(vehiclesListed(vehicles.map(each => asHeld(getState(), each))));
  };
