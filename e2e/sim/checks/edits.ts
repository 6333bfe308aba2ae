import { OFFICE, sameAuthor, type Entry } from '../record';
import { fieldKey, isValueOf, type Edit, type Field } from '../work';
import { arrivalsOf, fieldReached, isShownAsFailed, type Evidence } from './evidence';

// Last write wins, judged by true time and by what each author saw, not by the ops' own dates.

type EditEntry = Entry & { work: Edit };

const editsIn = ({ world }: Evidence): EditEntry[] =>
  world.record.entries.filter((entry): entry is EditEntry => entry.work.kind === 'edit');

function standingValue({ jobs, clients }: Evidence, field: Field): unknown {
  if (field.of === 'contact') return clients.get(field.clientId)?.[field.name];
  const job = jobs.get(field.jobId);
  if (field.of === 'notes') return job?.notes;
  if (field.of === 'caption') return job?.photos.find(({ id }) => id === field.photoId)?.caption;
  return job?.formResponses.find(({ templateId }) => templateId === field.templateId)?.answers[field.key];
}

/** A phone's newer edit of a field takes the place of its waiting one. */
export function isReplaced(evidence: Evidence, entry: Entry): boolean {
  if (entry.work.kind !== 'edit' || entry.phone === OFFICE) return false;
  const landed = (later: Entry): boolean =>
    later.state !== 'unsure' ||
    arrivalsOf(evidence.world.record, later).length > 0 ||
    isShownAsFailed(evidence, later);
  const key = fieldKey(entry.work.field);
  return editsIn(evidence).some(
    (later) =>
      later.order > entry.order &&
      fieldKey(later.work.field) === key &&
      sameAuthor(later, entry) &&
      landed(later),
  );
}

/** An edit that is dated in the future counts as made when it arrives, which may be after later ones. */
function arrivedFromTheFuture({ world: { record } }: Evidence, edit: Entry, after: Entry): boolean {
  const [arrival] = arrivalsOf(record, edit).filter(({ undone }) => !undone);
  if (!arrival || !('updatedAt' in arrival.op.payload)) return false;
  return (
    Date.parse(arrival.op.payload.updatedAt) > after.at &&
    arrival.at > after.at &&
    edit.clockError === Infinity
  );
}

function mayBeat(evidence: Evidence, winner: EditEntry, loser: EditEntry): boolean {
  const followed = sameAuthor(winner, loser)
    ? winner.order < loser.order
    : isValueOf(winner.work, loser.work.over);
  if (followed && (sameAuthor(winner, loser) || evidence.world.record.restores.length === 0))
    return arrivedFromTheFuture(evidence, winner, loser);
  return winner.clockError === Infinity || winner.at >= loser.at - loser.clockError;
}

export function fateOfEdit(evidence: Evidence, entry: Entry, work: Edit): string | undefined {
  const { value } = work;
  const field = fieldReached(evidence.world.record, entry, work.field);
  const job = evidence.jobs.get(entry.jobId);
  const standing = standingValue(evidence, field);
  if (standing === value || (field.of === 'notes' && String(standing).includes(String(value))))
    return 'applied';
  if (field.of === 'caption' && job?.voidedIds.includes(field.photoId)) return 'voided';

  const arrived =
    entry.phone === OFFICE || arrivalsOf(evidence.world.record, entry).some(({ undone }) => !undone);
  if (!arrived) return isReplaced(evidence, entry) ? 'replaced by a newer edit' : undefined;
  const isInHistory = job?.history.some(
    ({ kind, summary }) => kind === 'lost' && summary.includes(String(value)),
  );
  // A restored server may not know that the job ever had this client.
  const isStray =
    field.of === 'contact' && field.clientId !== job?.clientId && evidence.world.record.restores.length > 0;
  if (isStray && isInHistory) return 'in history';
  // Or it has made an unlisted stand-in, whose contact details go to the client that a manager picks.
  if (isStray && job?.client.deleted && job.client[field.name] === value) return 'applied';
  const winner = editsIn(evidence).find((other) => isValueOf(other.work, standing));
  if (!winner || !mayBeat(evidence, winner, { ...entry, work })) return undefined;
  if (field.of !== 'notes') return 'overwritten';
  return isInHistory ? 'in history' : undefined;
}
