import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkAppSettings} from './checkAppSettings';

const folder = mkdtempSync(join(tmpdir(), 'fobless-settings-'));
afterAll(() => rmSync(folder, {recursive: true}));

const example = readFileSync(join(__dirname, '../.env.example'), 'utf8');
const filledIn = example.replace('SERVER_URL=', '$&https://api.example.com');

function check(text: string) {
  const file = join(folder, '.env');
  writeFileSync(file, text);
  return () => checkAppSettings(file);
}

it('accepts the example once it has a server address', () => {
  expect(check(example)).toThrow(/^SERVER_URL must be the server's address/);
  expect(check(filledIn)).not.toThrow();
  expect(check('SERVER_URL = "https://api.example.com"')).not.toThrow();
  expect(check(filledIn.replaceAll('\n', '\r\n'))).not.toThrow();
});

it.each([
  ['a byte order mark', `\ufeff${filledIn}`, 1],
  ['an indent', '\n  SERVER_URL=https://api.example.com', 2],
  ['a comment after a value', 'SERVER_URL=https://api.example.com # live', 1],
])('names the line with %s, which a phone build misreads', (_, text, line) => {
  expect(check(text)).toThrow(`Line ${line} of`);
});

it('stops a server secret from being compiled in, without printing it', () => {
  const build = check(`${filledIn}DATABASE_URL=postgres://me:hunter2@db/app`);
  expect(build).toThrow(/^Take DATABASE_URL out of/);
  expect(build).not.toThrow(/hunter2/);
});

it('stops a secret Mapbox token', () => {
  expect(check(filledIn.replace('MAPBOX_TOKEN=', '$&sk.abc'))).toThrow(
    /^MAPBOX_TOKEN must be a public token/,
  );
});
