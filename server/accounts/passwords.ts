import {hash, verify} from '@node-rs/argon2';

/** Argon2id, the library's default, at the cost that OWASP advises. */
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

/** Keyboards differ in how they encode an accented letter. */
const normalized = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  hash(normalized(password), COST);

/** Takes as long without a hash as with one, so that timing reveals no account. */
export async function isPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalized(password));
}
