import { countOf, MINUTE, SECOND, SYNC_ERRORS, type ApiError } from '@jobcard/domain';

/** A refusal that the caller is meant to read. Throwing one rolls back the write that it is thrown in. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get body(): ApiError {
    return { code: this.code, message: this.message, ...(this.fields && { fields: this.fields }) };
  }
}

/** A 429, whose reply says in `Retry-After` how long to wait. */
export class TooManyRequests extends HttpError {
  constructor(
    code: string,
    message: string,
    readonly waitMilliseconds: number,
  ) {
    super(429, code, message);
  }
}

export const sizeInWords = (bytes: number): string =>
  bytes < 1024 * 1024 ? `${bytes / 1024} kB` : `${bytes / 1024 / 1024} MB`;

/** Every error that the API answers with. */
export const errors = {
  invalid: (message: string, fields?: Record<string, string>): HttpError =>
    new HttpError(400, 'invalid_input', message, fields),
  invalidField: (field: string, message: string): HttpError => errors.invalid(message, { [field]: message }),
  badLink: (): HttpError =>
    new HttpError(400, 'bad_link', 'This link has been used or has expired. Ask your admin for a new one.'),
  signedOut: (): HttpError => new HttpError(401, 'signed_out', 'Your session has ended. Sign in again.'),
  restored: (): HttpError =>
    new HttpError(401, 'signed_out', 'The server was restored from a backup. Sign in again.'),
  wrongPassword: (): HttpError =>
    new HttpError(401, 'wrong_password', 'The e-mail address or the password is wrong.'),
  expired: (): HttpError =>
    new HttpError(402, 'subscription_expired', 'The subscription has expired. Renew it to make changes.'),
  deactivated: (): HttpError =>
    new HttpError(403, SYNC_ERRORS.deactivated, 'Your account has been deactivated. Ask your admin.'),
  wrongRole: (who: string): HttpError => new HttpError(403, 'wrong_role', `Only ${who} can do this.`),
  notFound: (thing: string): HttpError => new HttpError(404, 'not_found', `There is no such ${thing}.`),
  conflict: (message: string): HttpError => new HttpError(409, 'conflict', message),
  taken: (field: string, message: string): HttpError =>
    new HttpError(409, 'taken', message, { [field]: message }),
  emailTaken: (): HttpError => errors.taken('email', 'This e-mail address already has an account.'),
  staleEpoch: (): HttpError =>
    new HttpError(
      409,
      SYNC_ERRORS.staleEpoch,
      'The server was restored from a backup. Send recent work again.',
    ),
  tooLarge: (message: string): HttpError => new HttpError(413, 'too_large', message),
  tooManyAttempts: (wait: number): HttpError =>
    new TooManyRequests(
      'too_many_attempts',
      `Too many attempts. Try again in ${countOf(Math.ceil(wait / MINUTE), 'minute')}.`,
      wait,
    ),
  busy: (limit: string): HttpError =>
    new TooManyRequests('busy', `You already have ${limit} waiting. Try again shortly.`, 5 * SECOND),
  /** What Fastify itself refuses, such as broken JSON. */
  malformed: (statusCode: number, message: string): HttpError =>
    new HttpError(statusCode, 'bad_request', message),
  internal: (): HttpError => new HttpError(500, 'internal', 'Something went wrong on the server.'),
  diskFull: (): HttpError =>
    new HttpError(503, 'disk_full', "The server's disk is full, so nothing was saved."),
  unavailable: (): HttpError =>
    new HttpError(503, 'unavailable', 'The server cannot reach its storage just now. Try again shortly.'),
};
