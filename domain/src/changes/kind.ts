import type { Schema } from 'yup';
import type { FindTemplate } from '../card/forms';
import type { Naming } from '../card/names';
import type { JobCard } from '../card/types';
import type { Client, FormTemplate, Product, Store, Timestamp } from '../records';
import type { SignOff } from './completion';
import type { MergeLog } from './lastWrite';

/** All that a job's ops can change. */
export interface JobState {
  card: JobCard;
  client: Client;
}

/** A change whose kind is not yet known. */
export interface Envelope {
  entity: unknown;
  entityId: string;
  op: unknown;
  payload: object;
}

export interface UpsertOf<Entity extends string, Payload> {
  entity: Entity;
  entityId: string;
  op: 'upsert';
  payload: Payload;
}

export interface MergeContext {
  /** Who made the change. */
  userId: string;
  findTemplate: FindTemplate;
  /** When it reached the server. A later edit time counts as this one. A phone's replay has none. */
  arrivedAt?: Timestamp;
}

/**
 * - `capture`: a technician, on the phone.
 * - `push`: the same change, arriving at the server.
 * - `accept`: a manager, releasing it from review.
 * - `office`: a manager's own edit.
 */
export type Actor = 'capture' | 'push' | 'accept' | 'office';

export interface ApplyContext extends MergeContext {
  actor: Actor;
  /** A restore may have lost what the change rests on, and a manager will review the job. */
  recovered?: boolean;
  /** The job's ops that wait for a manager. */
  held?: readonly { userId: string; op: Envelope }[];
}

/** The records that a change names, besides its job. */
export interface ChangeReferences {
  /** Set when its `entityId` is a row of the card. An upload does not say what it shows, so images are all `photo`. */
  row?: 'timeEntry' | 'jobProduct' | 'formResponse' | 'photo';
  /** Set when its `entityId` is a client that it edits. */
  clientId?: string;
  productId?: string;
  storeId?: string;
  /** With no version, the newest. */
  forms?: { id: string; version?: number }[];
}

export interface Description {
  summary: string;
  /** The whole text, where the summary only quotes its start. */
  detail?: string;
}

/** What a phone knew of a job before its server was restored from a backup. */
export interface RecoveredRecords {
  number: string;
  products: Omit<Product, 'active'>[];
  stores: Store[];
  templates: Omit<FormTemplate, 'archived'>[];
}

export type OpenedJob = JobState & { recovered?: RecoveredRecords };

/** Everything about one kind of change. The phone and the server both run it. */
export interface ChangeKind<C> {
  matches(change: Envelope): boolean;
  /** Of the payload. */
  schema: Schema;
  /** The oldest protocol whose servers keep all of it. */
  protocol(change: C): number;
  references(change: C): ChangeReferences;
  /** Whether a manager can make it in the office. A technician can make any. */
  office: boolean;
  /** Why it cannot belong on this job. */
  problem(state: JobState, change: C, context: ApplyContext): string | undefined;
  merge(state: JobState, change: C, context: MergeContext, log: MergeLog): Partial<JobState>;
  /** The field that it writes. A newer change to that field takes the place of an unsent one. */
  replaces(change: C): string | undefined;
  /** `card` is the card before it. */
  describe(change: C, card: JobCard | undefined, naming: Naming): Description;

  /** True when it must wait for a manager, even on a job that is open to its sender. */
  mustBeHeld?(state: JobState, change: C, context: ApplyContext): boolean;
  /** What the card must still gain before it applies. */
  lacks?(state: JobState, change: C, context: ApplyContext): string | undefined;
  /** The job that it brings into being. */
  opens?(change: C, userId: string): OpenedJob;
  /** What the client signed for, if it closes the card. */
  signOff?(change: C): SignOff;
  /** True when taking back a sign-off takes this back too. */
  isPartOfSignOff?(change: C): boolean;
}
