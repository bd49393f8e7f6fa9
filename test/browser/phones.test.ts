import {bluetoothIs, openOnSecondPhone, openSetting} from './support/journeys';
import {previewOnServer} from './support/previewOnServer';

const {openAsOwner} = previewOnServer();

test('a second phone guards the car without a key, then pairs for one of its own', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  await openOnSecondPhone(preview, preview.login);
  await preview.tap('Arm');
  await preview.sees('Locked and armed');
  expect(await preview.get('button', 'Disarm').isDisabled()).toBe(true);

  await preview.tap('Pair this phone');
  await preview.type('Pairing code', await panel.fact('Code'));
  await bluetoothIs(preview, 'Connected');
  await preview.tap('Unlock');
  await panel.carIs('Unlocked');
  await panel.sent
    .getByRole('listitem')
    .filter({hasText: `Mail to ${preview.login.email}`})
    .filter({hasText: 'Phone 2'})
    .waitFor();

  await preview.pickUp('Phone 1');
  await preview.tap('Lock');
  await panel.carIs('Locked');
  await openSetting(preview, /^Phones/);
  await preview.sees(/^2 of 8 keys in use/);
});

test('a lost phone is removed from another, and then opens nothing', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  // Whoever found it keeps it offline, so it never hears of its removal.
  await panel.walkTo(500);
  await panel.set('Internet', false);
  await panel.set('Mobile signal', false);

  await openOnSecondPhone(preview, preview.login);
  await openSetting(preview, /^Phones/);
  await preview.tap('Remove Phone 1');
  await preview.confirm('Remove');
  await preview.sees('Being removed');
  await panel.set('Mobile signal', true);
  await preview.text('Being removed').waitFor({state: 'hidden'});

  await preview.pickUp('Phone 1');
  await panel.shows('Key in the vault');
  await panel.walkTo(1);
  await preview.sees('Key not recognised');
  expect(await panel.carState()).toContain('Locked');
});
