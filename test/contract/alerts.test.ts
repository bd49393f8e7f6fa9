import type {VehicleEvent} from '@fobless/protocol';
import {behindInternet} from '../../dev/api/behindInternet';
import {Observable} from '../../dev/standins/Observable';
import type {CloudServices} from '../../src/services/Services';
import {until} from '../support/until';
import {event} from './support/ScriptedUnit';
import {contract} from './support/world';

function subscribe({alerts}: CloudServices, after: number) {
  const heard: VehicleEvent[] = [];
  alerts.subscribe(alert => heard.push(alert), after);
  return heard;
}

const speeding = (value: number) => event('speeding', {value});
const valuesOf = (alerts: VehicleEvent[]) => alerts.map(({value}) => value);
const arrives = (heard: VehicleEvent[], value: number) =>
  until(() => valuesOf(heard).includes(value));

contract('the alert channel', world => {
  test("delivers every car's alerts in order, and no routine or foreign event", async () => {
    const first = await world.ownerWithScriptedUnit();
    const second = await world.ownerWithScriptedUnit(first);
    const foreign = await world.ownerWithScriptedUnit();
    const heard = subscribe(first, first.alertCursor);

    await first.report(speeding(1), event('lock_auto'));
    await foreign.report(speeding(99));
    await second.report(speeding(2));
    await first.report(speeding(3));

    await arrives(heard, 3);
    expect(heard).toMatchObject([
      {value: 1, vehicleId: first.vehicleId},
      {value: 2, vehicleId: second.vehicleId},
      {value: 3, vehicleId: first.vehicleId},
    ]);
  });

  test('catches up on several pages after a gap, while more arrive', async () => {
    const owner = await world.ownerWithScriptedUnit();
    const internet = new Observable(true);
    const heard = subscribe(behindInternet(owner, internet), 0);
    const values = Array.from({length: 130}, (_, n) => n);
    await owner.report(speeding(0));
    await arrives(heard, 0);

    internet.set(false);
    await owner.report(...values.slice(1, 101).map(speeding));
    expect(heard).toHaveLength(1);
    internet.set(true);
    for (const value of values.slice(101)) {
      await owner.report(speeding(value));
    }

    await arrives(heard, 129);
    expect(valuesOf(heard)).toEqual(values);
  });

  test('leaves out what is before the cursor, or was read on another phone', async () => {
    const {api, report, user, vehicleId} = await world.ownerWithScriptedUnit();
    await report(speeding(1));
    const newcomer = await world.signIn(user.email);
    await report(speeding(2));
    const [{id: eventId}] = (await api.listEvents({vehicleId})).items;
    await api.markRead({vehicleId, eventId});
    await report(speeding(3));

    const heard = subscribe(newcomer, newcomer.alertCursor);
    await arrives(heard, 3);
    expect(valuesOf(heard)).toEqual([3]);
  });

  test('stops when unsubscribed, and leaves the live feed open', async () => {
    const owner = await world.ownerWithScriptedUnit();
    const feed = await world.listen(owner);
    const before = subscribe(owner, 0);
    await owner.report(speeding(1));
    await arrives(before, 1);

    owner.alerts.unsubscribe();
    await owner.report(speeding(2));
    expect(feed.connected).toBe(true);
    const after = subscribe(owner, before[0].seq);
    await arrives(after, 2);
    expect([valuesOf(before), valuesOf(after)]).toEqual([[1], [2]]);
  });
});
