import { NewerFormatError } from './format';

/** How each library says that there is no room. */
const OUT_OF_SPACE = [
  // AsyncStorage on Android, and on iOS (NSFileWriteOutOfSpaceError).
  /SQLITE_FULL|database or disk is full/,
  /NSCocoaErrorDomain Code=640\b/,
  // expo-file-system on Android, and on iOS, where it passes on only the system's description.
  /ENOSPC|No space left on device/i,
  /out of space|enough space/,
  // Browsers.
  /QuotaExceededError/,
];

export const isOutOfSpace = (error: unknown): boolean =>
  error instanceof Error && OUT_OF_SPACE.some((pattern) => pattern.test(`${error.name} ${error.message}`));

/** What to tell the technician about a write that failed. */
export function describeWriteFailure(error: unknown): string {
  if (error instanceof NewerFormatError) return error.message;
  return isOutOfSpace(error)
    ? "The phone's storage is full. Free some space and try again."
    : "The phone's storage could not be written. Try again, or restart the phone.";
}
