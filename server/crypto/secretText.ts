import * as z from 'zod';

/** 32 random bytes show fewer different values, or steps, less than once in 10^18. */
const MIN_VARIETY = 12;

function looksRandom(bytes: Uint8Array): boolean {
  const steps = bytes.map((byte, at) => byte - (bytes[at - 1] ?? 0));
  return [bytes, steps].every(values => new Set(values).size >= MIN_VARIETY);
}

/** Reads 32 bytes from hex or base64, and refuses a pattern such as all zeros. */
export const secretTextSchema = (message: string) =>
  z
    .string()
    // Hex that was cut short must not pass for base64.
    .regex(/^([0-9a-f]{64}|(?![0-9a-f]*$)[\w+/-]{43}=?)$/i, message)
    .transform((text): Uint8Array =>
      Buffer.from(text, text.length === 64 ? 'hex' : 'base64'),
    )
    .refine(looksRandom, message);
