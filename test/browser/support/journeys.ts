import {TEST_LOGIN} from '../../../dev/testLogin';
import type {Preview} from './Preview';

export interface Setup {
  nickname?: string;
  sosPhone?: string;
  passiveEntry?: boolean;
}

const PERMISSIONS = [
  'Bluetooth',
  'Location',
  'Background',
  'Notifications',
  'Motion',
];

/** Grants every permission beforehand, so that no prompt comes. */
export async function allowEverything({panel}: Preview) {
  for (const permission of PERMISSIONS) {
    await panel.choose(permission, 'Allowed');
  }
}

export async function signIn(preview: Preview, {email, password} = TEST_LOGIN) {
  await preview.type('E-mail', email);
  await preview.type('Password', password);
  await preview.tap('Sign in');
}

/** On Pair Unit, picks the panel's unit and types its code, or the one given. */
export async function pair(preview: Preview, code?: string) {
  await preview.tap(new RegExp(await preview.panel.fact('Serial')));
  await preview.type(
    'Pairing code',
    code ?? (await preview.panel.fact('Code')),
  );
}

export async function setUp(
  preview: Preview,
  {nickname = 'Family car', sosPhone = '', passiveEntry = true}: Setup = {},
) {
  await preview.type('Nickname', nickname);
  await preview.type('SOS number', sosPhone);
  await preview.get('switch', /^Passive entry/).setChecked(passiveEntry);
  await preview.tap('Save');
}

export async function bluetoothIs(
  preview: Preview,
  link: 'Connected' | 'Out of range',
) {
  await preview.app.getByTestId('bluetooth-link').getByText(link).waitFor();
}

/** From a fresh install to Home, 8 m from a locked car and connected to it. */
export async function becomeOwner(
  preview: Preview,
  setup?: Setup,
  login = TEST_LOGIN,
) {
  await allowEverything(preview);
  await signIn(preview, login);
  await pair(preview);
  await setUp(preview, setup);
  await bluetoothIs(preview, 'Connected');
}

/** Signs the second phone in, and opens the account's car on it. */
export async function openOnSecondPhone(preview: Preview, login = TEST_LOGIN) {
  await preview.pickUp('Phone 2');
  await allowEverything(preview);
  await signIn(preview, login);
  await preview.tap(/^Family car/);
  await preview.sees('This phone is not a key');
}

/** Opens a row of the Settings tab. */
export async function openSetting(preview: Preview, row: RegExp) {
  await preview.tap('Settings', 'tab');
  await preview.tap(row);
}

export async function unpair(preview: Preview) {
  await openSetting(preview, /^Unpair this car/);
  await preview.confirm('Unpair');
  await preview.sees('No car paired yet');
}

/** Opens and shuts a door, without which the car would lock again by itself. */
export async function walkUpAndOpen({panel}: Preview) {
  await panel.walkTo(1);
  await panel.carIs('Unlocked');
  await panel.set('Door open', true);
  await panel.set('Door open', false);
}

/** Waits for twice the signal readings that an unlock takes, to show that none comes. */
export async function standAt({page, panel}: Preview, metres: number) {
  await panel.walkTo(metres);
  await page.evaluate(
    () =>
      new Promise<void>(enough => {
        let readings = 0;
        const {lastRssi} = window.world.inHand.get().radio;
        lastRssi.subscribe(() => ++readings === 10 && enough());
      }),
  );
}
