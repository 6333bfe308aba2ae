import {
  DAY,
  isFinished,
  isOpen,
  type Decision,
  type HistoryKind,
  type JobCard,
  type JobStatus,
  type ReviewFlag,
  type Timestamp,
} from '@jobcard/domain';
import { foldForSearch } from '../search';
import { required, type Bit, type ClockReading, type JsonText, type SchemaKit } from './parts';

/** A row of `jobs`, with its card from `jobCards`. */
export interface JobRow {
  companyId: string;
  id: string;
  /** The digits of the job's number. */
  sequence: number;
  /** This and `updatedAt` are left out of the stored card, so that invoicing need not rewrite cards. */
  status: JobStatus;
  updatedAt: Timestamp;
  clientId: string;
  assigneeId: string;
  scheduledAt: Timestamp;
  completedAt: Timestamp | null;
  needsReview: Bit;
  reviewVersion: number;
  /** The moment, in milliseconds, at which the job is due to leave its assignee's phone, or `OFF_PHONE`. */
  onPhoneUntil: number;
  changedAt: ClockReading;
  /** The number and the description. */
  searchText: string;
  description: string;
  /** Set by a restore that may have undone a manager's decision about the job. */
  restoredAt?: Timestamp | null;
  /** The job whose late work this one bills. */
  followUpOf?: string | null;
  card: JsonText;
}

/** Orders a job's records: by the write that made them, then within it. */
export interface JobRecordKey {
  companyId: string;
  jobId: string;
  changedAt: ClockReading;
  position: number;
}

export interface JobTables {
  jobs: Omit<JobRow, 'card'>;
  /** Whoever a job was taken from. Their late work is held, not rejected. */
  pastAssignees: { companyId: string; jobId: string; userId: string; changedAt: ClockReading };
  heldOps: JobRecordKey & { userId: string; at: Timestamp; op: JsonText };
  reviewFlags: JobRecordKey & Omit<ReviewFlag, 'rowId'> & { rowId: string | null };
  history: JobRecordKey & { userId: string; at: Timestamp; kind: HistoryKind; event: JsonText };
  /** What the client signed for, and the card as it stood at completion. Neither ever changes. */
  signedCards: { companyId: string; jobId: string; summary: JsonText; card: JsonText };
  /** What a manager did with a user's held ops, for that user's phones. */
  decisions: JobRecordKey & { userId: string; decision: Decision; opIds: JsonText };
  clientChanges: Omit<JobRecordKey, 'position'> & {
    /** Null where release 0.1.0 made the change. */
    previousId: string | null;
    /** The two records are one client, as when a call-out's is matched to one on the list. */
    sameClient: Bit;
    /** When a phone was first sent the job with its new client. */
    pulledAt: Timestamp | null;
  };
}

export const cardOf = ({
  card,
  status,
  updatedAt,
}: Pick<JobRow, 'card' | 'status' | 'updatedAt'>): JobCard => ({
  ...(JSON.parse(card) as JobCard),
  status,
  updatedAt,
});

/** The columns that follow from a card. */
export const cardColumns = (
  card: JobCard,
): Omit<
  JobRow,
  'companyId' | 'id' | 'sequence' | 'needsReview' | 'reviewVersion' | 'onPhoneUntil' | 'changedAt'
> => ({
  status: card.status,
  updatedAt: card.updatedAt,
  clientId: card.clientId,
  assigneeId: card.assigneeId,
  scheduledAt: card.scheduledAt,
  completedAt: card.completedAt,
  searchText: foldForSearch(card.number, card.description),
  description: card.description,
  card: JSON.stringify({ ...card, status: undefined, updatedAt: undefined }),
});

export const OFF_PHONE = 0;

/** `onPhoneUntil` for a job that reaches this status now. */
export function phoneWindowEnd(status: JobStatus, now: number): number {
  if (isOpen(status)) return Number.MAX_SAFE_INTEGER;
  return isFinished(status) ? now + 7 * DAY : OFF_PHONE;
}

export async function createJobTables({ text, companyTable, index }: SchemaKit): Promise<void> {
  await companyTable('jobs')
    .addColumn('id', text, required)
    .addColumn('sequence', 'integer', required)
    .addColumn('status', text, required)
    .addColumn('updatedAt', text, required)
    .addColumn('clientId', text, required)
    .addColumn('assigneeId', text, required)
    .addColumn('scheduledAt', text, required)
    .addColumn('completedAt', text)
    .addColumn('needsReview', 'integer', required)
    .addColumn('reviewVersion', 'integer', required)
    .addColumn('onPhoneUntil', 'bigint', required)
    .addColumn('changedAt', 'bigint', required)
    .addColumn('searchText', text, required)
    .addColumn('description', text, required)
    .addColumn('card', text, required)
    .addPrimaryKeyConstraint('jobsKey', ['companyId', 'id'])
    .addUniqueConstraint('jobsBySequence', ['companyId', 'sequence'])
    .execute();
  await index('jobs', 'jobsOnPhone', ['companyId', 'assigneeId', 'onPhoneUntil']);
  await index('jobs', 'jobsByChange', ['companyId', 'assigneeId', 'changedAt']);

  await companyTable('pastAssignees')
    .addColumn('userId', text, required)
    .addColumn('jobId', text, required)
    .addColumn('changedAt', 'bigint', required)
    .addPrimaryKeyConstraint('pastAssigneesKey', ['companyId', 'userId', 'jobId'])
    .execute();

  const jobRecordTable: SchemaKit['companyTable'] = (name) =>
    companyTable(name)
      .addColumn('jobId', text, required)
      .addColumn('changedAt', 'bigint', required)
      .addColumn('position', 'integer', required)
      .addPrimaryKeyConstraint(`${name}Key`, ['companyId', 'jobId', 'changedAt', 'position']);

  await jobRecordTable('heldOps')
    .addColumn('userId', text, required)
    .addColumn('at', text, required)
    .addColumn('op', text, required)
    .execute();
  await jobRecordTable('reviewFlags')
    .addColumn('kind', text, required)
    .addColumn('message', text, required)
    .execute();
  await jobRecordTable('history')
    .addColumn('userId', text, required)
    .addColumn('at', text, required)
    .addColumn('kind', text, required)
    .addColumn('event', text, required)
    .execute();
}
