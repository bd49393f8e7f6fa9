import WebSocket from 'ws';
import {webSocketUplink} from '../../dev/car/webSocketUplink';
import {VirtualClock} from '../../dev/standins/VirtualClock';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {command, snapshot} from './support/messages';

const {server, pairedCar, onlineCar, simulate} = withServer();

/** Long enough for a command to leave a busy server, short enough to wait out. */
const SHORT_MS = 3000;

describe('with the reference unit', () => {
  it('unlocks on a signed command, and answers with the new state', async () => {
    const {api, unit, vehicleId, proof} = await pairedCar();
    const car = simulate(unit);
    await until(async () => (await api.readStatus({vehicleId})).state);

    const unlock = command(vehicleId, 'unlock');
    const answer = await api.sendCommand({
      ...unlock,
      proof: proof(`unlock/${unlock.id}`, unlock.expiresAt),
    });
    expect(answer).toMatchObject({
      command: {
        id: unlock.id,
        status: 'acked',
        error: null,
        ackAt: expect.any(Number),
      },
      status: {online: true, state: {locked: false}},
    });
    expect(car.body.state.get().locked).toBe(false);
  });

  it('never applies an immobilize that was sent while the car was offline', async () => {
    const {api, unit, vehicleId} = await pairedCar();
    const immobilize = command(vehicleId, 'immobilize');
    const refused = {command: {status: 'failed', error: 'car_offline'}};
    expect(await api.sendCommand(immobilize)).toMatchObject(refused);

    simulate(unit).motion.speedKmh.set(3);
    await until(async () => (await api.readStatus({vehicleId})).state);
    expect(await api.sendCommand(immobilize)).toMatchObject(refused);
    const {status} = await api.sendCommand(command(vehicleId, 'locate'));
    expect(status.state).toMatchObject({
      immobilized: false,
      immobilizePending: false,
    });
  });

  it('stays locked when an unlock is held in transit for 11 s', async () => {
    const {api, unit, vehicleId, proof} = await pairedCar();
    const clock = new VirtualClock(Date.now());
    let release: (() => void) | undefined;
    const car = simulate(unit, {
      clock,
      uplink: handlers =>
        webSocketUplink(
          server.url,
          WebSocket,
        )({
          ...handlers,
          onMessage: text =>
            text.includes('"command"')
              ? (release = () => handlers.onMessage(text))
              : handlers.onMessage(text),
        }),
    });
    await until(async () => (await api.readStatus({vehicleId})).state);

    const unlock = command(vehicleId, 'unlock');
    const answer = api.sendCommand({
      ...unlock,
      proof: proof(`unlock/${unlock.id}`, unlock.expiresAt),
    });
    await until(() => release);
    await clock.advance(Date.now() - clock.now() + 11_000);
    release!();
    expect((await answer).command).toMatchObject({
      status: 'failed',
      error: 'expired',
    });
    expect(car.body.state.get().locked).toBe(true);
  });
});

it("sets the deadline on the unit's uptime, and never later than it is", async () => {
  const {api, link, vehicleId} = await onlineCar();
  const pingedAt = Date.now();
  await link.ping(5_000_000);
  const heardAt = Date.now();
  const lock = command(vehicleId, 'lock');
  const [{deadlineUptimeMs}] = await Promise.all([
    link.obey(snapshot(1)),
    api.sendCommand(lock),
  ]);
  // Each reading of a clock rounds by up to a millisecond.
  expect(deadlineUptimeMs).toBeLessThanOrEqual(
    5_000_001 + lock.expiresAt - pingedAt,
  );
  expect(deadlineUptimeMs).toBeGreaterThan(
    4_999_000 + lock.expiresAt - heardAt,
  );
});

it('sends a repeated id once, and gives every repeat the same outcome', async () => {
  const {api, link, vehicleId} = await onlineCar();
  const locate = command(vehicleId, 'locate');
  const together = [1, 2, 3].map(() => api.sendCommand(locate));
  await link.obey(snapshot(1));
  const answers = [
    ...(await Promise.all(together)),
    await api.sendCommand(locate),
  ];
  await link.ping();

  expect(answers[0]!.command.status).toBe('acked');
  answers.forEach(answer =>
    expect(answer.command).toEqual(answers[0]!.command),
  );
  expect(link.unread).toEqual([]);
  await expect(
    api.sendCommand({...locate, type: 'lock'}),
  ).rejects.toMatchObject({code: 'invalid_input'});
});

it("passes on the unit's refusal", async () => {
  const {api, link, vehicleId} = await onlineCar();
  const answer = api.sendCommand(command(vehicleId, 'lock'));
  await link.obey(snapshot(1, {doorOpen: true}), 'door_open');
  expect(await answer).toMatchObject({
    command: {status: 'failed', error: 'door_open', ackAt: null},
    status: {state: {doorOpen: true}},
  });
});

it('sends nothing that is late, too far off, unsigned or for the trunk', async () => {
  const {api, link, vehicleId, proof} = await onlineCar();
  const errorOf = async (input: Parameters<typeof api.sendCommand>[0]) =>
    (await api.sendCommand(input)).command.error;
  const [stretched, borrowed, trunk] = [
    command(vehicleId, 'unlock'),
    command(vehicleId, 'start'),
    command(vehicleId, 'trunk'),
  ];

  expect(await errorOf(command(vehicleId, 'lock', -1))).toBe('expired');
  expect(await errorOf(command(vehicleId, 'lock', 3_600_000))).toBe('expired');
  expect(
    await errorOf({...command(vehicleId, 'lock'), expiresAt: 8.64e15}),
  ).toBe('expired');
  expect(await errorOf(command(vehicleId, 'unlock'))).toBe('key_required');
  expect(
    await errorOf({
      ...stretched,
      proof: proof(`unlock/${stretched.id}`, stretched.expiresAt - 1000),
    }),
  ).toBe('key_not_recognised');
  expect(
    await errorOf({
      ...borrowed,
      proof: proof(`unlock/${borrowed.id}`, borrowed.expiresAt),
    }),
  ).toBe('key_not_recognised');
  expect(
    await errorOf({
      ...trunk,
      proof: proof(`trunk/${trunk.id}`, trunk.expiresAt),
    }),
  ).toBe('bluetooth_only');
  await link.ping();
  expect(link.unread).toEqual([]);
});

it('times out unconfirmed, and a late result corrects the record and the state', async () => {
  const {api, link, vehicleId} = await onlineCar();
  const arm = command(vehicleId, 'arm', SHORT_MS);
  expect((await api.sendCommand(arm)).command).toMatchObject({
    status: 'timeout',
    error: null,
  });

  await link.obey(snapshot(1, {armed: true}));
  await until(
    async () => (await api.sendCommand(arm)).command.status === 'acked',
  );
  expect((await api.readStatus({vehicleId})).state?.armed).toBe(true);
});

it("takes no other unit's word for a command", async () => {
  const [mine, other] = [await onlineCar(), await onlineCar()];
  const answer = mine.api.sendCommand(command(mine.vehicleId, 'lock'));
  const {commandId} = await mine.link.next('command');
  other.link.send({
    type: 'result',
    commandId,
    refusal: null,
    state: snapshot(1),
  });
  await other.link.ping();
  mine.link.send({
    type: 'result',
    commandId,
    refusal: 'door_open',
    state: snapshot(1),
  });
  expect((await answer).command.error).toBe('door_open');
});
