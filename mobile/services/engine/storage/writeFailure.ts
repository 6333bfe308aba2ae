/** How SQLite, Android's files, iOS and a browser each say that there is no room. */
const OUT_OF_SPACE = /SQLITE_FULL|disk is full|ENOSPC|no space left|Code=640\b|QuotaExceeded/i;

export const isOutOfSpace = (error: unknown): boolean =>
  error instanceof Error && OUT_OF_SPACE.test(`${error.name} ${error.message}`);

/** What to tell the technician about a write that failed. */
export const describeWriteFailure = (error: unknown): string =>
  isOutOfSpace(error)
    ? "The phone's storage is full. Free some space and try again."
    : "The phone's storage could not be written. Try again, or restart the phone.";
