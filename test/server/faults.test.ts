import {publish} from '../../server/bus/publish';
import {signIn} from '../support/testClient';
import {administer, duringOutage, holdOpen} from '../support/testDatabase';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {LivePhone} from './support/LivePhone';
import {event, point} from './support/messages';
import {ScriptedUnit} from './support/ScriptedUnit';
import {freePort} from './support/serverProcess';

const {server, pairedCar, onlineCar, startProcess, query, metric} =
  withServer();

/** Eight cars that report as fast as they are acknowledged, and send again what was not. */
async function startTraffic(url: string) {
  const cars = await Promise.all(
    Array.from({length: 8}, async () => ({...(await pairedCar()), acked: 1})),
  );
  let running = true;
  const drives = cars.map(async car => {
    let link: ScriptedUnit | null = null;
    while (running) {
      const reports = [
        point(car.acked + 1),
        point(car.acked + 2),
        event(car.acked + 3, 'speeding'),
      ];
      car.acked = await until(async () => {
        const giveUp = setTimeout(() => link?.leave(), 5000);
        try {
          link ??= await ScriptedUnit.logIn(url, car.unit);
          return await link.report(car.vehicleId, reports);
        } catch {
          return (link = null);
        } finally {
          clearTimeout(giveUp);
        }
      });
    }
  });

  async function storedFor({vehicleId}: {vehicleId: string}) {
    const [{stored}] = await query(`select
      (select count(*) from events where vehicle_id = '${vehicleId}') +
      (select count(*) from trip_points join trips on id = trip_id where vehicle_id = '${vehicleId}') as stored`);
    return stored;
  }
  return {
    async flows() {
      const before = cars.map(({acked}) => acked);
      await until(() => cars.every(({acked}, n) => acked > before[n]! + 15));
    },
    /** For each car, the reports stored less the reports acknowledged. */
    surplus: () =>
      Promise.all(
        cars.map(async car => 1 - car.acked + (await storedFor(car))),
      ),
    async stop() {
      running = false;
      await Promise.all(drives);
    },
  };
}

const cutConnections = (name = '%') =>
  administer(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${server.database.name}' and application_name like '${name}'`);
const allowConnections = (allow: boolean) =>
  administer(
    `alter database ${server.database.name} allow_connections ${allow}`,
  );
const isReady = async () => (await fetch(`${server.url}/ready`)).ok;

it('stores every acknowledged report exactly once when killed in mid-ingest', async () => {
  const port = await freePort();
  const doomed = await startProcess(port);
  const traffic = await startTraffic(doomed.url);
  await traffic.flows();
  await doomed.end('SIGKILL');
  const whileDown = await traffic.surplus();

  await startProcess(port);
  await traffic.flows();
  await traffic.stop();
  expect(Math.min(...whileDown)).toBeGreaterThanOrEqual(0);
  expect(await traffic.surplus()).toEqual(Array(8).fill(0));
});

it('stores every report exactly once through cut connections and an outage', async () => {
  const traffic = await startTraffic(server.url);
  for (let cuts = 0; cuts < 3; cuts++) {
    await traffic.flows();
    await cutConnections();
  }
  await traffic.flows();
  await duringOutage(server.database.name, async () => {
    await until(() => metric('reports_deferred_total'));
    expect(await isReady()).toBe(false);
  });

  await traffic.flows();
  await traffic.stop();
  await until(isReady);
  expect(await traffic.surplus()).toEqual(Array(8).fill(0));
});

it('makes good what it missed while it could not listen', async () => {
  const car = await onlineCar();
  const {api, vehicleId} = car;
  const second = await signIn(server, car.user.email);
  const staying = await LivePhone.watch(server.url, car);
  const leaving = await LivePhone.watch(server.url, {...second, vehicleId});
  const seller = await onlineCar();
  const sellersPhone = await LivePhone.watch(server.url, seller);

  // Requests go on over the pool's connections, while the listener's stays cut.
  const pooled = await Promise.all(
    [1, 2, 3, 4, 5].map(() => server.context.pool.connect()),
  );
  pooled.forEach(client => client.release());
  await allowConnections(false);
  try {
    await cutConnections('fobless-bus');
    await until(async () => !(await isReady()));
    await api.saveSettings({vehicleId, speedLimitKmh: 50});
    await second.api.signOut({});
    await seller.api.unpair({
      vehicleId: seller.vehicleId,
      proof: seller.proof('unpair'),
    });
    const buyer = await pairedCar(seller.unit);

    // The buyer's phone has carried the configuration over Bluetooth.
    await seller.link.state(1, {configVersion: buyer.vehicle.configVersion});
    await seller.link.report(buyer.vehicleId, [event(1, 'speeding')]);
    expect((await buyer.api.listNewAlerts({after: 0})).items).toHaveLength(1);
    expect((await buyer.api.listVehicles({})).statuses).toMatchObject([
      {state: {seq: 1}},
    ]);
    expect([car.link.unread, leaving.expired]).toEqual([[], false]);
  } finally {
    await allowConnections(true);
  }

  await car.link.next('config');
  await until(() => leaving.expired);
  await until(() =>
    staying.changes.some(
      change => change.subject === 'vehicles' && !change.vehicleId,
    ),
  );
  expect(sellersPhone.statuses.filter(({state}) => state)).toEqual([]);
});

it('holds one message a unit while the database stalls, however many it sends', async () => {
  const {link, vehicleId, report} = await onlineCar();
  await report(point(2));
  const before = await metric('reports_acknowledged_total');
  const held = await holdOpen(
    server.database.url,
    'lock table trip_points in exclusive mode',
  );
  for (let seq = 3; seq < 1000; seq++) {
    link.send({type: 'reports', ownershipId: vehicleId, reports: [point(seq)]});
  }
  await link.ping();
  const unreadWhileStalled = [...link.unread];
  await held.commit();

  expect(unreadWhileStalled).toEqual([]);
  expect((await link.next('ack')).seq).toBe(3);
  expect(await report(point(4))).toBe(4);
  expect(await metric('reports_acknowledged_total')).toBe(before + 2);
});

it('mails an alert once SMTP is back', async () => {
  const {user, report} = await onlineCar();
  await server.inbox.stop();
  await report(event(1, 'tow', {value: 120}));
  await until(async () => {
    const failed = await query(
      "select from graphile_worker.jobs where task_identifier = 'alert-mail' and last_error is not null",
    );
    return failed.length;
  });
  await server.inbox.start();

  const alerts = () =>
    server.inbox
      .mailsTo(user.email)
      .filter(({subject}) => /tow/i.test(subject));
  await until(() => alerts().length);
  expect(alerts()).toHaveLength(1);
});

it('drops a unit that pings on and reads nothing', async () => {
  const [{api, link, vehicleId}, other] = [
    await onlineCar(),
    await onlineCar(),
  ];
  link.tcp.pause();
  // Each ping of the WebSocket itself has the server write a pong of the same size.
  await until(() => {
    for (
      let pings = 0;
      pings < 1000 && link.socket.readyState === link.socket.OPEN;
      pings++
    ) {
      link.socket.ping(Buffer.alloc(125));
    }
    return api.readStatus({vehicleId}).then(({online}) => !online);
  });
  await link.leave();
  expect(await other.report(point(2))).toBe(2);
});

it('drops a phone that stops reading, and serves the others', async () => {
  const [slow, other] = [await pairedCar(), await onlineCar()];
  const slowPhone = await LivePhone.watch(server.url, slow);
  const otherPhone = await LivePhone.watch(server.url, other);
  const {ws} = slowPhone.socket.io.engine.transport as any;
  ws.pause();

  // Long messages, to fill the system's buffers sooner.
  await until(async () => {
    await publish(
      server.context.db,
      Array.from({length: 200}, (_, n) => ({
        kind: 'changed',
        accountId: slow.user.id,
        subject: 'trips',
        vehicleId: String(n).padEnd(7000),
      })),
    );
    return metric('phones_dropped_total{reason="slow_reader"}');
  });
  ws.terminate();
  await other.link.state(1);
  expect(await until(() => otherPhone.status?.state)).toMatchObject({seq: 1});
});
