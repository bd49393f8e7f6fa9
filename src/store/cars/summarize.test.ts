import {STATE_FLAGS, type VehicleState} from '@fobless/protocol';
import {summarize} from './summarize';

const withFlags = (...set: string[]) =>
  Object.fromEntries(
    STATE_FLAGS.map(flag => [flag, set.includes(flag)]),
  ) as unknown as VehicleState;

test.each([
  ['unlocked', []],
  ['locked', ['locked']],
  ['lockedArmed', ['locked', 'armed']],
  ['lockedRunning', ['locked', 'armed', 'engineRunning']],
  ['ignitionOn', ['ignitionOn', 'engineRunning']],
  ['immobilizePending', ['ignitionOn', 'engineRunning', 'immobilizePending']],
  ['unlockedImmobilized', ['immobilized']],
  ['trunkOpen', ['locked', 'armed', 'trunkOpen']],
  ['doorOpen', ['locked', 'immobilized', 'doorOpen']],
  ['alarm', STATE_FLAGS],
])('%s is said of %j', (summary, flags) => {
  expect(summarize(withFlags(...flags))).toBe(summary);
});

test('a car that has not reported is neither locked nor unlocked', () => {
  expect(summarize(null)).toBe('unknown');
});
