import {openSetting, standAt} from './support/journeys';
import {previewOnServer} from './support/previewOnServer';

const {openAsOwner} = previewOnServer();

test('service mode pauses passive entry, remote start and tow alerts until it is ended', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  await openSetting(preview, /^Service mode/);
  await preview.tap('Start service mode');
  await preview.sees('Service mode is on');
  await preview.tap('Back');
  await preview.tap('Home', 'tab');

  await standAt(preview, 1);
  await preview.tap('Remote start');
  await preview.sees('Service mode is on. End it first.');
  expect(await panel.carState()).toEqual(['Locked', 'Engine off']);

  await preview.tap('Arm');
  await preview.sees('Locked and armed');
  await panel.set('Tilted', true);
  await standAt(preview, 25);
  await panel.set('Tilted', false);

  await preview.tap('End it early');
  await preview.tap('End now');
  await preview.sees('Handing the car over?');
  await preview.tap('Back');
  await standAt(preview, 25);
  await panel.walkTo(1);

  // Events arrive in order, so a tow would be listed by now.
  await preview.sees('Unlocked automatically');
  expect(await preview.text('Possible tow').count()).toBe(0);
});
