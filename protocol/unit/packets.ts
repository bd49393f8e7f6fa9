import {concatBytes} from '../bytes';

/** What every Bluetooth LE link carries without negotiation. */
export const PACKET_BYTES = 20;

const PAYLOAD_BYTES = PACKET_BYTES - 1;
const LAST = 0x80;
const MAX_PACKETS = 0x80;

/** Each packet starts with its index in the frame; the top bit marks the last. */
export function toPackets(frame: Uint8Array): Uint8Array[] {
  const count = Math.ceil(frame.length / PAYLOAD_BYTES);
  if (count > MAX_PACKETS) {
    throw new RangeError(
      `A frame holds at most ${MAX_PACKETS * PAYLOAD_BYTES} bytes.`,
    );
  }
  return Array.from({length: count}, (_, index) =>
    concatBytes(
      [index === count - 1 ? index | LAST : index],
      frame.subarray(index * PAYLOAD_BYTES, (index + 1) * PAYLOAD_BYTES),
    ),
  );
}

/** Joins packets into frames. A packet out of turn costs its own frame and no other. */
export class PacketJoiner {
  private parts: Uint8Array[] = [];

  /** Gives the frame that this packet completes, if any. */
  add(packet: Uint8Array): Uint8Array | null {
    const [header] = packet;
    if (header === undefined || packet.length > PACKET_BYTES) {
      return null;
    }
    const index = header & ~LAST;
    if (index !== this.parts.length) {
      this.parts = [];
      if (index !== 0) {
        return null;
      }
    }
    this.parts.push(packet.slice(1));
    return header & LAST ? concatBytes(...this.parts.splice(0)) : null;
  }
}
