import {DEFAULT_SETTINGS} from '@fobless/protocol';
import {createI18n} from '../../i18n/createI18n';
import {fieldsOf, readFields, type VehicleFields} from './vehicleFields';

const {t} = createI18n('en');
const read = (typed: Partial<VehicleFields>) =>
  readFields({...fieldsOf(DEFAULT_SETTINGS), ...typed}, 'US', t);

test('tidies what was typed, and stores blanks as null', () => {
  expect(
    read({nickname: '  Blue\tvan ', plate: '  ', sosPhone: '(415) 555-0100'}),
  ).toEqual({
    errors: {},
    settings: {
      nickname: 'Blue van',
      plate: null,
      sosPhone: '+14155550100',
      smsWarnPhone: null,
      speedLimitKmh: 110,
      proximityEnabled: false,
    },
  });
});

test('counts a nickname in characters', () => {
  expect(read({nickname: '🚗'.repeat(30)}).errors).toEqual({});
  expect(read({nickname: 'x'.repeat(31)}).errors).toEqual({
    nickname: 'Use at most 30 characters.',
  });
});

test('names every fault in the order of the form, and gives nothing to save', () => {
  const {settings, errors} = read({
    smsWarnPhone: '911',
    plate: 'X'.repeat(16),
    nickname: ' ',
  });
  expect(settings).toBeNull();
  expect(Object.entries(errors)).toEqual([
    ['nickname', 'Give your car a name.'],
    ['plate', 'Use at most 15 characters.'],
    ['smsWarnPhone', expect.stringContaining('too short')],
  ]);
});

test('saved settings come back from their form unchanged', () => {
  const {settings} = read({plate: 'M AB 123', sosPhone: '0044 20 7946 0958'});
  expect(read(fieldsOf(settings!)).settings).toEqual(settings);
});
