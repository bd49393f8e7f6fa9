import {Bench} from '../../test/key/Bench';

let bench: Bench;
beforeEach(async () => {
  bench = await Bench.start({gps: true});
  bench.configure({
    speedLimitKmh: 60,
    smsWarnPhone: '+14155550100',
    nickname: 'Van',
  });
  await bench.set({ignitionOn: true});
  await bench.wait(2);
});

const texts = () => bench.car.sms.get().map(sms => sms.text);

it('warns after 10 s above the limit, and not before', async () => {
  await bench.driveAt(75, 9);
  await bench.driveAt(60, 30);
  expect(bench.events('speeding')).toEqual([]);
  await bench.driveAt(75, 12);
  expect(bench.events('speeding')).toMatchObject([{value: 75}]);
  expect(bench.car.sms.get()).toMatchObject([
    {
      to: '+14155550100',
      text: 'Fobless: Van is doing 75 km/h, over your limit of 60 km/h.',
    },
  ]);
});

it('counts hovering at the limit as one episode', async () => {
  for (let lap = 0; lap < 30; lap += 1) {
    await bench.driveAt(63, 20);
    await bench.driveAt(59, 3);
  }
  expect(bench.events('speeding')).toHaveLength(1);
});

it('sends an SMS at most every 5 minutes, across a restart too', async () => {
  await bench.driveAt(75, 15);
  await bench.restartUnit();
  await bench.driveAt(75, 15);
  await bench.driveAt(40, 250);
  await bench.driveAt(75, 15);
  expect(texts()).toHaveLength(1);
  await bench.driveAt(40, 15);
  await bench.driveAt(75, 15);
  expect(texts()).toHaveLength(2);
  expect(bench.events('speeding')).toHaveLength(4);
});

it("writes in the owner's language and unit", async () => {
  bench.configure({language: 'es', distanceUnit: 'mi'});
  await bench.driveAt(80, 12);
  expect(texts()).toEqual([
    'Fobless: Van va a 50 mph, por encima de tu límite de 37 mph.',
  ]);
});
