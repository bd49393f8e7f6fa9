import * as z from 'zod';
import {
  emailSchema,
  PASSWORD_LENGTH,
  passwordSchema,
  phoneIdentitySchema,
  preferencesSchema,
  userSchema,
} from '../model/account';
import {codeSchema} from '../model/fields';
import {MAX_VEHICLES_PER_ACCOUNT} from '../model/vehicle';
import {nothing, ofVehicle, type Endpoint} from './endpoint';
import {keyProofSchema} from './proof';

/** The e-mailed link leads to a page that opens the app at this address, with `?token=`. */
export const SIGN_IN_LINK = 'fobless://sign-in';

/** `preferences` are kept only by a new account. */
const fromPhone = z.object({
  phone: phoneIdentitySchema,
  preferences: preferencesSchema,
});

const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** The account's latest event `seq`: a new phone announces only what comes after. */
  alertCursor: z.int().min(0),
});
export type Session = z.infer<typeof sessionSchema>;

export const accountEndpoints = {
  signInWithPassword: {
    method: 'POST',
    path: '/v1/sessions/password',
    summary: 'Sign in with a password.',
    open: true,
    input: fromPhone.extend({
      email: emailSchema,
      password: z.string().min(1).max(PASSWORD_LENGTH.max),
    }),
    output: sessionSchema,
  },
  requestSignInMail: {
    method: 'POST',
    path: '/v1/sign-in-mails',
    summary:
      'Mail a single-use link and code. The answer is the same with or without an account.',
    open: true,
    input: z.object({
      email: emailSchema,
      language: preferencesSchema.shape.language,
    }),
    output: nothing,
  },
  signInWithCode: {
    method: 'POST',
    path: '/v1/sessions/code',
    summary: 'Sign in, or create the account, with the mailed code.',
    open: true,
    input: fromPhone.extend({email: emailSchema, code: codeSchema}),
    output: sessionSchema,
  },
  signInWithLink: {
    method: 'POST',
    path: '/v1/sessions/link',
    summary: "Sign in, or create the account, with the mailed link's token.",
    open: true,
    input: fromPhone.extend({token: z.string().min(1).max(200)}),
    output: sessionSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/v1/sessions/current',
    summary:
      "End this session and revoke this phone's keys. An expired session may still do so.",
    input: nothing,
    output: nothing,
  },
  readAccount: {
    method: 'GET',
    path: '/v1/account',
    summary: 'Read the account.',
    input: nothing,
    output: userSchema,
  },
  savePreferences: {
    method: 'PATCH',
    path: '/v1/account',
    summary: 'Change the language, distance unit or time zone of mail and SMS.',
    input: preferencesSchema.partial(),
    output: userSchema,
  },
  setPassword: {
    method: 'PUT',
    path: '/v1/account/password',
    summary:
      "Set or change the password. Other phones' sessions end; their keys stay.",
    input: z.object({password: passwordSchema}),
    output: userSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/v1/account/deletion',
    summary:
      'Unpair every vehicle, which takes an unpair proof for each, and delete the account.',
    input: z.object({
      proofs: z
        .array(ofVehicle.extend({proof: keyProofSchema}))
        .max(MAX_VEHICLES_PER_ACCOUNT),
    }),
    output: nothing,
  },
  removePhone: {
    method: 'DELETE',
    path: '/v1/phones/:phoneId',
    summary: "Revoke a phone's keys to every vehicle, and end its session.",
    input: z.object({phoneId: z.uuid()}),
    output: nothing,
  },
} as const satisfies Record<string, Endpoint>;
