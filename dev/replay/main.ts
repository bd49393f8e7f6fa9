import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {vehicleSettingsSchema} from '@fobless/protocol';
import {readDrive} from './readDrive';
import {readRssi} from './readRssi';
import {replayGps} from './replayGps';
import {calibrateOn, replayRssi} from './replayRssi';

const USAGE = `Usage: npm run -s replay -- rssi FILE... [--unlocked] [--calibrate FILE]
       npm run -s replay -- gps FILE... [--armed] [--limit KMH]`;

interface Replay {
  files: string[];
  play(text: string): Promise<object>;
}

async function withText<T>(
  file: string,
  task: (text: string) => Promise<T>,
): Promise<T> {
  try {
    // npm runs scripts in the project's root, wherever it was called from.
    return await task(
      await readFile(resolve(process.env.INIT_CWD ?? '', file), 'utf8'),
    );
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`);
  }
}

async function rssi(args: string[]): Promise<Replay> {
  const options = {
    unlocked: {type: 'boolean'},
    calibrate: {type: 'string'},
  } as const;
  const {values, positionals} = parseArgs({
    args,
    options,
    allowPositionals: true,
  });
  const {unlocked, calibrate} = values;
  const thresholds =
    calibrate === undefined
      ? undefined
      : await withText(calibrate, text => calibrateOn(readRssi(text)));
  return {
    files: positionals,
    play: text => replayRssi(readRssi(text), {unlocked, thresholds}),
  };
}

async function gps(args: string[]): Promise<Replay> {
  const options = {armed: {type: 'boolean'}, limit: {type: 'string'}} as const;
  const {values, positionals} = parseArgs({
    args,
    options,
    allowPositionals: true,
  });
  const limit = vehicleSettingsSchema.shape.speedLimitKmh
    .optional()
    .safeParse(values.limit && Number(values.limit));
  if (limit.error) {
    throw new Error(`--limit: ${limit.error.issues[0]?.message}`);
  }
  return {
    files: positionals,
    play: text =>
      replayGps(readDrive(text), {armed: values.armed, limitKmh: limit.data}),
  };
}

function complain(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}

async function main([kind, ...args]: string[]): Promise<void> {
  const replay =
    kind === 'rssi' || kind === 'gps' ? await {rssi, gps}[kind](args) : null;
  if (!replay?.files.length) {
    throw new Error(USAGE);
  }
  for (const file of replay.files) {
    await withText(file, replay.play).then(
      result => console.log(JSON.stringify({file, ...result})),
      complain,
    );
  }
}

main(process.argv.slice(2)).catch(complain);
