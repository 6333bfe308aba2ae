import { execFile, type ExecFileException } from 'node:child_process';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';
import { SECOND } from '@jobcard/domain';
import PQueue from 'p-queue';
import { errors } from '../http/errors';
import { badFile, IMPORT_LIMITS, type Sheet } from './sheet';

// The script sits beside this module, whether that is the source or the bundle.
const EXTENSION = extname(import.meta.filename);
const SCRIPT = join(import.meta.dirname, `xlsxProcess${EXTENSION}`);
const LOADER = EXTENSION === '.ts' ? ['--import=tsx'] : [];
const HEAP_MEGABYTES = 256;
/** How Node exits after an uncaught error. */
const FAILED = 1;

const processes = new PQueue({ concurrency: 2 });

async function runProcess(bytes: Buffer): Promise<string> {
  const running = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${HEAP_MEGABYTES}`, ...LOADER, SCRIPT, JSON.stringify(IMPORT_LIMITS)],
    { timeout: 30 * SECOND, maxBuffer: 24 * 1024 * 1024, env: {} },
  );
  // A process that stops before it has read the file says why in its exit.
  running.child.stdin?.on('error', () => undefined).end(bytes);
  return (await running).stdout;
}

/**
 * A few kB of xlsx can unzip to gigabytes, or name a cell so far out that its grid fills the heap.
 * So it is read in a process of its own, with limits on its memory, its time and its output.
 */
export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    return JSON.parse(await processes.add(() => runProcess(bytes))) as Sheet[];
  } catch (error) {
    const { code, syscall } = error as ExecFileException;
    if (syscall) throw error;
    if (code === FAILED)
      throw badFile(
        'This file is damaged, or is not an Excel workbook. Save it again as .xlsx or “CSV UTF-8”.',
      );
    throw errors.tooLarge(
      `This workbook is too large: it may unzip to ${IMPORT_LIMITS.unzippedMegabytes} MB, and have ` +
        `${IMPORT_LIMITS.rows} rows. Copy just the list into a new workbook, or save it as “CSV UTF-8”.`,
    );
  }
}
