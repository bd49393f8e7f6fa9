import {RigPhone} from '../../dev/rig/RigPhone';
import {Bench} from './Bench';

let bench: Bench;
let phone: RigPhone;
beforeEach(async () => {
  bench = await Bench.start();
  phone = await bench.phoneAt(-70, false);
});

const tap = (type: any, from = phone) => from.key.send(bench.vehicleId, type);

/** Whether a packet starts a frame of this type. */
const starts = (packet: Uint8Array, type: number) =>
  (packet[0] & 0x7f) === 0 && packet[2] === type;

describe('over Bluetooth', () => {
  it('goes from pending to acked with no internet on either side', async () => {
    bench.car.mobileSignal.set(false);
    const statuses: string[] = [];
    phone.onReport = report =>
      report.kind === 'command' && statuses.push(report.command.status);
    expect(await tap('unlock')).toMatchObject({
      channel: 'ble',
      status: 'acked',
    });
    expect(statuses).toEqual(['pending', 'acked']);
    expect(bench.body.locked).toBe(false);
  });

  it('times out after 10 s when the unit does not answer', async () => {
    bench.car.hearsCommands.set(false);
    const settled = jest.fn();
    tap('unlock').then(settled);
    await bench.wait(9.99);
    expect(settled).not.toHaveBeenCalled();
    await bench.wait(0.01);
    expect(settled).toHaveBeenCalledWith(
      expect.objectContaining({status: 'timeout'}),
    );
  });

  it.each([10.1, 11])(
    'rejects an unlock and its repeats when they arrive %d s after the tap',
    async seconds => {
      const held: (() => void)[] = [];
      phone.radio.carry = (direction, packet, deliver) =>
        direction === 'toUnit'
          ? held.push(() => deliver(packet))
          : deliver(packet);
      const command = tap('unlock');
      await bench.wait(seconds);
      held.forEach(deliver => deliver());
      await bench.wait(0);
      expect(await command).toMatchObject({status: 'timeout'});
      expect(bench.actuations).toEqual([]);
    },
  );

  it('opens the trunk once when the first three acknowledgements are lost', async () => {
    let results = 0;
    phone.radio.carry = (_, packet, deliver) =>
      (starts(packet, 0x84) && ++results <= 3) || deliver(packet);
    const command = tap('trunk');
    await bench.wait(9);
    expect(await command).toMatchObject({status: 'acked'});
    expect(results).toBe(4);
    expect(bench.actuations).toEqual(['trunk']);
  });

  it('does not repeat a lost unlock after the owner has tapped Lock', async () => {
    bench.car.hearsCommands.set(false);
    const unlock = tap('unlock');
    await bench.wait(1);
    bench.car.hearsCommands.set(true);
    const lock = tap('lock');
    await bench.wait(10);
    expect([(await unlock).status, (await lock).status]).toEqual([
      'timeout',
      'acked',
    ]);
    expect(bench.actuations).toEqual(['lock']);
  });

  it('acknowledges only what the sensors show', async () => {
    bench.jamNextMotor();
    const jammed = tap('unlock');
    await bench.wait(10);
    bench.jamNextMotor();
    const slow = tap('unlock');
    await bench.wait(1);
    await bench.set({locked: false});
    expect([(await jammed).status, (await slow).status]).toEqual([
      'timeout',
      'acked',
    ]);
  });

  it('counts for each phone apart', async () => {
    const other = await bench.phoneAt(-70, false);
    const statuses = [];
    for (const from of [...Array(50).fill(phone), other, phone]) {
      statuses.push((await tap('locate', from)).status);
    }
    expect(statuses).toEqual(Array(52).fill('acked'));
  });

  it('takes two commands tapped at once', async () => {
    const commands = await Promise.all([tap('unlock'), tap('locate')]);
    expect(commands.map(command => command.status)).toEqual(['acked', 'acked']);
  });

  it('learns a lost counter from the greeting', async () => {
    await tap('locate');
    await phone.keyVault.saveCounter(bench.vehicleId, 0);
    phone.launch();
    await bench.wait(1);
    expect(await tap('unlock')).toMatchObject({status: 'acked'});
  });

  it('keeps the key when the keychain fails at the start', async () => {
    phone.keyVault.failures = 1;
    phone.launch();
    await bench.wait(1);
    expect(await tap('unlock')).toMatchObject({
      channel: 'ble',
      status: 'acked',
    });
  });

  it('says at once that a revoked key is not recognised, and keeps it', async () => {
    bench.configure({keyIds: []});
    await bench.wait(0);
    expect(await tap('lock')).toMatchObject({
      status: 'failed',
      error: 'key_not_recognised',
    });
    expect(await phone.keyVault.list()).toEqual([bench.vehicleId]);
  });

  it('opens nothing on a wiped unit, even by carrying the old configuration', async () => {
    bench.car.mobileSignal.set(false);
    bench.car.wipe();
    await bench.wait(2);
    expect(await tap('unlock')).toMatchObject({error: 'key_not_recognised'});
  });

  it('carries a new key, and a revocation, to a unit that is offline', async () => {
    bench.car.mobileSignal.set(false);
    const newer = await bench.phoneAt(-70, false);
    expect(await tap('locate', newer)).toMatchObject({status: 'acked'});
    bench.configure({keyIds: [newer.keyId]});
    expect(await tap('locate')).toMatchObject({status: 'acked'});
    newer.configure(null);
    await bench.wait(60);
    expect(await tap('locate')).toMatchObject({error: 'key_not_recognised'});
  });
});

describe('out of range', () => {
  const SERVER_NOW = 5_000_000;
  beforeEach(async () => {
    phone.setSignal(null);
    await bench.wait(0);
  });

  it('says that the trunk is Bluetooth only', async () => {
    expect(await tap('trunk')).toMatchObject({
      status: 'failed',
      error: 'bluetooth_only',
    });
  });

  it('fails for certain when the server cannot be reached', async () => {
    expect(await tap('lock')).toMatchObject({
      channel: 'cloud',
      status: 'failed',
      error: 'no_connection',
    });
  });

  it('posts commands in the order tapped, however slow the first is', async () => {
    const delays = [3000, 0];
    phone.api.readTime = () =>
      new Promise(resolve =>
        bench.clock.after(delays.shift()!, () => resolve({now: SERVER_NOW})),
      );
    const sendCommand = jest.spyOn(phone.api, 'sendCommand');
    tap('unlock');
    await bench.wait(1);
    tap('arm');
    await bench.wait(3);
    expect(sendCommand.mock.calls.map(([{type}]) => type)).toEqual([
      'unlock',
      'arm',
    ]);
  });

  it('calls a command unconfirmed when its answer is lost', async () => {
    phone.api.readTime = async () => ({now: SERVER_NOW});
    expect(await tap('lock')).toMatchObject({status: 'timeout'});
  });

  it("sets the deadline on the server's clock, counted from the tap", async () => {
    phone.api.readTime = () =>
      new Promise(resolve =>
        bench.clock.after(3000, () => resolve({now: SERVER_NOW})),
      );
    const sendCommand = jest.spyOn(phone.api, 'sendCommand');
    tap('unlock');
    await bench.wait(3);
    const expiresAt = SERVER_NOW + 7000;
    expect(sendCommand.mock.calls[0][0]).toMatchObject({
      expiresAt,
      proof: {keyId: phone.keyId, expiresAt},
    });
  });
});

it('sends the same command through the cloud when Bluetooth drops under it', async () => {
  bench.car.hearsCommands.set(false);
  phone.api.readTime = async () => ({now: 0});
  const sendCommand = (phone.api.sendCommand = jest
    .fn()
    .mockResolvedValue({command: {status: 'acked', error: null}}));
  const tapped = tap('lock');
  phone.setSignal(null);
  const command = await tapped;
  expect(command).toMatchObject({channel: 'cloud', status: 'acked'});
  expect(sendCommand.mock.calls[0][0].id).toBe(command.id);
});
