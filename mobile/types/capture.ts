import type { Answers, Client, ContactField, JobCard, SignedSummary, Timestamp } from '@jobcard/domain';

export interface Position {
  lat: number;
  lng: number;
  /** The radius of the fix in metres, where the phone gives one. */
  accuracy?: number | null;
}

export interface CallOutInput {
  /** The new job's. It is made when the form opens, so a double tap opens one job. */
  id: string;
  description: string;
  /** A client that the phone knows, or a typed one with a new id. */
  client: Pick<Client, 'id' | 'name' | 'address'>;
  templateIds: string[];
}

export type TypedContact = Partial<Record<ContactField, string | null>>;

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

/** A part that is not in the catalogue. */
export interface PartInput extends NewRow {
  description: string;
  quantity: number;
  /** Null leaves the price to a manager. */
  unitPriceCents: number | null;
}

export interface PhotoInput {
  id: string;
  /** A JPEG that is already resized. */
  sourceUri: string;
  caption?: string;
  source?: 'camera' | 'gallery';
}

/** What the client is shown when asked to sign. */
export interface SignOffPreview {
  /** The corrected time at which it was worked out. A running timer stops here. */
  at: number;
  /** The job's card with that timer stopped. */
  card: JobCard;
  summary: SignedSummary;
}

export interface SignOffInput {
  signatureId: string;
  signerName: string;
  /** A PNG. */
  sourceUri: string;
  /** What was on screen. Without it, the card is signed as it now stands. */
  shown?: SignOffPreview;
}

/**
 * Each call resolves once its change is in storage, and only then may a screen say "Saved".
 * Otherwise it rejects with a `Refusal`, and nothing has changed.
 *
 * The `add` calls also work on a finished card (`JobView.canAdd`), where they make late work.
 */
export interface Capture {
  /** Lists a new job as scheduled. It gets its number when it reaches the server. */
  openCallOut(input: CallOutInput): Promise<void>;
  /** With `timer`, a billable timer starts in the same write. */
  startJob(jobId: string, options?: { timer?: boolean }): Promise<void>;
  stampLocation(jobId: string, moment: 'start' | 'complete', position: Position): Promise<void>;
  saveNotes(jobId: string, notes: string): Promise<void>;
  /** Adds a paragraph below the notes. */
  addNote(jobId: string, text: string): Promise<void>;
  /**
   * Takes the text as typed. Unchanged fields are left out. `clientId` is the client that it was
   * typed for, and it is refused if the job now has another.
   */
  saveContact(jobId: string, fields: TypedContact, clientId?: string): Promise<void>;
  startTimer(jobId: string, billable: boolean): Promise<void>;
  /** Stops it now, or at `end`. A timer that `needsStopTime` is refused without one. */
  stopTimer(jobId: string, end?: Timestamp): Promise<void>;
  addTime(jobId: string, input: TimeInput): Promise<void>;
  /** The price is the catalogue's, or the replaced line's when the product is the same. */
  addProduct(jobId: string, input: ProductInput): Promise<void>;
  addPart(jobId: string, input: PartInput): Promise<void>;
  /** Voids a time entry, product line or photo. */
  removeRow(jobId: string, rowId: string): Promise<void>;
  /** Unchanged answers are left out. */
  saveAnswers(jobId: string, templateId: string, answers: Answers): Promise<void>;
  addPhoto(jobId: string, input: PhotoInput): Promise<void>;
  saveCaption(jobId: string, photoId: string, caption: string): Promise<void>;
  /**
   * Stores the signature, stops the timer and completes the card, all in one write. It is refused if
   * the card is no longer what was shown.
   */
  completeJob(jobId: string, input: SignOffInput): Promise<void>;
  /** Closes a job that the office has cancelled or reassigned. What was saved on it still goes. */
  leaveJob(jobId: string): Promise<void>;

  /** Sends a failed outbox item again. */
  retry(jobId: string, itemId: string): Promise<void>;
  /** Gives up a failed outbox item, withdrawing a waiting completion that may have counted on it. */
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
