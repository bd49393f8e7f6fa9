import {fromBase64, openConfig} from '@fobless/protocol';
import {publish} from '../../server/bus/publish';
import {nodeCrypto} from '../../server/crypto/nodeCrypto';
import {clientOf, pair, signIn} from '../support/testClient';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {LivePhone} from './support/LivePhone';
import {command, snapshot} from './support/messages';
import {ScriptedUnit} from './support/ScriptedUnit';

const {server, pairedCar, onlineCar, simulate, startProcess} = withServer();

it('carries commands, states, alerts and revocations between a phone on one process and a car on another', async () => {
  const other = await startProcess();
  const owner = await pairedCar();
  const {api, unit, user, vehicleId} = owner;
  const phone = await LivePhone.watch(server.url, owner);
  const car = simulate(unit, {url: other.url});
  await until(() => phone.status?.online && phone.status.state?.position);

  expect(await api.sendCommand(command(vehicleId, 'arm'))).toMatchObject({
    command: {status: 'acked'},
    status: {online: true, state: {armed: true}},
  });

  car.body.set({doorOpen: true});
  expect(await phone.hearsOf('events')).toEqual({subject: 'events', vehicleId});
  expect((await api.listNewAlerts({after: 0})).items).toMatchObject([
    {type: 'alarm'},
  ]);
  await until(() => phone.status?.state?.alarmSounding);

  const lost = await signIn(server, user.email);
  const {keyId} = await pair(server, lost.api, unit);
  const lostPhone = await LivePhone.watch(other.url, {...lost, vehicleId});
  const {holders} = await api.listKeyHolders({vehicleId});
  await api.removePhone({
    phoneId: holders.find(holder => holder.keyId === keyId)!.phoneId,
  });
  await until(() => lostPhone.expired);
  const [vehicle] = (await api.listVehicles({})).vehicles;
  expect(
    openConfig(nodeCrypto, unit, fromBase64(vehicle!.sealedConfig))?.keyIds,
  ).toEqual([owner.keyId]);
  await until(
    () => phone.status?.state?.configVersion === vehicle!.configVersion,
  );
});

it('shows a car offline, and queues nothing for it, once its process is killed', async () => {
  const other = await startProcess();
  const car = await onlineCar(other.url);
  const phone = await LivePhone.watch(server.url, car);
  expect(phone.status?.online).toBe(true);

  await other.end('SIGKILL');
  await until(() => !phone.status?.online);
  expect(
    await car.api.sendCommand(command(car.vehicleId, 'lock')),
  ).toMatchObject({
    command: {error: 'car_offline'},
    status: {online: false},
  });
});

it('finishes a command and stores the last position before a graceful stop', async () => {
  const other = await startProcess();
  const {api, link, token, vehicleId} = await onlineCar(other.url);
  await link.state(1);
  const answer = clientOf(other.url, token).sendCommand(
    command(vehicleId, 'lock'),
  );
  await until(() => link.unread.length);

  const exitCode = other.end('SIGTERM');
  await until(async () => !(await fetch(`${other.url}/ready`)).ok);
  await link.obey(snapshot(2));
  expect((await answer).command.status).toBe('acked');
  expect(await link.closed).toEqual({code: 1001, reason: 'stopping'});
  expect(await exitCode).toBe(0);
  expect(await api.readStatus({vehicleId})).toMatchObject({
    online: false,
    state: {seq: 2},
  });
});

describe('two servers', () => {
  let otherUrl: string;
  beforeAll(async () => (otherUrl = (await server.startAnother()).url));

  it("let a unit's newer link replace its older one", async () => {
    const car = await onlineCar();
    const phone = await LivePhone.watch(server.url, car);
    const newer = await ScriptedUnit.logIn(otherUrl, car.unit);
    expect((await car.link.closed).reason).toBe('replaced');

    const lock = command(car.vehicleId, 'lock');
    const answer = car.api.sendCommand(lock);
    await newer.obey(snapshot(1));
    expect((await answer).command.status).toBe('acked');
    // It was told the outcome, and did not merely find it at the deadline.
    expect(Date.now()).toBeLessThan(lock.expiresAt);
    await until(() => phone.status?.state);
    expect(phone.statuses.filter(({online}) => !online)).toEqual([]);
  });

  it('send once a command that is posted to both', async () => {
    const {api, link, token, vehicleId} = await onlineCar();
    const locate = command(vehicleId, 'locate');
    const answers = Promise.all(
      [api, clientOf(otherUrl, token)].map(each => each.sendCommand(locate)),
    );
    await link.obey(snapshot(1));
    expect((await answers).map(answer => answer.command.status)).toEqual([
      'acked',
      'acked',
    ]);
    await link.ping();
    expect(link.unread).toEqual([]);
  });

  it('pass each other the states of watched vehicles only', async () => {
    const [watched, unwatched] = [
      await onlineCar(otherUrl),
      await onlineCar(otherUrl),
    ];
    const {unit} = await onlineCar();
    const listener = await server.context.pool.connect();
    const {rows} = await listener.query(
      'select node from unit_links where serial = $1',
      [unit.serial],
    );
    let heard = '';
    listener.on('notification', ({payload}) => (heard += payload));
    await listener.query(`listen fobless; listen fobless_${rows[0].node}`);

    await LivePhone.watch(server.url, watched);
    await unwatched.link.state(1, {batteryV: 11.11});
    await watched.link.state(1, {batteryV: 22.22});
    await until(() => heard.includes('22.22'));
    listener.release(true);
    expect(heard).not.toContain('11.11');
  });

  it('carry more messages at once than one notification holds', async () => {
    const car = await pairedCar();
    const phone = await LivePhone.watch(otherUrl, car);
    const vehicleIds = Array.from({length: 300}, () => crypto.randomUUID());
    await publish(
      server.context.db,
      vehicleIds.map(vehicleId => ({
        kind: 'changed',
        accountId: car.user.id,
        subject: 'trips',
        vehicleId,
      })),
    );
    const heard = () =>
      phone.changes.filter(({subject}) => subject === 'trips');
    await until(() => heard().length >= 300);
    expect(heard().map(({vehicleId}) => vehicleId)).toEqual(vehicleIds);
  });
});
