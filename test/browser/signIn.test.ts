import {bluetoothIs, signIn} from './support/journeys';
import type {Preview} from './support/Preview';
import {previewOnServer} from './support/previewOnServer';

const {newAccount, open, openAsOwner} = previewOnServer();

async function askForMail(email: string): Promise<Preview> {
  const preview = await open();
  await preview.type('E-mail', email);
  await preview.tap('E-mail me a code');
  return preview;
}

test('acceptance 1: a signed-in account with no vehicles opens on "No car paired yet"', async () => {
  const preview = await open();
  await signIn(preview, await newAccount());
  await preview.sees('Pair unit');

  await preview.panel.press('Kill the app');
  await preview.panel.press('Launch the app');

  await preview.sees('No car paired yet');
  expect(await preview.get('button', 'Pair a car').isEnabled()).toBe(true);
});

test('a wrong password is refused inline, and the address stays typed', async () => {
  const preview = await open();
  const {email} = await newAccount();
  await signIn(preview, {email, password: 'not the password'});

  await preview.sees('The e-mail address or the password is wrong.');
  expect(await preview.get('textbox', 'E-mail').inputValue()).toBe(email);
});

test('the mailed code creates an account', async () => {
  const preview = await askForMail('  New.Owner@Example.com ');
  const {sent} = preview.panel;
  await preview.type('Sign-in code', await sent.getByRole('code').innerText());

  await preview.sees('Pair unit');
  expect(await sent.innerText()).toContain('Mail to new.owner@example.com');
});

test('the mailed link signs in one phone, once', async () => {
  const preview = await askForMail('link@example.com');
  await preview.panel.press('Kill the app');
  await preview.panel.press('Open the link');
  await preview.sees('Pair unit');

  await preview.pickUp('Phone 2');
  await preview.sees('Your phone is the key');
  await preview.panel.press('Open the link');

  await preview.sees('The link did not sign you in');
  expect(await preview.get('button', 'Sign in').count()).toBe(1);
});

test('an expired session leaves the key working, and signing in again keeps it', async () => {
  const preview = await openAsOwner();
  await preview.panel.press('Expire the session');
  await preview.get('button', 'Session ended. Sign in').waitFor();
  await preview.tap('Unlock');
  await preview.panel.carIs('Unlocked');

  await preview.tap('Session ended. Sign in');
  await preview.type('Password', preview.login.password);
  await preview.tap('Sign in');

  await preview.get('group', 'Cloud: Car online').waitFor();
  await bluetoothIs(preview, 'Connected');
  expect(await preview.text('Phone key ready').count()).toBe(1);
});
