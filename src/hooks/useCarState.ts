import type {Vehicle, VehicleState} from '@fobless/protocol';
import {shallowEqual} from 'react-redux';
import {selectCar, selectCloudLink} from '../store/cars/selectors';
import {useInView} from './useInView';
import {useAppSelector} from './useStore';

/** A moving car reports every second, so pick only what is shown. */
export const useCarState = <Picked>(
  vehicleId: string,
  pick: (state: VehicleState | null) => Picked,
): Picked =>
  useAppSelector(
    state => pick(selectCar(state, vehicleId).state),
    shallowEqual,
  );

/** For what changes with every fix. It stands still while nobody can see it, as for a whole drive in a pocket. */
export function useCarMotion<Picked>(
  vehicleId: string,
  pick: (state: VehicleState | null) => Picked,
): Picked {
  const inView = useInView();
  return useAppSelector(
    state => pick(selectCar(state, vehicleId).state),
    (shown, latest) => !inView || shallowEqual(shown, latest),
  );
}

export const useCarLink = (vehicleId: string) =>
  useAppSelector(state => selectCar(state, vehicleId).link);

export const useKeyStatus = (vehicleId: string) =>
  useAppSelector(state => selectCar(state, vehicleId).key);

export const useCloudLink = (vehicleId: string) =>
  useAppSelector(state => selectCloudLink(state, vehicleId));

/** Whether the unit has yet to report the vehicle's latest configuration. */
export const useWaitingForCar = ({id, configVersion}: Vehicle): boolean =>
  useCarState(id, state => !state || state.configVersion < configVersion);
