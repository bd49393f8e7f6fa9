import {PacketJoiner, toPackets} from '@fobless/protocol';
import fc from 'fast-check';
import {Bench} from './Bench';

/** An unlock frame that was stopped on its way, and a way to hand the unit any bytes on that connection. */
async function interceptedUnlock() {
  const bench = await Bench.start();
  const phone = await bench.phoneAt(-70, false);
  const passOn = phone.radio.carry;
  const joiner = new PacketJoiner();
  let frame!: Uint8Array;
  let toUnit!: (packet: Uint8Array) => void;
  phone.radio.carry = (direction, packet, deliver) => {
    if (direction === 'toUnit') {
      toUnit = deliver;
      frame ??= joiner.add(packet)!;
    }
  };
  phone.key.send(bench.vehicleId, 'unlock');
  await bench.wait(0);
  const sendPacket = (packet: Uint8Array) => toUnit(packet);
  const send = (data: Uint8Array) => toPackets(data).forEach(sendPacket);
  const reconnect = async () => {
    phone.radio.carry = (direction, packet, deliver) => {
      toUnit = direction === 'toUnit' ? deliver : toUnit;
      passOn(direction, packet, deliver);
    };
    phone.launch();
    await bench.wait(0.5);
  };
  return {bench, frame, send, sendPacket, reconnect};
}

it('moves no lock for any changed bit or truncation, and still takes the true frame', async () => {
  const {bench, frame, send} = await interceptedUnlock();
  for (let bit = 0; bit < frame.length * 8; bit += 1) {
    send(
      frame.map((byte, index) =>
        index === bit >> 3 ? byte ^ (1 << (bit & 7)) : byte,
      ),
    );
    send(frame.slice(0, bit >> 3));
  }
  send(Uint8Array.of(...frame, 0));
  expect(bench.actuations).toEqual([]);
  send(frame);
  expect(bench.actuations).toEqual(['unlock']);
});

it('moves no lock for a replay: at once, on a new connection, or after a restart', async () => {
  const {bench, frame, send, reconnect} = await interceptedUnlock();
  send(frame);
  await bench.set({locked: true});
  send(frame);
  await reconnect();
  send(frame);
  await bench.restartUnit();
  await reconnect();
  send(frame);
  expect(bench.actuations).toEqual(['unlock']);
});

it('moves no lock for a jammed frame that is played on a later connection', async () => {
  const {bench, frame, send, reconnect} = await interceptedUnlock();
  await reconnect();
  send(frame);
  expect(bench.actuations).toEqual([]);
});

it('survives any packets and any mangling of a frame', async () => {
  const {bench, frame, send, sendPacket} = await interceptedUnlock();
  const edits = fc.array(fc.tuple(fc.nat(frame.length - 1), fc.nat(255)), {
    minLength: 1,
  });
  const type = fc.constantFrom(
    1,
    2,
    3,
    4,
    5,
    0x81,
    0x82,
    0x83,
    0x84,
    0x85,
    0x86,
  );
  fc.assert(
    fc.property(
      fc.array(fc.uint8Array({maxLength: 24})),
      edits,
      type,
      fc.uint8Array({maxLength: 90, size: 'max'}),
      (packets, changes, code, body) => {
        const mangled = frame.slice();
        changes.forEach(([index, value]) => (mangled[index] = value));
        fc.pre(mangled.some((byte, index) => byte !== frame[index]));
        send(mangled);
        packets.forEach(sendPacket);
        send(Uint8Array.of(1, code, ...body));
        expect(bench.actuations).toEqual([]);
      },
    ),
    {seed: 2027, numRuns: 2000},
  );
  const owner = await bench.phoneAt(-70, false);
  expect(await owner.key.send(bench.vehicleId, 'unlock')).toMatchObject({
    status: 'acked',
  });
});
