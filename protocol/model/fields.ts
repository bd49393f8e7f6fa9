import * as z from 'zod';

/** Milliseconds since 1970, UTC. Every time in the protocol has this form. */
export const timeSchema = z.int().min(0).max(8.64e15);
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const speedSchema = z.number().min(0).max(400);
export const counterSchema = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);

/** Eight random bytes in hex: the id of a key or of a command. */
export const shortIdSchema = z.string().regex(/^[0-9a-f]{16}$/);
export const SHORT_ID_BYTES = 8;

/** The id of a trip or of an event. Its content means nothing to a client. */
export const recordIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const serialSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    /^[A-Z0-9-]{4,20}$/,
    'A serial has 4 to 20 letters, digits or hyphens.',
  );

/** Six digits, which may be typed in groups. */
export const codeSchema = z
  .string()
  .overwrite(code => code.normalize('NFKC').replace(/[\s.-]/g, ''))
  .regex(/^\d{6}$/, 'The code has 6 digits.');

export const e164Schema = z
  .string()
  .regex(/^\+[1-9]\d{7,14}$/, 'A phone number is a + and 8 to 15 digits.');

/** One tidied line of an owner's text, measured in characters, not UTF-16 units. */
export const lineSchema = (label: string, min: number, max: number) =>
  z
    .string()
    .overwrite(text =>
      text
        .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
        .trim()
        .normalize(),
    )
    .refine(text => {
      const {length} = Array.from(text);
      return length >= min && length <= max;
    }, `${label} has ${min} to ${max} characters.`);
