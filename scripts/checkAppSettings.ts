import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {readSettings, SETTING_NAMES} from '../platform/native/settings';

/** A blank, a comment or one setting. react-native-config misreads other lines, or stops at them. */
const READABLE_LINE =
  /^([ \t]*(#.*)?|(export )?\w+ *= *("[^\s"]*"|'[^\s']*'|[^\s"']*[ \t]*))$/;

/** Stops a build whose settings are wrong, or hold more than the app may carry. */
export function checkAppSettings(file: string): void {
  if (!existsSync(file)) {
    return;
  }
  const text = readFileSync(file, 'utf8');
  const unreadable = text
    .split(/\r?\n/)
    .findIndex(line => !READABLE_LINE.test(line));
  if (unreadable >= 0) {
    throw new Error(
      `Line ${unreadable + 1} of ${file} must be NAME=value alone, with no indent, comment or byte order mark.`,
    );
  }
  const values = parseEnv(text);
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
