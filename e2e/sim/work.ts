import { jobIdOf, type Change, type ContactField, type SignedSummary, type Timestamp } from '@jobcard/domain';

/** A value that the last write wins. */
export type Field =
  | { of: 'notes'; jobId: string }
  | { of: 'contact'; clientId: string; name: ContactField }
  | { of: 'answer'; jobId: string; templateId: string; key: string }
  | { of: 'caption'; jobId: string; photoId: string };

/** No two edits in a run have the same value, so a value tells which edit it came from. */
export interface Edit {
  kind: 'edit';
  field: Field;
  value: string | number;
  /** What its author saw there before. */
  over?: unknown;
}

export type Row =
  | { kind: 'timeEntry'; id: string; values: { start: Timestamp; end?: Timestamp; billable: boolean } }
  | {
      kind: 'jobProduct';
      id: string;
      values: ({ productId: string; storeId: string } | { description: string }) & {
        quantity: number;
        unitPriceCents?: number | null;
      };
    }
  | { kind: 'photo'; id: string; values: Record<string, never> };

export interface Stop {
  kind: 'stop';
  id: string;
  /** How long the timer should be, in milliseconds of true time. */
  worked: { least: number; most: number };
}

export interface Completion {
  kind: 'completion';
  signatureId: string;
  /** What was on the screen as the client signed. */
  shown: SignedSummary;
  /** Read from the outbox screen, unless the app died first. */
  opId?: string;
}

/** One thing that a person did to a job, in the simulation's own terms. */
export type Work =
  | Edit
  | Row
  | { kind: 'start' }
  | { kind: 'stamp'; moment: 'start' | 'complete'; lat: number }
  | Stop
  | Completion
  | { kind: 'callOut'; description: string }
  | { kind: 'price'; id: string; unitPriceCents: number }
  | { kind: 'void'; id: string }
  | { kind: 'signature'; id: string; signerName: string }
  | { kind: 'file'; id: string; bytes: Buffer };

export const isRow = (work: Work): work is Row => 'values' in work;

export const fieldKey = (field: Field): string => Object.values(field).join('/');

export const completes = (change: Change): boolean =>
  change.entity === 'job' && change.payload.status === 'completed';

/** A note that is added to a finished card follows the notes before it. */
export const isValueOf = ({ field, value }: Edit, stored: unknown): boolean =>
  field.of === 'notes' ? String(stored).endsWith(String(value)) : stored === value;

function valueSentFor(field: Field, change: Change): unknown {
  if (change.op === 'delete') return undefined;
  if (field.of === 'notes') return change.entity === 'job' && change.payload.notes;
  if (field.of === 'contact') return change.entity === 'client' && change.payload[field.name];
  if (field.of === 'caption') return change.entity === 'photo' && change.payload.caption;
  return change.entity === 'formResponse' && change.payload.answers[field.key];
}

/** Whether an op is the form in which this work travels. */
export function carries(change: Change, jobId: string, work: Work): boolean {
  if (jobIdOf(change) !== jobId) return false;
  const job = change.entity === 'job' ? change.payload : undefined;
  switch (work.kind) {
    case 'edit':
      return isValueOf(work, valueSentFor(work.field, change));
    case 'start':
      return job?.status === 'in_progress';
    case 'completion':
      return job?.status === 'completed';
    case 'stamp':
      return job?.[`${work.moment}Lat`] === work.lat;
    case 'void':
      return change.op === 'delete' && change.entityId === work.id;
    case 'stop':
      return change.entityId === work.id && 'end' in change.payload && change.payload.end !== null;
    case 'timeEntry':
      return (
        change.entityId === work.id &&
        'end' in change.payload &&
        change.payload.end === (work.values.end ?? null)
      );
    case 'callOut':
      return change.entity === 'callOut' && !change.payload.recovered;
    case 'price':
    case 'file':
      return false;
    default:
      return change.op === 'upsert' && change.entityId === work.id;
  }
}

export function describeWork(work: Work): string {
  if (work.kind === 'edit') return `${work.field.of} "${work.value}"`;
  return 'id' in work ? `${work.kind} ${work.id.slice(-6)}` : work.kind;
}
