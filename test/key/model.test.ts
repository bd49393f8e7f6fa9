import {
  ApiError,
  COMMAND_TIMEOUT_MS,
  commandTypeSchema,
} from '@fobless/protocol';
import fc from 'fast-check';
import {RigPhone} from '../../dev/rig/RigPhone';
import {Commands} from '../../unit/Commands';
import {Bench, seeded} from './Bench';

const who = fc.nat(1);
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      do: fc.constant('tap'),
      who,
      type: fc.constantFrom(...commandTypeSchema.options),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      do: fc.constant('wait'),
      seconds: fc.constantFrom(0.3, 1, 4, 9, 25),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('walk'),
      who,
      rssi: fc.constantFrom(-50, -50, -75, -95, null),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      do: fc.constant('drive'),
      kmh: fc.constantFrom(0, 3, 5, 60),
    }),
  },
  fc.record({
    do: fc.constant('weather'),
    lossPercent: fc.constantFrom(0, 5, 30),
    delayMs: fc.constantFrom(0, 300, 4000, 12_000),
  }),
  fc.record({do: fc.constantFrom('relaunch', 'revoke'), who}),
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constantFrom(
        'park',
        'door',
        'restartUnit',
        'toggleGps',
        'toggleSignal',
      ),
    }),
  },
);

/** Two phones and a unit, with a radio and an internet that lose, delay and repeat what they carry. */
class World {
  readonly phones: RigPhone[];
  readonly faults: string[] = [];
  readonly acted = new Set<string>();
  /** A phone has been at the car since it was last unlocked from afar. */
  attended = false;
  private readonly random = seeded(1);
  private readonly tappedAt = new Map<string, number>();
  private readonly revokedIn = new Map<string, number>();
  private weather = {lossPercent: 0, delayMs: 0};
  private unitStartedAt = 0;

  constructor(readonly bench: Bench) {
    this.phones = [this.newPhone(), this.newPhone()];
    let wasImmobilized = false;
    bench.car.body.state.subscribe(({immobilized}) => {
      if (
        immobilized &&
        !wasImmobilized &&
        bench.car.motion.speedKmh.get() >= 5
      ) {
        this.faults.push('immobilized a moving car');
      }
      wasImmobilized = immobilized;
    });
  }

  onAct({commandId, cmd, keyId}: any, configVersion: number) {
    const lateMs =
      this.bench.clock.uptime() -
      (this.tappedAt.get(commandId) ?? Infinity) -
      COMMAND_TIMEOUT_MS;
    const faults = {
      twice: this.acted.has(commandId),
      late: lateMs > 0,
      revoked: configVersion >= (this.revokedIn.get(keyId) ?? Infinity),
    };
    Object.entries(faults).forEach(
      ([fault, found]) => found && this.faults.push(`${cmd}: ${fault}`),
    );
    this.acted.add(commandId);
    if (cmd === 'unlock' || cmd === 'unlock_auto') {
      this.attended = cmd === 'unlock_auto';
    }
  }

  async take(next: any) {
    const {bench} = this;
    const {car, clock} = bench;
    const phone = this.phones[next.who];
    const actions: Record<string, () => unknown> = {
      tap: () => {
        phone.key.send(bench.vehicleId, next.type);
      },
      wait: () => bench.wait(next.seconds),
      walk: () => phone.setSignal(next.rssi),
      weather: () => (this.weather = next),
      relaunch: () => phone.launch(),
      door: () => bench.openAndShutDoor(),
      toggleGps: () => car.motion.gpsOn.set(!car.motion.gpsOn.get()),
      toggleSignal: () => car.mobileSignal.set(!car.mobileSignal.get()),
      drive: () => {
        car.body.set({ignitionOn: true});
        car.motion.speedKmh.set(bench.body.immobilized ? 0 : next.kmh);
      },
      park: () => {
        car.motion.speedKmh.set(0);
        car.body.set({ignitionOn: false, trunkOpen: false});
      },
      restartUnit: () => {
        this.unitStartedAt = clock.uptime();
        car.restart();
      },
      revoke: () => {
        if (!this.revokedIn.has(phone.keyId)) {
          bench.configure({
            keyIds: bench.config.keyIds.filter(keyId => keyId !== phone.keyId),
          });
          this.revokedIn.set(phone.keyId, bench.config.version);
        }
      },
    };
    await actions[next.do]();
    await bench.wait(0);
  }

  private lost() {
    return this.random(1, 100) <= this.weather.lossPercent;
  }

  private newPhone() {
    const {bench} = this;
    const {clock} = bench;
    const phone = new RigPhone(bench);
    const clearAt = {toUnit: 0, toPhone: 0};
    phone.onReport = report => {
      if (report.kind === 'command' && report.command.status === 'pending') {
        this.tappedAt.set(report.command.id, clock.uptime());
      }
      if (
        report.kind === 'state' &&
        report.state.phonePresent &&
        this.weather.delayMs === 0 &&
        phone.radio.lastRssi.get() === -50
      ) {
        this.attended = true;
      }
    };
    phone.radio.carry = (direction, packet, deliver) => {
      clearAt[direction] = Math.max(
        clearAt[direction],
        clock.uptime() + this.random(0, this.weather.delayMs),
      );
      if (!this.lost()) {
        clock.after(clearAt[direction] - clock.uptime(), () => deliver(packet));
      }
    };
    phone.api.readTime = async () => ({now: clock.uptime()});
    phone.api.sendCommand = async ({id, type, expiresAt, proof}) => {
      const {send} = bench;
      const deadlineUptimeMs = expiresAt - this.unitStartedAt;
      for (let copies = this.lost() ? 0 : 2; copies > 0; copies -= 1) {
        clock.after(this.random(0, this.weather.delayMs), () =>
          send({
            type: 'command',
            commandId: id,
            cmd: type,
            keyId: proof?.keyId ?? null,
            deadlineUptimeMs,
          }),
        );
      }
      throw new ApiError('unreachable');
    };
    return phone;
  }
}

it('keeps its promises under any mix of taps, walks, drives, losses and restarts', async () => {
  let world: World;
  const seen = {acted: 0, attended: 0, immobilized: 0};
  const {act} = Commands.prototype as any;
  jest.spyOn(Commands.prototype as any, 'act').mockImplementation(function (
    this: any,
    order: any,
  ) {
    world.onAct(order, this.unit.config().version);
    act.call(this, order);
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 10, maxLength: 60, size: 'max'}),
      async steps => {
        world = new World(await Bench.start({gps: true}));
        const everyoneLeaves = [
          {do: 'walk', who: 0, rssi: null},
          {do: 'walk', who: 1, rssi: null},
          {do: 'wait', seconds: 13},
          {do: 'park'},
          {do: 'wait', seconds: 30},
        ];
        for (const next of [...steps, ...everyoneLeaves]) {
          await world.take(next);
        }
        expect(world.faults).toEqual([]);
        expect(world.phones.flatMap(phone => phone.errors)).toEqual([]);
        expect(world.bench.body.locked || !world.attended).toBe(true);
        seen.acted += world.acted.size;
        seen.attended += Number(world.attended);
        seen.immobilized += world.bench.events('immobilized').length;
      },
    ),
    {seed: 2027, numRuns: 300},
  );
  // The runs must have reached the cases that the promises are about.
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(30);
}, 180_000);
