import {dateSnapshot} from '@fobless/protocol';
import {publish} from '../../server/bus/publish';
import {outcomeOf} from '../support/outcomes';
import {duringOutage, holdOpen} from '../support/testDatabase';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {LivePhone} from './support/LivePhone';
import {command, point, snapshot} from './support/messages';
import {ScriptedUnit} from './support/ScriptedUnit';

const {server, pairedCar, onlineCar, query, metric} = withServer();

it('shows a car offline whose new link ends before its welcome', async () => {
  const car = await onlineCar();
  const phone = await LivePhone.watch(server.url, car);
  const online = await metric('units_online');
  const held = await holdOpen(
    server.database.url,
    'lock table trips in exclusive mode',
  );
  const newer = new ScriptedUnit(server.url);
  await newer.greet(car.unit);
  await car.link.closed;
  await newer.leave();
  await until(async () => (await metric('units_online')) < online);
  await held.commit();

  await until(() => !phone.status?.online);
  expect(newer.unread).toEqual([]);
});

it('keeps a car offline when its last state arrives after the news that it left', async () => {
  const car = await onlineCar();
  const phone = await LivePhone.watch(server.url, car);
  const [{node}] = await query(
    `select node from unit_links where serial = '${car.unit.serial}'`,
  );
  await car.link.leave();
  await until(() => !phone.status?.online);

  const state = dateSnapshot(snapshot(1), car.vehicleId, 'cloud', Date.now());
  await publish(server.context.db, [{kind: 'state', state}], node);
  await until(() => phone.status?.state);
  expect(phone.status).toMatchObject({online: false, state});
});

it("adds no point to another car's trip that took the id of one lost in a failover", async () => {
  const [first, second] = [await onlineCar(), await onlineCar()];
  const phone = await LivePhone.watch(server.url, first);
  await first.report(point(2));
  const [{id}] = await query(
    `delete from trips where vehicle_id = '${first.vehicleId}' returning id`,
  );
  await query(`alter table trips alter id restart with ${id}`);
  await duringOutage(server.database.name, async () => {});
  await until(() => phone.changes.some(({vehicleId}) => !vehicleId));

  await second.report(point(2, {lat: 20}));
  await first.report(point(3, {lat: 10}));
  const {items} = await second.api.listTripPoints({
    vehicleId: second.vehicleId,
    tripId: String(id),
  });
  expect(items.map(({lat}) => lat)).toEqual([20]);
});

it('finds no car for a command or an SOS that an unpairing overtakes', async () => {
  const {api, vehicleId} = await pairedCar();
  const unpairing = await holdOpen(
    server.database.url,
    `delete from vehicles where id = '${vehicleId}'`,
  );
  const lock = command(vehicleId, 'lock');
  const sos = {vehicleId, id: lock.id, at: Date.now(), lat: null, lon: null};
  const outcomes = Promise.all(
    [api.sendCommand(lock), api.logSos(sos)].map(outcomeOf),
  );
  await until(async () => (await unpairing.countWaiting()) === 2);
  await unpairing.commit();
  expect(await outcomes).toEqual(['not_found', 'not_found']);
});
