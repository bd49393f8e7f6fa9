import type {Crypto} from '@fobless/protocol';
import {
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'react-native-quick-crypto';

// Results are copied out of the library's Buffers, whose slice() shares memory.
export const crypto: Crypto = {
  randomBytes: length => new Uint8Array(randomBytes(length)),
  hmacSha256: (key, data) =>
    new Uint8Array(createHmac('sha256', key).update(data).digest()),
  equal: (a, b) => a.length === b.length && timingSafeEqual(a, b),
};
