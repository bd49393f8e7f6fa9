import {
  bluetoothIs,
  pair,
  setUp,
  standAt,
  walkUpAndOpen,
} from './support/journeys';
import {previewOnServer} from './support/previewOnServer';

const {openAsOwner} = previewOnServer();

test('acceptance 4: coming within range unlocks the car and logs the event', async () => {
  const preview = await openAsOwner();
  expect(await preview.panel.carState()).toContain('Locked');
  await preview.panel.walkTo(1);

  await preview.panel.carIs('Unlocked');
  await preview.get('button', 'Lock').waitFor();
  await preview.tap('Alerts', 'tab');
  await preview.tap('Auto locks', 'radio');
  await preview.sees('A phone key came near.');
  expect(await preview.text('Unlocked automatically').count()).toBe(1);
});

test('acceptance 5: the car locks once the link has been lost', async () => {
  const preview = await openAsOwner();
  await walkUpAndOpen(preview);
  await preview.panel.walkTo(100);
  await bluetoothIs(preview, 'Out of range');

  await preview.sees('Locked and armed');
  await preview.sees('Locked automatically');
  expect(await preview.panel.carState()).toContain('Locked');
});

test('passive entry works from a cold start with no internet on phone or car', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  await panel.set('Internet', false);
  await panel.set('Mobile signal', false);
  await panel.press('Kill the app');
  await panel.press('Launch the app');
  await preview.get('group', 'Cloud: No connection').waitFor();

  await walkUpAndOpen(preview);
  await panel.walkTo(25);

  await preview.sees('Locked and armed');
  expect(await panel.carState()).toContain('Locked');
});

test('a phone lying still opens nothing until it is picked up', async () => {
  const preview = await openAsOwner();
  await preview.panel.choose('Movement', 'Lying still');
  await standAt(preview, 8);
  await standAt(preview, 1);
  expect(await preview.panel.carState()).toContain('Locked');

  await preview.panel.choose('Movement', 'Carried');
  await preview.panel.carIs('Unlocked');
});

test('passive entry also covers a car that is not on screen', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  await panel.choose('Car', 'Car 2');
  await panel.walkTo(8);
  await preview.tap('Vehicles');
  await preview.tap('Add a car');
  await pair(preview);
  await setUp(preview, {nickname: 'Van'});
  await preview.get('heading', 'Van').waitFor();

  await panel.choose('Car', 'Car 1');
  await panel.walkTo(1);
  await panel.carIs('Unlocked');

  await panel.choose('Car', 'Car 2');
  expect(await panel.carState()).toContain('Locked');
});
