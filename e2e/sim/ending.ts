import { MINUTE, SECOND } from '@jobcard/domain';
import { pruneServer } from './actions/operator';
import { checkFiles, checkOutboxes, undrained } from './checks/drains';
import { gatherEvidence, type Outbox } from './checks/evidence';
import { checkNothingElse } from './checks/nothingElse';
import { checkSavedOnce } from './checks/once';
import { checkRepeatsAfterPruning } from './checks/pruning';
import { checkStock } from './checks/stock';
import { checkPrivacy, checkView } from './checks/views';
import { setActive } from './faults/session';
import type { Handset } from './handset';
import { closeTheMonth } from './office/invoicing';
import { sameAuthor } from './record';
import type { World } from './world';

/** The longest back-off, a request's deadline, a delayed request and two periodic pulls, with room to spare. */
const TIME_TO_DRAIN = 20 * MINUTE;

const itemsOn = ({ app }: Handset): Outbox['items'] => app.view().jobs.flatMap(({ outbox }) => outbox);

async function liftFaults(world: World): Promise<void> {
  world.liftedAt = world.clock.now();
  world.liftAll();
  for (const userId of world.reactivateAt.keys()) await setActive(world, userId, true);
  for (const { line, device } of world.handsets) {
    line.mishapRate = 0;
    line.onReply = undefined;
    line.midUpload = undefined;
    device.writes.spare();
  }
  world.journal.note('every fault is lifted');
}

/** Only time passes, unless the app is closed or asks for a sign-in: those two take a person. */
async function waitUntilQuiet(world: World): Promise<boolean> {
  const { clock, record, handsets } = world;
  const [began, deadline] = [clock.now(), clock.now() + TIME_TO_DRAIN];
  const isQuiet = (handset: Handset): boolean => {
    const { running, problem, lastSyncAt } = handset.app.view().sync;
    const lastChange = Math.max(
      world.liftedAt,
      record.arrivals.at(-1)?.at ?? 0,
      record.uploads.at(-1)?.at ?? 0,
    );
    // A pull of several pages is only as new as its first.
    const since = Math.max(lastChange, handset.line.pagedAt + 30 * SECOND);
    const upToDate = lastSyncAt !== null && Date.parse(lastSyncAt) > since;
    return upToDate && !running && !problem && undrained(itemsOn(handset)).length === 0;
  };
  const allQuiet = (): boolean => world.travelling === 0 && handsets.every(isQuiet);
  do {
    for (const handset of handsets) await handset.pickUp();
    await clock.advance(
      deadline - clock.now(),
      () => allQuiet() || handsets.some(({ signedIn }) => !signedIn),
    );
  } while (!allQuiet() && clock.now() < deadline);

  for (const handset of handsets.filter((candidate) => !isQuiet(candidate))) {
    const [item] = undrained(itemsOn(handset));
    const state = item ? `"${item.summary}" ${item.state}` : JSON.stringify(handset.app.view().sync);
    const minutes = Math.round((clock.now() - began) / MINUTE);
    world.journal.breach(
      'drains',
      `${handset.label} is not in sync after ${minutes} minutes: ${state}.`,
      item?.jobId,
    );
  }
  return allQuiet();
}

/** Lets each phone drain, then has each of its earlier users come back to it in turn. */
async function drainEveryOutbox(world: World): Promise<Outbox[] | undefined> {
  const outboxes: Outbox[] = [];
  for (let turn = world.handsets; turn.length > 0;) {
    if (!(await waitUntilQuiet(world))) return undefined;
    for (const handset of turn) {
      checkPrivacy(world, handset);
      await checkView(world, handset);
      outboxes.push({ ...handset.author, items: itemsOn(handset) });
    }
    turn = [];
    for (const handset of world.handsets) {
      const returning = [...handset.users].find(({ id: userId }) => {
        const author = { phone: handset.name, userId };
        return !outboxes.some((outbox) => sameAuthor(outbox, author));
      });
      if (!returning) continue;
      await handset.signOut();
      await handset.signIn(returning);
      turn.push(handset);
    }
  }
  return outboxes;
}

export async function liftFaultsAndCheck(world: World): Promise<void> {
  await liftFaults(world);
  const outboxes = await drainEveryOutbox(world);
  if (!outboxes) return;
  await pruneServer(world);
  const evidence = await gatherEvidence(world, outboxes);
  checkSavedOnce(evidence);
  checkNothingElse(evidence);
  checkOutboxes(evidence);
  await checkFiles(evidence);
  await checkStock(evidence);

  for (const { device } of world.handsets) device.kill();
  await closeTheMonth(world);
  if (world.random.chance(0.3)) await checkRepeatsAfterPruning(world, outboxes);
}
