export const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : '';

export const isDiskFull = (error: unknown): boolean =>
  /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/.test(codeOf(error));

export const isUniqueViolation = (error: unknown): boolean =>
  /^(SQLITE_CONSTRAINT_UNIQUE|23505)$/.test(codeOf(error));

const PASSING_FAULTS = [
  /^SQLITE_(BUSY|LOCKED|FULL|IOERR|NOMEM|READONLY|CANTOPEN|PROTOCOL)/,
  // PostgreSQL's classes for a lost connection, a rolled-back transaction, resources, shutdown and I/O.
  /^((08|40|53|57|58)\w{3}|25006|25P03|55P03)$/,
  /^E(NOSPC|DQUOT|FBIG|IO|ROFS|MFILE|NFILE|CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/,
];

/** pg gives these no code. */
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** True when storage failed for a reason that has nothing to do with the request. */
export const isStorageUnavailable = (error: unknown): boolean =>
  PASSING_FAULTS.some((pattern) => pattern.test(codeOf(error))) ||
  (error instanceof Error && LOST_CONNECTION.test(error.message));
