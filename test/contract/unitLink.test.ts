import {fromBase64, openConfig} from '@fobless/protocol';
import {portableCrypto} from '../../dev/standins/portableCrypto';
import {until} from '../support/until';
import {event, snapshot} from './support/ScriptedUnit';
import {contract} from './support/world';

contract('the unit link', world => {
  test('welcomes a unit with the configuration that it lacks', async () => {
    const {unit, vehicle} = await world.pair();
    const first = world.scriptedUnit();
    expect(await first.logIn(unit, 0)).toMatchObject({
      sealedConfig: vehicle.sealedConfig,
    });

    const second = world.scriptedUnit();
    expect(await second.logIn(unit, 1)).toMatchObject({sealedConfig: null});
    await until(() => first.closed);
    second.send({type: 'ping', uptimeMs: 50});
    expect((await second.next('pong')).now).toBeLessThanOrEqual(Date.now());
  });

  test('hangs up on a wrong secret and on an unknown serial', async () => {
    const unit = await world.backend.mintUnit();
    for (const wrong of [{secret: new Uint8Array(32)}, {serial: 'FB-NONE'}]) {
      expect(await world.scriptedUnit().logIn({...unit, ...wrong})).toBeNull();
    }
  });

  test('keeps the state with the highest number', async () => {
    const {api, link, report, vehicleId} = await world.ownerWithScriptedUnit();
    link.send({type: 'state', state: snapshot({seq: 8, locked: true})});
    link.send({type: 'state', state: snapshot({seq: 7, locked: false})});
    await report(event('lock_auto'));
    expect(await api.readStatus({vehicleId})).toMatchObject({
      online: true,
      state: {seq: 8, locked: true},
    });
  });

  test('stores a repeated report once, and moves past an unreadable one', async () => {
    const {api, report, vehicleId} = await world.ownerWithScriptedUnit();
    expect(await report(event('ignition_on', {seq: 1}))).toBe(1);
    expect(
      await report(
        event('ignition_on', {seq: 1}),
        event('speeding', {seq: 2, lat: 200}),
        event('ignition_off', {seq: 3}),
      ),
    ).toBe(3);
    expect((await api.listEvents({vehicleId})).items).toMatchObject([
      {type: 'ignition_off'},
      {type: 'ignition_on'},
    ]);
  });

  test("notes a key's use over Bluetooth", async () => {
    const {api, keyId, report, vehicleId} = await world.ownerWithScriptedUnit();
    const at = Date.now();
    await report({kind: 'key_used', keyId, at});
    const {holders} = await api.listKeyHolders({vehicleId});
    expect(holders).toMatchObject([{keyId, lastUsedAt: at}]);
  });

  test("a buyer gets nothing that was left in the seller's outbox", async () => {
    const seller = await world.ownerWithScriptedUnit();
    await seller.report(event('ignition_on'));
    await seller.api.unpair({
      vehicleId: seller.vehicleId,
      proof: seller.proof('unpair'),
    });
    const {api, vehicleId} = await world.pair(undefined, seller.unit);

    expect(await seller.report(event('speeding'), {kind: 'trip_start'})).toBe(
      3,
    );
    await seller.link.report(vehicleId, [event('alarm')]);
    expect((await api.listEvents({vehicleId})).items).toMatchObject([
      {type: 'alarm'},
    ]);
    expect((await api.listTrips({vehicleId})).items).toEqual([]);
  });

  test('a wiped unit loses its keys, and numbers its reports afresh', async () => {
    const {api, order, report, unit, vehicleId} =
      await world.ownerWithScriptedUnit();
    await report(event('ignition_on'));
    const wiped = {...unit, epoch: 2};
    const link = world.scriptedUnit();

    const welcome = await link.logIn(wiped);
    expect(
      openConfig(portableCrypto, wiped, fromBase64(welcome!.sealedConfig!)),
    ).toMatchObject({
      ownershipId: vehicleId,
      keyIds: [],
    });
    expect(await link.report(vehicleId, [event('alarm')])).toBe(1);
    expect((await api.listEvents({vehicleId})).items).toHaveLength(2);
    expect((await api.sendCommand(order('unlock'))).command.error).toBe(
      'key_not_recognised',
    );
    expect(await world.scriptedUnit().logIn(unit)).toBeNull();
  });
});
