import {base64, hex, utf8} from '@scure/base';

export const toHex = hex.encode;
export const fromHex = hex.decode;
export const toBase64 = base64.encode;
export const fromBase64 = base64.decode;
export const textToBytes = utf8.decode;
export const bytesToText = utf8.encode;

export function concatBytes(...parts: ArrayLike<number>[]): Uint8Array {
  const joined = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
