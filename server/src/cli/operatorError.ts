import { codeOf } from '../db/faults';

/** Something that whoever runs the server can put right. The command prints its message, with no stack. */
export class OperatorError extends Error {}

/** A failed connection to a name with several addresses is an AggregateError with no message. */
export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message || codeOf(error) : String(error);

const DISK_PROBLEMS: [RegExp, string][] = [
  [/^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL)$/, 'the disk is full. Free some space and try again'],
  [/^SQLITE_IOERR/, 'the disk refused a read or a write. It may be full or failing'],
  [/^(EACCES|EPERM|EROFS|SQLITE_READONLY|SQLITE_CANTOPEN)/, 'this user may not read and write there'],
  // Node also says this when it cannot make nested folders on a read-only disk.
  [/^ENOENT$/, 'its disk is read-only or has gone'],
  [/^(ENOTDIR|EEXIST)$/, 'a file is in the place of a folder'],
  [/^SQLITE_(CORRUPT|NOTADB)/, 'its database is damaged. Restore a backup with jobcard restore'],
];

/** Runs work on a folder, and puts the disk's failures into words. */
export async function inFolder<T>(folder: string, work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    const problem = DISK_PROBLEMS.find(([codes]) => codes.test(codeOf(error)))?.[1];
    throw problem ? new OperatorError(`Cannot use ${folder}: ${problem}.\n(${reasonOf(error)})`) : error;
  }
}

export function reportFailure(error: unknown): void {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
