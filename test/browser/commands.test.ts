import type {Route} from 'playwright-core';
import {until} from '../support/until';
import {bluetoothIs} from './support/journeys';
import {previewOnServer} from './support/previewOnServer';

const {openAsOwner} = previewOnServer();

test('acceptance 6: out of range, Arm goes through the cloud from pending to acknowledged', async () => {
  const preview = await openAsOwner();
  await preview.panel.walkTo(500);
  await bluetoothIs(preview, 'Out of range');
  await preview.get('group', 'Cloud: Car online').waitFor();
  // Held on its way, since "pending" is otherwise over too soon to be seen.
  const held: Route[] = [];
  await preview.page.route('**/commands', route => held.push(route));

  await preview.tap('Arm');
  await preview.sees('Arming…');
  const request = await until(() => held[0]);
  await request.continue();

  await preview.sees('Locked and armed');
  const response = await request.request().response();
  expect((await response?.json()).command).toMatchObject({
    type: 'arm',
    channel: 'cloud',
    status: 'acked',
  });
});

test('acceptance 7: Lock times out when the unit does not answer', async () => {
  const preview = await openAsOwner();
  await preview.tap('Unlock');
  await preview.panel.carIs('Unlocked');
  await preview.panel.set('Answers commands', false);

  const beforeTap = performance.now();
  await preview.tap('Lock');
  await preview.sees('Locking…');
  await preview.sees('Lock: timeout');

  expect(performance.now() - beforeTap).toBeGreaterThanOrEqual(10_000);
  expect(await preview.panel.carState()).toContain('Unlocked');
});

test('acceptance 8: remote start is refused with a reason while immobilized', async () => {
  const preview = await openAsOwner();
  await preview.tap('Immobilize');
  await preview.confirm('Immobilize');
  await preview.answer('It’s me');
  await preview.sees('Locked and immobilized');

  await preview.tap('Remote start');
  await preview.sees('The car is immobilized. Release it first.');
  expect(await preview.panel.carState()).toEqual([
    'Locked',
    'Engine off',
    'Immobilized',
  ]);

  await preview.tap('Release');
  await preview.confirm('Release');
  await preview.answer('It’s me');
  await preview.get('button', 'Immobilize').waitFor();
  await preview.tap('Remote start');
  await preview.confirm('Start engine');
  await preview.sees(/^Engine stops in/);
  expect(await preview.panel.carState()).toEqual(['Locked', 'Engine running']);
});

test('a phone with no screen lock cannot immobilize', async () => {
  const preview = await openAsOwner();
  await preview.panel.set('Screen lock', false);
  await preview.tap('Immobilize');
  await preview.confirm('Immobilize');

  await preview.sees(/^This needs a screen lock/);
  expect(await preview.panel.carState()).not.toContain('Immobilized');
});

test('the trunk opens over Bluetooth only', async () => {
  const preview = await openAsOwner();
  await preview.tap('Trunk');
  await preview.confirm('Open trunk');
  await preview.sees('The trunk is open');

  await preview.panel.set('Trunk open', false);
  await preview.panel.walkTo(500);
  await preview.sees('Bluetooth only');
  expect(await preview.get('button', 'Trunk').isDisabled()).toBe(true);
});
