import * as z from 'zod';
import {OperatorError} from '../OperatorError';
import {
  count,
  encryptionKey,
  listOf,
  nominatimUrl,
  origin,
  proxy,
  publicUrl,
  sender,
  urlOf,
} from './settingKinds';

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: count(2, 1000).default(10),
    ENCRYPTION_KEY: encryptionKey,
    PUBLIC_URL: publicUrl,
    SMTP_URL: urlOf('smtp'),
    MAIL_FROM: sender,
    HOST: z.string().default('127.0.0.1'),
    PORT: count(0, 65_535).default(3000),
    TRUSTED_PROXIES: listOf(proxy).default([]),
    ALLOWED_ORIGINS: listOf(origin).default([]),
    NOMINATIM_URL: nominatimUrl.optional(),
    METRICS_TOKEN: z
      .string()
      .min(20, 'must have at least 20 characters')
      .optional(),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(
        z.enum(
          ['debug', 'info', 'warn', 'error', 'silent'],
          'must be debug, info, warn, error or silent',
        ),
      )
      .default('info'),
    REQUESTS_PER_MINUTE: count(1, 1e9).default(6000),
    SIGN_INS_PER_HOUR: count(1, 1e9).default(300),
    SIGN_IN_MAILS_PER_HOUR: count(4, 1e9).default(20),
  })
  // The server speaks no TLS, so https means a proxy. Unnamed, it would make
  // every owner share one address, and with it one allowance of sign-ins.
  .refine(
    env => env.PUBLIC_URL.startsWith('http:') || env.TRUSTED_PROXIES.length > 0,
    {
      path: ['TRUSTED_PROXIES'],
      error: 'must name the proxy that serves PUBLIC_URL, such as loopback',
      when: ({issues}) => issues.length === 0,
    },
  )
  .transform(env => ({
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    encryptionKey: env.ENCRYPTION_KEY,
    publicUrl: env.PUBLIC_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    host: env.HOST,
    port: env.PORT,
    trustedProxies: env.TRUSTED_PROXIES,
    allowedOrigins: env.ALLOWED_ORIGINS,
    nominatimUrl: env.NOMINATIM_URL,
    metricsToken: env.METRICS_TOKEN,
    logLevel: env.LOG_LEVEL,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    signInsPerHour: env.SIGN_INS_PER_HOUR,
    signInMailsPerHour: env.SIGN_IN_MAILS_PER_HOUR,
  }));

export type Settings = z.output<typeof settingsSchema>;

/** Throws with a line for each setting at fault. No line repeats a value, which may be secret. */
export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const given = Object.fromEntries(
    Object.entries(env).flatMap(([name, value]) =>
      value?.trim() ? [[name, value.trim()]] : [],
    ),
  );
  const result = settingsSchema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  const faults = result.error.issues.map(({path, code, message}) => {
    const name = String(path[0]);
    const isMissing = code !== 'custom' && !(name in given);
    return `${name} ${isMissing ? 'is not set' : message}`;
  });
  throw new OperatorError([...new Set(faults)].join('\n'));
}
