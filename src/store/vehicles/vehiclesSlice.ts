import type {Thresholds, Vehicle} from '@fobless/protocol';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

interface Vehicles {
  all: Vehicle[];
  /** False until the server has listed them once: only then does an empty list mean none. */
  loaded: boolean;
  selectedId: string | null;
  /** This phone's own thresholds, by vehicle. */
  calibrations: Record<string, Thresholds>;
  /** The vehicles whose Home no longer offers calibration. */
  offerDismissed: Record<string, true>;
}

const initialState: Vehicles = {
  all: [],
  loaded: false,
  selectedId: null,
  calibrations: {},
  offerDismissed: {},
};

export const vehiclesSlice = createSlice({
  name: 'vehicles',
  initialState,
  reducers: {
    vehiclesListed(vehicles, {payload}: PayloadAction<Vehicle[]>) {
      vehicles.all = copyWithStructuralSharing(original(vehicles.all), payload);
      vehicles.loaded = true;
    },
    vehiclePaired(vehicles, {payload}: PayloadAction<Vehicle>) {
      const known = vehicles.all.findIndex(({id}) => id === payload.id);
      vehicles.all[known < 0 ? vehicles.all.length : known] = payload;
      vehicles.selectedId = payload.id;
    },
    vehicleSaved(vehicles, {payload}: PayloadAction<Vehicle>) {
      vehicles.all = vehicles.all.map(vehicle =>
        vehicle.id === payload.id ? payload : vehicle,
      );
    },
    vehicleRemoved(vehicles, {payload: vehicleId}: PayloadAction<string>) {
      vehicles.all = vehicles.all.filter(({id}) => id !== vehicleId);
      delete vehicles.calibrations[vehicleId];
      delete vehicles.offerDismissed[vehicleId];
      if (vehicles.selectedId === vehicleId) {
        vehicles.selectedId = null;
      }
    },
    vehicleSelected(vehicles, {payload}: PayloadAction<string>) {
      vehicles.selectedId = payload;
    },
    calibrated(
      {calibrations},
      {payload}: PayloadAction<{vehicleId: string; thresholds: Thresholds}>,
    ) {
      const {unlockRssi, lockRssi} = payload.thresholds;
      calibrations[payload.vehicleId] = {unlockRssi, lockRssi};
    },
    calibrationReset(vehicles, {payload: vehicleId}: PayloadAction<string>) {
      delete vehicles.calibrations[vehicleId];
    },
    calibrationDeclined(vehicles, {payload: vehicleId}: PayloadAction<string>) {
      vehicles.offerDismissed[vehicleId] = true;
    },
  },
});

export const {
  vehiclesListed,
  vehiclePaired,
  vehicleSaved,
  vehicleRemoved,
  vehicleSelected,
  calibrated,
  calibrationReset,
  calibrationDeclined,
} = vehiclesSlice.actions;
