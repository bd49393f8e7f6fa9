import {hasThresholdGap, vehicleSettingsSchema} from '@fobless/protocol';
import {calibrate} from './calibration';

it('sets unlock just under the median, whatever the outliers', () => {
  expect(calibrate([...Array(20).fill(-80), -40, -110, -110, 127, 0])).toEqual({
    unlockRssi: -82,
    lockRssi: -106,
  });
});

it('gives nothing for too few true readings', () => {
  expect(calibrate([...Array(9).fill(-70), ...Array(20).fill(127)])).toBeNull();
});

it.each([-10, -120])(
  'keeps a signal of %d dBm within what the sliders can show',
  rssi => {
    const thresholds = calibrate(Array(30).fill(rssi))!;
    expect(vehicleSettingsSchema.partial().safeParse(thresholds).success).toBe(
      true,
    );
    expect(hasThresholdGap(thresholds)).toBe(true);
  },
);
