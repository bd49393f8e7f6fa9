import {
  decodeFrame,
  encodeFrame,
  fromBase64,
  PacketJoiner,
  toBase64,
  type FrameOf,
  type Vehicle,
} from '@fobless/protocol';
import {inVault} from './inVault';
import {KeyError} from './KeyError';
import type {KeyServices} from './types';
import {writeFrame} from './writeFrame';

const ANSWER_MS = 15_000;

/** Has the unit answer the server's challenge, and stores the key that comes back. The code never crosses Bluetooth. */
export async function pairUnit(
  services: KeyServices,
  serial: string,
  code: string,
): Promise<Vehicle> {
  const {api} = services;
  const {challenge} = await api.startPairing({serial});
  const {epoch, answer} = await askUnit(
    services,
    serial,
    fromBase64(challenge),
  );
  const {vehicle, keyId, secret} = await api.registerUnit({
    serial,
    code,
    challenge,
    epoch,
    answer: toBase64(answer),
  });
  await inVault(services, vault =>
    vault.save({vehicleId: vehicle.id, keyId, secret, counter: 0}),
  );
  return vehicle;
}

function askUnit(
  {clock, radio}: KeyServices,
  serial: string,
  challenge: Uint8Array,
): Promise<FrameOf<'pairAnswer'>> {
  return new Promise((resolve, reject) => {
    const joiner = new PacketJoiner();
    const release = radio.hold(serial, {
      onSighting() {},
      onDisconnect() {},
      onConnect: link =>
        writeFrame(link, encodeFrame({type: 'pairRequest', challenge})),
      onPacket(packet) {
        const data = joiner.add(packet);
        const frame = data && decodeFrame(data, null);
        if (frame?.type === 'pairAnswer') {
          cancel();
          release();
          resolve(frame);
        }
      },
    });
    const cancel = clock.after(ANSWER_MS, () => {
      release();
      reject(new KeyError('unit_unreachable'));
    });
  });
}
