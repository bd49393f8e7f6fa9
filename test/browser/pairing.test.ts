import {swipeLeft} from './support/gestures';
import {
  allowEverything,
  bluetoothIs,
  pair,
  setUp,
  signIn,
  unpair,
} from './support/journeys';
import type {Preview} from './support/Preview';
import {previewOnServer} from './support/previewOnServer';

const {newAccount, open, openAsOwner, server} = previewOnServer();

/** What the database holds for the preview's unit. */
const storedVehicles = async ({panel}: Preview) =>
  server()
    .context.db.selectFrom('vehicles')
    .select(['nickname', 'sosPhone'])
    .where('unitSerial', '=', await panel.fact('Serial'))
    .execute();

test('acceptance 2: a wrong pairing code shows an error and creates no vehicle', async () => {
  const preview = await open();
  await allowEverything(preview);
  await signIn(preview, await newAccount());
  const code = await preview.panel.fact('Code');
  await pair(preview, code === '000000' ? '111111' : '000000');

  await preview.sees('That code is wrong. Check it and try again.');
  await preview.panel.shows('No key in the vault');
  expect(await storedVehicles(preview)).toEqual([]);
});

test('acceptance 3: the right code and setup give a vehicle, and Home shows "Connected"', async () => {
  const preview = await open();
  const allow = async (question: RegExp) => {
    await preview.phone.getByRole('alertdialog', {name: question}).waitFor();
    await preview.answer('Allow');
  };
  await signIn(preview, await newAccount());
  await preview.tap('Continue');
  await allow(/Bluetooth/);
  await allow(/location/);
  await pair(preview);
  await setUp(preview, {nickname: 'Blue van', sosPhone: '+1 (415) 555-0100'});
  await allow(/not using it/);
  await allow(/notifications/);
  await allow(/motion/);

  await bluetoothIs(preview, 'Connected');
  await preview.sees('Phone key ready');
  await preview.panel.shows('Key in the vault');
  await preview.tap('Vehicles');
  await preview.get('button', /^Blue van/).waitFor();
  expect(await storedVehicles(preview)).toEqual([
    {nickname: 'Blue van', sosPhone: '+14155550100'},
  ]);
});

test('acceptance 12: unpairing removes the vehicle and the stored key', async () => {
  const preview = await openAsOwner();
  await preview.panel.shows('Key in the vault');
  await unpair(preview);

  await preview.panel.shows('No key in the vault');
  expect(await storedVehicles(preview)).toEqual([]);
});

test('a swipe removes a vehicle, but only once confirmed', async () => {
  const preview = await openAsOwner();
  await preview.tap('Vehicles');
  await swipeLeft(preview.get('button', /^Family car/));
  await preview.tap('Remove Family car');
  await preview.get('dialog', 'Unpair Family car?').waitFor();
  expect(await storedVehicles(preview)).toHaveLength(1);

  await preview.confirm('Unpair');
  await preview.sees('No car paired yet');
  expect(await storedVehicles(preview)).toEqual([]);
});
