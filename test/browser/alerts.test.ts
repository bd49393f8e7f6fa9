import {holdUntil, slideTo} from './support/gestures';
import {previewOnServer} from './support/previewOnServer';

const {openAsOwner} = previewOnServer();

test('acceptance 9: 75 km/h under a limit of 60 logs a speeding event and delivers an alert', async () => {
  const preview = await openAsOwner();
  await preview.tap('Settings', 'tab');
  await slideTo(preview.get('slider', 'Speed limit'), 60);
  await preview.type('SMS warning number', '+1 415 555 0100');
  await preview.tap('Save');
  await preview.get('button', 'Save').waitFor({state: 'hidden'});
  await preview.tap('Home', 'tab');

  await preview.panel.driveAt(75);

  await preview.sees('Speeding · Family car');
  await preview.tap(/^Alerts/, 'tab');
  await preview.get('button', /^Mark as read: Speeding/).waitFor();
  expect(await preview.panel.sent.innerText()).toMatch(
    /SMS to \+14155550100.*\s+.*75 km\/h/,
  );
});

test('acceptance 10: holding SOS with no number leads to Settings', async () => {
  const preview = await openAsOwner();
  await holdUntil(
    preview.get('button', 'SOS'),
    preview.text('SOS needs a number to call'),
  );

  const tab = preview.get('tab', 'Settings');
  expect(await tab.getAttribute('aria-selected')).toBe('true');
  expect(await preview.panel.sent.innerText()).not.toContain('Call to');
});

test('holding SOS opens the dialer and logs the event', async () => {
  const preview = await openAsOwner({sosPhone: '0044 20 7946 0958'});
  await holdUntil(
    preview.get('button', 'SOS'),
    preview.panel.sent.getByText('Call to +442079460958'),
  );

  await preview.tap(/^Alerts/, 'tab');
  await preview.get('button', /^Mark as read: SOS/).waitFor();
  expect(await preview.panel.sent.getByText(/^Call to/).count()).toBe(1);
});

test('a tow reaches a phone in a pocket by notification and by mail', async () => {
  const preview = await openAsOwner();
  const {panel, phone} = preview;
  await preview.tap('Arm');
  await preview.sees('Locked and armed');
  await panel.walkTo(500);
  await panel.set('App on screen', false);
  await panel.set('Being towed', true);

  await phone.getByRole('button', {name: /^Possible tow/}).click();
  await preview.sees('Where it happened');
  const entries = panel.sent.getByRole('listitem').filter({hasText: /tow/i});
  await entries.filter({hasText: `Mail to ${preview.login.email}`}).waitFor();
  expect(await entries.count()).toBe(2);
});

test('a toast keeps below an urgent banner', async () => {
  const preview = await openAsOwner();
  const banner = preview.app.getByTestId('alert-banner');
  await preview.panel.press('Tow');
  await preview.sees('Possible tow · Family car');
  await preview.tap('Arm');

  const toast = preview.app
    .getByRole('status')
    .filter({hasText: 'Alarm armed'});
  const toastTop = (await toast.boundingBox())!.y;
  const {y, height} = (await banner.boundingBox())!;
  expect(toastTop).toBeGreaterThanOrEqual(y + height);
});
