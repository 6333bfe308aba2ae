import type { Database } from '../db/tables';
import type { MediaStore } from '../media/store';

export interface PasswordCost {
  /** In KiB. */
  memoryCost: number;
  timeCost: number;
}

/** All that routes take from the outside world, as `app.context`. */
export interface Context {
  db: Database;
  media: MediaStore;
  now: () => number;
  /** A random UUID. Tokens are made from these too. */
  newId: () => string;
  passwordCost: PasswordCost;
  signUpsPerHour: number;
}

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
}
