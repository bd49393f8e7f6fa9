import {until} from '../support/until';
import {contract, refusalOf} from './support/world';

contract('a cloud command', world => {
  test('is acknowledged with the state that it brought about', async () => {
    const {api, car, order, vehicleId} = await world.ownerWithCar();
    const unlock = order('unlock');
    expect(await api.sendCommand(unlock)).toMatchObject({
      command: {
        id: unlock.id,
        vehicleId,
        type: 'unlock',
        channel: 'cloud',
        status: 'acked',
        ackAt: expect.any(Number),
        error: null,
      },
      status: {online: true, state: {locked: false, source: 'cloud'}},
    });
    expect(car.body.state.get().locked).toBe(false);
    const {holders} = await api.listKeyHolders({vehicleId});
    expect(holders[0].lastUsedAt).not.toBeNull();
  });

  test("fails with the car's reason", async () => {
    const {api, order} = await world.ownerWithCar();
    await api.sendCommand(order('immobilize'));
    const {command} = await api.sendCommand(order('start'));
    expect(command).toMatchObject({status: 'failed', error: 'immobilized'});
  });

  test('without a key it can raise the guard, and not lower it', async () => {
    const {api, car, order} = await world.ownerWithCar();
    const send = async (request: any) =>
      (await api.sendCommand(request)).command;
    const unlock = order('unlock');

    expect(await send({...order('arm'), proof: undefined})).toMatchObject({
      status: 'acked',
    });
    for (const type of ['unlock', 'disarm', 'start', 'release'] as const) {
      expect((await send({...order(type), proof: undefined})).error).toBe(
        'key_required',
      );
    }
    for (const altered of [
      {...order('lock'), type: 'unlock'},
      {...unlock, expiresAt: unlock.expiresAt + 1},
    ]) {
      expect((await send(altered)).error).toBe('key_not_recognised');
    }
    expect(car.body.state.get().locked).toBe(true);
  });

  test('is not sent for the trunk, or with a deadline that is past or far off', async () => {
    const {api, car, order} = await world.ownerWithCar();
    const errors = [];
    for (const request of [
      order('trunk'),
      order('unlock', Date.now() - 1),
      order('unlock', Date.now() + 3_600_000),
    ]) {
      errors.push((await api.sendCommand(request)).command.error);
    }
    expect(errors).toEqual(['bluetooth_only', 'expired', 'expired']);
    expect(car.body.state.get()).toMatchObject({
      locked: true,
      trunkOpen: false,
    });
  });

  test('acts once, however often its id is sent', async () => {
    const {api, car, order} = await world.ownerWithCar();
    const locate = order('locate');
    const answers = await Promise.all([
      api.sendCommand(locate),
      api.sendCommand(locate),
    ]);
    answers.push(await api.sendCommand(locate));
    expect(answers.map(({command}) => command.status)).toEqual([
      'acked',
      'acked',
      'acked',
    ]);
    expect(car.body.state.get().honks).toBe(1);
    expect(await refusalOf(api.sendCommand({...locate, type: 'arm'}))).toBe(
      'invalid_input: id',
    );
  });

  test('times out at its deadline when the unit stays silent', async () => {
    const {api, car, order} = await world.ownerWithCar();
    car.hearsCommands.set(false);
    const {command} = await api.sendCommand(order('unlock'));
    expect(command).toMatchObject({
      status: 'timeout',
      ackAt: null,
      error: null,
    });
  });

  test('does not queue for a car that is offline', async () => {
    const {api, car, order, vehicleId} = await world.ownerWithCar();
    const setSignal = (on: boolean) => {
      car.mobileSignal.set(on);
      return until(
        async () => (await api.readStatus({vehicleId})).online === on,
      );
    };
    await setSignal(false);
    expect(await api.sendCommand(order('unlock'))).toMatchObject({
      command: {status: 'failed', error: 'car_offline'},
      status: {online: false, state: {locked: true}},
    });
    await setSignal(true);
    const {status} = await api.sendCommand(order('locate'));
    expect(status).toMatchObject({online: true, state: {locked: true}});
  });
});
