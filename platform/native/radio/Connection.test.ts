import {radioRig} from '../../../test/doubles/radioRig';
import {SYSTEMS} from '../../../test/doubles/system';

describe.each(SYSTEMS)('a link on %s', system => {
  it('carries a minute of heartbeats, readings and answers in order', async () => {
    const {ble, clock, unit, connected} = radioRig(system);
    const {link, log} = await connected();
    const readings: Promise<number>[] = [];
    const sent: number[][] = [];
    for (let beat = 0; beat < 120; beat += 1) {
      readings.push(link.readRssi());
      for (const part of [0, 1]) {
        ble.notify(unit, [beat, part]);
        sent.push([beat, part]);
        void link.write(Uint8Array.of(beat, part));
      }
      await clock.advance(500);
    }
    expect(log).toEqual(sent);
    expect(unit.received).toEqual(sent);
    expect(new Set(await Promise.all(readings))).toEqual(new Set([-60]));
  });

  it('rejects what was under way or waiting when it drops', async () => {
    const {ble, clock, unit, connected} = radioRig(system);
    const {link} = await connected();
    const outcomes = Promise.allSettled([
      link.write(Uint8Array.of(1)),
      link.write(Uint8Array.of(2)),
      link.readRssi(),
    ]);
    await clock.advance(10);
    ble.leave(unit);
    ble.arrive(unit);
    await clock.advance(2000);
    expect((await outcomes).map(({status}) => status)).toEqual(
      Array(3).fill('rejected'),
    );
    expect(unit).toMatchObject({connected: true, received: []});
  });
});

it('holds up no write for a reading that iOS never gives, and ends it as no reading', async () => {
  const {ble, clock, unit, connected} = radioRig('ios');
  const {link} = await connected();
  ble.rssiMs = Infinity;
  const reading = link.readRssi();
  void link.write(Uint8Array.of(1));
  await clock.advance(100);
  expect(unit.received).toEqual([[1]]);
  await clock.advance(2000);
  expect(await reading).toBe(0);
});
