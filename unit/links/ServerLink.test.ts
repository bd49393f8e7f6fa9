import {parseUnitMessage} from '@fobless/protocol';
import {SimulatedCar} from '../../dev/car/SimulatedCar';
import {VirtualClock} from '../../dev/standins/VirtualClock';
import {Bench} from '../../test/key/Bench';

function carOn(uplink: any, clock = new VirtualClock()) {
  return new SimulatedCar({
    serial: 'FB-TEST',
    secret: new Uint8Array(32),
    clock,
    uplink,
  });
}

it('retries for ever, at random moments at most 16 s apart', async () => {
  const clock = new VirtualClock();
  const tries: number[] = [];
  carOn((handlers: any) => {
    tries.push(clock.uptime());
    clock.after(0, handlers.onClose);
    return {send() {}, close() {}};
  }, clock);
  await clock.advance(600_000);
  const waits = tries.slice(1).map((at, index) => at - tries[index]);
  expect(waits[0]).toBeLessThanOrEqual(2000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(16_000);
  expect(new Set(waits).size).toBeGreaterThan(30);
});

it('leaves a link that has gone silent, whatever noise it carries', async () => {
  const clock = new VirtualClock();
  const close = jest.fn();
  const uplink = jest.fn(handlers => {
    clock.after(50_000, () =>
      ['', '{', '{"type":"command"}', 'null'].forEach(handlers.onMessage),
    );
    return {send() {}, close};
  });
  carOn(uplink, clock);
  await clock.advance(63_000);
  expect(close).toHaveBeenCalledTimes(1);
  expect(uplink).toHaveBeenCalledTimes(2);
});

it('sends the state ahead of its backlog', async () => {
  const bench = await Bench.start();
  bench.car.mobileSignal.set(false);
  await bench.set({ignitionOn: true});
  const receive = jest.spyOn(bench as any, 'receive');
  bench.car.mobileSignal.set(true);
  await bench.wait(3);
  expect(
    receive.mock.calls.map(([text]: any) => parseUnitMessage(text)?.type),
  ).toEqual(['hello', 'state', 'reports']);
});

it('numbers snapshots upwards across a restart, and starts a new epoch when wiped', async () => {
  const bench = await Bench.start();
  await bench.order('unlock');
  const before = bench.state!;
  await bench.restartUnit();
  expect(bench.state!.seq).toBeGreaterThan(before.seq);
  bench.car.wipe();
  await bench.wait(0);
  expect(bench.state!.epoch).toBe(before.epoch + 1);
});

it("dates reports by the server's clock when its own woke up 1,024 weeks behind", async () => {
  const bench = await Bench.start();
  const trueNow = bench.clock.now;
  const turnedAt = trueNow();
  bench.car.mobileSignal.set(false);
  bench.clock.now = () => trueNow() - 1024 * 7 * 86_400_000;
  await bench.restartUnit();
  await bench.set({ignitionOn: true});
  bench.clock.now = trueNow;
  await bench.wait(30);
  bench.car.mobileSignal.set(true);
  await bench.wait(20);
  expect(bench.events()).toMatchObject([{type: 'ignition_on', at: turnedAt}]);
});

it("gives a new owner nothing from the last one's outbox", async () => {
  const bench = await Bench.start({gps: true});
  bench.car.mobileSignal.set(false);
  await bench.set({ignitionOn: true});
  await bench.driveAt(50, 60);
  await bench.driveAt(0, 2);
  await bench.set({ignitionOn: false});
  bench.configure({ownershipId: '00000000-0000-4000-8000-000000000002'});
  bench.car.mobileSignal.set(true);
  await bench.wait(20);
  expect(bench.state?.configVersion).toBe(bench.config.version);
  expect(bench.reports).toEqual([]);
  expect(
    [...bench.disk.keys()].filter(name => name.includes('report/')),
  ).toEqual([]);
});
