import {MemoryApi} from '../../dev/api/MemoryApi';
import {portableCrypto} from '../../dev/standins/portableCrypto';
import {VirtualClock} from '../../dev/standins/VirtualClock';
import {WholePhone} from '../../test/doubles/WholePhone';

async function launched() {
  const clock = new VirtualClock();
  const cloud = new MemoryApi({clock, crypto: portableCrypto}).cloudForPhone();
  const {services} = new WholePhone('ios', clock).launch('active', cloud);
  await clock.advance(0);
  return {...services, reactNative: require('react-native')};
}

it('has no map without a token', async () => {
  expect((await launched()).MapView).toBeNull();
});

it('signs as the unit does, and compares unequal lengths without throwing', async () => {
  const {crypto} = await launched();
  const key = crypto.randomBytes(32);
  const data = Uint8Array.of(1, 2, 3, 4).subarray(1);
  const tag = crypto.hmacSha256(key, data);
  expect(crypto.equal(tag, portableCrypto.hmacSha256(key, data))).toBe(true);
  expect(crypto.equal(tag, key)).toBe(false);
  expect(crypto.equal(tag, tag.subarray(1))).toBe(false);
});

it('reports each change of connection once, and probes no outside address', async () => {
  const probe = jest.spyOn(globalThis, 'fetch').mockRejectedValue('offline');
  const {network, reactNative} = await launched();
  const heard: boolean[] = [];
  network.onChange(connected => heard.push(connected));
  for (const isConnected of [true, null, false, false, true]) {
    reactNative.DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      isConnected,
    });
  }
  expect(heard).toEqual([true, false, true]);
  expect(probe).not.toHaveBeenCalled();
});

it('follows the road signs of the region that the phone is set to', async () => {
  const {device} = await launched();
  const country = jest.spyOn(require('react-native-localize'), 'getCountry');
  const unitIn = (region: string) => {
    country.mockReturnValue(region);
    return device.locale().distanceUnit;
  };
  expect(['GB', 'US', 'ES'].map(unitIn)).toEqual(['mi', 'mi', 'km']);
});

it('opens the dialer, or rejects on a device that has none', async () => {
  const {dialer, reactNative} = await launched();
  const {openURL} = reactNative.Linking;
  await dialer.open('+14155550100');
  expect(openURL).toHaveBeenCalledWith('tel:+14155550100');
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await expect(dialer.open('+14155550100')).rejects.toThrow('Unable');
});

it('gives the link that opened each scene, and not an earlier one', async () => {
  const {links, reactNative} = await launched();
  const {createElement, act} = require('react');
  const {create} = require('react-test-renderer');
  const [name, root] = reactNative.AppRegistry.registerComponent.mock.lastCall;
  expect(name).toBe('Fobless');

  const link = 'fobless://sign-in?token=abc';
  await act(async () => create(createElement(root(), {link})));
  expect(await links.initial()).toBe(link);
  await act(async () => create(createElement(root())));
  expect(await links.initial()).toBeNull();
});
