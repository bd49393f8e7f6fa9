import {bluetoothIs, openOnSecondPhone, standAt} from './support/journeys';
import {previewOnServer} from './support/previewOnServer';

const {openAsOwner} = previewOnServer();

test('without the Bluetooth permission, Home says so and leads to the system settings', async () => {
  const preview = await openAsOwner();
  const {panel, phone} = preview;
  await panel.choose('Bluetooth', 'Refused');
  await preview.sees('Bluetooth not allowed');
  expect(await preview.text('Phone key not ready').count()).toBe(1);

  await preview.tap('Open settings');
  await phone
    .getByRole('radiogroup', {name: 'Bluetooth'})
    .getByRole('radio', {name: 'Allowed'})
    .check();
  await phone.getByRole('button', {name: 'Back to Fobless'}).click();
  await preview.sees('Phone key ready');
  await bluetoothIs(preview, 'Connected');
});

test('with Bluetooth off, Home says so until it is back on', async () => {
  const preview = await openAsOwner();
  await preview.panel.set('Bluetooth', false);
  await preview.sees('Bluetooth is off');
  expect(await preview.text('Phone key not ready').count()).toBe(1);

  await preview.panel.set('Bluetooth', true);
  await preview.sees('Phone key ready');
  await bluetoothIs(preview, 'Connected');
});

test('with passive entry off, Home says so and the car stays locked', async () => {
  const preview = await openAsOwner({passiveEntry: false});
  await preview.sees('Passive entry is off');
  await standAt(preview, 1);
  expect(await preview.panel.carState()).toContain('Locked');
});

test('the key works in the background only with that permission, and Home says so', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  async function setBackground(status: string, homeSays: string) {
    await panel.choose('Background', status);
    await panel.set('App on screen', true);
    await preview.sees(homeSays);
    await panel.set('App on screen', false);
  }

  await setBackground('Refused', 'Not allowed in the background');
  await standAt(preview, 1);
  await standAt(preview, 25);
  expect(await panel.carState()).toContain('Locked');

  await setBackground('Allowed', 'Phone key ready');
  await panel.walkTo(1);
  await panel.carIs('Unlocked');
});

test('a phone with no key says so, and offers no Unlock', async () => {
  const preview = await openAsOwner();
  await openOnSecondPhone(preview, preview.login);

  await preview.sees('No key on this phone');
  expect(await preview.get('button', 'Unlock').isDisabled()).toBe(true);
});

test('a key that the unit has forgotten is named as such, and pairs again', async () => {
  const preview = await openAsOwner();
  await preview.panel.set('Mobile signal', false);
  await preview.panel.press('Wipe the unit');
  await preview.sees('Key not recognised');

  await preview.tap('Pair again');
  await preview.type('Pairing code', await preview.panel.fact('Code'));
  await bluetoothIs(preview, 'Connected');
  await preview.tap('Unlock');
  await preview.get('button', 'Lock').waitFor();
  expect(await preview.panel.carState()).toContain('Unlocked');
});
