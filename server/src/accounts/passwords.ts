import { hash, verify } from '@node-rs/argon2';
import PQueue from 'p-queue';
import type { PasswordCost } from '../http/context';

/** OWASP's recommended setting for Argon2id, which is the library's default algorithm. */
export const PASSWORD_COST: PasswordCost = { memoryCost: 19_456, timeCost: 2 };
/** The least that Argon2 allows, for tests. */
export const CHEAPEST_PASSWORD_COST: PasswordCost = { memoryCost: 8, timeCost: 1 };

/** Hashing shares Node's four worker threads with files and zipping, so it takes only half of them. */
const hashing = new PQueue({ concurrency: 2 });

/** Keyboards differ in how they compose an accented letter. */
const canonical = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string, cost: PasswordCost): Promise<string> =>
  hashing.add(() => hash(canonical(password), cost));

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function isRightPassword(
  password: string,
  passwordHash: string | null | undefined,
  cost: PasswordCost,
): Promise<boolean> {
  if (passwordHash) return hashing.add(() => verify(passwordHash, canonical(password)));
  await hashPassword(password, cost);
  return false;
}
