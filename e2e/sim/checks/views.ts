import { isDeepStrictEqual } from 'node:util';
import { DAY, type PullReply } from '@jobcard/domain';
import { stockKey } from '../../../mobile/services/engine';
import type { JobView } from '../../../mobile/types/phone';
import { itemCarries } from '../actions/save';
import { Caller } from '../caller';
import type { Handset } from '../handset';
import { sameAuthor } from '../record';
import { describeWork, isRow, type Work } from '../work';
import { OTHER_ADDRESS, type World } from '../world';
import { arrivalsOf, lostItsOpening, wasEvictedThenUndone } from './evidence';

// Check 4: every phone's view equals a fresh pull, and holds nothing of another user's.

/** Kinds of work that no two people can do alike. */
const UNIQUE: Work['kind'][] = ['edit', 'jobProduct', 'signature', 'file'];

/** No longer this user's, or unknown to the server. It is listed only for the last week's work on it. */
const isGone = ({ removed, card }: JobView): boolean => removed || card.clientId === '';

/** Holds at every moment, so it is checked after every step. */
export function checkPrivacy({ record, journal }: World, handset: Handset): void {
  if (!handset.device.running) return;
  const { session, jobs } = handset.app.view();
  const breach = (what: string, jobId?: string): void =>
    journal.breach('views', `${handset.label} is shown ${what}.`, jobId);
  if (session.phase !== 'signed_in') return jobs.length > 0 ? breach('jobs while signed out') : undefined;
  if (handset.address === OTHER_ADDRESS)
    return jobs.length > 0 ? breach("another installation's jobs") : undefined;
  if (session.account.user.id !== handset.user.id) return breach("another user's account");
  for (const { id, outbox } of jobs) {
    if (!record.given.has(`${handset.user.id}/${id}`)) breach('a job that was never theirs', id);
    const others = record.entries.filter(
      (entry) => entry.jobId === id && UNIQUE.includes(entry.work.kind) && !sameAuthor(entry, handset.author),
    );
    // After a restore a phone also sends the rows that it was shown on the card.
    for (const item of outbox.filter((item) => !(item.kind === 'op' && item.op.recovered)))
      if (others.some((entry) => itemCarries(item, entry))) breach(`another user's "${item.summary}"`, id);
  }
}

/** A saved row or note stays on its card at every moment, unless the office has held it. */
export function checkWorkStaysInView(world: World, handset: Handset): void {
  const { clock, record, journal } = world;
  const { jobs, sync } = handset.app.view();
  if (!handset.signedIn || sync.cacheDamaged) return;
  const own = record.entries.filter((entry) => entry.state === 'shown' && sameAuthor(entry, handset.author));
  const lastNoteOn = (jobId: string): unknown =>
    record.entries.findLast(
      (entry) =>
        entry.jobId === jobId &&
        sameAuthor(entry, handset.author) &&
        entry.work.kind === 'edit' &&
        entry.work.field.of === 'notes',
    );
  for (const entry of own) {
    const { work, jobId } = entry;
    const job = jobs.find(({ id }) => id === jobId);
    if (
      !job ||
      job.unreadable ||
      // No card will come to show the work that such a job has let go of.
      (isGone(job) && (entry.at < clock.now() - 7 * DAY || record.ranShortAt.has(handset.name)))
    )
      continue;
    const { timeEntries, jobProducts, photos, voidedIds, notes } = job.cardWithAdditions;
    const hidden = isRow(work)
      ? !voidedIds.includes(work.id) &&
        ![...timeEntries, ...jobProducts, ...photos].some(({ id }) => id === work.id)
      : entry === lastNoteOn(jobId) && notes === '';
    if (!hidden || wasEvictedThenUndone({ world }, entry)) continue;
    if (!arrivalsOf(record, entry).some(({ status }) => status === 'held'))
      journal.breach('views', `${handset.label} no longer shows ${describeWork(work)}.`, jobId);
  }
}

async function freshPull({ stage }: World, { user }: Handset): Promise<PullReply> {
  const token = stage.technicians.find((technician) => technician.user === user)?.accessToken;
  const caller = new Caller(stage.server, user.email, token);
  let pull = await caller.must<PullReply>('GET', '/sync');
  while (pull.more) {
    const page = await caller.must<PullReply>('GET', `/sync?since=${encodeURIComponent(pull.since)}`);
    const lists = (['jobs', 'clients', 'products', 'stores', 'stockLevels', 'templates'] as const).map(
      (name) => [name, [...pull[name], ...page[name]]],
    );
    pull = { ...page, ...Object.fromEntries(lists) };
  }
  return pull;
}

const keyed = <T>(rows: Iterable<T>, keyOf: (row: T) => string): Record<string, T> =>
  Object.fromEntries([...rows].map((row) => [keyOf(row), row]));

export async function checkView(world: World, handset: Handset): Promise<void> {
  const pull = await freshPull(world, handset);
  const { session, jobs, catalogue } = handset.app.view();
  const compare = (what: string, shown: unknown, pulled: unknown, jobId?: string): void => {
    if (isDeepStrictEqual(shown, pulled)) return;
    world.journal.breach('views', `${handset.label} differs from a fresh pull in ${what}.`, jobId);
    world.journal.note(`  shown:  ${JSON.stringify(shown)}`, null);
    world.journal.note(`  pulled: ${JSON.stringify(pulled)}`, null);
  };
  const byId = <T extends { id: string }>(rows: Iterable<T>): Record<string, T> =>
    keyed(rows, ({ id }) => id);
  const byVersion = (rows: PullReply['templates']): object =>
    keyed(rows, ({ id, version }) => `${id}/${version}`);
  const levels = pull.stockLevels.map(
    (level) => [stockKey(level.storeId, level.productId), level.quantity] as const,
  );
  compare('the company', session.phase === 'signed_in' && session.account.company, pull.company);
  compare('products', byId(catalogue.products.values()), byId(pull.products));
  compare('stores', byId(catalogue.stores), byId(pull.stores));
  compare('forms', byVersion(catalogue.templates), byVersion(pull.templates));
  compare('stock', Object.fromEntries(catalogue.onHand), Object.fromEntries(levels));

  const hasOwnWork = ({ id }: JobView): boolean =>
    world.record.entries.some((entry) => entry.jobId === id && sameAuthor(entry, handset.author));
  const isStillOfUse = (job: JobView): boolean =>
    job.editable || job.unreadable === 'damaged' || job.outbox.length + job.decided.length > 0;
  const neverOpened = ({ id: jobId }: JobView): boolean =>
    !byId(pull.jobs)[jobId] && lostItsOpening(world.record, { ...handset.author, jobId });
  const current = jobs.filter(
    (job) => !((isGone(job) || neverOpened(job)) && hasOwnWork(job) && isStillOfUse(job)),
  );
  compare('its list of jobs', Object.keys(byId(current)).sort(), Object.keys(byId(pull.jobs)).sort());
  // A failed change stays in view on its card or its client.
  const unsent = jobs
    .flatMap(({ outbox }) => outbox)
    .filter((item) => item.kind === 'op')
    .filter(({ state }) => state !== 'held');
  for (const card of pull.jobs) {
    const job = handset.job(card.id);
    if (!job) continue;
    const name = world.jobName(card.id);
    if (unsent.some(({ jobId }) => jobId === card.id))
      compare(name, job.card.updatedAt, card.updatedAt, card.id);
    else compare(name, job.card, card, card.id);
    if (!unsent.some(({ op }) => op.entityId === card.clientId))
      compare(`the client of ${name}`, job.client, byId(pull.clients)[card.clientId], card.id);
  }
}
