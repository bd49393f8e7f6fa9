import fc from 'fast-check';
import {withServer} from './support/fixtures';
import {
  event,
  hello,
  point,
  snapshot,
  tripEnd,
  tripStart,
} from './support/messages';
import {ScriptedUnit} from './support/ScriptedUnit';

const {server, pairedCar, onlineCar, metric} = withServer();

const oddValue = fc.oneof(
  fc.constantFrom(
    0,
    -1,
    0.5,
    1e-300,
    400,
    2 ** 31 - 1,
    2 ** 31,
    8.64e15,
    Number.MAX_SAFE_INTEGER,
    '\u0000',
    "'",
    undefined,
  ),
  fc.jsonValue({maxDepth: 2}),
);

/** Replaces some of a message's values, picked by their place in its JSON. */
function damage(message: object, changes: [number, unknown][]) {
  let places = -1;
  JSON.stringify(message, (_, value) => {
    places++;
    return value;
  });
  const replacements = new Map(
    changes.map(([place, value]) => [1 + (place % places), value]),
  );
  let place = -1;
  return JSON.stringify(message, (_, value) =>
    replacements.has(++place) ? replacements.get(place) : value,
  );
}

it('answers or closes on any damaged message, and keeps the history readable', async () => {
  const {api, unit, keyId, vehicleId} = await pairedCar();
  const bystander = await onlineCar();
  const outcomes = {answered: 0, closed: 0};
  let trip = 0;

  const reports = () => ({
    type: 'reports',
    ownershipId: vehicleId,
    reports: [
      tripStart(trip),
      point(trip + 1, {trip}),
      event(trip + 2, 'speeding', {value: 90}),
      {kind: 'key_used', seq: trip + 3, at: Date.now(), keyId},
      tripEnd(trip + 4, {trip}),
    ],
  });
  const makers = [
    reports,
    reports,
    () => ({type: 'state', state: snapshot(trip)}),
    () => ({
      type: 'result',
      commandId: keyId,
      refusal: null,
      state: snapshot(trip),
    }),
    () => hello(unit, 'AAAAAAAAAAAAAAAAAAAAAA=='),
  ];

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom<() => object>(...makers),
      fc.array(fc.tuple(fc.nat(), oddValue), {minLength: 1, maxLength: 3}),
      fc.oneof(
        {weight: 5, arbitrary: fc.constant(undefined)},
        {weight: 1, arbitrary: fc.nat(300)},
      ),
      async (make, changes, cutAt) => {
        trip += 5;
        const link = await ScriptedUnit.logIn(server.url, unit);
        link.socket.send(damage(make(), changes).slice(0, cutAt));
        const answer = make === reports ? link.next('ack') : link.ping();
        outcomes[
          await answer.then(
            () => 'answered' as const,
            () => 'closed' as const,
          )
        ]++;
        await link.leave();
      },
    ),
    {seed: 7, numRuns: 150},
  );

  expect(Math.min(outcomes.answered, outcomes.closed)).toBeGreaterThan(20);
  expect(await metric('reports_deferred_total')).toBe(0);
  expect(await bystander.report(point(2))).toBe(2);
  // The server checks each response against its schema, so a bad row would fail these.
  await api.readStatus({vehicleId});
  await api.listEvents({vehicleId, limit: 200});
  for (const {id} of (await api.listTrips({vehicleId, limit: 200})).items) {
    await api.listTripPoints({vehicleId, tripId: id});
  }
});
