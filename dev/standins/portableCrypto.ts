import type {FactoryCrypto} from '@fobless/protocol';
import {gcm} from '@noble/ciphers/aes.js';
import {equalBytes} from '@noble/ciphers/utils.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes} from '@noble/hashes/utils.js';

/** The real algorithms in plain JavaScript, for a browser or Node. */
export const portableCrypto: FactoryCrypto = {
  randomBytes,
  equal: equalBytes,
  hmacSha256: (key, data) => hmac(sha256, key, data),
  hkdfSha256: (secret, salt, info) => hkdf(sha256, secret, salt, info, 32),
  encrypt: (key, iv, plain) => gcm(key, iv).encrypt(plain),
  decrypt: (key, iv, sealed) => gcm(key, iv).decrypt(sealed),
};
