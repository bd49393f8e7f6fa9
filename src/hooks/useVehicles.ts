import type {Vehicle} from '@fobless/protocol';
import {useCallback} from 'react';
import {vehicleApi} from '../store/api/vehicleApi';
import {selectVehicle} from '../store/vehicles/selectors';
import {vehicleSelected} from '../store/vehicles/vehiclesSlice';
import {useAppDispatch, useAppSelector} from './useStore';

const list = vehicleApi.endpoints.vehicles;

export function useVehicles() {
  const dispatch = useAppDispatch();
  const {failed} = list.useQueryState(undefined, {
    selectFromResult: ({error}) => ({failed: error !== undefined}),
  });
  return {
    vehicles: useAppSelector(state => state.vehicles.all),
    loaded: useAppSelector(state => state.vehicles.loaded),
    failed,
    refresh: useCallback(async () => {
      await dispatch(
        list.initiate(undefined, {subscribe: false, forceRefetch: true}),
      );
    }, [dispatch]),
    select: useCallback(
      (vehicleId: string) => {
        dispatch(vehicleSelected(vehicleId));
      },
      [dispatch],
    ),
  };
}

export const useSelectedVehicle = (): Vehicle | undefined =>
  useAppSelector(state => selectVehicle(state, state.vehicles.selectedId));
