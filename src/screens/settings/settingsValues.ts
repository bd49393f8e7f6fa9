import {
  alertSwitchesSchema,
  MIN_THRESHOLD_GAP_DB,
  type AlertSwitches,
  type Thresholds,
  type Vehicle,
  type VehicleSettings,
} from '@fobless/protocol';
import {shallowEqual} from 'react-redux';
import {
  fieldsOf,
  type VehicleFields,
} from '../../components/vehicleForm/vehicleFields';

/** Flat, so that each control is compared and merged by itself. */
export interface SettingsValues
  extends VehicleFields, Thresholds, AlertSwitches {
  /** The thresholds are this phone's, not the vehicle's. */
  calibrated: boolean;
}

export const thresholdsOf = ({unlockRssi, lockRssi}: Thresholds) => ({
  unlockRssi,
  lockRssi,
});

export const valuesOf = (
  vehicle: Vehicle,
  calibration: Thresholds | null,
): SettingsValues => ({
  ...fieldsOf(vehicle),
  ...vehicle.alerts,
  ...thresholdsOf(calibration ?? vehicle),
  calibrated: calibration !== null,
});

/** The thresholds go as a pair: one of them alone could close the gap. */
function changesFrom<Values extends Thresholds>(before: Values, after: Values) {
  const changes = Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => !shallowEqual(value, before[name as keyof Values]),
    ),
  ) as Partial<Values>;
  return 'unlockRssi' in changes || 'lockRssi' in changes
    ? {...changes, ...thresholdsOf(after)}
    : changes;
}

/**
 * Lays the owner's edits since `before` over newer saved values, such as
 * another phone's. A calibration made or undone meanwhile replaces the sliders.
 */
export function keepEdits(
  edited: SettingsValues,
  before: SettingsValues,
  saved: SettingsValues,
): SettingsValues {
  const news = changesFrom(before, saved);
  const recalibrated =
    'calibrated' in news || (saved.calibrated && 'unlockRssi' in news);
  return {
    ...saved,
    ...changesFrom(before, edited),
    ...(recalibrated && thresholdsOf(saved)),
  };
}

/** What to send: anything more could overwrite what another phone has just saved. */
export const vehicleChanges = (
  vehicle: Vehicle,
  cleaned: Pick<VehicleSettings, keyof VehicleFields>,
  values: SettingsValues,
): Partial<VehicleSettings> =>
  changesFrom<VehicleSettings>(vehicle, {
    ...cleaned,
    ...thresholdsOf(values.calibrated ? vehicle : values),
    alerts: alertSwitchesSchema.parse(values),
  });

/** Moves one threshold, and pushes the other along when it comes too close. */
export const moveThreshold = (
  {unlockRssi, lockRssi}: Thresholds,
  name: keyof Thresholds,
  rssi: number,
): Thresholds =>
  name === 'unlockRssi'
    ? {
        unlockRssi: rssi,
        lockRssi: Math.min(lockRssi, rssi - MIN_THRESHOLD_GAP_DB),
      }
    : {
        unlockRssi: Math.max(unlockRssi, rssi + MIN_THRESHOLD_GAP_DB),
        lockRssi: rssi,
      };
