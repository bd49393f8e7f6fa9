import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import type {FactoryCrypto} from '@fobless/protocol';

const GCM = {authTagLength: 16};

export const nodeCrypto: FactoryCrypto = {
  randomBytes: length => randomBytes(length),
  hmacSha256: (key, data) => createHmac('sha256', key).update(data).digest(),
  equal: (a, b) => a.length === b.length && timingSafeEqual(a, b),
  hkdfSha256: (secret, salt, info) =>
    Buffer.from(hkdfSync('sha256', secret, salt, info, 32)),
  encrypt(key, iv, plain) {
    const cipher = createCipheriv('aes-256-gcm', key, iv, GCM);
    return Buffer.concat([
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  },
  decrypt(key, iv, sealed) {
    const decipher = createDecipheriv('aes-256-gcm', key, iv, GCM);
    decipher.setAuthTag(sealed.subarray(-GCM.authTagLength));
    return Buffer.concat([
      decipher.update(sealed.subarray(0, -GCM.authTagLength)),
      decipher.final(),
    ]);
  },
};
