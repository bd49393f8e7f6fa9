import {VirtualClock} from '../../../dev/standins/VirtualClock';
import {calibrate, CALIBRATION_MS} from '../../key/calibration';
import {POCKET_MS, startMeasurement} from './measurement';

const IN_POCKET = calibrate(Array(30).fill(-78));

function started({timersRun = true} = {}) {
  const clock = new VirtualClock();
  const {now, uptime} = clock;
  const shown: string[] = [];
  const results: unknown[] = [];
  const measurement = startMeasurement(
    timersRun ? clock : {now, uptime, after: () => () => {}},
    ({stage, secondsLeft}) => shown.push(`${stage} ${secondsLeft}`),
    result => results.push(result),
  );
  async function hear(rssi: number, forMs: number, everyMs = 500) {
    for (let ms = 0; ms < forMs; ms += everyMs) {
      measurement.read(rssi);
      await clock.advance(everyMs);
    }
  }
  return {measurement, shown, results, hear};
}

test('counts down, and leaves out what was read in the hand', async () => {
  const {shown, results, hear} = started();
  await hear(-50, POCKET_MS, 50);
  await hear(-78, CALIBRATION_MS);
  expect(results).toEqual([IN_POCKET]);
  expect(shown).toHaveLength(20);
  expect(shown.slice(3, 7)).toEqual([
    'pocket 2',
    'pocket 1',
    'measuring 15',
    'measuring 14',
  ]);
});

test('ends once, on a reading, when the phone runs no timers', async () => {
  const {results, hear} = started({timersRun: false});
  await hear(-78, POCKET_MS + CALIBRATION_MS);
  await hear(-50, 60_000);
  expect(results).toEqual([IN_POCKET]);
});

test('gives nothing for too few readings', async () => {
  const {results, hear} = started();
  await hear(-78, POCKET_MS + CALIBRATION_MS, 4000);
  expect(results).toEqual([null]);
});

test('gives no result once stopped', async () => {
  const {measurement, results, hear} = started();
  await hear(-78, CALIBRATION_MS);
  measurement.stop();
  await hear(-78, 60_000);
  expect(results).toEqual([]);
});
