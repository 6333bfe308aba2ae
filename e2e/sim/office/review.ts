import type { JobDetail, NamedBill, Page, RecoveredJob, ReviewFlag, ReviewInput } from '@jobcard/domain';
import { clientChange, differences } from '../bill';
import { answerChange, summarySignedOn, differingAnswers } from '../checks/billing';
import { billShown } from '../checks/signing';
import { flagSeen } from '../ledger';
import type { World } from '../world';
import { priceParts } from './corrections';
import { ask, changeJob, enter, listJobIds, pageOf } from './desk';

/** A bill as a page showed it, less the rows that the manager struck off. */
type Shown = NamedBill & { flags: ReviewFlag[] };

const rowIdsOn = ({ timeEntries, jobProducts }: NamedBill): string[] =>
  [...timeEntries, ...jobProducts].map(({ id }) => id);

const hasFlag = ({ flags }: Shown, wanted: ReviewFlag['kind']): boolean =>
  flags.some(({ kind }) => kind === wanted);

const isFinished = ({ status }: NamedBill): boolean => status === 'completed' || status === 'invoiced';

/** Records what the manager was shown. Only the page counts, and never what the server made of the decision. */
function noteSeen(world: World, page: JobDetail, shown: Shown, after: JobDetail): void {
  const { ledger, record } = world;
  const seen = shown.flags.map(({ kind, rowId }) => flagSeen(kind, rowId));
  const summary = isFinished(shown) && summarySignedOn(world, after);
  if (summary) {
    const told = (shown.signed?.differences ?? []).map(({ message }) => message).join();
    const answers = differingAnswers(summary, after).filter((answer) => told.includes(`"${answer}"`));
    seen.push(...differences(billShown(summary), shown), ...answers.map(answerChange));
  }
  const followUp = ledger.followUps.get(page.id);
  if (followUp) seen.push(...differences(followUp.bill, shown));
  // A call-out's client can be matched before the card is signed.
  if (hasFlag(page, 'call_out')) {
    const typed = record.arrivals.flatMap(({ op }) =>
      op.entity === 'callOut' && op.entityId === page.id ? op.payload.client.id : [],
    );
    seen.push(...[page.clientId, ...typed].map((id) => clientChange(id, shown.client.id)));
  }
  ledger.saw(page.id, seen);
  ledger.reviewedAt.set(page.id, record.next());
}

function noteDecision(world: World, page: JobDetail, input: ReviewInput, after: JobDetail): void {
  const { record } = world;
  const { id: jobId, review, heldOps } = page;
  const { decision, keep, clientId } = input;
  const setsAside = decision === 'dismiss' || decision === 'follow_up';
  record.officeDid({ kind: setsAside ? 'dismiss' : 'accept', jobId });
  if (decision === 'dismiss' && hasFlag(page, 'call_out') && heldOps.length === 0)
    record.officeDid({ kind: 'cancel', jobId });
  const dismissesBill =
    setsAside && heldOps.some(({ entity }) => entity === 'timeEntry' || entity === 'jobProduct');
  if (isFinished(page) || isFinished(after) || dismissesBill) record.officeDid({ kind: 'decision', jobId });
  if (clientId) record.officeDid({ kind: 'plan', jobId, fields: { clientId } });
  if (clientId && hasFlag(page, 'call_out') && page.client.deleted)
    record.officeDid({ kind: 'match', jobId, typedId: page.clientId, clientId });
  if (!keep || !review || setsAside) return;
  for (const id of rowIdsOn(review)) if (!keep.includes(id)) enter(world, jobId, { kind: 'void', id });
}

/** What a manager does with the bill that Accept would make: strikes off some rows, and may pick another client. */
function weighUp({ random }: World, page: JobDetail): Shown {
  const bill = page.review ?? { ...page, clientMatches: [] };
  const choosy = random.chance(0.3);
  const stands = (): boolean => !choosy || random.chance(0.7);
  const match = random.chance(0.5) ? random.pick(bill.clientMatches) : undefined;
  const signed = random.chance(0.5) ? bill.signed?.summary.client : undefined;
  return {
    ...bill,
    client: { ...bill.client, ...(page.status !== 'invoiced' && (match ?? signed)) },
    timeEntries: bill.timeEntries.filter(stands),
    jobProducts: bill.jobProducts.filter(stands),
  };
}

/**
 * A bare Accept is made on the card, its flags and the list of its late work. On a finished card that list is
 * the whole difference. On any other it does not show how the result would compare with what was signed.
 */
const seenByBareAccept = (page: JobDetail): Shown =>
  isFinished(page) ? { ...page, ...page.review, client: page.client, flags: page.flags } : page;

async function noteFollowUp(world: World, sourceId: string, bill: Shown): Promise<void> {
  const [jobId = ''] = await listJobIds(world);
  world.learnOf('jobs', jobId);
  world.ledger.followUps.set(jobId, { sourceId, bill });
  for (const { user } of world.stage.technicians)
    if (world.record.given.has(`${user.id}/${sourceId}`)) world.record.given.add(`${user.id}/${jobId}`);
}

export async function reviewJob(world: World, jobId: string): Promise<void> {
  const page = await pageOf(world, jobId, { toReview: true });
  const { reviewVersion } = page;
  if (!page.needsReview) return;
  if (hasFlag(page, 'unpriced') && world.random.chance(0.7)) return priceParts(world, page);

  const isLate = page.status === 'invoiced' && page.heldOps.length > 0;
  const choice = world.random.weighted({
    accept: isLate ? 0 : 3,
    'bare accept': isLate ? 0.2 : 2,
    dismiss: 1,
    follow_up: isLate && page.review ? 3 * rowIdsOn(page.review).length + 0.2 : 0,
    already_invoiced: hasFlag(page, 'recovered') && world.ledger.exportedAt.has(world.jobName(jobId)) ? 6 : 0,
  });
  const seesResult = choice === 'accept' || choice === 'follow_up';
  const shown = seesResult ? weighUp(world, page) : choice === 'bare accept' ? seenByBareAccept(page) : page;
  const body: ReviewInput = {
    decision: choice === 'bare accept' ? 'accept' : choice,
    reviewVersion,
    seen: page.heldOps.length,
    ...(seesResult && { keep: rowIdsOn(shown) }),
    ...(shown.client.id !== page.clientId && { clientId: shown.client.id }),
  };
  const request = {
    url: `/jobs/${jobId}/review`,
    body,
    jobId,
    mayBeInvalid: /at least one time entry|no such client/,
  };
  const done = await changeJob(world, choice, { method: 'POST', ...request }, (after) => {
    noteSeen(world, page, shown, after);
    noteDecision(world, page, body, after);
  });
  if (done && body.clientId) world.journal.count('action', 'office: pick a client');
  if (done && choice === 'follow_up') await noteFollowUp(world, jobId, shown);
}

export async function review(world: World): Promise<void> {
  const jobId = world.random.pick(await listJobIds(world, 'needsReview=true'));
  if (jobId) await reviewJob(world, jobId);
}

/** Checks the list of recovered jobs against the accounting package, and lifts the flag from many at once. */
export async function liftRecovered(world: World): Promise<void> {
  const { ledger, record } = world;
  const { items } = await world.office.must<Page<RecoveredJob>>('GET', '/jobs/recovered');
  const invoiced = world.random.chance(0.5);
  const jobIds = items
    .map(({ id }) => id)
    .filter((id) => ledger.exportedAt.has(world.jobName(id)) === invoiced);
  if (jobIds.length === 0) return;
  await ask(world, 'lift recovered flags', {
    method: 'POST',
    url: '/jobs/recovered',
    body: { jobIds, invoiced },
  });
  for (const jobId of jobIds) {
    ledger.saw(jobId, [flagSeen('recovered')]);
    ledger.reviewedAt.set(jobId, record.next());
    record.officeDid({ kind: 'decision', jobId });
  }
}
