import type {Thresholds} from '@fobless/protocol';
import type {TFunction} from 'i18next';
import type {RowLabels} from '../../components/rows/RowContent';

export const signalText = (t: TFunction, rssi: number): string =>
  t('calibration.dbm', {value: Math.abs(Math.round(rssi))});

/** From 0 at the weak end of the range to 1 at its strong end. */
export const strengthIn = (
  {min, max}: {min: number; max: number},
  rssi: number,
): number => Math.min(1, Math.max(0, (rssi - min) / (max - min)));

export const thresholdLabels = (
  t: TFunction,
  name: keyof Thresholds,
  rssi: number,
): RowLabels => ({
  icon: name === 'unlockRssi' ? 'lock-open-variant' : 'lock',
  title: t(`settings.distance.${name}`),
  detail: t(`settings.distance.detail.${name}`, {signal: signalText(t, rssi)}),
});
