import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {mkdtemp, readFile, rm, stat, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {outcomeOf} from '../../test/support/outcomes';
import {pair, signIn} from '../../test/support/testClient';
import {createTestDatabase} from '../../test/support/testDatabase';
import {startTestServer, type TestServer} from '../../test/support/testServer';
import {until} from '../../test/support/until';
import {readFactoryCsv, writeFactoryCsv} from '../units/factoryCsv';
import {findUnits} from '../units/unitRecords';

let server: TestServer;
let folder: string;

beforeAll(async () => {
  server = await startTestServer();
  folder = await mkdtemp(join(tmpdir(), 'fobless-'));
});
afterAll(async () => {
  await server.stop();
  await rm(folder, {recursive: true});
});

/** Gives what the command printed, after `refused: ` if it failed. */
const operate = (command: string, changes = {}) =>
  new Promise<string>(done =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/cli/main.ts', ...command.split(' ')],
      {env: {...process.env, ...server.env, INIT_CWD: folder, ...changes}},
      (error, stdout, stderr) =>
        done((error ? `refused: ${stderr}` : stdout).trim()),
    ),
  );

const factoryUnit = (serial: string) => ({
  serial,
  code: '000042',
  secret: randomBytes(32),
  epoch: 1,
});

test('migrate prepares an empty database, once', async () => {
  const {url, drop} = await createTestDatabase();
  const onIt = (command: string) => operate(command, {DATABASE_URL: url});
  try {
    expect(await onIt('after-restore')).toMatch(
      /^refused: .*Run the migrate command\.$/,
    );
    expect(await onIt('migrate')).toMatch(/Migrations run: [1-9]/);
    expect(await onIt('migrate')).toMatch(/Migrations run: 0/);
    expect(await onIt('after-restore')).toBe('Units resealed: 0.');
  } finally {
    await drop();
  }
});

test('mint writes a private file of units that pair, and overwrites none', async () => {
  const file = join(folder, 'minted.csv');
  expect(await operate('mint 0 minted.csv')).toMatch(
    /^refused: The count must be/,
  );
  expect(await operate('mint 3 minted.csv')).toMatch(/^Units minted: 3\./);
  expect(await operate('mint 5 minted.csv')).toMatch(
    /^refused: .*already exists/,
  );

  const units = readFactoryCsv(await readFile(file, 'utf8'));
  expect(units).toHaveLength(3);
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  const {api} = await signIn(server);
  expect(await outcomeOf(pair(server, api, {...units[2]!, epoch: 1}))).toBe(
    'ok',
  );
});

test('import keeps leading zeros, can be repeated, and adds all or nothing', async () => {
  const importing = async (units: ReturnType<typeof factoryUnit>[]) => {
    await writeFile(join(folder, 'batch.csv'), writeFactoryCsv(units));
    return operate('import batch.csv');
  };
  const unit = factoryUnit('OLD-1');
  expect(await importing([unit])).toBe('Units added: 1. Already stored: 0.');
  expect(await importing([unit, factoryUnit('OLD-2')])).toBe(
    'Units added: 1. Already stored: 1.',
  );

  // More than one statement's worth comes before the clash.
  const fresh = Array.from({length: 5001}, (_, n) => factoryUnit(`NEW-${n}`));
  expect(await importing([...fresh, factoryUnit('OLD-1')])).toMatch(
    /^refused: Unit OLD-1 is already stored with another/,
  );
  expect((await findUnits(server.context, ['NEW-0'])).size).toBe(0);

  const {api} = await signIn(server);
  expect(await outcomeOf(pair(server, api, unit))).toBe('ok');
  expect(await operate('import absent.csv')).toMatch(
    /^refused: .*no such file/,
  );
});

test('free asks first, then lets the buyer pair and tells the seller', async () => {
  const [seller, buyer] = [await signIn(server), await signIn(server)];
  const {unit} = await pair(server, seller.api);
  expect(await operate('free FB-NONE')).toBe(
    'refused: No unit has the serial FB-NONE.',
  );
  expect(await operate(`free ${unit.serial}`)).toContain(
    `${seller.user.email}. Add --yes`,
  );
  expect(await outcomeOf(pair(server, buyer.api, unit))).toBe('unit_owned');

  expect(await operate(`free ${unit.serial.toLowerCase()} --yes`)).toContain(
    `${unit.serial} is free`,
  );
  expect(await outcomeOf(pair(server, buyer.api, unit))).toBe('ok');
  expect((await seller.api.listVehicles({})).vehicles).toEqual([]);
  await until(() =>
    server.inbox
      .mailsTo(seller.user.email)
      .some(({subject}) => subject === 'My car was removed from your account'),
  );
});
