import type { Answers, Client, Product, Timestamp } from '../records';

export const JOB_STATUSES = ['scheduled', 'in_progress', 'completed', 'invoiced', 'cancelled'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export interface TimeEntry {
  id: string;
  jobId: string;
  userId: string;
  start: Timestamp;
  /** Null while the timer runs. */
  end: Timestamp | null;
  billable: boolean;
  /** How far the phone's clock jumped while this was timed. */
  clockJumpMinutes?: number;
}

export type ProductName = Pick<Product, 'name' | 'sku' | 'unit'>;

export interface JobProduct {
  id: string;
  jobId: string;
  /** Null, as is the store, for a part that is not in the catalogue. That has a description. */
  productId: string | null;
  storeId: string | null;
  description?: string;
  quantity: number;
  /** Null until a manager prices a typed part. */
  unitPriceCents: number | null;
  /** Set once the card is finished, so that renaming the product leaves it alone. */
  keptName?: ProductName;
}

export interface FormResponse {
  id: string;
  jobId: string;
  templateId: string;
  templateVersion: number;
  answers: Answers;
  answeredAt: Record<string, Timestamp>;
  complete: boolean;
}

export interface Photo {
  id: string;
  jobId: string;
  caption: string | null;
  /** For a photo from the gallery, only when it was added. */
  takenAt: Timestamp;
  source?: 'gallery';
  updatedAt: Timestamp;
  /** Null until the file has reached the server. */
  remoteKey: string | null;
}

export interface Signature {
  id: string;
  jobId: string;
  signerName: string;
  signedAt: Timestamp;
  /** Null until the file has reached the server. */
  imageKey: string | null;
}

export interface Rates {
  hourlyRateCents: number;
  vatRate: number;
}

/** The part of a job that only the office writes. */
export interface JobPlan {
  id: string;
  number: string;
  clientId: string;
  assigneeId: string;
  description: string;
  scheduledAt: Timestamp;
  templateIds: string[];
}

/** A job, whole: what a phone pulls, and what ops merge into. */
export interface JobCard extends JobPlan {
  status: JobStatus;
  startedAt: Timestamp | null;
  completedAt: Timestamp | null;
  startLat: number | null;
  startLng: number | null;
  completeLat: number | null;
  completeLng: number | null;
  /** The radius of each GPS stamp in metres, where the phone gave it. */
  startAccuracy?: number;
  completeAccuracy?: number;
  notes: string;
  notesEditedAt: Timestamp | null;
  /** Template id to the version pinned at Start. */
  templateVersions: Record<string, number>;
  timeEntries: TimeEntry[];
  jobProducts: JobProduct[];
  formResponses: FormResponse[];
  photos: Photo[];
  signature: Signature | null;
  /** Rows that were deleted, and so can never come back. */
  voidedIds: string[];
  /** Copied by the server on completion, so that totals never drift. */
  rates: Rates | null;
  /** Set once the card is finished, so that renaming the client leaves it alone. */
  keptClient?: Pick<Client, 'name' | 'address'>;
  /** When the server last changed the job. */
  updatedAt: Timestamp;
}

export function blankCard(plan: JobPlan, updatedAt: Timestamp): JobCard {
  return {
    ...plan,
    status: 'scheduled',
    startedAt: null,
    completedAt: null,
    startLat: null,
    startLng: null,
    completeLat: null,
    completeLng: null,
    notes: '',
    notesEditedAt: null,
    templateVersions: {},
    timeEntries: [],
    jobProducts: [],
    formResponses: [],
    photos: [],
    signature: null,
    voidedIds: [],
    rates: null,
    updatedAt,
  };
}
