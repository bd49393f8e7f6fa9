import {VirtualClock} from '../../dev/standins/VirtualClock';
import {GeolocationDouble} from '../../test/doubles/GeolocationDouble';
import {launch} from '../../test/doubles/system';

function phone() {
  const clock = new VirtualClock();
  const native = new GeolocationDouble();
  launch('android', {RNCGeolocation: native});
  const location = require('./createLocation').createLocation(clock);
  function watch() {
    const heard: unknown[] = [];
    const stop = location.watch(
      ({lat}: {lat: number}) => heard.push(lat),
      () => heard.push('error'),
    );
    return {heard, stop};
  }
  return {clock, native, watch};
}

it('serves watchers that overlap, and rests the GPS after the last', async () => {
  const {clock, native, watch} = phone();
  const [first, second] = [watch(), watch()];
  native.gpsFix(1);
  await clock.advance(0);
  first.stop();
  const third = watch();
  second.stop();
  native.gpsFix(2);
  await clock.advance(0);
  third.stop();
  expect([first.heard, second.heard, third.heard]).toEqual([[1], [1], [1, 2]]);
  expect(native).toMatchObject({observing: false, asksForPermission: false});
});

it('gives a rough place under a roof, but never in place of a GPS fix', async () => {
  const {clock, native, watch} = phone();
  const indoors = watch();
  native.networkFix(1);
  indoors.stop();
  const outdoors = watch();
  native.gpsFix(2);
  await clock.advance(0);
  native.networkFix(3);
  expect([indoors.heard, outdoors.heard]).toEqual([[1], [2]]);
});

it('recovers when location is switched on later', async () => {
  const {clock, native, watch} = phone();
  native.switchedOn = false;
  const {heard} = watch();
  await clock.advance(1000);
  expect(heard.splice(0)).toContain('error');
  native.switchedOn = true;
  await clock.advance(5000);
  native.gpsFix(1);
  await clock.advance(0);
  expect(heard).toEqual([1]);
});
