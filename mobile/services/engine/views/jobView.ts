import {
  blankCard,
  isCompletion,
  isFinished,
  isOpen,
  merge,
  toTimestamp,
  type Client,
  type JobCard,
  type JobState,
  type JobStatus,
  type MergeContext,
} from '@jobcard/domain';
import type { JobGroup, JobView, SyncBadge } from '../../../types/phone';
import type { CachedJob } from '../storage/cache';
import { isRefused, type OpEntry } from '../storage/entries';
import type { Digest } from './digest';

const UNKNOWN_CLIENT: Client = {
  id: '',
  name: 'Details not on this phone',
  address: '',
  contactName: null,
  phone: null,
  email: null,
  accountCode: null,
  contactEditedAt: {},
  updatedAt: toTimestamp(0),
  deleted: false,
};

function unknownCard({ jobId: id, ops }: Digest, assigneeId: string): JobCard {
  const scheduledAt = ops[0]?.savedAt ?? toTimestamp(0);
  const plan = { id, number: 'Job', clientId: '', assigneeId, description: '', templateIds: [], scheduledAt };
  return blankCard(plan, scheduledAt);
}

/** A refused completion leaves the card in progress. Any other refused change stays in view on it. */
const showsOnCard = (entry: OpEntry): boolean => !(isRefused(entry) && isCompletion(entry.op));

/** Replays ops on a card. Those that would change it once it is finished are set aside as additions. */
function replay(
  { card, client }: JobState,
  entries: OpEntry[],
  context: MergeContext,
): { card: JobCard; additions: OpEntry[] } {
  const additions: OpEntry[] = [];
  for (const entry of entries.filter(showsOnCard)) {
    const merged = merge({ card, client }, entry.op, context);
    if (isFinished(card.status) && merged.changed) additions.push(entry);
    else card = merged.card;
  }
  return { card, additions };
}

function groupOf(status: JobStatus, { waiting }: Digest, closedToUser: boolean): JobGroup {
  if (status === 'scheduled' || status === 'in_progress') return closedToUser ? 'done' : status;
  return waiting > 0 ? 'pending_sync' : 'done';
}

function badgeOf({ failed, waiting, items }: Digest): SyncBadge {
  if (failed > 0) return 'failed';
  if (waiting > 0) return 'waiting';
  return items.length > 0 ? 'in_review' : 'synced';
}

/** The job is no longer the user's, and the office has said that it will not bill their work on it. */
export const wasDismissed = ({
  removed,
  editable,
  decided,
}: Pick<JobView, 'removed' | 'editable' | 'decided'>): boolean =>
  removed && !editable && decided.at(-1)?.decision === 'dismissed';

/**
 * Undefined for a job that is no longer this user's and has nothing of theirs to show. `cached` is
 * absent when the cache was damaged, and the work on the job stays in view all the same.
 */
export function jobViewOf(
  digest: Digest,
  cached: CachedJob | undefined,
  client: Client | undefined = UNKNOWN_CLIENT,
  unreadable: JobView['unreadable'],
  context: MergeContext,
): JobView | undefined {
  const current = cached !== undefined && !cached.removed;
  const base = cached?.card ?? unknownCard(digest, context.userId);
  // No newer copy of a removed job will come, so all of this phone's work on it is replayed.
  const { card, additions } = replay(
    { card: base, client },
    current ? digest.unsettled : digest.ops,
    context,
  );

  const open = isOpen(card.status) || (digest.completionBlocked && isOpen(base.status));
  const busy = digest.waiting > 0 || (card.status === 'in_progress' && digest.ops.length > 0);
  const workable = cached !== undefined && open && (current || (busy && !cached.left));
  // A card that left the phone finished did so because its week was over, and takes its decisions with it.
  const hasNews = digest.items.length > 0 || (digest.decided.length > 0 && isOpen(base.status));
  if (!current && !workable && !unreadable && !hasNews) return undefined;

  const cardWithAdditions = (current && !open ? [...digest.inReview, ...additions] : additions).reduce(
    (before, { op }) => merge({ card: before, client }, op, context).card,
    card,
  );
  const standing = {
    removed: cached?.removed ?? false,
    editable: workable && !unreadable,
    decided: digest.decided,
  };
  return {
    id: digest.jobId,
    // A blocked completion has to be signed again, and the client then signs for the additions too.
    card: open ? cardWithAdditions : card,
    cardWithAdditions,
    client,
    group: groupOf(card.status, digest, cached !== undefined && !workable),
    badge: unreadable ? 'failed' : badgeOf(digest),
    ...standing,
    canAdd:
      cached !== undefined && !open && isFinished(card.status) && !unreadable && !wasDismissed(standing),
    unreadable,
    outbox: digest.items,
    files: digest.files,
  };
}
