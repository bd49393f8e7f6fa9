import type {VehicleEvent} from '@fobless/protocol';
import {eventApi, markRead, readMarkApi} from '../../src/store/api/eventApi';
import {pairedWorld} from './support/world';

const {events, unread} = eventApi.endpoints;
const {markAllRead} = readMarkApi.endpoints;

/** The Alerts tab is open, over `read` old alerts and `fresh` unread ones. */
async function withFeed({read = 0, fresh = 0}) {
  const world = await pairedWorld();
  const {app, backend, car, clock, pass, vehicleId} = world;
  const feed = {vehicleId, filter: 'alerts'} as const;
  const server = {listed: 0, listMs: 0, markMs: 0};
  const after = (ms: number) =>
    ms && new Promise<void>(resolve => clock.after(ms, resolve));
  await app.launch(({api}) => ({
    api: {
      ...api,
      async listEvents(input) {
        server.listed += 1;
        const page = await api.listEvents(input);
        await after(server.listMs);
        return page;
      },
      async markRead(input) {
        await after(server.markMs);
        return api.markRead(input);
      },
    },
  }));

  async function raise(count: number) {
    for (let turn = 0; turn < count; turn++) {
      car.body.set({ignitionOn: !car.body.state.get().ignitionOn});
      await pass(2000);
    }
  }
  const pages = () => events.select(feed)(app.state).data!.pages;
  const loadMore = () => events.initiate(feed, {direction: 'forward'});

  backend.seedHistory(car.serial, {alerts: read});
  await raise(fresh);
  await app.run(events.initiate(feed));
  await app.run(unread.initiate({vehicleId}));
  return {
    ...world,
    server,
    raise,
    loadMore,
    rows: (): VehicleEvent[] => pages().flatMap(page => page.items),
    counted: () => unread.select({vehicleId})(app.state).data!,
    async loadAll() {
      while (pages().at(-1)!.nextCursor) {
        await app.run(loadMore());
      }
      server.listed = 0;
    },
  };
}

const marks = (rows: VehicleEvent[]) => rows.map(({read}) => read);
const sizes = (rows: VehicleEvent[]) => [
  rows.length,
  new Set(rows.map(({id}) => id)).size,
];

test('the feed and the unread count follow new events and read marks', async () => {
  const {app, vehicleId, raise, rows, counted} = await withFeed({});
  await raise(3);
  expect(counted().count).toBe(3);

  await app.run(markRead(rows()[1]));
  expect(marks(rows())).toEqual([false, true, false]);

  await app.run(
    markAllRead.initiate({vehicleId, throughSeq: counted().latestSeq}),
  );
  expect(marks(rows())).toEqual([true, true, true]);
  expect(counted().count).toBe(0);
});

test('with 5,000 rows loaded, a new event costs one call and no row', async () => {
  const {server, raise, rows, loadAll} = await withFeed({read: 5000});
  expect(rows()).toHaveLength(50);
  await loadAll();
  await raise(1);

  expect(server.listed).toBe(1);
  expect(rows()[0].type).toBe('ignition_on');
  expect(sizes(rows())).toEqual([5001, 5001]);
});

test('more news than a page holds leaves no gap, and paging goes on from there', async () => {
  const {app, phone, pass, raise, rows, loadMore, loadAll} = await withFeed({
    read: 500,
  });
  await app.run(loadMore());
  phone.internet.set(false);
  await raise(60);
  phone.internet.set(true);
  await pass(1000);
  expect(sizes(rows())).toEqual([310, 310]);

  await loadAll();
  expect(sizes(rows())).toEqual([560, 560]);
});

test("another phone's mark of all reaches past the first page", async () => {
  const {addPhone, vehicleId, rows, counted, loadAll} = await withFeed({
    read: 500,
    fresh: 60,
  });
  await loadAll();
  const second = addPhone();
  await second.launch();
  await second.signIn();
  await second.run(
    markAllRead.initiate({vehicleId, throughSeq: counted().latestSeq}),
  );
  expect(marks(rows())).toEqual(Array(560).fill(true));
});

test('a mark shows before the server answers, and is taken back if it fails', async () => {
  const {app, pass, server, rows, counted} = await withFeed({fresh: 2});
  server.markMs = 1000;
  app.runtime.store.dispatch(markRead(rows()[0]));
  await pass(500);
  expect([marks(rows()), counted().count]).toEqual([[true, false], 1]);

  app.serverAnswers.set(false);
  await pass(1000);
  expect([marks(rows()), counted().count]).toEqual([[false, false], 2]);
});

test('a mark far down the list outlasts a page that was on its way', async () => {
  const {app, pass, server, rows, loadMore} = await withFeed({
    read: 500,
    fresh: 60,
  });
  await app.run(loadMore());
  server.listMs = 1000;
  app.runtime.store.dispatch(loadMore());
  await pass(100);
  await app.run(markRead(rows()[55]));
  await pass(5000);

  expect(rows()).toHaveLength(450);
  expect(marks(rows().slice(54, 57))).toEqual([false, true, false]);
});
