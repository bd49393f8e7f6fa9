import {until} from '../support/until';
import {contract, refusalOf} from './support/world';

/** The reports of a drive whose start report will have the number `trip`. */
function drive(trip: number, startAt: number, length: number) {
  const points = Array.from({length}, (_, n) => ({
    t: startAt + (n + 1) * 5000,
    lat: (48_000 + n) / 1000,
    lon: 11,
    speedKmh: 50 + 10 * n,
    limitKmh: 60,
  }));
  const totals = (n: number) => ({
    trip,
    distanceM: 125 * n,
    maxSpeedKmh: 50 + 10 * n,
  });
  const endAt = startAt + (length + 1) * 5000;
  return {
    points,
    endAt,
    underWay: [
      {kind: 'trip_start', at: startAt},
      ...points.map((point, n) => ({
        kind: 'point',
        at: point.t,
        ...point,
        ...totals(n),
      })),
    ],
    end: {kind: 'trip_end', at: endAt, ...totals(length - 1)},
  };
}

contract('trips', world => {
  test('one shows while in progress, and ends with totals and addresses', async () => {
    const {api, report, vehicleId} = await world.ownerWithScriptedUnit();
    expect(await api.listTrips({vehicleId})).toEqual({
      items: [],
      nextCursor: null,
    });
    const startAt = Date.now() - 600_000;
    const {underWay, end, endAt} = drive(1, startAt, 5);

    await report(...underWay);
    const {items} = await api.listTrips({vehicleId});
    expect(items).toMatchObject([
      {vehicleId, startAt, endAt: null, distanceKm: 0.5},
    ]);

    await report(end);
    const read = () => api.readTrip({vehicleId, tripId: items[0].id});
    await until(async () => {
      const {startAddress, endAddress} = await read();
      return startAddress && endAddress;
    });
    expect(await read()).toMatchObject({
      startAt,
      endAt,
      distanceKm: 0.5,
      maxSpeedKmh: 90,
    });
  });

  test('its points come in the order driven, page by page', async () => {
    const {api, report, vehicleId} = await world.ownerWithScriptedUnit();
    const {underWay, end, points} = drive(1, Date.now() - 600_000, 5);
    await report(...underWay, end);
    const [{id: tripId}] = (await api.listTrips({vehicleId})).items;

    const first = await api.listTripPoints({vehicleId, tripId, limit: 3});
    const cursor = first.nextCursor!;
    expect(first.items).toEqual(points.slice(0, 3));
    expect(await api.listTripPoints({vehicleId, tripId, cursor})).toEqual({
      items: points.slice(3),
      nextCursor: null,
    });
  });

  test('they are listed latest first, page by page', async () => {
    const {api, report, vehicleId} = await world.ownerWithScriptedUnit();
    const starts = [3, 2, 1].map(n => Date.now() - n * 600_000);
    let acknowledged = 0;
    for (const startAt of starts) {
      const {underWay, end} = drive(acknowledged + 1, startAt, 2);
      acknowledged = await report(...underWay, end);
    }
    const first = await api.listTrips({vehicleId, limit: 2});
    const rest = await api.listTrips({vehicleId, cursor: first.nextCursor!});
    expect(first.items).toMatchObject([
      {startAt: starts[2]},
      {startAt: starts[1]},
    ]);
    expect(rest).toMatchObject({
      items: [{startAt: starts[0]}],
      nextCursor: null,
    });
  });

  test('one is found only under its own vehicle', async () => {
    const driver = await world.ownerWithScriptedUnit();
    await driver.report(...drive(1, Date.now() - 600_000, 2).underWay);
    const [{id}] = (await driver.api.listTrips({vehicleId: driver.vehicleId}))
      .items;
    const {api, vehicleId} = await world.pair();
    for (const tripId of [id, 'none']) {
      expect(await refusalOf(api.readTrip({vehicleId, tripId}))).toBe(
        'not_found',
      );
      expect(await refusalOf(api.listTripPoints({vehicleId, tripId}))).toBe(
        'not_found',
      );
    }
  });
});
