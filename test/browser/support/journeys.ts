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
