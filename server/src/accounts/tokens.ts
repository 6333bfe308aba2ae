import { createHash } from 'node:crypto';

/** The 244 random bits of two UUIDs, in 43 characters. */
export const newToken = (newId: () => string): string =>
  createHash('sha256').update(newId()).update(newId()).digest('base64url');

/** What is stored in a token's place. A token is too random to guess, so a fast hash is enough. */
export const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');
