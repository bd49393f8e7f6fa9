import {spawnSync} from 'node:child_process';
import {join, resolve} from 'node:path';

export const ROOT = resolve(__dirname, '../..');

const HERMESC_BY_SYSTEM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function run(program: string, args: string[]): string {
  const {status, stdout, error} = spawnSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    throw error ?? new Error(`${[program, ...args].join(' ')} failed.`);
  }
  return stdout;
}

export const reactNative = (...args: string[]) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

export const hermesc = (...args: string[]) =>
  run(
    join(
      ROOT,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_BY_SYSTEM[process.platform] ?? 'linux64-bin/hermesc',
    ),
    args,
  );
