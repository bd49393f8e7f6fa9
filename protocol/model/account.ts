import * as z from 'zod';
import {counterSchema, lineSchema, shortIdSchema, timeSchema} from './fields';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'An e-mail address has at most 254 characters.')
  .regex(z.regexes.email, 'That is not an e-mail address.');

export const PASSWORD_LENGTH = {min: 10, max: 200} as const;
export const passwordSchema = z
  .string()
  .min(
    PASSWORD_LENGTH.min,
    `A password has at least ${PASSWORD_LENGTH.min} characters.`,
  )
  .max(
    PASSWORD_LENGTH.max,
    `A password has at most ${PASSWORD_LENGTH.max} characters.`,
  );

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

/** How mail and SMS are written for this owner. */
export const preferencesSchema = z.object({
  language: languageSchema,
  distanceUnit: distanceUnitSchema,
  /** An IANA name. Mail gives times in UTC when the server does not know it. */
  timeZone: z.string().regex(/^[\w+\-:/]{1,64}$/),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const userSchema = preferencesSchema.extend({
  id: z.uuid(),
  email: z.string(),
  hasPassword: z.boolean(),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

const platformSchema = z.enum(['ios', 'android']);

/** How a phone introduces itself at sign-in. */
export const phoneIdentitySchema = z.object({
  /** Random, made once on the phone. It ties a new session to the keys the phone holds. */
  installId: z.string().regex(/^[0-9a-f]{32}$/),
  name: lineSchema("A phone's name", 1, 60),
  platform: platformSchema,
});
export type PhoneIdentity = z.infer<typeof phoneIdentitySchema>;

/** A phone that holds a key to one vehicle. */
export const keyHolderSchema = z.object({
  phoneId: z.uuid(),
  keyId: shortIdSchema,
  name: z.string(),
  platform: platformSchema,
  isThisPhone: z.boolean(),
  pairedAt: timeSchema,
  lastUsedAt: timeSchema.nullable(),
  /** Set once removed. The key works over Bluetooth until the unit has this configuration. */
  revokedInVersion: counterSchema.nullable(),
});
export type KeyHolder = z.infer<typeof keyHolderSchema>;
