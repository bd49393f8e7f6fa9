import {toPackets} from '@fobless/protocol';
import type {RadioLink} from '../services/Radio';

/** Writes one frame. A failed write is a lost frame, which the protocol makes good, so it never rejects. */
export async function writeFrame(
  link: RadioLink,
  frame: Uint8Array,
): Promise<void> {
  // All packets are queued at once, so that two frames never interleave.
  await Promise.allSettled(toPackets(frame).map(packet => link.write(packet)));
}
