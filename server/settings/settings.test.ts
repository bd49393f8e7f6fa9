import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {readSettings} from './settings';

const KEY = randomBytes(32);
const GOOD = {
  DATABASE_URL: 'postgres://fobless@db.example.com/fobless',
  ENCRYPTION_KEY: KEY.toString('base64'),
  PUBLIC_URL: 'https://api.example.com',
  TRUSTED_PROXIES: 'loopback',
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'Fobless <keys@example.com>',
};

test('names every missing setting at once', () => {
  expect(() => readSettings({ENCRYPTION_KEY: ' '})).toThrow(
    ['DATABASE_URL', 'ENCRYPTION_KEY', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM']
      .map(name => `${name} is not set`)
      .join('\n'),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://root:hunter2@db.example.com'],
  ['ENCRYPTION_KEY', 'change-me'],
  ['ENCRYPTION_KEY', randomBytes(16).toString('base64')],
  ['ENCRYPTION_KEY', '0'.repeat(64)],
  ['ENCRYPTION_KEY', '0123456789abcdef'.repeat(4)],
  ['ENCRYPTION_KEY', Buffer.from([...Array(32).keys()]).toString('hex')],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['PUBLIC_URL', 'api.example.com'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'a@example.com\nBcc: b@example.com'],
  ['PORT', '70000'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['ALLOWED_ORIGINS', '*'],
  ['NOMINATIM_URL', 'https://maps:hunter2@maps.example.com'],
  ['METRICS_TOKEN', 'short'],
  ['LOG_LEVEL', 'loud'],
])('refuses a bad %s by name, without repeating it (%#)', (name, value) => {
  const read = () => readSettings({...GOOD, [name]: value});
  expect(read).toThrow(new RegExp(`^${name} must [^\n]+$`));
  expect(read).not.toThrow(value);
});

test('asks for the proxy that an https address implies', () => {
  expect(() => readSettings({...GOOD, TRUSTED_PROXIES: ''})).toThrow(
    /^TRUSTED_PROXIES must name the proxy/,
  );
});

test('listens on loopback and trusts nobody unless told', () => {
  const local = {PUBLIC_URL: 'http://localhost:3000', TRUSTED_PROXIES: ''};
  expect(readSettings({...GOOD, ...local})).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: [],
    allowedOrigins: [],
    metricsToken: undefined,
  });
});

test('takes settings as people write them', () => {
  const settings = readSettings({
    ...GOOD,
    ENCRYPTION_KEY: ` ${KEY.toString('hex').toUpperCase()}\n`,
    PUBLIC_URL: 'https://API.example.com/fobless/',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1;loopback',
    LOG_LEVEL: 'WARN',
    PORT: '',
  });
  expect(settings).toMatchObject({
    encryptionKey: KEY,
    publicUrl: 'https://api.example.com/fobless',
    trustedProxies: ['10.0.0.0/8', '::1', 'loopback'],
    logLevel: 'warn',
    port: 3000,
  });
});

test('the example file lacks only a key', () => {
  const example = parseEnv(readFileSync('server/.env.example', 'utf8'));
  expect(() => readSettings(example)).toThrow(/^ENCRYPTION_KEY is not set$/);
});
