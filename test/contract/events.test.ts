import {until} from '../support/until';
import {event} from './support/ScriptedUnit';
import {contract, refusalOf, shortId} from './support/world';

const typesOf = ({items}: {items: {type: string}[]}) =>
  items.map(({type}) => type);

contract('events', world => {
  test('are listed latest first, with the routine ones apart', async () => {
    const {api, report, vehicleId} = await world.ownerWithScriptedUnit();
    const at = Date.now() - 60_000;
    await report(
      event('tow', {at, value: 80}),
      event('unlock_auto', {at: at + 1000}),
      event('alarm', {at: at + 2000, lat: null, lon: null, value: 0}),
    );
    const list = (filter?: any) => api.listEvents({vehicleId, filter});

    expect((await list()).items).toMatchObject([
      {vehicleId, type: 'alarm', lat: null, lon: null, value: 0, read: false},
      {vehicleId, type: 'tow', at, lat: 48, lon: 11, value: 80, read: false},
    ]);
    expect((await list('routine')).items).toMatchObject([
      {type: 'unlock_auto', read: true},
    ]);
    expect(typesOf(await list('all'))).toEqual(['alarm', 'unlock_auto', 'tow']);
  });

  test('pages neither skip nor repeat, at equal times and while more arrive', async () => {
    const {api, report, vehicleId} = await world.ownerWithScriptedUnit();
    const at = Date.now() - 60_000;
    await report(...[1, 2, 3, 4].map(value => event('speeding', {at, value})));

    const first = await api.listEvents({vehicleId, limit: 2});
    await report(event('tow'));
    const cursor = first.nextCursor!;
    const second = await api.listEvents({vehicleId, limit: 2, cursor});
    expect([...first.items, ...second.items].map(({value}) => value)).toEqual([
      4, 3, 2, 1,
    ]);
    expect(second.nextCursor).toBeNull();

    expect(await refusalOf(api.listEvents({vehicleId, limit: 201}))).toBe(
      'invalid_input: limit',
    );
    expect(await refusalOf(api.listEvents({vehicleId, cursor: '?'}))).toBe(
      'invalid_input: cursor',
    );
  });

  test('are marked read singly, or up to the latest that was seen', async () => {
    const {api, report, vehicleId} = await world.ownerWithScriptedUnit();
    const unread = () => api.countUnread({vehicleId});
    expect(await unread()).toEqual({count: 0, latestSeq: 0});

    await report(
      event('ignition_on'),
      event('speeding'),
      event('ignition_off'),
    );
    const [latest, middle] = (await api.listEvents({vehicleId})).items;
    await api.markRead({vehicleId, eventId: middle.id});
    expect(await unread()).toEqual({count: 2, latestSeq: latest.seq});

    await report(event('tow'));
    await api.markAllRead({vehicleId, throughSeq: latest.seq});
    expect((await unread()).count).toBe(1);
    expect(typesOf(await api.listNewAlerts({after: 0}))).toEqual(['tow']);
    expect(await refusalOf(api.markRead({vehicleId, eventId: 'none'}))).toBe(
      'not_found',
    );
  });

  test('the unread count stops at 100', async () => {
    const {api, report, vehicleId} = await world.ownerWithScriptedUnit();
    await report(...Array(100).fill(event('speeding')));
    await report(event('speeding'));
    const [{seq}] = (await api.listEvents({vehicleId})).items;
    expect(await api.countUnread({vehicleId})).toEqual({
      count: 100,
      latestSeq: seq,
    });
  });

  test('one that is switched off is logged as read; an urgent one is mailed', async () => {
    const {api, report, user, vehicle, vehicleId} =
      await world.ownerWithScriptedUnit();
    await api.saveSettings({
      vehicleId,
      alerts: {...vehicle.alerts, ignition: false},
    });
    await report(event('ignition_on'), event('tow'));
    expect((await api.listEvents({vehicleId})).items).toMatchObject([
      {type: 'tow', read: false},
      {type: 'ignition_on', read: true},
    ]);
    await until(() =>
      world.backend
        .mailsTo(user.email)
        .some(({subject}) => /tow/i.test(subject)),
    );
  });

  test('an SOS is logged once, and not in the future', async () => {
    const {api, vehicleId} = await world.pair();
    const sos = {
      vehicleId,
      id: shortId(),
      at: Date.UTC(2100, 0),
      lat: 48.5,
      lon: 11.25,
    };
    const logged = await api.logSos(sos);
    expect(logged).toMatchObject({
      type: 'sos',
      lat: 48.5,
      lon: 11.25,
      read: false,
    });
    expect(logged.at).toBeLessThanOrEqual(Date.now());
    expect(await api.logSos(sos)).toEqual(logged);
    expect((await api.listEvents({vehicleId})).items).toEqual([logged]);
  });
});
