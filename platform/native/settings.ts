import * as z from 'zod';

/** A name with nothing after its `=` is not set. */
const setting = <T extends z.ZodType>(schema: T) =>
  z.preprocess(value => String(value ?? '').trim() || undefined, schema);

/** By pattern, because React Native's `URL` accepts anything. */
const address = (message: string) =>
  z.string(message).regex(/^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i, message);

const settingsSchema = z.object({
  SERVER_URL: setting(
    address("must be the server's address, such as https://api.example.com"),
  ),
  MAPBOX_TOKEN: setting(
    z
      .string()
      .regex(/^pk\.\S+$/, 'must be a public token, which starts with "pk."')
      .optional(),
  ),
  SENTRY_DSN: setting(address('must be a Sentry DSN').optional()),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** Throws an error that names each setting at fault. */
export function readSettings(values: object): Settings {
  const {data, error} = settingsSchema.safeParse(values);
  if (error) {
    const faults = error.issues.map(
      ({path, message}) => `${path.join()} ${message}`,
    );
    throw new Error(
      `${faults.join('; ')}. Correct .env (see .env.example) and build the app again.`,
    );
  }
  return data;
}
