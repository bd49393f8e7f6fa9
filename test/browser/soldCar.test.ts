import {becomeOwner, unpair} from './support/journeys';
import {previewOnServer} from './support/previewOnServer';

const {newAccount, openAsOwner} = previewOnServer();

test("a buyer sees nothing of the seller's, not even trips left in the unit's outbox", async () => {
  const preview = await openAsOwner({sosPhone: '+14155550100'});
  const {panel} = preview;
  const trips = preview.text('Top speed');
  await panel.choose('Drives play', 'At once');
  await panel.press('Drive round town');
  await preview.tap('Trips', 'tab');
  await trips.waitFor();

  // The unit hears of the sale only from the buyer's phone, with a trip still unsent.
  await panel.walkTo(500);
  await panel.set('Mobile signal', false);
  await panel.press('Drive round town');
  await unpair(preview);

  await preview.pickUp('Phone 2');
  await becomeOwner(preview, {nickname: 'Bought car'}, await newAccount());
  await preview.tap('Unlock');
  await panel.carIs('Unlocked');
  await panel.set('Mobile signal', true);
  // The outbox is sent in order, so the seller's reports would come before this one.
  await panel.set('Ignition', true);

  await preview.tap(/^Alerts/, 'tab');
  await preview.tap('All', 'radio');
  await preview.sees('Ignition on');
  expect(await preview.get('button', /^Mark as read/).count()).toBe(1);
  expect(await preview.text(/^(Ignition off|Speeding)$/).count()).toBe(0);

  await preview.tap('Trips', 'tab');
  await preview.sees('In progress');
  expect(await trips.count()).toBe(1);

  await preview.tap('Settings', 'tab');
  expect(await preview.get('textbox', 'SOS number').inputValue()).toBe('');
});
