import {
  becomeOwner,
  bluetoothIs,
  signIn,
  walkUpAndOpen,
} from './support/journeys';
import {previewInMemory} from './support/previewInMemory';

const {open} = previewInMemory();

test('with no database, the login on the panel signs in, pairs, unlocks and locks', async () => {
  const preview = await open();
  const {panel} = preview;
  await panel.shows('In-memory API');
  const email = await panel.fact('E-mail');
  await signIn(preview, {email, password: 'not the password'});
  await preview.sees('The e-mail address or the password is wrong.');
  await becomeOwner(
    preview,
    {},
    {email, password: await panel.fact('Password')},
  );

  await preview.page.reload();
  await bluetoothIs(preview, 'Connected');
  await walkUpAndOpen(preview);
  await panel.walkTo(100);

  await preview.sees('Locked and armed');
  expect(await panel.carState()).toContain('Locked');
});

test('the panel plays recorded signal strengths, and names what is wrong with a bad file', async () => {
  const preview = await open();
  const {panel} = preview;
  await becomeOwner(preview);

  await panel.load('Play an RSSI file', 'notes.csv', 'name,age\nten,10');
  await panel.shows(/^notes\.csv: .*t_ms/);
  expect(await panel.carState()).toContain('Locked');

  const rows = Array.from({length: 600}, (_, row) => `${row * 100},-55`);
  await panel.load(
    'Play an RSSI file',
    'near.csv',
    ['t_ms,rssi_dbm', ...rows].join('\n'),
  );
  await panel.carIs('Unlocked');
});

test('a scripted alert arrives, and "Start over" gives a new unit and a new phone', async () => {
  const preview = await open();
  const {panel} = preview;
  await becomeOwner(preview);
  await panel.press('Tow');
  await preview.sees('Possible tow · Family car');
  const serial = await panel.fact('Serial');

  await panel.press('Start over');

  await preview.sees('Your phone is the key');
  await panel.shows('No key in the vault');
  expect(await panel.fact('Serial')).not.toBe(serial);
});
