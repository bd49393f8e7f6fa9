import {RigPhone} from '../../dev/rig/RigPhone';
import {Bench} from './Bench';

let bench: Bench;
beforeEach(async () => {
  bench = await Bench.start();
});

async function stay(phone: RigPhone, rssi: number | null, seconds: number) {
  phone.setSignal(rssi);
  await bench.wait(seconds);
}

/** The owner has walked up, used a door, and the cooldown is over. */
async function ownerAtOpenCar() {
  const phone = await bench.phoneAt(-55);
  await bench.wait(3);
  await bench.openAndShutDoor();
  await bench.wait(30);
  expect(bench.body.locked).toBe(false);
  return phone;
}

async function phoneReading(readings: number[]) {
  const phone = await bench.phoneAt(127);
  phone.radio.signal = () => readings.shift() ?? 127;
  await bench.wait(6);
  return phone;
}

describe('walking up', () => {
  it('unlocks and disarms on the fifth reading at the threshold', async () => {
    await bench.order('arm');
    await bench.phoneAt(-65);
    await bench.wait(2.4);
    expect(bench.body.locked).toBe(true);
    await bench.wait(0.1);
    expect(bench.state).toMatchObject({locked: false, armed: false});
    expect(bench.automatic()).toEqual(['unlock_auto']);
  });

  it.each([
    [[-90, -90, -90, -90, 127]],
    [[-80, -80, -80, -80, 0]],
    [[-66, -66, -66, -66, -65]],
    [[-50, -50, -50, -50]],
  ])('stays locked on %j', async readings => {
    await phoneReading(readings);
    expect(bench.actuations).toEqual([]);
  });

  it('does not average in readings from before a disconnect', async () => {
    const phone = await ownerAtOpenCar();
    await stay(phone, null, 600);
    const readings = [-80];
    phone.radio.signal = () => readings.shift() ?? 127;
    await bench.wait(5);
    expect(bench.automatic()).toEqual(['unlock_auto', 'lock_auto']);
  });

  it('stays locked while the engine runs', async () => {
    await bench.order('start');
    await bench.phoneAt(-50);
    await bench.wait(10);
    expect(bench.body.locked).toBe(true);
    await bench.order('stop');
    await bench.wait(1);
    expect(bench.body.locked).toBe(false);
  });

  it('opens nothing for a phone that lies still, until it is picked up', async () => {
    const phone = new RigPhone(bench);
    phone.stillForMs = 120_000;
    await stay(phone, -50, 60);
    expect(bench.body.locked).toBe(true);
    phone.stillForMs = 0;
    await bench.wait(1);
    expect(bench.body.locked).toBe(false);
  });

  it('waits out the cooldown after an automatic lock', async () => {
    const phone = await ownerAtOpenCar();
    await stay(phone, -95, 3);
    await stay(phone, -55, 30);
    const [, lock, unlock] = bench.events('unlock_auto', 'lock_auto');
    expect(unlock.second - lock.second).toBeCloseTo(20, 0);
  });

  it('does nothing either way with passive entry off', async () => {
    const phone = await bench.phoneAt(-50, false);
    await bench.wait(10);
    expect(bench.body.locked).toBe(true);
    await phone.key.send(bench.vehicleId, 'unlock');
    await stay(phone, null, 60);
    expect(bench.body.locked).toBe(false);
  });

  it('is paused in service mode, even for a phone that has not heard of it', async () => {
    const phone = new RigPhone(bench);
    bench.configure({serviceUntil: bench.clock.now() + 60_000});
    await stay(phone, -50, 50);
    expect(bench.body.locked).toBe(true);
    await stay(phone, null, 20);
    await stay(phone, -50, 5);
    expect(bench.body.locked).toBe(false);
  });
});

describe('walking away', () => {
  it('locks and arms when the average falls below the lock threshold', async () => {
    const phone = await ownerAtOpenCar();
    await stay(phone, -85, 30);
    expect(bench.body.locked).toBe(false);
    await stay(phone, -86, 0.5);
    expect(bench.state).toMatchObject({locked: true, armed: true});
  });

  it('locks 8 s after the app is killed, and reports it when the car is next online', async () => {
    const phone = await ownerAtOpenCar();
    bench.car.mobileSignal.set(false);
    phone.key.stop();
    await bench.wait(7.9);
    expect(bench.body.locked).toBe(false);
    await bench.wait(0.1);
    expect(bench.body.locked).toBe(true);
    bench.car.mobileSignal.set(true);
    await bench.wait(20);
    expect(bench.automatic()).toEqual(['unlock_auto', 'lock_auto']);
  });

  it('locks when the link stays up and the phone stops answering', async () => {
    const phone = await ownerAtOpenCar();
    phone.radio.carry = (direction, packet, deliver) =>
      direction === 'toPhone' && deliver(packet);
    await bench.wait(9);
    expect(bench.body.locked).toBe(true);
  });

  it('locks across a restart of the unit', async () => {
    const phone = await ownerAtOpenCar();
    await stay(phone, null, 4);
    await bench.restartUnit();
    await bench.wait(8);
    expect(bench.body.locked).toBe(true);
  });

  it('stays open through a short drop, a relaunch and a restart of the unit', async () => {
    const phone = await ownerAtOpenCar();
    await stay(phone, null, 5);
    await stay(phone, -75, 20);
    phone.launch();
    await bench.wait(20);
    await bench.restartUnit();
    await bench.wait(20);
    expect(bench.automatic()).toEqual(['unlock_auto']);
  });

  it('keeps a lock that falls due in the cooldown', async () => {
    const phone = await bench.phoneAt(-55);
    await bench.wait(3);
    await stay(phone, null, 30);
    const [unlock, lock] = bench.events('unlock_auto', 'lock_auto');
    expect(lock.second - unlock.second).toBe(20);
  });

  it.each(['doorOpen', 'trunkOpen'] as const)(
    'keeps a lock that falls due with %s',
    async part => {
      const phone = await ownerAtOpenCar();
      await bench.set({[part]: true});
      await stay(phone, null, 600);
      expect(bench.body.locked).toBe(false);
      await bench.set({[part]: false});
      expect(bench.body.locked).toBe(true);
    },
  );

  it('drops a waiting lock when the owner comes back', async () => {
    const phone = await ownerAtOpenCar();
    await bench.set({doorOpen: true});
    await stay(phone, null, 60);
    await stay(phone, -55, 5);
    await bench.set({doorOpen: false});
    expect(bench.body.locked).toBe(false);
  });

  it('lets a driver whose phone died step out first', async () => {
    const phone = await ownerAtOpenCar();
    await bench.set({ignitionOn: true});
    await stay(phone, null, 600);
    await bench.set({ignitionOn: false});
    await bench.wait(5);
    await bench.openAndShutDoor();
    expect(bench.body.locked).toBe(true);
    expect(bench.events('alarm')).toEqual([]);
  });

  it('locks only when the last of two phones has left', async () => {
    const first = await ownerAtOpenCar();
    const second = await bench.phoneAt(-55);
    await bench.wait(3);
    await stay(first, null, 120);
    expect(bench.body.locked).toBe(false);
    await stay(second, -95, 3);
    expect(bench.body.locked).toBe(true);
  });

  it('locks behind a phone whose signal never reached the unlock threshold', async () => {
    const phone = await bench.phoneAt(-80);
    await bench.wait(3);
    await phone.key.send(bench.vehicleId, 'unlock');
    await stay(phone, -80, 10);
    await stay(phone, -90, 3);
    expect(bench.automatic()).toEqual(['lock_auto']);
  });

  it('tells the app at once, before it can fall asleep, that the phone has left an open car', async () => {
    const phone = await ownerAtOpenCar();
    const kinds: string[] = [];
    phone.onReport = report => kinds.push(report.kind);
    await stay(phone, null, 0);
    expect(kinds).toEqual(['left', 'link']);
  });
});

describe('staying about', () => {
  it('locks again after 60 s with no door opened, and stays locked for 8 hours', async () => {
    const phone = await bench.phoneAt(-60);
    await bench.wait(6);
    await stay(phone, -75, 8 * 3600);
    const [unlock, lock, ...later] = bench.events('unlock_auto', 'lock_auto');
    expect(lock.second - unlock.second).toBe(60);
    expect(later).toEqual([]);
  });

  it('does not undo that lock for a phone that stays beside the car', async () => {
    await bench.phoneAt(-55);
    await bench.wait(900);
    expect(bench.automatic()).toEqual(['unlock_auto', 'lock_auto']);
  });

  it('locks 5 minutes after the owner parks and goes indoors', async () => {
    const phone = await ownerAtOpenCar();
    await bench.set({ignitionOn: true});
    await stay(phone, -50, 600);
    await bench.set({ignitionOn: false});
    await bench.openAndShutDoor();
    await stay(phone, -80, 299);
    expect(bench.body.locked).toBe(false);
    await bench.wait(4);
    expect(bench.body.locked).toBe(true);
    await bench.wait(3600);
    expect(bench.automatic()).toEqual(['unlock_auto', 'lock_auto']);
  });
});

describe('in and about the car', () => {
  it('takes an open trunk as use, so that a phone put in it is not locked in', async () => {
    await bench.phoneAt(-55);
    await bench.wait(3);
    await bench.set({trunkOpen: true});
    await bench.wait(90);
    await bench.set({trunkOpen: false});
    expect(bench.body.locked).toBe(false);
  });

  it('keeps a phone that was left lying in the car from being locked in', async () => {
    const phone = await ownerAtOpenCar();
    phone.stillForMs = 600_000;
    await bench.wait(400);
    phone.launch();
    await bench.wait(400);
    expect(bench.body.locked).toBe(false);
  });

  it('is not kept open by a phone on a table indoors', async () => {
    const indoors = new RigPhone(bench);
    indoors.stillForMs = 600_000;
    await stay(indoors, -62, 5);
    await stay(await ownerAtOpenCar(), null, 8);
    expect(bench.body.locked).toBe(true);
  });

  it('knows that a weak phone is aboard after its link dropped on the way', async () => {
    const phone = await ownerAtOpenCar();
    await bench.set({ignitionOn: true});
    await stay(phone, null, 10);
    await stay(phone, -70, 60);
    await bench.set({ignitionOn: false});
    await bench.wait(60);
    expect(bench.body.locked).toBe(false);
  });

  it('starts the five minutes again when a door is used', async () => {
    await stay(await ownerAtOpenCar(), -70, 290);
    await bench.openAndShutDoor();
    await bench.wait(200);
    expect(bench.body.locked).toBe(false);
  });

  it('locks a car that locked itself on the move, after a driver with a dead phone gets out', async () => {
    const phone = await ownerAtOpenCar();
    await bench.set({ignitionOn: true, locked: true});
    await stay(phone, null, 600);
    await bench.set({ignitionOn: false});
    await bench.wait(30);
    await bench.set({locked: false});
    await bench.wait(2);
    await bench.openAndShutDoor();
    expect(bench.body.locked).toBe(true);
    expect(bench.events('alarm')).toEqual([]);
  });

  it('tries a lock again that the motor missed, and logs it only once it has happened', async () => {
    const phone = await ownerAtOpenCar();
    bench.jamNextMotor();
    await stay(phone, null, 9);
    expect(bench.automatic()).toEqual(['unlock_auto']);
    await bench.wait(3);
    expect(bench.automatic()).toEqual(['unlock_auto', 'lock_auto']);
  });
});

describe('commands by hand', () => {
  it('holds a lock through a relaunch of the app and an outage of the unit', async () => {
    const phone = await ownerAtOpenCar();
    await phone.key.send(bench.vehicleId, 'arm');
    phone.launch();
    await bench.wait(30);
    bench.car.powerOff();
    await bench.wait(30);
    await bench.restartUnit();
    await bench.wait(30);
    expect(bench.state).toMatchObject({locked: true, armed: true});
  });

  it('unlocks for an owner who locked from a few steps away and then comes back', async () => {
    const phone = await ownerAtOpenCar();
    await stay(phone, -78, 5);
    await phone.key.send(bench.vehicleId, 'lock');
    await stay(phone, -55, 5);
    expect(bench.body.locked).toBe(false);
  });

  it.each([0, 0.5])(
    'lets Unlock straight after Lock stand, %d s into a second',
    async offset => {
      const phone = await ownerAtOpenCar();
      await stay(phone, -78, 5 + offset);
      await phone.key.send(bench.vehicleId, 'lock');
      await phone.key.send(bench.vehicleId, 'unlock');
      await bench.wait(30);
      expect(bench.body.locked).toBe(false);
    },
  );

  it('takes a Lock that the unit never heard for no departure', async () => {
    const phone = await ownerAtOpenCar();
    await stay(phone, -78, 5);
    bench.car.hearsCommands.set(false);
    phone.key.send(bench.vehicleId, 'lock');
    await bench.wait(30);
    expect(bench.body.locked).toBe(false);
  });

  it('locks behind a phone that unlocked by hand before it had five readings', async () => {
    const phone = await bench.phoneAt(-72);
    await phone.key.send(bench.vehicleId, 'unlock');
    await bench.wait(10);
    await stay(phone, -92, 3);
    expect(bench.body.locked).toBe(true);
  });

  it('holds a lock made beside the car until the phone has left and come back', async () => {
    const phone = await ownerAtOpenCar();
    await phone.key.send(bench.vehicleId, 'lock');
    await stay(phone, -55, 60);
    await stay(phone, -95, 30);
    expect(bench.body.locked).toBe(true);
    await stay(phone, -55, 30);
    expect(bench.actuations).toEqual(['unlock', 'lock', 'unlock']);
  });

  it("holds it against the other owner's phone too", async () => {
    const phone = await ownerAtOpenCar();
    await bench.phoneAt(-55);
    await bench.wait(5);
    await phone.key.send(bench.vehicleId, 'lock');
    await bench.wait(60);
    expect(bench.body.locked).toBe(true);
  });

  it('holds an unlock made from far away until the phone has arrived and left', async () => {
    const phone = await ownerAtOpenCar();
    await stay(phone, null, 3);
    await bench.order('unlock');
    await bench.wait(600);
    await stay(phone, -95, 600);
    await stay(phone, -55, 10);
    expect(bench.body.locked).toBe(false);
    await stay(phone, -95, 3);
    expect(bench.body.locked).toBe(true);
  });
});
