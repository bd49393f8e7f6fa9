import {distanceM} from '@fobless/protocol';
import {VirtualClock} from '../../dev/standins/VirtualClock';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {point, tripEnd, tripStart} from './support/messages';
import {ScriptedUnit} from './support/ScriptedUnit';
import {freePort} from './support/serverProcess';

const {server, pairedCar, onlineCar, simulate} = withServer();

it("shows the unit's totals while a trip runs, and when it has ended", async () => {
  const {api, vehicleId, report} = await onlineCar();
  const startAt = Date.now() - 20_000;
  await report(tripStart(1, startAt));
  await report(point(2));
  await report(point(3, {distanceM: 150, maxSpeedKmh: 93.5}));
  await report(point(4, {distanceM: 300, maxSpeedKmh: 93.5}));
  const [trip] = (await api.listTrips({vehicleId})).items;
  expect(trip).toMatchObject({
    startAt,
    endAt: null,
    distanceKm: 0.3,
    maxSpeedKmh: 93.5,
  });

  await report(
    tripEnd(5, {at: startAt + 19_000, distanceM: 320, maxSpeedKmh: 95}),
  );
  expect(await api.readTrip({vehicleId, tripId: trip!.id})).toMatchObject({
    endAt: startAt + 19_000,
    distanceKm: 0.32,
    maxSpeedKmh: 95,
  });
});

it('gives a point back as it was sent, at the edges of the map too', async () => {
  const {api, vehicleId, report} = await onlineCar();
  const t = Date.now();
  const places = [
    {lat: -33.8567844, lon: 151.2152967, speedKmh: 61.7, limitKmh: 60},
    {lat: 90, lon: -180, speedKmh: 400, limitKmh: 250},
  ];
  await report(...places.map((place, n) => point(n + 2, {...place, at: t})));
  const [trip] = (await api.listTrips({vehicleId})).items;
  expect(
    (await api.listTripPoints({vehicleId, tripId: trip!.id})).items,
  ).toEqual(places.map(place => ({...place, t})));
});

it.each(['is wiped', 'begins another'])(
  'ends a trip at its last point when the unit %s',
  async cause => {
    const {api, unit, vehicleId, report} = await onlineCar();
    const at = Date.now() - 1000;
    await report(tripStart(1, at - 9000), point(2, {at: at - 5000}));
    await report(point(3, {at}));
    await (cause === 'is wiped'
      ? ScriptedUnit.logIn(server.url, {...unit, epoch: 2})
      : report(tripStart(5)));
    expect((await api.listTrips({vehicleId})).items.at(-1)).toMatchObject({
      endAt: at,
      distanceKm: 0.111,
    });
  },
);

it('makes one whole trip of a 20 min drive with three signal gaps and a server restart', async () => {
  const PORT = await freePort();
  const first = await server.startAnother({PORT});
  const {api, unit, vehicleId} = await pairedCar();
  const clock = new VirtualClock(Date.now());
  const car = simulate(unit, {clock, url: first.url});
  const latestTrip = async () => (await api.listTrips({vehicleId})).items[0];
  const run = (isDone: () => Promise<unknown>) =>
    until(async () => (await isDone()) || (await clock.advance(250), false));
  await run(async () => (await api.readStatus({vehicleId})).state?.position);

  car.body.set({locked: false, ignitionOn: true});
  car.motion.speedKmh.set(60);
  const startedAt = clock.uptime();
  for (let stretch = 1; stretch <= 10; stretch++) {
    const hasSignal = ![2, 5, 8].includes(stretch);
    car.mobileSignal.set(hasSignal);
    await clock.advance(startedAt + stretch * 120_000 - clock.uptime());
    if (stretch === 6) {
      await first.stop();
      await server.startAnother({PORT});
    }
    if (hasSignal) {
      await run(
        async () => (await latestTrip())?.distanceKm! > stretch * 2 - 0.2,
      );
    }
  }
  const seconds = (clock.uptime() - startedAt) / 1000;
  car.body.set({ignitionOn: false});
  car.motion.speedKmh.set(0);
  await run(async () => (await latestTrip())?.endAt);

  const {items: trips} = await api.listTrips({vehicleId});
  expect(trips).toHaveLength(1);
  expect(trips[0]!.distanceKm).toBeCloseTo(seconds / 60, 0);
  const {items} = await api.listTripPoints({vehicleId, tripId: trips[0]!.id});
  const steps = items.slice(1).map((to, n) => distanceM(items[n]!, to));
  expect(items.length).toBeGreaterThanOrEqual(240);
  expect(Math.min(...steps)).toBeGreaterThan(0);
  // Points are 83 m apart, so a missing one would leave 167 m.
  expect(Math.max(...steps)).toBeLessThan(125);
});

describe('paging', () => {
  it('lists every trip and point once, also where times are equal', async () => {
    const {api, vehicleId, report} = await onlineCar();
    const at = Date.now();
    await report(
      ...[1, 2, 3].map(seq => tripStart(seq, at)),
      ...[4, 5, 6].map(seq => point(seq, {trip: 3, at})),
    );

    const all = await api.listTrips({vehicleId});
    const head = await api.listTrips({vehicleId, limit: 2});
    const tail = await api.listTrips({
      vehicleId,
      limit: 1,
      cursor: head.nextCursor!,
    });
    expect([...head.items, ...tail.items].map(({id}) => id)).toEqual(
      all.items.map(({id}) => id),
    );
    expect([all.items.length, tail.nextCursor]).toEqual([3, null]);

    const ofTrip = {vehicleId, tripId: all.items[0]!.id, limit: 2};
    const early = await api.listTripPoints(ofTrip);
    const late = await api.listTripPoints({
      ...ofTrip,
      cursor: early.nextCursor!,
    });
    expect([...early.items, ...late.items].map(({lat}) => lat)).toEqual([
      48, 48.001, 48.002,
    ]);
    expect(
      (await api.listTripPoints({...ofTrip, cursor: '1_99999999999'})).items,
    ).toEqual([]);
  });

  it('names a malformed cursor, and finds no unknown trip', async () => {
    const {api, vehicleId} = await pairedCar();
    for (const cursor of [
      '',
      'next',
      '1_',
      '-1_1',
      `${'9'.repeat(30)}_1`,
      "1_1'",
    ]) {
      for (const list of [api.listTrips, api.listEvents]) {
        await expect(list({vehicleId, cursor})).rejects.toMatchObject({
          failure: {code: 'invalid_input', field: 'cursor'},
        });
      }
    }
    for (const tripId of ['1', 'none', '99999999999', '1e0', '-1']) {
      for (const read of [api.readTrip, api.listTripPoints]) {
        await expect(read({vehicleId, tripId})).rejects.toMatchObject({
          code: 'not_found',
        });
      }
    }
  });
});
