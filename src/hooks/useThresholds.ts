import type {Thresholds, Vehicle} from '@fobless/protocol';
import {useMemo} from 'react';
import {calibrated, calibrationReset} from '../store/vehicles/vehiclesSlice';
import {useAppDispatch, useAppSelector} from './useStore';

/** The thresholds in force on this phone: its own calibration, or else the vehicle's. */
export function useThresholds({id, unlockRssi, lockRssi}: Vehicle) {
  const dispatch = useAppDispatch();
  const own = useAppSelector(state => state.vehicles.calibrations[id]);
  return useMemo(
    () => ({
      thresholds: own ?? {unlockRssi, lockRssi},
      calibrated: own !== undefined,
      calibrate(thresholds: Thresholds) {
        dispatch(calibrated({vehicleId: id, thresholds}));
      },
      reset() {
        dispatch(calibrationReset(id));
      },
    }),
    [dispatch, id, own, unlockRssi, lockRssi],
  );
}
