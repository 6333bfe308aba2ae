import { asFailure, blamesContent, SessionEnded, SyncFailure } from '../network/failure';
import { isConfirmed, isRefused, type FileEntry, type Outcome } from '../storage/entries';
import type { SyncContext } from './context';

const MIME_TYPES = { photo: 'image/jpeg', signature: 'image/png' };
/** Bounds the data that one sync spends on files that keep failing. */
const STALLS_PER_SYNC = 3;

interface Upload {
  jobId: string;
  file: FileEntry;
}

/** Signatures, then photos, then whatever stalled before, each oldest first. */
function nextUpload(
  { workspace: { outbox } }: SyncContext,
  epoch: string,
  tried: Set<string>,
): Upload | undefined {
  const rank = ({ file }: Upload): number => (file.failure ? 2 : Number(file.kind === 'photo'));
  return [...outbox.jobs]
    .flatMap(([jobId, { files }]) => files.map((file) => ({ jobId, file })))
    .filter(({ file }) => !isConfirmed(file, epoch) && !isRefused(file) && !tried.has(file.id))
    .sort((a, b) => rank(a) - rank(b) || a.file.seq - b.file.seq)[0];
}

async function sendOnce({ api, workspace, report }: SyncContext, { jobId, file }: Upload): Promise<void> {
  const { id, path, kind } = file;
  report.uploading({ id, fraction: 0 });
  try {
    const form = await workspace.ports.files.uploadForm(id, path, MIME_TYPES[kind]);
    await api.upload(jobId, form, (fraction) => report.uploading({ id, fraction }));
  } finally {
    report.uploading(null);
  }
}

/** What became of one file. Throws when the trouble is the line's or the server's, and not the file's. */
async function send(context: SyncContext, epoch: string, upload: Upload): Promise<Outcome> {
  if (!(await context.workspace.ports.files.exists(upload.file.path))) {
    return { failure: { message: 'The file is no longer on this phone, so it cannot be sent.' } };
  }
  for (let lastTry = upload.file.failure !== undefined; ; lastTry = true) {
    try {
      await sendOnce(context, upload);
      return { receipt: { epoch } };
    } catch (error) {
      if (error instanceof SessionEnded) throw error;
      const failure = asFailure(error);
      const { status, error: verdict, timedOut } = failure.details;
      if (verdict && status !== 500 && blamesContent(failure))
        return { failure: { message: verdict.message } };
      if (timedOut || (status !== undefined && !blamesContent(failure))) throw failure;
      // React Native reports a file that it cannot encode as a network error. A probe tells them apart.
      await context.api.probe(epoch);
      const reason =
        failure.kind === 'offline' ? 'The server answers, but the upload breaks off.' : failure.message;
      if (lastTry) return { failure: { message: `This file could not be sent. ${reason}`, stalled: true } };
    }
  }
}

/** Sends waiting files one by one. After each, it makes way if a newer save is waiting. */
export async function upload(context: SyncContext, shouldMakeWay: () => boolean): Promise<void> {
  const { outbox, cache } = context.workspace;
  const { epoch } = cache.cursor;
  if (epoch === null) return;
  const tried = new Set<string>();
  let stalls = 0;
  for (let next; stalls < STALLS_PER_SYNC && (next = nextUpload(context, epoch, tried));) {
    tried.add(next.file.id);
    const outcome = await send(context, epoch, next);
    await outbox.note([{ jobId: next.jobId, id: next.file.id, outcome }]);
    if (outcome.receipt) context.report.reached(1);
    if (outcome.failure?.stalled) stalls++;
    await outbox.flush();
    if (shouldMakeWay()) break;
  }
  if (stalls > 0) throw new SyncFailure('phone', 'A file could not be sent.');
}
