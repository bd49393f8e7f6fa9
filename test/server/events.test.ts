import {outcomesOf} from '../support/outcomes';
import {DEFAULT_SETTINGS} from '@fobless/protocol';
import {pair, signIn} from '../support/testClient';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {event} from './support/messages';
import {ScriptedUnit} from './support/ScriptedUnit';

const {server, pairedCar, onlineCar, query} = withServer();

async function subjectsOfAlerts(email: string) {
  await until(
    async () => !(await query('select from graphile_worker.jobs')).length,
  );
  const subjects = server.inbox.mailsTo(email).map(({subject}) => subject);
  return subjects.filter(subject => !/key/i.test(subject));
}

it('stores as read what raises no alert, and mails each urgent alert once', async () => {
  const {api, user, vehicleId, report} = await onlineCar();
  await api.saveSettings({
    vehicleId,
    alerts: {...DEFAULT_SETTINGS.alerts, alarm: false},
  });
  const events = [
    event(1, 'lock_auto'),
    event(2, 'alarm'),
    event(3, 'speeding'),
    event(4, 'tow'),
  ];
  await report(...events);
  await report(...events);

  const {items} = await api.listEvents({vehicleId, filter: 'all'});
  expect(items.map(({type, read}) => [type, read])).toEqual([
    ['tow', false],
    ['speeding', false],
    ['alarm', true],
    ['lock_auto', true],
  ]);
  expect((await api.listEvents({vehicleId, filter: 'routine'})).items).toEqual(
    items.slice(3),
  );
  expect(await subjectsOfAlerts(user.email)).toEqual([
    expect.stringMatching(/tow/i),
  ]);
});

it('pages by time, whatever the order of arrival', async () => {
  const {api, vehicleId, report} = await onlineCar();
  const now = Date.now();
  await report(
    ...[0, 2000, 0, 1000, 0].map((ago, n) =>
      event(n + 1, 'speeding', {at: now - ago, value: n}),
    ),
  );
  const values = [];
  let cursor: string | undefined;
  do {
    const page = await api.listEvents({vehicleId, cursor, limit: 2});
    values.push(page.items.map(({value}) => value));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(values).toEqual([[4, 2], [0, 3], [1]]);
});

it('marks one as read, or all up to the one that the phone has seen', async () => {
  const {api, vehicleId, report} = await onlineCar();
  await report(
    event(1, 'speeding'),
    event(2, 'speeding'),
    event(3, 'speeding'),
  );
  const [oldest, middle, latest] = (await api.listNewAlerts({after: 0})).items;

  await api.markRead({vehicleId, eventId: oldest!.id});
  await api.markRead({vehicleId, eventId: oldest!.id});
  expect(await api.countUnread({vehicleId})).toEqual({
    count: 2,
    latestSeq: latest!.seq,
  });
  await api.markAllRead({vehicleId, throughSeq: middle!.seq});
  expect(await api.listNewAlerts({after: 0})).toEqual({
    items: [latest],
    more: false,
  });
  for (const eventId of ['none', vehicleId]) {
    await expect(api.markRead({vehicleId, eventId})).rejects.toMatchObject({
      code: 'not_found',
    });
  }
});

it('logs and mails an SOS once, however often it is sent', async () => {
  const {api, user, vehicleId} = await pairedCar();
  const sos = {
    vehicleId,
    id: '0123456789abcdef',
    at: Date.now(),
    lat: 48,
    lon: 11,
  };
  const [first, second] = await Promise.all([api.logSos(sos), api.logSos(sos)]);
  expect(first).toMatchObject({type: 'sos', at: sos.at, lat: 48, read: false});
  expect(second).toEqual(first);
  expect((await signIn(server, user.email)).alertCursor).toBe(first.seq);
  expect(await subjectsOfAlerts(user.email)).toEqual([
    expect.stringContaining('SOS'),
  ]);
});

it("skips no alert for a phone that follows `seq` while the account's cars report on two servers", async () => {
  const {api} = await signIn(server);
  const urls = [server.url, (await server.startAnother()).url];
  const cars = [];
  for (const url of [...urls, ...urls]) {
    const {unit, vehicleId} = await pair(server, api);
    cars.push({vehicleId, link: await ScriptedUnit.logIn(url, unit)});
  }
  let reporting = true;
  const reported = Promise.all(
    cars.map(async ({link, vehicleId}) => {
      for (let seq = 1; seq <= 25; seq++) {
        await link.report(vehicleId, [event(seq, 'speeding')]);
      }
    }),
  ).finally(() => (reporting = false));

  const seen: number[] = [];
  for (let mayBeMore = true; mayBeMore;) {
    mayBeMore = reporting;
    const {items, more} = await api.listNewAlerts({
      after: seen.at(-1) ?? 0,
      limit: 7,
    });
    seen.push(...items.map(({seq}) => seq));
    mayBeMore ||= more;
  }
  await reported;
  expect(new Set(seen).size).toBe(100);
});

it("takes 60 of an account's SOS events an hour, so that its mail cannot fill the queue", async () => {
  const {api, vehicleId} = await onlineCar();
  const sos = {vehicleId, at: Date.now(), lat: null, lon: null};
  expect(
    await outcomesOf(62, n =>
      api.logSos({...sos, id: String(n).padStart(16, '0')}),
    ),
  ).toEqual({ok: 60, rate_limited: 2});
});
