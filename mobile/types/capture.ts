import type { Answers, ContactField, Timestamp } from '@jobcard/domain';

export interface Position {
  lat: number;
  lng: number;
}

/**
 * `id` is made when the form opens, so a double tap adds one row. `replaces` names a row to correct:
 * it is voided in the same write, and any failure of its own leaves the outbox.
 */
interface NewRow {
  id: string;
  replaces?: string;
}

export interface TimeInput extends NewRow {
  start: Timestamp;
  end: Timestamp;
  billable: boolean;
}

export interface ProductInput extends NewRow {
  productId: string;
  storeId: string;
  quantity: number;
}

export interface PhotoInput {
  id: string;
  /** A JPEG that is already resized. */
  sourceUri: string;
  caption?: string;
}

export interface SignOffInput {
  signatureId: string;
  signerName: string;
  /** A PNG. */
  sourceUri: string;
}

/**
 * Each call resolves once its change is in storage, and only then may a screen say "Saved".
 * Otherwise it rejects with a `Refusal`, and nothing has changed.
 */
export interface Capture {
  startJob(jobId: string): Promise<void>;
  stampLocation(jobId: string, moment: 'start' | 'complete', position: Position): Promise<void>;
  saveNotes(jobId: string, notes: string): Promise<void>;
  /** Takes the text as typed. Unchanged fields are left out. */
  saveContact(jobId: string, fields: Partial<Record<ContactField, string | null>>): Promise<void>;
  startTimer(jobId: string, billable: boolean): Promise<void>;
  stopTimer(jobId: string): Promise<void>;
  addTime(jobId: string, input: TimeInput): Promise<void>;
  /** The price is the catalogue's, or the replaced line's when the product is the same. */
  addProduct(jobId: string, input: ProductInput): Promise<void>;
  /** Voids a time entry, product line or photo. */
  removeRow(jobId: string, rowId: string): Promise<void>;
  /** Unchanged answers are left out. */
  saveAnswers(jobId: string, templateId: string, answers: Answers): Promise<void>;
  addPhoto(jobId: string, input: PhotoInput): Promise<void>;
  saveCaption(jobId: string, photoId: string, caption: string): Promise<void>;
  /** Stores the signature, stops the timer and completes the card, all in one write. */
  completeJob(jobId: string, input: SignOffInput): Promise<void>;

  /** Sends a failed outbox item again. */
  retry(jobId: string, itemId: string): Promise<void>;
  /** Gives up a failed outbox item, withdrawing a waiting completion. */
  discard(jobId: string, itemId: string): Promise<void>;
  /** Keeps a job's damaged outbox value under another key, so that the job can be worked on again. */
  setAsideDamaged(jobId: string): Promise<void>;
}

/**
 * Small values that belong to the signed-in user and stay on the phone: half-typed input, the last store.
 * One whose key is `<job id>/…` leaves the phone with its job.
 */
export interface Drafts {
  get(key: string): string | undefined;
  /** Null removes it. */
  set(key: string, value: string | null): Promise<void>;
}
