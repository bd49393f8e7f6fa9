import type {OutputOf} from '@fobless/protocol';
import {statusHeard} from '../cars/carsSlice';
import type {AppThunk} from '../types';
import {vehicleRemoved, vehiclesListed} from './vehiclesSlice';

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
    dispatch(vehiclesListed(vehicles));
    for (const status of statuses) {
      dispatch(statusHeard(status, services.clock.now()));
    }
  };
