import * as z from 'zod';

/** Every refusal of the API: its HTTP status and its usual message. */
export const API_ERRORS = {
  invalid_input: [400, 'The request is not valid.'],
  wrong_credentials: [400, 'The e-mail address or the password is wrong.'],
  wrong_code: [400, 'The code is wrong.'],
  code_expired: [
    400,
    'The code or link has expired or been used. Ask for a new one.',
  ],
  pairing_failed: [400, 'The unit did not prove itself. Start pairing again.'],
  session_expired: [401, 'Sign in again.'],
  key_required: [403, 'This takes a phone that holds a key to the car.'],
  key_not_recognised: [
    403,
    'This key is no longer valid. Pair the phone again.',
  ],
  proof_expired: [403, 'The request took too long to arrive. Try again.'],
  not_found: [404, 'There is no such thing on this account.'],
  unknown_unit: [404, 'No unit has this serial.'],
  unit_owned: [409, 'This unit belongs to another account.'],
  too_many_keys: [
    409,
    'This car has as many keys as it can hold. Remove a phone first.',
  ],
  too_many_vehicles: [409, 'This account has as many cars as it can hold.'],
  too_large: [413, 'The request is too large.'],
  pairing_locked: [429, 'Too many wrong codes. Try again later.'],
  rate_limited: [429, 'Too many tries. Try again later.'],
  internal: [500, 'Something went wrong on the server.'],
  /** Also what a client reports when no answer came. The request may have been carried out. */
  unreachable: [503, 'The server cannot be reached.'],
} as const satisfies Record<string, readonly [number, string]>;

export type ApiErrorCode = keyof typeof API_ERRORS;

export const apiFailureSchema = z.object({
  code: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]),
  message: z.string(),
  /** The input at fault, for `invalid_input`. */
  field: z.string().optional(),
  retryAfterS: z.int().optional(),
});
/** The body of every error response. */
export type ApiFailure = z.infer<typeof apiFailureSchema>;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly failure: ApiFailure;

  constructor(
    code: ApiErrorCode,
    details: Partial<Omit<ApiFailure, 'code'>> = {},
  ) {
    const [status, usualMessage] = API_ERRORS[code];
    const message = details.message ?? usualMessage;
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.failure = {...details, code, message};
  }
}
