import {until} from '../support/until';
import {contract, refusalOf} from './support/world';

contract("a vehicle's settings", world => {
  test('only the fields sent change, and text is tidied', async () => {
    const {api, vehicle, vehicleId} = await world.pair();
    await api.saveSettings({
      vehicleId,
      plate: ' M  AB 12 ',
      sosPhone: '+14155550100',
    });
    const saved = await api.saveSettings({vehicleId, sosPhone: null});
    expect(saved).toEqual({...vehicle, plate: 'M AB 12', setupDone: true});
    expect((await api.listVehicles({})).vehicles).toEqual([saved]);
  });

  test('a bad value is named, and nothing of the call is saved', async () => {
    const {api, vehicle, vehicleId} = await world.pair();
    const faults: [string, any][] = [
      ['nickname', {nickname: '   '}],
      ['nickname', {nickname: 'x'.repeat(31)}],
      ['sosPhone', {sosPhone: '555-0100'}],
      ['speedLimitKmh', {speedLimitKmh: 19}],
      ['alerts', {alerts: {tow: false}}],
      ['lockRssi', {lockRssi: -74}],
      ['lockRssi', {unlockRssi: -76}],
    ];
    for (const [field, settings] of faults) {
      expect(
        await refusalOf(
          api.saveSettings({vehicleId, plate: 'AB 1', ...settings}),
        ),
      ).toBe(`invalid_input: ${field}`);
    }
    expect((await api.listVehicles({})).vehicles).toEqual([vehicle]);
  });

  test('one that concerns the unit reaches it as a new version', async () => {
    const {api, vehicle, vehicleId} = await world.ownerWithCar();
    const {configVersion} = await api.saveSettings({
      vehicleId,
      speedLimitKmh: 60,
    });
    expect(configVersion).toBe(vehicle.configVersion + 1);
    await until(async () => {
      const {state} = await api.readStatus({vehicleId});
      return state?.configVersion === configVersion;
    });
  });

  test("a phone without a key cannot lower the car's guard", async () => {
    const owner = await world.pair();
    const {vehicle, vehicleId} = owner;
    const {api} = await world.signIn(owner.user.email);
    await world.pair({...owner, api});
    const lowering = [
      {proximityEnabled: true},
      {unlockRssi: -70},
      {lockRssi: -100},
      {alerts: {...vehicle.alerts, tow: false}},
      {alerts: {...vehicle.alerts, alarm: false}},
    ];
    for (const settings of lowering) {
      const changes = {vehicleId, ...settings};
      expect(await refusalOf(api.saveSettings(changes))).toBe('key_required');
      expect(await owner.api.saveSettings(changes)).toMatchObject(settings);
    }

    const raising = {nickname: 'Van', unlockRssi: -60, alerts: vehicle.alerts};
    expect(await api.saveSettings({vehicleId, ...raising})).toMatchObject(
      raising,
    );
  });

  test('service mode starts with a key, and ends without one', async () => {
    const {api, user, vehicle, vehicleId, proof} = await world.pair();
    const start = (minutes: number) =>
      api.startServiceMode({vehicleId, minutes, proof: proof('service/60')});
    expect(await refusalOf(start(600))).toBe('key_not_recognised');

    const before = Date.now();
    const {serviceUntil} = await start(60);
    expect(serviceUntil).toBeGreaterThanOrEqual(before + 3_600_000);
    expect(serviceUntil).toBeLessThanOrEqual(Date.now() + 3_600_000);

    const keyless = await world.signIn(user.email);
    expect(await keyless.api.endServiceMode({vehicleId})).toMatchObject({
      serviceUntil: null,
      configVersion: vehicle.configVersion + 2,
    });
  });
});
