import {previewOnServer} from './support/previewOnServer';

const {openAsOwner} = previewOnServer();

test('a failed save loses nothing, and a saved change waits for the car', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  await panel.walkTo(50);
  await panel.set('Mobile signal', false);
  await panel.set('Internet', false);
  await preview.tap('Settings', 'tab');
  await preview.sees('Shows when you are near the car');
  await preview.type('SMS warning number', '0044 (20) 7946-0000');
  await preview.tap('Save');
  await preview.sees(/^Not saved\. No connection/);

  await panel.set('Internet', true);
  await preview.text(/^Not saved/).waitFor({state: 'hidden'});
  await preview.tap('Save');
  await preview.sees('Waiting for the car');
  const number = preview.get('textbox', 'SMS warning number');
  expect(await number.inputValue()).toBe('+44 20 7946 0000');

  await panel.set('Mobile signal', true);
  await preview.text('Waiting for the car').waitFor({state: 'hidden'});
});

test('leaving Settings with an unsaved change asks first', async () => {
  const preview = await openAsOwner();
  const towing = preview.get('switch', 'Towing');
  await preview.tap('Settings', 'tab');
  await towing.uncheck();

  await preview.tap('Home', 'tab');
  await preview.tap('Keep editing');
  expect(await towing.isChecked()).toBe(false);

  await preview.tap('Home', 'tab');
  await preview.confirm('Discard');
  await preview.tap('Settings', 'tab');
  expect(await towing.isChecked()).toBe(true);
});
