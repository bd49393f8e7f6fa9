import type {Locator} from 'playwright-core';
import {until} from '../support/until';
import {audit, isDark, smallTargets} from './support/audit';
import {allowEverything, bluetoothIs, setUp, signIn} from './support/journeys';
import type {Preview} from './support/Preview';
import {previewOnServer} from './support/previewOnServer';

const {newAccount, open} = previewOnServer();

/** Waits for a text that marks the screen, then audits it. */
type Check = (text: string | RegExp) => Promise<void>;

async function firstScreens(preview: Preview, check: Check) {
  const login = await newAccount();
  await preview.tap('Sign in');
  await check('Enter your e-mail address.');
  await preview.type('E-mail', login.email);
  await preview.tap('E-mail me a code');
  await check('Check your e-mail');
  await preview.tap('Back');
  await signIn(preview, login);
  await check('Let’s find your car');
  await preview.tap('Back');
  await check('No car paired yet');
  await allowEverything(preview);
  await preview.tap('Pair a car');
  await check('Choose your unit');
  await preview.tap(new RegExp(await preview.panel.fact('Serial')));
  await check('Enter the pairing code');
  await preview.type('Pairing code', await preview.panel.fact('Code'));
  await check('Vehicle setup');
  await setUp(preview);
  await bluetoothIs(preview, 'Connected');
}

async function carScreens(preview: Preview, check: Check) {
  await check('Phone key ready');
  await preview.tap('Remote start');
  await check('Start the engine?');
  await preview.confirm('Cancel');
  await preview.tap('Find car');
  await check('Horn and lights');
  await preview.tap('Back');
  await preview.tap('Vehicles');
  await check(/^Swipe a car/);
  await preview.tap(/^Family car/);
  await preview.tap('Map', 'tab');
  await check('From you');
}

async function settingsScreens(preview: Preview, check: Check) {
  await preview.tap('Settings', 'tab');
  await check('Unpair this car');
  for (const [row, text] of [
    [/^Calibration/, 'Start measuring'],
    [/^Phones/, 'This phone'],
    [/^Service mode/, 'Handing the car over?'],
  ] as const) {
    await preview.tap(row);
    await check(text);
    await preview.tap('Back');
  }
  await preview.tap(/^Account/);
  await check('Delete account');
  await preview.tap(/^Change password/);
  await check('Save password');
  await preview.tap('Back');
  await preview.sees('Delete account');
  await preview.tap('Back');
}

async function historyScreens(preview: Preview, check: Check) {
  await preview.tap('Alerts', 'tab');
  await check('No alerts');
  await preview.tap('Trips', 'tab');
  await check('No trips recorded');
  await preview.panel.choose('Drives play', 'At once');
  await preview.panel.press('Drive round town');
  await check('Top speed');
  await preview.tap(/Top speed/);
  await check('Over the limit');
  await preview.tap('Back');
  await preview.tap(/^Alerts/, 'tab');
  await check('Ignition off');
  await preview.text('Speeding').click();
  await check('Where it happened');
}

test('axe-core finds nothing serious on any screen or on the panel, light or dark, and every control of the app is 44 pt', async () => {
  const preview = await open();
  await preview.page.emulateMedia({reducedMotion: 'reduce', colorScheme: null});
  const found: string[] = [];
  const themes = ['Dark', 'Light'];

  async function inBothThemes(name: string, body: Locator) {
    // Each screen starts in the theme that the last one ended in.
    for (const theme of themes.reverse()) {
      await preview.panel.choose('Appearance', theme);
      await until(async () => (await isDark(body)) === (theme === 'Dark'));
      const findings = await audit(body);
      found.push(...findings.map(finding => `${name}, ${theme}: ${finding}`));
    }
  }
  const check: Check = async text => {
    await preview.sees(text);
    const body = preview.app.locator('body');
    await inBothThemes(String(text), body);
    found.push(...(await smallTargets(body)));
  };

  await firstScreens(preview, check);
  await carScreens(preview, check);
  await settingsScreens(preview, check);
  await historyScreens(preview, check);
  await inBothThemes('The panel', preview.page.locator('body'));

  expect(found).toEqual([]);
});
