import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {readSettings, SETTING_NAMES} from '../platform/native/settings';

/** Stops a build whose settings are wrong, or hold more than the app may carry. */
export function checkAppSettings(file: string): void {
  if (!existsSync(file)) {
    return;
  }
  // Trimming also drops the byte order mark that some editors write.
  const values = parseEnv(readFileSync(file, 'utf8').trimStart());
  const strays = Object.keys(values).filter(
    name => !SETTING_NAMES.includes(name),
  );
  if (strays.length > 0) {
    throw new Error(
      `Take ${strays.join(', ')} out of ${file}: all of that file is compiled into the app, where anyone can read it. The server's settings go in server/.env.`,
    );
  }
  readSettings(values);
}
