import {setImmediate as settle} from 'node:timers/promises';
import type {LocalNotification, Notifier} from '../../src/services/Notifier';
import {NotifeeDouble} from '../../test/doubles/NotifeeDouble';
import {launch, SYSTEMS, type System} from '../../test/doubles/system';

const tow: LocalNotification = {
  id: 'e1',
  title: 'Tow alert',
  body: 'R&D <van> is moving.',
  channel: {id: 'urgent', name: 'Urgent alerts'},
  link: 'fobless://event/e1',
};

function phone(system: System, native = new NotifeeDouble()) {
  launch(system, {NotifeeApiModule: native});
  const notifier: Notifier = require('./createNotifier').createNotifier();
  return {native, notifier};
}

it("shows an urgent alert over other apps on Android, with the owner's text intact", async () => {
  const {native, notifier} = phone('android');
  await notifier.show(tow);
  expect(native.channels.get('urgent')).toMatchObject({importance: 4});
  expect(native.shown.get('e1').body).toBe('R&amp;D &lt;van> is moving.');
  await notifier.clear();
  expect(native.shown.size).toBe(0);
});

it('breaks through a Focus on iOS only when urgent', async () => {
  const {native, notifier} = phone('ios');
  await notifier.show(tow);
  await notifier.show({...tow, id: 'e2', channel: {id: 'activity', name: 'A'}});
  expect([...native.shown.values()]).toMatchObject([
    {body: tow.body, ios: {interruptionLevel: 'timeSensitive'}},
    {ios: {interruptionLevel: 'active'}},
  ]);
});

it.each(SYSTEMS)('gives the tap that launched %s once', async system => {
  const native = new NotifeeDouble();
  native.launchedBy = {id: tow.id, data: {link: tow.link}};
  const {notifier} = phone(system, native);
  await settle();
  const opened = jest.fn();
  notifier.onOpen(opened);
  native.tap(native.launchedBy);
  await settle();
  notifier.onOpen(opened);
  expect(opened.mock.calls).toEqual([[tow.link]]);
});

it('gives each tap on a notification that is shown again', async () => {
  const {native, notifier} = phone('ios');
  const opened = jest.fn();
  notifier.onOpen(opened);
  for (const where of ['', '-background'] as const) {
    await notifier.show(tow);
    native.tap(native.shown.get('e1'), where);
    await settle();
  }
  expect(opened.mock.calls).toEqual([[tow.link], [tow.link]]);
});
