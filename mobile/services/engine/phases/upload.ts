import { readKept } from '../files/readKept';
import { asFailure, blamesContent, SessionEnded, SyncFailure } from '../network/failure';
import type { Outcome } from '../storage/entries';
import type { SyncContext } from './context';
import { uploadQueue, type Upload } from './uploadQueue';

const MIME_TYPES = { photo: 'image/jpeg', signature: 'image/png' };
const RESUMES_FROM_PROTOCOL = 2;
/** Bounds the data that one sync spends on files that keep failing. */
const STALLS_PER_SYNC = 3;

async function sendOnce(context: SyncContext, epoch: string, { jobId, file }: Upload): Promise<Outcome> {
  const { api, workspace, report } = context;
  const { files } = workspace.ports;
  const { id, path, kind } = file;
  const resumes = workspace.cache.cursor.protocol >= RESUMES_FROM_PROTOCOL;
  const kept = await readKept(files, file);
  if ('problem' in kept) {
    // The same flat battery may have taken the receipt of a file that had arrived.
    const hasArrived = resumes && (await api.uploads.status(jobId, id)).remoteKey !== null;
    return hasArrived ? { receipt: { epoch } } : { failure: { message: kept.problem } };
  }
  const mimeType = MIME_TYPES[kind];
  const onProgress = (fraction: number): void => report.uploading({ id, fraction });
  const onPart = (offset: number): void => {
    if (offset > 0) report.reached(0);
    // What a broken request achieved is known only at the next try, so it counts until the file is stuck.
    if (api.uploads.timesStuck(id) === 0) report.progressed();
  };
  const outgoing = { ...kept, jobId, id, mimeType, onProgress };
  try {
    if (resumes) await api.uploads.resume(outgoing, onPart);
    else await api.uploads.sendWhole(outgoing, await files.uploadForm(id, path, mimeType));
    return { receipt: { epoch } };
  } finally {
    report.uploading(null);
  }
}

/** What became of one file. Throws when the trouble is the link's or the server's, and not the file's. */
async function send(context: SyncContext, epoch: string, upload: Upload): Promise<Outcome> {
  const { api, workspace } = context;
  for (let lastTry = upload.file.failure !== undefined; ; lastTry = true) {
    try {
      return await sendOnce(context, epoch, upload);
    } catch (error) {
      if (error instanceof SessionEnded) throw error;
      const failure = asFailure(error);
      const { status, error: verdict } = failure.details;
      if (status !== undefined && !blamesContent(failure)) throw failure;
      if (failure.unanswered && api.uploads.timesStuck(upload.file.id) === 0) throw failure;
      // Also before a verdict: a server that has just been restored may refuse a file only for lack of its job.
      await api.probe(epoch);
      if (verdict && status !== 500) return { failure: { message: verdict.message } };
      if (failure.unanswered)
        throw new SyncFailure('server', 'The server answers, but an upload keeps breaking off.');
      if (!lastTry) continue;
      workspace.faults.record('Upload a file', error);
      return { failure: { message: `This file could not be sent. ${failure.message}`, stalled: true } };
    }
  }
}

/** Sends waiting files one by one. After each, it makes way if a newer save is waiting. */
export async function upload(context: SyncContext, shouldMakeWay: () => boolean): Promise<void> {
  const { api, workspace } = context;
  const { outbox, cache, photoPolicy } = workspace;
  const { epoch } = cache.cursor;
  if (epoch === null) return;
  const tried = new Set<string>();
  let stalls = 0;
  while (stalls < STALLS_PER_SYNC) {
    await photoPolicy.checkConnection();
    const next = uploadQueue(workspace, api.uploads, epoch).find(({ file }) => !tried.has(file.id));
    if (!next) break;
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
