import {standAt} from './support/journeys';
import {previewOnServer} from './support/previewOnServer';

const {openAsOwner} = previewOnServer();

test('a phone too weak for the usual threshold unlocks once it is calibrated', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  // From here the car hears what it would from a backpack at its door.
  await standAt(preview, 5);
  expect(await panel.carState()).toContain('Locked');

  await panel.walkTo(6);
  await preview.tap('Calibrate');
  await preview.tap('Start measuring');
  await preview.sees('This phone is calibrated');
  await preview.tap('Done');

  await panel.walkTo(5);
  await panel.carIs('Unlocked');
  await preview.tap('Settings', 'tab');
  await preview.sees(/this phone’s own calibration/);
});
