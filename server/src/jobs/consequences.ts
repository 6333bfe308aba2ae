import {
  differenceFlags,
  differencesBetween,
  isFinished,
  openTimerFlag,
  signatureFlags,
  signedSummary,
  signOffIn,
  timeFlags,
  unpricedFlags,
  withKeptRecords,
  type JobCard,
  type JobState,
  type ReviewFlag,
  type SignedSummary,
  type TimeEntry,
  type Timestamp,
} from '@jobcard/domain';
import { clientMeant } from './clientChanges';
import { raiseFlags } from './flags';
import { loadRowEvents, loadSignedCard, summaryOfCompletion } from './signedCards';
import { findOverlaps, newTimeOn } from './spans';
import { stateOf, type JobDraft, type UnitOfWork } from './unitOfWork';

// What follows from a write's changes, worked out from each card before and after them.

function flagsAgainst(signed: SignedSummary, state: JobState, unit: UnitOfWork): ReviewFlag[] {
  const { references } = unit;
  // A manager who matched a call-out's client to a listed one has seen that difference.
  const client = {
    ...signed.client,
    id: clientMeant(unit, state.card, signed.client.id) ?? signed.client.id,
  };
  return differenceFlags(
    differencesBetween({ ...signed, client }, signedSummary(state, references), references.findTemplate),
  );
}

/** Keeps what each new completion was signed for, and flags a card that is not just that. */
async function checkCompletions(unit: UnitOfWork): Promise<void> {
  const completed = [...unit.jobs.values()].flatMap((job) =>
    job.completion ? { job, ...job.completion } : [],
  );
  const unsummarised = completed.filter(({ op }) => !signOffIn(op)?.summary).map(({ card }) => card.id);
  const rowEvents = await loadRowEvents(unit.scope, unsummarised);

  for (const { job, userId, op, ...state } of completed) {
    const summary = await summaryOfCompletion(unit, job, rowEvents.get(job.row.id));
    if (!summary) continue;
    job.signed = { summary, card: withKeptRecords(state, unit.rates, unit.references) };
    raiseFlags(job, flagsAgainst(summary, stateOf(unit, job), unit), userId);
    const signOff = signOffIn(op);
    if (signOff?.summary) raiseFlags(job, signatureFlags(state.card, signOff.completedAt), userId);
  }
}

/** The running timers that this write has left on a finished card. */
function newlyStranded({ card, stored }: JobDraft): TimeEntry[] {
  const running = ({ status, timeEntries }: JobCard): TimeEntry[] =>
    isFinished(status) ? timeEntries.filter(({ end }) => end === null) : [];
  const before = new Set(running(stored.card));
  return running(card).filter((timer) => !before.has(timer));
}

/** Flags whatever a manager must see in work that came from phones. `arrivedAt` is for what was not held first. */
export async function checkFieldWork(unit: UnitOfWork, arrivedAt?: Timestamp): Promise<void> {
  await checkCompletions(unit);
  for (const job of unit.jobs.values()) {
    const heldAt = new Map([...job.decisions.keys()].map(({ op, at }) => [op.entityId, at]));
    for (const timer of newlyStranded(job)) raiseFlags(job, [openTimerFlag(timer)], timer.userId);
    for (const entry of newTimeOn(job))
      raiseFlags(job, timeFlags(entry, heldAt.get(entry.id) ?? arrivedAt ?? entry.end), entry.userId);
  }
  for (const [job, { userId, message }] of await findOverlaps(unit))
    raiseFlags(job, [{ kind: 'overlap', message }], userId);
}

const isDifference = ({ kind }: ReviewFlag): boolean =>
  kind === 'unsigned_lines' || kind === 'signed_difference';

/** Drops the flags whose cause has gone, and restates those that are read off the card. */
async function refreshFlags(unit: UnitOfWork, job: JobDraft): Promise<void> {
  const { card } = job;
  const entries = new Map(job.flags.length > 0 ? card.timeEntries.map((entry) => [entry.id, entry]) : []);
  job.flags = job.flags.filter(({ kind, rowId }) => {
    if (kind === 'unpriced') return false;
    return (
      rowId === undefined || (kind === 'open_timer' ? entries.get(rowId)?.end === null : entries.has(rowId))
    );
  });
  const signed = job.flags.some(isDifference) && (job.signed ?? (await loadSignedCard(unit.scope, card.id)));
  if (signed) {
    const standing = flagsAgainst(signed.summary, stateOf(unit, job), unit);
    job.flags = job.flags.flatMap((flag) => (isDifference(flag) ? standing : flag));
  }
  if (card.status === 'completed') raiseFlags(job, unpricedFlags(card));
}

/** The last step before a job is saved or previewed, whoever changed it. */
export async function settle(unit: UnitOfWork, job: JobDraft): Promise<void> {
  job.card = withKeptRecords(stateOf(unit, job), unit.rates, unit.references);
  await refreshFlags(unit, job);
}
