import { DAY, HOUR, SECOND } from '@jobcard/domain';
import { backUp, pruneServer } from './actions/operator';
import { addSomething, finishAJob, technicianActs } from './actions/technician';
import { checkStalls } from './checks/drains';
import { checkPrivacy, checkWorkStaysInView } from './checks/views';
import type { Stage } from './company';
import { liftFaultsAndCheck } from './ending';
import { FAULT_WEIGHTS, faultStrikes } from './faults';
import { MISHAPS } from './faults/mishaps';
import { setActive } from './faults/session';
import { Handset } from './handset';
import type { Journal } from './journal';
import { MANAGER_WEIGHTS, managerActs } from './office';
import { reviewAll } from './office/invoicing';
import { createJob } from './office/planning';
import { liftRecovered } from './office/review';
import type { Random } from './ports';
import { World } from './world';

/** Each run leaves out a different part of the repertoire, so that the rest happens often enough to combine. */
function someOf<K extends string>(random: Random, weights: Record<K, number>, always: K): Record<K, number> {
  const share = random.pick([0.2, 0.4, 1]);
  const entries = Object.entries(weights).filter(([name]) => name === always || random.chance(share));
  return Object.fromEntries(entries) as Record<K, number>;
}

async function handOutPhones(world: World): Promise<void> {
  const { random, stage, handsets } = world;
  const mishaps = MISHAPS.filter(() => random.chance(0.5));
  for (const name of ['A', 'B', 'C'].slice(0, random.pick([2, 2, 3]))) {
    // Often one person has two phones.
    const { user } = random.chance(0.4) ? stage.technicians[0] : random.pick(stage.technicians);
    const handset = new Handset(world, `phone${name}`, user, random.fork());
    handsets.push(handset);
    const disk = random.fork();
    const slowest = random.pick([0, 0, 40, 400]);
    handset.device.diskDelay = () => disk.int(0, slowest);
    handset.device.storage.platform = random.pick(['android', 'ios']);
    handset.device.acceptsGzip = random.chance(0.1);
    handset.device.skew = random.pick([0, 0, -HOUR, 3 * DAY]);
    await createJob(world, user.id);
  }
  for (const handset of handsets) {
    await handset.open();
    await handset.pickUp();
    handset.line.mishaps = mishaps;
    handset.line.mishapRate = random.pick([0.05, 0.2, 0.4]);
  }
  if (random.chance(0.5)) backUp(world);
  await world.clock.advance(2 * SECOND);
}

async function reactivateUsers(world: World): Promise<void> {
  for (const [userId, at] of world.reactivateAt) {
    if (at > world.clock.now()) continue;
    world.reactivateAt.delete(userId);
    await setActive(world, userId, true);
  }
}

/** Gives a function that lets so many things happen, each drawn from this run's own mix. */
function drawMix(world: World): (steps: number) => Promise<void> {
  const { random, clock, handsets, journal } = world;
  const faults = someOf(random, FAULT_WEIGHTS, random.weighted(FAULT_WEIGHTS));
  const actors = {
    technician: 6,
    manager: random.pick([2, 4]),
    fault: random.pick([1, 2, 5]),
    backup: 0.2,
    pruning: 0.2,
  };
  const officeActs = someOf(random, MANAGER_WEIGHTS, 'review');
  // Seeds take it in turn to meet each fault first, so that a short set of them meets every one.
  const names = Object.keys(FAULT_WEIGHTS);
  const due = [names[world.seed % names.length]];
  async function step(): Promise<void> {
    const handset = random.pick(handsets as [Handset, ...Handset[]]);
    const actor = random.weighted(actors);
    if (actor === 'technician') await technicianActs(world, handset);
    else if (actor === 'manager') await managerActs(world, random.weighted(officeActs));
    else if (actor === 'fault') await faultStrikes(world, due.pop() ?? random.weighted(faults), handset);
    else if (actor === 'backup') backUp(world);
    else await pruneServer(world);
    await clock.advance(random.int(0, random.pick([0, SECOND, 3 * SECOND, 5 * SECOND, 30 * SECOND])));
    await reactivateUsers(world);
    for (const each of handsets) {
      checkPrivacy(world, each);
      checkStalls(world, each);
      checkWorkStaysInView(world, each);
    }
  }
  return async (steps) => {
    for (let left = steps; left > 0 && journal.breaches.length === 0; left--) await step();
  };
}

/** What has built up offline goes out while the line is still bad. */
async function driveBackToTown({ handsets, clock }: World): Promise<void> {
  for (const { line, app } of handsets.filter(({ line }) => line.down)) {
    line.down = false;
    void app.syncNow();
  }
  await clock.advance(8 * SECOND);
}

/** Chance alone seldom lines up a backup, reviews, an export and a restore, so some days are built around them. */
async function liveThroughADay(world: World): Promise<void> {
  const { random, handsets } = world;
  const happen = drawMix(world);
  if (random.chance(0.55)) return happen(random.int(15, 50));
  await happen(random.int(0, 15));
  backUp(world);
  await happen(random.int(3, 15));
  for (const handset of handsets) if (random.chance(0.5)) await finishAJob(world, handset);
  await driveBackToTown(world);
  await reviewAll(world, random.int(0, 2));
  while (random.chance(0.4)) await managerActs(world, 'correct');
  if (random.chance(0.7)) await managerActs(world, 'invoice');
  for (const handset of handsets) if (random.chance(0.4)) await addSomething(world, handset);
  await happen(random.int(1, 8));
  await reviewAll(world, random.int(0, 1));
  if (random.chance(0.3)) await managerActs(world, 'invoice');
  const restore = random.pick(['server restored', 'server restored to a new disk']);
  if (random.chance(0.8)) await faultStrikes(world, restore, handsets[0] as Handset);
  await happen(random.int(0, 12));
  if (random.chance(0.5)) return;
  await world.clock.advance(140 * SECOND);
  await (random.chance(0.4) ? liftRecovered(world) : reviewAll(world, 1));
}

/** One whole run. The same seed always writes the same journal. */
export async function runSeed(stage: Stage, seed: number): Promise<Journal> {
  const world = new World(stage, seed);
  await stage.server.load(stage.snapshots[world.random.weighted({ small: 12, large: 1 })]);
  const crash = (error: unknown): void =>
    world.journal.breach('crash', error instanceof Error ? (error.stack ?? error.message) : String(error));
  process.on('unhandledRejection', crash);
  try {
    await handOutPhones(world);
    await liveThroughADay(world);
    await driveBackToTown(world);
    if (world.journal.breaches.length === 0) await liftFaultsAndCheck(world);
  } catch (error) {
    crash(error);
  } finally {
    for (const { device } of world.handsets) device.kill();
    await world.clock.idle();
    process.off('unhandledRejection', crash);
  }
  return world.journal;
}
