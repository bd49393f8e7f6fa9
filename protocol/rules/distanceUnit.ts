import type {DistanceUnit} from '../model/account';

const KM_PER: Record<DistanceUnit, number> = {km: 1, mi: 1.609344};

/** Kilometres, or km/h, in the owner's unit. */
export const fromKm = (km: number, unit: DistanceUnit): number =>
  km / KM_PER[unit];

export const toKm = (value: number, unit: DistanceUnit): number =>
  value * KM_PER[unit];

export const SPEED_SYMBOL: Record<DistanceUnit, string> = {
  km: 'km/h',
  mi: 'mph',
};

export const speedText = (kmh: number, unit: DistanceUnit): string =>
  `${Math.round(fromKm(kmh, unit))} ${SPEED_SYMBOL[unit]}`;
