import * as z from 'zod';
import {secretTextSchema} from '../crypto/secretText';

export const isLoopback = ({hostname}: URL): boolean =>
  ['localhost', '127.0.0.1', '[::1]'].includes(hostname);

export function count(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number<string>(message)
    .int(message)
    .min(min, message)
    .max(max, message);
}

export const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform(text => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item));

export const urlOf = (scheme: 'http' | 'smtp') =>
  z.url({
    protocol: new RegExp(`^${scheme}s?$`),
    hostname: /./,
    error: `must be an address that starts with ${scheme}:// or ${scheme}s://`,
    abort: true,
  });

export const origin = urlOf('http').transform(text => new URL(text).origin);

export const publicUrl = urlOf('http')
  .transform(text => new URL(text))
  .refine(
    url => url.protocol === 'https:' || isLoopback(url),
    'must start with https://, because sign-in links lead there',
  )
  .transform(url => url.origin + url.pathname.replace(/\/+$/, ''));

/** `fetch` refuses a login in the address, with an error that quotes it and the position. */
export const nominatimUrl = urlOf('http').refine(text => {
  const {username, password} = new URL(text);
  return !username && !password;
}, 'must hold no user name or password');

export const proxy = z
  .union(
    [
      z.enum(['loopback', 'uniquelocal']),
      z.ipv4(),
      z.ipv6(),
      z.cidrv4(),
      z.cidrv6(),
    ],
    'must list addresses, ranges such as 10.0.0.0/8, loopback or uniquelocal',
  )
  .refine(range => !range.endsWith('/0'), 'must not trust every address');

export const sender = z
  .string()
  .regex(
    /^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
    'must look like keys@example.com or Fobless <keys@example.com>',
  );

export const encryptionKey = secretTextSchema(
  'must be 32 random bytes in base64 or hex. Make them with: openssl rand -base64 32',
);
