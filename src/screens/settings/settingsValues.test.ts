import {DEFAULT_SETTINGS, type Vehicle} from '@fobless/protocol';
import {readFields} from '../../components/vehicleForm/vehicleFields';
import {createI18n} from '../../i18n/createI18n';
import {
  keepEdits,
  moveThreshold,
  valuesOf,
  vehicleChanges,
  type SettingsValues,
} from './settingsValues';

const {t} = createI18n('en');
const vehicle = {...DEFAULT_SETTINGS, sosPhone: '+14155550100'} as Vehicle;
const calibration = {unlockRssi: -74, lockRssi: -96};
const saved = valuesOf(vehicle, null);

const sent = (values: SettingsValues) =>
  vehicleChanges(vehicle, readFields(values, 'US', t).settings!, values);

describe('what is sent', () => {
  test('nothing, when the same values are typed another way', () => {
    expect(
      sent({...saved, nickname: ' My  car', sosPhone: '(415) 555-0100'}),
    ).toEqual({});
  });

  test('the changed fields alone', () => {
    expect(sent({...saved, sosPhone: '', speeding: false})).toEqual({
      sosPhone: null,
      alerts: {...vehicle.alerts, speeding: false},
    });
  });

  test('both thresholds when one has moved', () => {
    expect(sent({...saved, unlockRssi: -70})).toEqual({
      unlockRssi: -70,
      lockRssi: -85,
    });
  });

  test("never this phone's calibration", () => {
    const values = {...valuesOf(vehicle, calibration), unlockRssi: -70};
    expect(sent({...values, plate: 'AB 1'})).toEqual({plate: 'AB 1'});
  });
});

describe('newer saved values', () => {
  const edited = {...saved, nickname: 'Van', unlockRssi: -75};

  test('show in the fields that the owner has not touched', () => {
    const newer = {...saved, nickname: 'Estate', tow: false, lockRssi: -76};
    expect(keepEdits(edited, saved, newer)).toEqual({...edited, tow: false});
  });

  test('replace the sliders when a calibration is made, repeated or undone', () => {
    const made = valuesOf(vehicle, calibration);
    const repeated = valuesOf(vehicle, {unlockRssi: -60, lockRssi: -82});
    for (const [before, after] of [
      [saved, made],
      [made, repeated],
      [made, saved],
    ]) {
      const edits = {...before, nickname: 'Van', unlockRssi: -50};
      expect(keepEdits(edits, before, after)).toEqual({
        ...after,
        nickname: 'Van',
      });
    }
  });
});

test.each([
  ['unlockRssi', -70, {unlockRssi: -70, lockRssi: -85}],
  ['unlockRssi', -100, {unlockRssi: -100, lockRssi: -110}],
  ['lockRssi', -120, {unlockRssi: -65, lockRssi: -120}],
  ['lockRssi', -45, {unlockRssi: -35, lockRssi: -45}],
] as const)('%s at %d keeps the gap', (name, rssi, thresholds) => {
  expect(moveThreshold(vehicle, name, rssi)).toEqual(thresholds);
});
