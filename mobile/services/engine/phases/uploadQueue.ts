import type { Uploads } from '../network/uploads';
import { isConfirmed, isRefused, type FileEntry, type JobOutbox } from '../storage/entries';
import type { Workspace } from '../workspace';

export interface Upload {
  jobId: string;
  file: FileEntry;
}

/**
 * A file follows its op. Until then the server may not know the job, and would keep a file that nothing names.
 * An op for a photo that the server's card has is only a new caption.
 */
function sendableFiles(
  { cache, photoPolicy }: Workspace,
  jobId: string,
  outbox: JobOutbox,
  epoch: string,
): FileEntry[] {
  const awaitsOp = ({ id }: FileEntry): boolean =>
    outbox.ops.some((entry) => entry.op.entityId === id && !isConfirmed(entry, epoch)) &&
    !cache.jobs.get(jobId)?.card.photos.some((photo) => photo.id === id);
  return outbox.files.filter(
    (file) => !isConfirmed(file, epoch) && !isRefused(file) && !photoPolicy.holds(file) && !awaitsOp(file),
  );
}

/** Signatures, then photos, then whatever has had trouble, each oldest first. */
export function uploadQueue(workspace: Workspace, uploads: Uploads, epoch: string): Upload[] {
  const rank = ({ file }: Upload): number => {
    const trouble = Number(file.failure !== undefined) + uploads.timesStuck(file.id);
    return trouble > 0 ? 1 + trouble : Number(file.kind === 'photo');
  };
  return [...workspace.outbox.jobs]
    .flatMap(([jobId, outbox]) =>
      sendableFiles(workspace, jobId, outbox, epoch).map((file) => ({ jobId, file })),
    )
    .sort((a, b) => rank(a) - rank(b) || a.file.seq - b.file.seq);
}
