import {until} from '../support/until';
import {event, snapshot} from './support/ScriptedUnit';
import {contract} from './support/world';

contract('the live feed', world => {
  test('gives a watched car at once, then with each change', async () => {
    const owner = await world.ownerWithCar();
    const {car, live, vehicleId} = owner;
    live.watch([vehicleId]);
    const {statuses} = await world.listen(owner);
    expect(await until(() => statuses[0])).toMatchObject({
      vehicleId,
      online: true,
      state: {doorOpen: false},
    });

    car.body.set({doorOpen: true});
    await until(() => statuses.at(-1)?.state?.doorOpen);
    car.mobileSignal.set(false);
    await until(() => statuses.at(-1)?.online === false);
    expect(statuses.at(-1)?.state?.doorOpen).toBe(true);
  });

  test("a watch replaces the last one, and leaves out another account's car", async () => {
    const first = await world.ownerWithScriptedUnit();
    const second = await world.ownerWithScriptedUnit(first);
    const foreign = await world.ownerWithScriptedUnit();
    const {statuses} = await world.listen(first);
    const heardOf = (id: string) =>
      statuses.filter(({vehicleId}) => vehicleId === id);

    first.live.watch([first.vehicleId]);
    await until(() => heardOf(first.vehicleId).length);
    first.live.watch([foreign.vehicleId, second.vehicleId]);
    await until(() => heardOf(second.vehicleId).length);
    for (const {link, report} of [first, foreign, second]) {
      link.send({type: 'state', state: snapshot({armed: true})});
      await report(event('lock_auto'));
    }

    await until(() => heardOf(second.vehicleId).at(-1)?.state);
    expect(heardOf(first.vehicleId).at(-1)?.state).toBeNull();
    expect(heardOf(foreign.vehicleId)).toEqual([]);
  });

  test("tells the account's phones what to fetch again, and nobody else", async () => {
    const owner = await world.ownerWithScriptedUnit();
    const {api, report, unit, user, vehicleId} = owner;
    const {changes} = await world.listen(await world.signIn(user.email));
    const stranger = await world.listen(await world.signIn());
    const causes = {
      account: () => api.savePreferences({timeZone: 'Europe/Madrid'}),
      vehicles: () => api.saveSettings({vehicleId, plate: 'AB 1'}),
      keys: () => world.pair(owner, unit),
      events: () => report(event('tow')),
      trips: () => report({kind: 'trip_start'}),
    };
    for (const [subject, cause] of Object.entries(causes)) {
      changes.length = 0;
      await cause();
      expect(
        await until(() => changes.find(change => change.subject === subject)),
      ).toEqual({
        subject,
        vehicleId: subject === 'account' ? null : vehicleId,
      });
    }
    expect(stranger.changes).toEqual([]);
  });

  test('ends with its session, and comes back with the next', async () => {
    const phone = await world.signIn();
    const other = await world.signIn(phone.user.email);
    const heard = await world.listen(phone);

    await other.api.setPassword({password: 'a longer new one'});
    await until(() => heard.expired);
    expect(heard.connected).toBe(false);

    phone.api.setToken(other.token);
    await until(() => heard.connected);
  });

  test('refuses an unknown session', async () => {
    const phone = world.signedOut();
    phone.api.setToken('unknown');
    expect(await world.listen(phone)).toMatchObject({
      connected: false,
      expired: true,
    });
  });
});
