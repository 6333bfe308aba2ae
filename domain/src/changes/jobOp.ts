import type { Timestamp } from '../records';
import type { CompletionPart } from './completion';
import { fieldOf, isUpsertOf } from './fields';
import type { Envelope, UpsertOf } from './kind';
import type { LocationPart } from './location';
import type { StartPart } from './start';

// A start, notes, a location and a completion share the entity `job`, and one op may carry several of them.

export interface JobPayload
  extends Partial<Omit<StartPart, 'status'>>, Partial<Omit<CompletionPart, 'status'>>, LocationPart {
  updatedAt: Timestamp;
  status?: (StartPart | CompletionPart)['status'];
  notes?: string;
}

export type JobChange<Part = object> = UpsertOf<'job', JobPayload & Part>;

export const isJobOp = isUpsertOf('job');

export const jobOpHas = (change: Envelope, ...fields: string[]): boolean =>
  isJobOp(change) && fields.some((field) => fieldOf(change, field) !== undefined);
