import {
  DEFAULT_SETTINGS,
  fromBase64,
  MAX_KEYS_PER_VEHICLE,
  openConfig,
  phoneSecret,
  toBase64,
} from '@fobless/protocol';
import {portableCrypto} from '../../dev/standins/portableCrypto';
import {registration, type TestUnit} from '../support/testClient';
import {until} from '../support/until';
import {contract, refusalOf} from './support/world';

const opened = (unit: TestUnit, {sealedConfig}: {sealedConfig: string}) =>
  openConfig(portableCrypto, unit, fromBase64(sealedConfig));

contract('pairing', world => {
  test('gives a vehicle, a key that the unit can derive, and a mail', async () => {
    const {api, user, unit, vehicle, vehicleId, keyId, secret} =
      await world.pair();
    expect(vehicle).toMatchObject({
      ...DEFAULT_SETTINGS,
      ownerId: user.id,
      unitSerial: unit.serial,
      setupDone: false,
      serviceUntil: null,
      configVersion: 1,
    });
    expect(secret).toBe(toBase64(phoneSecret(portableCrypto, unit, keyId)));
    expect(opened(unit, vehicle)).toMatchObject({
      version: 1,
      ownershipId: vehicleId,
      keyIds: [keyId],
    });
    expect(await api.listVehicles({})).toMatchObject({
      vehicles: [vehicle],
      statuses: [{vehicleId, online: false, state: null}],
    });
    const mail = await until(() => world.backend.mailsTo(user.email)[0]);
    expect(mail.subject).toMatch(/key/i);
  });

  test('a wrong code makes no vehicle, and spends the challenge', async () => {
    const {api} = await world.signIn();
    const request = await registration(api, await world.backend.mintUnit());
    const code = request.code === '000000' ? '000001' : '000000';
    expect(await refusalOf(api.registerUnit({...request, code}))).toBe(
      'wrong_code',
    );
    expect(await refusalOf(api.registerUnit(request))).toBe('pairing_failed');
    expect((await api.listVehicles({})).vehicles).toEqual([]);
  });

  test("takes the unit's own answer to this account's challenge", async () => {
    const {api} = await world.signIn();
    const other = await world.signIn();
    const unit = await world.backend.mintUnit();
    const requests = [
      await registration(api, {...unit, secret: new Uint8Array(32)}),
      await registration(other.api, unit),
    ];
    for (const request of requests) {
      expect(await refusalOf(api.registerUnit(request))).toBe('pairing_failed');
    }
  });

  test("an unknown unit and another account's are refused", async () => {
    const {api} = await world.signIn();
    const unit = await world.backend.mintUnit();
    const tooLate = await registration(api, unit);
    await world.pair(undefined, unit);
    const start = (serial: string) => refusalOf(api.startPairing({serial}));
    expect(await start('FB-NONE')).toBe('unknown_unit');
    expect(await start(` ${unit.serial.toLowerCase()}`)).toBe('unit_owned');
    expect(await refusalOf(api.registerUnit(tooLate))).toBe('unit_owned');
  });

  test('each phone has one key, up to the most that a unit holds', async () => {
    const first = await world.pair();
    const {unit, user} = first;
    const addPhone = async () =>
      world.pair(await world.signIn(user.email), unit);
    const others: string[] = [];
    while (others.length < MAX_KEYS_PER_VEHICLE - 1) {
      others.push((await addPhone()).keyId);
    }
    expect(await refusalOf(addPhone())).toBe('too_many_keys');

    const again = await world.pair(first, unit);
    expect(again.vehicleId).toBe(first.vehicleId);
    expect(opened(unit, again.vehicle)?.keyIds).toEqual([
      ...others,
      again.keyId,
    ]);
  });

  test('after a wipe, only keys of the new epoch remain', async () => {
    const {unit, user, vehicleId} = await world.pair();
    const wiped = {...unit, epoch: 2};
    const after = await world.pair(await world.signIn(user.email), wiped);
    expect(opened(wiped, after.vehicle)).toMatchObject({
      ownershipId: vehicleId,
      keyIds: [after.keyId],
    });
    expect(await refusalOf(world.pair(after, unit))).toBe('pairing_failed');
  });

  test('unpairing takes a fresh proof, and frees the unit', async () => {
    const {api, unit, vehicleId, proof} = await world.pair();
    const unpair = (...claim: Parameters<typeof proof>) =>
      api.unpair({vehicleId, proof: proof(...claim)});
    expect(await refusalOf(unpair('service/5'))).toBe('key_not_recognised');
    expect(await refusalOf(unpair('unpair', Date.now() - 1))).toBe(
      'proof_expired',
    );

    expect(opened(unit, await unpair('unpair'))).toMatchObject({
      version: 2,
      ownershipId: null,
      keyIds: [],
    });
    expect((await api.listVehicles({})).vehicles).toEqual([]);
    expect(await refusalOf(unpair('unpair'))).toBe('not_found');
    expect((await world.pair(undefined, unit)).vehicle.configVersion).toBe(3);
  });
});
