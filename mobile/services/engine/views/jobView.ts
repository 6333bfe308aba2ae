import {
  blankCard,
  isOpen,
  merge,
  toTimestamp,
  type Client,
  type JobCard,
  type JobStatus,
  type MergeContext,
} from '@jobcard/domain';
import type { JobGroup, JobView, SyncBadge } from '../../../types/phone';
import type { CachedJob } from '../storage/cache';
import type { JobOutbox, OpEntry } from '../storage/entries';
import type { Unreadable } from '../storage/namespacedStore';
import { showsOnCard, type Digest } from './digest';
import { lazily } from './memo';

export interface JobSources {
  id: string;
  /** Absent when the cache was damaged. The work on the job stays in view all the same. */
  cached: CachedJob | undefined;
  client: Client | undefined;
  outbox: JobOutbox;
  digest: Digest;
  unreadable: Unreadable | null;
  context: MergeContext;
}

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

function unknownCard({ id, outbox, context }: JobSources): JobCard {
  const scheduledAt = outbox.ops[0]?.savedAt ?? toTimestamp(0);
  const plan = {
    id,
    number: 'Job',
    clientId: '',
    assigneeId: context.userId,
    description: '',
    templateIds: [],
  };
  return blankCard({ ...plan, scheduledAt }, scheduledAt);
}

function groupOf(status: JobStatus, digest: Digest, gone: boolean): JobGroup {
  if (gone) return 'done';
  if (status === 'scheduled' || status === 'in_progress') return status;
  return digest.waiting > 0 ? 'pending_sync' : 'done';
}

function badgeOf({ digest, unreadable }: JobSources): SyncBadge {
  if (digest.failed > 0 || unreadable) return 'failed';
  if (digest.waiting > 0) return 'waiting';
  return digest.listed > 0 ? 'in_review' : 'synced';
}

/** Undefined for a job that is no longer this user's and has nothing of theirs to show. */
export function jobViewOf(sources: JobSources): JobView | undefined {
  const { id, cached, outbox, digest, unreadable, context } = sources;
  const current = cached !== undefined && !cached.removed;
  if (!current && digest.listed === 0 && !unreadable) return undefined;

  const client = sources.client ?? UNKNOWN_CLIENT;
  const base = cached?.card ?? unknownCard(sources);
  // No newer copy of a removed job will come, so all of this phone's work on it is replayed.
  const replayed = (current ? digest.unsettled : outbox.ops).filter(showsOnCard);
  const replay = (entries: OpEntry[]): JobCard =>
    entries.reduce((state, { op }) => merge({ card: state, client }, op, context).card, base);
  // The list needs only each job's status, so a start replays a whole card only for the rows in view.
  const { status } = replay(replayed.filter(({ op }) => op.entity === 'job' && op.payload.status));
  const card = lazily(() => replay(replayed));
  const gone = !current && digest.waiting === 0 && !unreadable;
  const open = isOpen(status) || (digest.completionBlocked && isOpen(base.status));

  return {
    id,
    get card() {
      return card();
    },
    client,
    group: groupOf(status, digest, gone),
    badge: badgeOf(sources),
    removed: cached?.removed ?? false,
    editable: cached !== undefined && open && !gone && !unreadable,
    unreadable,
    get outbox() {
      return digest.items();
    },
    files: digest.files,
  };
}
