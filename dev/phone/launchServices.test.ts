import {MemoryApi} from '../api/MemoryApi';
import {SimulatedCar} from '../car/SimulatedCar';
import {FakeRadio} from '../standins/FakeRadio';
import {portableCrypto} from '../standins/portableCrypto';
import {VirtualClock} from '../standins/VirtualClock';
import {launchServices} from './launchServices';
import {SimulatedPhone} from './SimulatedPhone';

const SERIAL = 'FB-0001';

function setUp() {
  const clock = new VirtualClock();
  const car = new SimulatedCar({
    serial: SERIAL,
    secret: new Uint8Array(32),
    clock,
  });
  const phone = new SimulatedPhone({
    clock,
    disk: new Map(),
    radio: new FakeRadio(clock, [car.antenna]),
    name: 'Phone',
    platform: 'ios',
    position: () => ({lat: 48, lon: 11}),
  });
  const backend = new MemoryApi({clock, crypto: portableCrypto});
  const launch = () => launchServices(phone, backend.cloudForPhone());
  const handlers = {
    onSighting: jest.fn(),
    onConnect: jest.fn(),
    onPacket: jest.fn(),
    onDisconnect: jest.fn(),
  };
  return {clock, phone, launch, handlers};
}

test('a killed app runs no timer and writes nothing, and the next run finds what it had saved', async () => {
  const {clock, phone, launch, handlers} = setUp();
  phone.permissions.grantAll();
  const killed = launch();
  const ran = jest.fn();
  await killed.storage.setItem('note', 'before');
  killed.clock.after(10, ran);
  killed.radio.hold(SERIAL, handlers);
  void killed.api.readTime({}).then(ran);

  phone.kill();
  void killed.storage.setItem('note', 'after').then(ran);
  await clock.advance(2000);

  expect(ran).not.toHaveBeenCalled();
  expect(handlers.onConnect).not.toHaveBeenCalled();
  expect(await launch().storage.getItem('note')).toBe('before');
});

test('the radio connects only while Bluetooth is allowed', async () => {
  const {clock, phone, launch, handlers} = setUp();
  launch().radio.hold(SERIAL, handlers);
  await clock.advance(1000);
  expect(handlers.onSighting).not.toHaveBeenCalled();

  phone.permissions.status.bluetooth.set('granted');
  await clock.advance(1000);
  expect(handlers.onConnect).toHaveBeenCalledTimes(1);

  phone.permissions.status.bluetooth.set('blocked');
  expect(handlers.onDisconnect).toHaveBeenCalledTimes(1);
});

test('position, motion, notifications and the background service each need their permission', async () => {
  const {clock, phone, launch} = setUp();
  const {background, location, motion, notifier} = launch();
  const [onPosition, onError] = [jest.fn(), jest.fn()];
  location.watch(onPosition, onError);
  motion.start();
  await notifier.show({
    id: '1',
    title: 'Alarm',
    body: 'A door opened.',
    channel: {id: 'urgent', name: 'Urgent'},
    link: 'fobless://alerts',
  });
  await clock.advance(0);

  expect(onPosition).not.toHaveBeenCalled();
  expect(onError).toHaveBeenCalled();
  expect(await motion.stillForMs()).toBeNull();
  expect(phone.notifier.tray.get()).toEqual([]);
  await expect(background.start({title: 'Key', text: 'On'})).rejects.toThrow(
    'Bluetooth',
  );
});

test('a refused permission is not asked for again', async () => {
  const {phone, launch} = setUp();
  const {permissions} = launch();
  const asking = permissions.request('location');
  phone.permissions.prompts.open.get()[0].answer(false);
  expect(await asking).toBe('blocked');

  phone.permissions.prompts.standingAnswer = true;
  expect(await permissions.request('location')).toBe('blocked');
});
