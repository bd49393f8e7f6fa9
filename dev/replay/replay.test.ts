import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {replayGps} from './replayGps';
import {calibrateOn, replayRssi} from './replayRssi';

const steady = (rssi: number, seconds: number) =>
  Array.from({length: seconds * 10 + 1}, (_, index) => ({
    tMs: index * 100,
    rssi,
  }));
const drive = Array.from({length: 61}, (_, second) => ({
  tMs: second * 1000,
  lat: 48 + (second * 20) / 111_195,
  lon: 11,
  speedKmh: 72,
  hdop: 1,
}));

it('unlocks on the fifth reading and locks 8 s after the last row', async () => {
  expect((await replayRssi(steady(-60, 90), {})).events).toEqual([
    {tMs: 2000, type: 'unlock_auto'},
    {tMs: 98_001, type: 'lock_auto'},
  ]);
});

it('locks on a weak phone at the door, until that phone is calibrated', async () => {
  const weak = steady(-90, 30);
  const thresholds = await calibrateOn(weak);
  expect((await replayRssi(weak, {unlocked: true})).events).toEqual([
    {tMs: 2000, type: 'lock_auto'},
  ]);
  expect((await replayRssi(weak, {unlocked: true, thresholds})).events).toEqual(
    [{tMs: 38_001, type: 'lock_auto'}],
  );
  expect((await replayRssi(weak, {thresholds})).events[0].type).toBe(
    'unlock_auto',
  );
});

it('makes a trip of a drive, and a tow of the same fixes when armed', async () => {
  expect(await replayGps(drive, {limitKmh: 60})).toEqual({
    events: [
      {tMs: 0, type: 'ignition_on'},
      {tMs: 10_000, type: 'speeding'},
      {tMs: 60_000, type: 'ignition_off'},
    ],
    sms: [{tMs: 10_000}],
    trips: [{distanceKm: 1.2, maxSpeedKmh: 72, points: 13}],
  });
  expect(await replayGps(drive, {armed: true})).toEqual({
    events: [{tMs: 5000, type: 'tow'}],
    sms: [],
    trips: [],
  });
});

it('prints a line for each good file, names each bad one, and then fails', () => {
  const folder = mkdtempSync(join(tmpdir(), 'fobless-'));
  const [bad, good] = ['bad.csv', 'good.csv'].map(name => join(folder, name));
  writeFileSync(bad, 't_ms,rssi_dbm\nsoon,-70');
  writeFileSync(good, 't_ms,rssi_dbm\n0,-70');
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'main.ts'), 'rssi', bad, good],
    {encoding: 'utf8'},
  );
  rmSync(folder, {recursive: true});
  expect(JSON.parse(stdout)).toEqual({file: good, events: []});
  expect(stderr).toBe(
    `${bad}: Line 2: t_ms is "soon", which is not a plain number.\n`,
  );
  expect(status).toBe(1);
});
