import { hash, verify } from '@node-rs/argon2';
import type { PasswordCost } from '../http/context';

/** OWASP's recommended setting for Argon2id, which is the library's default algorithm. */
export const PASSWORD_COST: PasswordCost = { memoryCost: 19_456, timeCost: 2 };
/** The least that Argon2 allows, for tests. */
export const CHEAPEST_PASSWORD_COST: PasswordCost = { memoryCost: 8, timeCost: 1 };

/** Keyboards differ in how they compose an accented letter. */
const canonical = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string, cost: PasswordCost): Promise<string> =>
  hash(canonical(password), cost);

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function isRightPassword(
  password: string,
  passwordHash: string | null | undefined,
  cost: PasswordCost,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, canonical(password));
  await hashPassword(password, cost);
  return false;
}
