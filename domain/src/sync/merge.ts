import { currentVersions, missingFields, ownValue, type FindTemplate } from '../card/forms';
import { isFinished, isOpenTo } from '../card/status';
import type { JobCard } from '../card/types';
import { CONTACT_FIELDS, type Client, type Timestamp } from '../records';
import { CONTACT_LABELS } from '../text/contact';
import { lastWrite, type MergeLog } from './lastWrite';
import type { Change, JobPayload, Payloads, Upsert, Void } from './wire';

/** All that a job's ops can change. */
export interface JobState {
  card: JobCard;
  client: Client;
}

export interface MergeContext {
  /** Who made the change. */
  userId: string;
  findTemplate: FindTemplate;
  /** When it reached the server. A later edit time counts as this one. A phone's replay has none. */
  arrivedAt?: Timestamp;
}

export type Merged = JobState & MergeLog;
type Merging = MergeContext & { log: MergeLog };

const editTime = (claimed: Timestamp, { arrivedAt }: Pick<MergeContext, 'arrivedAt'>): Timestamp =>
  arrivedAt !== undefined && claimed > arrivedAt ? arrivedAt : claimed;

function edited(card: JobCard, fields: Partial<JobCard>, { log }: Merging): JobCard {
  log.changed = true;
  return { ...card, ...fields };
}

const replacing = <T>(rows: T[], old: T | undefined, row: T): T[] =>
  old ? rows.map((other) => (other === old ? row : other)) : [...rows, row];

/** Stamps are set once, and never count as a change that needs a manager. */
export function mergeLocation(card: JobCard, payload: JobPayload): JobCard {
  const { startLat, startLng, completeLat, completeLng } = payload;
  let stamped = card;
  if (card.startLat === null && startLat !== undefined && startLng !== undefined) {
    stamped = { ...stamped, startLat, startLng };
  }
  if (card.completeLat === null && completeLat !== undefined && completeLng !== undefined) {
    stamped = { ...stamped, completeLat, completeLng };
  }
  return stamped;
}

function mergeStatus(card: JobCard, payload: JobPayload, merging: Merging): JobCard {
  const { status, startedAt, completedAt } = payload;
  if (isFinished(card.status)) return card;
  if (status === 'completed' && completedAt) return edited(card, { status, completedAt }, merging);
  if (status !== 'in_progress' || !startedAt || card.startedAt !== null) return card;
  const templateVersions =
    payload.templateVersions ?? currentVersions(card.templateIds, merging.findTemplate);
  return edited(
    card,
    { status: card.status === 'scheduled' ? status : card.status, startedAt, templateVersions },
    merging,
  );
}

function mergeJob(before: JobCard, payload: JobPayload, merging: Merging): JobCard {
  const card = mergeStatus(mergeLocation(before, payload), payload, merging);
  if (payload.notes === undefined) return card;
  const incoming = { value: payload.notes, at: editTime(payload.updatedAt, merging) };
  const notes = lastWrite('Notes', { value: card.notes, at: card.notesEditedAt }, incoming, merging.log);
  return { ...card, notes: notes.value, notesEditedAt: notes.at };
}

function mergeTimeEntry(
  card: JobCard,
  { entityId: id, payload }: Upsert<'timeEntry'>,
  merging: Merging,
): JobCard {
  const entry = card.timeEntries.find((candidate) => candidate.id === id);
  if (!entry) {
    return edited(
      card,
      { timeEntries: [...card.timeEntries, { id, ...payload, userId: merging.userId }] },
      merging,
    );
  }
  const { end } = payload;
  if (entry.end !== null || end === null || end <= entry.start) return card;
  return edited(card, { timeEntries: replacing(card.timeEntries, entry, { ...entry, end }) }, merging);
}

function mergeProductLine(
  card: JobCard,
  { entityId: id, payload }: Upsert<'jobProduct'>,
  merging: Merging,
): JobCard {
  if (card.jobProducts.some((line) => line.id === id)) return card;
  return edited(card, { jobProducts: [...card.jobProducts, { id, ...payload }] }, merging);
}

function mergePhoto(card: JobCard, { entityId: id, payload }: Upsert<'photo'>, merging: Merging): JobCard {
  const photo = card.photos.find((candidate) => candidate.id === id);
  const incoming = { value: payload.caption || null, at: editTime(payload.updatedAt, merging) };
  if (!photo) {
    const { jobId, takenAt } = payload;
    const added = { id, jobId, takenAt, caption: incoming.value, updatedAt: incoming.at, remoteKey: null };
    // A new caption replaces a photo's waiting op, so the order of arrival is not the order of taking.
    const photos = [...card.photos, added].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
    return edited(card, { photos }, merging);
  }
  if (payload.caption === undefined) return card;
  const caption = lastWrite(
    'Photo caption',
    { value: photo.caption, at: photo.updatedAt },
    incoming,
    merging.log,
  );
  return {
    ...card,
    photos: replacing(card.photos, photo, { ...photo, caption: caption.value, updatedAt: caption.at }),
  };
}

function mergeAnswers(
  card: JobCard,
  { entityId, payload }: Upsert<'formResponse'>,
  merging: Merging,
): JobCard {
  const { jobId, templateId } = payload;
  const response = card.formResponses.find((candidate) => candidate.templateId === templateId);
  const templateVersion =
    card.templateVersions[templateId] ?? response?.templateVersion ?? payload.templateVersion;
  const template = merging.findTemplate(templateId, templateVersion);
  const answeredOn = merging.findTemplate(templateId, payload.templateVersion);
  const at = editTime(payload.updatedAt, merging);
  let answers = response?.answers ?? {};
  let answeredAt = response?.answeredAt ?? {};
  for (const [key, value] of Object.entries(payload.answers)) {
    const label = answeredOn?.fields.find((field) => field.key === key)?.label ?? key;
    const standing = { value: ownValue(answers, key) ?? null, at: ownValue(answeredAt, key) ?? null };
    const winner = lastWrite(label, standing, { value, at }, merging.log);
    answers = { ...answers, [key]: winner.value };
    answeredAt = { ...answeredAt, [key]: winner.at };
  }
  // A cleared answer keeps its time even as the first of a response, or an older answer would undo it.
  if (!response && !merging.log.changed && !isOpenTo(card, merging.userId)) return card;
  const complete = template !== undefined && missingFields(template, answers).length === 0;
  const merged = {
    id: response?.id ?? entityId,
    jobId,
    templateId,
    templateVersion,
    answers,
    answeredAt,
    complete,
  };
  return { ...card, formResponses: replacing(card.formResponses, response, merged) };
}

function mergeSignature(
  card: JobCard,
  { entityId: id, payload }: Upsert<'signature'>,
  merging: Merging,
): JobCard {
  if (card.signature?.id === id) return card;
  const incoming = { id, ...payload, imageKey: null };
  // The signature that a completion was applied with stands; a later one is only history.
  const signature = isFinished(card.status) ? card.signature : incoming;
  const loser = signature === incoming ? card.signature : incoming;
  if (loser) merging.log.lost.push({ field: 'Signature', value: loser.signerName, fileId: loser.id });
  return edited(card, { signature }, merging);
}

function mergeVoid(card: JobCard, { entityId }: Void, merging: Merging): JobCard {
  const without = <T extends { id: string }>(rows: T[]): T[] => rows.filter((row) => row.id !== entityId);
  return edited(
    card,
    {
      timeEntries: without(card.timeEntries),
      jobProducts: without(card.jobProducts),
      photos: without(card.photos),
      voidedIds: [...card.voidedIds, entityId],
    },
    merging,
  );
}

function mergeCard(card: JobCard, change: Exclude<Change, Upsert<'client'>>, merging: Merging): JobCard {
  if (change.entity === 'job') return mergeJob(card, change.payload, merging);
  if (change.entity === 'formResponse') return mergeAnswers(card, change, merging);
  if (change.entity === 'signature') return mergeSignature(card, change, merging);
  if (card.voidedIds.includes(change.entityId)) return card;
  if (change.op === 'delete') return mergeVoid(card, change, merging);
  if (change.entity === 'timeEntry') return mergeTimeEntry(card, change, merging);
  return change.entity === 'photo'
    ? mergePhoto(card, change, merging)
    : mergeProductLine(card, change, merging);
}

export function mergeContact(
  before: Client,
  payload: Omit<Payloads['client'], 'jobId'>,
  context: Pick<MergeContext, 'arrivedAt'>,
  log: MergeLog,
): Client {
  const at = editTime(payload.updatedAt, context);
  return CONTACT_FIELDS.reduce((client, field) => {
    const value = payload[field];
    if (value === undefined) return client;
    const standing = { value: client[field], at: client.contactEditedAt[field] ?? null };
    const winner = lastWrite(CONTACT_LABELS[field], standing, { value, at }, log);
    return {
      ...client,
      [field]: winner.value,
      contactEditedAt: { ...client.contactEditedAt, [field]: winner.at },
    };
  }, before);
}

/**
 * Merges one change, without asking whether it is allowed: that is `judge`'s job.
 * The server applies ops with this, and a phone replays its waiting ops with it.
 */
export function merge({ card, client }: JobState, change: Change, context: MergeContext): Merged {
  const log: MergeLog = { changed: false, lost: [] };
  if (change.entity === 'client') {
    const merged =
      change.entityId === client.id ? mergeContact(client, change.payload, context, log) : client;
    return { card, client: merged, ...log };
  }
  const merged = mergeCard(card, change, { ...context, log });
  return { card: merged, client, ...log };
}
