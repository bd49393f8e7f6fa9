import {randomUUID} from 'node:crypto';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {event, point, tripEnd, tripStart} from './support/messages';
import {ScriptedUnit} from './support/ScriptedUnit';

const {server, pairedCar, onlineCar, query, metric} = withServer();

it('stores once what is sent again after a restart of the server', async () => {
  const first = await server.startAnother();
  const {api, unit, vehicleId, report} = await onlineCar(first.url);
  const sent = [
    tripStart(1),
    ...[2, 3, 4, 5].map(seq => point(seq)),
    event(6, 'speeding', {value: 80}),
  ];
  expect(await report(...sent)).toBe(6);
  await first.stop();

  const link = await ScriptedUnit.logIn(server.url, unit);
  await link.report(vehicleId, [...sent, {...point(6), seq: 7}]);
  const {items: trips} = await api.listTrips({vehicleId});
  expect(trips).toMatchObject([{endAt: null, distanceKm: 0.445}]);
  const points = await api.listTripPoints({vehicleId, tripId: trips[0]!.id});
  expect(points.items.map(({lat}) => lat)).toEqual([
    48, 48.001, 48.002, 48.003, 48.004,
  ]);
  expect((await api.listEvents({vehicleId})).items).toMatchObject([
    {type: 'speeding', value: 80},
  ]);
});

it("does not take a wiped unit's reports for repeats", async () => {
  const {api, unit, vehicleId, report} = await onlineCar();
  await report(event(1, 'tow'));
  const wiped = await ScriptedUnit.logIn(server.url, {...unit, epoch: 2});
  await wiped.report(vehicleId, [event(1, 'tow')]);
  expect((await api.listEvents({vehicleId})).items).toHaveLength(2);
});

it('files under today a fix dated 1,024 weeks ago, and one dated years ahead', async () => {
  const {api, vehicleId, report} = await onlineCar();
  const now = Date.now();
  const rolledOver = now - 1024 * 7 * 86_400_000;
  const ahead = now + 8 * 365 * 86_400_000;
  await report(
    tripStart(1, rolledOver),
    point(2, {at: rolledOver}),
    point(3, {at: ahead}),
    point(4),
    event(5, 'tow', {at: ahead}),
  );

  const [trip] = (await api.listTrips({vehicleId})).items;
  const points = await api.listTripPoints({vehicleId, tripId: trip!.id});
  const events = await api.listEvents({vehicleId});
  const times = [
    trip!.startAt,
    ...points.items.map(({t}) => t),
    events.items[0]!.at,
  ];
  expect(times.filter(time => time >= now && time <= Date.now())).toHaveLength(
    5,
  );
});

it('closes a trip and delivers an alarm that both come with no fix', async () => {
  const {api, user, vehicleId, report} = await onlineCar();
  const noFix = {lat: null, lon: null};
  await report(tripStart(1), point(2), point(3, {lat: 48.1374, lon: 11.5755}));
  await report(
    event(4, 'ignition_off', noFix),
    tripEnd(5),
    event(6, 'alarm', {...noFix, value: 0}),
  );

  const trip = await until(async () =>
    (await api.listTrips({vehicleId})).items.find(({endAddress}) => endAddress),
  );
  expect(trip).toMatchObject({endAt: expect.any(Number), endAddress: 'Munich'});
  expect((await api.listNewAlerts({after: 0})).items).toMatchObject([
    {type: 'ignition_off'},
    {type: 'alarm', ...noFix},
  ]);
  await until(() =>
    server.inbox
      .mailsTo(user.email)
      .some(({subject}) => /alarm/i.test(subject)),
  );
});

it("acknowledges and discards a past owner's reports, and another car's", async () => {
  const seller = await onlineCar();
  const neighbour = await pairedCar();
  await seller.report(tripStart(1), point(2));
  const [{id: tripId}] = (
    await seller.api.listTrips({vehicleId: seller.vehicleId})
  ).items as any;
  await seller.api.unpair({
    vehicleId: seller.vehicleId,
    proof: seller.proof('unpair'),
  });
  const buyer = await pairedCar(seller.unit);

  for (const ownershipId of [
    seller.vehicleId,
    neighbour.vehicleId,
    randomUUID(),
  ]) {
    expect(
      await seller.link.report(ownershipId, [point(3), event(4, 'tow')]),
    ).toBe(4);
  }
  for (const {api, vehicleId} of [buyer, neighbour]) {
    expect((await api.listTrips({vehicleId})).items).toEqual([]);
    expect((await api.listEvents({vehicleId})).items).toEqual([]);
  }
  expect(
    await query(`select from trip_points where trip_id = ${tripId}`),
  ).toEqual([]);
});

it('skips a report that it cannot read, and keeps those around it', async () => {
  const {api, vehicleId, report} = await onlineCar();
  expect(
    await report(event(1, 'tow'), point(2, {lat: 91}), event(3, 'alarm'), {
      kind: 'new',
      seq: 4,
    }),
  ).toBe(4);
  expect((await api.listEvents({vehicleId})).items).toHaveLength(2);
  expect((await api.listTrips({vehicleId})).items).toEqual([]);
});

it('lets no report that the database refuses fail any other', async () => {
  const cars = await Promise.all([1, 2, 3, 4].map(() => onlineCar()));
  await query(
    'alter table trip_points add constraint poison check (limit_kmh <> 13)',
  );
  const acks = await Promise.all(
    cars.map(({report}, n) =>
      report(tripStart(1), point(2), point(3, {limitKmh: 12 + n}), point(4)),
    ),
  );

  expect(acks).toEqual([4, 4, 4, 4]);
  const counts = cars.map(async ({api, vehicleId}) => {
    const [trip] = (await api.listTrips({vehicleId})).items;
    return (await api.listTripPoints({vehicleId, tripId: trip!.id})).items
      .length;
  });
  expect(await Promise.all(counts)).toEqual([3, 2, 3, 3]);
  expect(await metric('reports_discarded_total')).toBe(1);
});

it("notes a key's latest use", async () => {
  const {api, keyId, vehicleId, report} = await onlineCar();
  const at = Date.now() + 1234;
  await report({kind: 'key_used', seq: 1, at, keyId});
  await report({kind: 'key_used', seq: 2, at: at - 1000, keyId});
  expect((await api.listKeyHolders({vehicleId})).holders).toMatchObject([
    {keyId, lastUsedAt: at},
  ]);
});
