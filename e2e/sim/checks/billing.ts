import { HOUR, MINUTE, SECOND, type JobDetail, type SignedSummary, type TimeEntry } from '@jobcard/domain';
import { differences, hoursOf, lengthOf } from '../bill';
import { flagSeen } from '../ledger';
import { OFFICE } from '../record';
import type { World } from '../world';
import { billShown } from './signing';

// Check 5: whatever can be exported is what was worked and signed, unless a manager saw the difference.

/** An error of the phone's clock up to this needs no flag. */
export const CLOCK_TOLERANCE = 15 * MINUTE;
export const LONGEST_UNFLAGGED = 12 * HOUR;
/** Timers run in whole minutes, and a slow disk can put a few seconds between a tap and its answer. */
const TIMER_PRECISION = MINUTE + 10 * SECOND;

/** What the client was shown when they made the signature that is on this card. */
export function summarySignedOn({ record }: World, { signature }: JobDetail): SignedSummary | undefined {
  for (const { work } of record.entries)
    if (work.kind === 'completion' && work.signatureId === signature?.id) return work.shown;
  return undefined;
}

/** The answers that only the summary has, or only the card. No two in a run are alike. */
export function differingAnswers({ forms }: SignedSummary, { formResponses }: JobDetail): string[] {
  const all = [...forms, ...formResponses].flatMap(({ answers }) => Object.values(answers).map(String));
  return all.filter((answer) => all.indexOf(answer) === all.lastIndexOf(answer));
}

export const answerChange = (answer: string): string => `differs in the answer "${answer}"`;

export const differencesFrom = (summary: SignedSummary, job: JobDetail): string[] => [
  ...differences(billShown(summary), job),
  ...differingAnswers(summary, job).map(answerChange),
];

export const endedAfterArrival = ({ record }: World, { id, end }: TimeEntry): boolean =>
  record.arrivals.some(
    ({ op, at, status, undone }) =>
      op.entityId === id &&
      'end' in op.payload &&
      op.payload.end === end &&
      !undone &&
      (status === 'applied' || status === 'held') &&
      Date.parse(end ?? '') > at + CLOCK_TOLERANCE,
  );

/** Whether a timer is as long as the time that really passed between its start and one of its stops. */
function ranTrue({ record, handsets }: World, entry: TimeEntry): boolean {
  const about = record.entries.filter(({ work }) => 'id' in work && work.id === entry.id);
  const clockError = handsets
    .filter(({ name }) => about.some(({ phone }) => phone === name))
    // A phone that loses its cache forgets how wrong its clock is, until it next hears the server's.
    .flatMap(({ name, device, line, clockJumps }) => [
      line.slowestReply,
      record.lostCaches.has(name) ? Math.abs(device.skew) : 0,
      ...clockJumps.map(({ by }) => Math.abs(by)),
    ])
    .reduce((sum, error) => sum + error, 0);
  const slack = TIMER_PRECISION + Math.min(clockError, CLOCK_TOLERANCE);
  const length = lengthOf(entry);
  return about.some(
    ({ work }) =>
      work.kind === 'stop' && length >= work.worked.least - slack && length <= work.worked.most + slack,
  );
}

function timeProblem(world: World, entry: TimeEntry): string | undefined {
  const wasFlagged = (...kinds: Parameters<typeof flagSeen>[0][]): boolean =>
    kinds.some((kind) => world.ledger.seenAt(entry.jobId, flagSeen(kind, entry.id)));
  const saved = world.record.entryOf('timeEntry', entry.id);
  const wasTyped = saved && 'values' in saved.work && 'end' in saved.work.values;
  const minutes = lengthOf(entry) / MINUTE;
  if (saved?.phone === OFFICE) return undefined;
  if (entry.end === null) return wasFlagged('open_timer') ? undefined : 'has a timer that was never stopped';
  if (wasFlagged('long_time', 'future_time', 'clock_jump')) return undefined;
  if (lengthOf(entry) > LONGEST_UNFLAGGED) return `has an entry of ${minutes} minutes`;
  if (endedAfterArrival(world, entry)) return 'has time that had not yet been worked';
  return wasTyped || ranTrue(world, entry)
    ? undefined
    : `has a timer of ${minutes} minutes, which is not how long it ran`;
}

function renamed({ client, lines }: SignedSummary, job: JobDetail): string[] {
  const nameOf = ({ name, sku, unit }: SignedSummary['lines'][number]): string => `${name} (${sku}, ${unit})`;
  const pairs = lines.flatMap((shown) =>
    job.jobProducts
      // A phone with a damaged cache has no name to show for a product.
      .filter(({ id, productId }) => id === shown.id && (shown.sku !== '' || productId === null))
      .map((line) => [nameOf(shown), nameOf(line)]),
  );
  if (
    client.id === job.clientId &&
    client.address !== '' &&
    !job.history.some(({ summary }) => summary.startsWith('Client changed'))
  )
    pairs.push([client.name, job.client.name], [client.address, job.client.address]);
  return pairs.filter(([was, now]) => was !== now).map(([was, now]) => `says "${now}" for "${was}"`);
}

/** What a manager would have had to see. */
function departures(world: World, job: JobDetail): string[] {
  const { ledger, record } = world;
  const followUp = ledger.followUps.get(job.id);
  const summary = summarySignedOn(world, job);
  if (!summary) return followUp ? differences(followUp.bill, job) : ['was signed by nobody'];
  const isCallOut = record.entries.some(({ jobId, work }) => jobId === job.id && work.kind === 'callOut');
  const wasUndone = (ledger.undoneAt.get(job.id) ?? 0) > (ledger.reviewedAt.get(job.id) ?? 0);
  const isOwnSignature = !ledger.seenAt(job.id, flagSeen('other_signature'));
  return [
    ...(isOwnSignature ? [...differencesFrom(summary, job), ...renamed(summary, job)] : []),
    ...job.timeEntries.flatMap((entry) => timeProblem(world, entry) ?? []),
    ...(isCallOut && !ledger.seenAt(job.id, flagSeen('call_out')) ? ['is a call-out'] : []),
    ...(wasUndone ? ["has lost a manager's decision to a restore"] : []),
  ];
}

/** Holds at every moment, so it is checked whenever the office is shown a job. */
export function checkBill(world: World, job: JobDetail): void {
  const { clock, journal, ledger } = world;
  if (job.status !== 'completed' || job.needsReview) return;
  const found = departures(world, job);
  const problems = [
    ...found.filter((problem) => !ledger.seenAt(job.id, problem)),
    job.totals.billableHours !== hoursOf(job.timeEntries) && 'bills other hours than its entries add up to',
    job.jobProducts.some(({ unitPriceCents }) => unitPriceCents === null) && 'has a part with no price',
    Date.parse(job.completedAt ?? '') > clock.now() && 'was completed in the future',
  ].filter(Boolean);
  for (const problem of problems)
    journal.breach(
      'billing',
      `${world.jobName(job.id)} can be exported, and no manager saw that it ${problem}.`,
      job.id,
    );
  journal.count('outcome', found.length > 0 ? 'bill differs, as a manager saw' : 'bill is as signed');
}
