import { DAY, HOUR, SECOND } from '@jobcard/domain';
import { backUp, pruneServer } from './actions/operator';
import { technicianActs } from './actions/technician';
import { checkStalls } from './checks/drains';
import { checkPrivacy, checkWorkStaysInView } from './checks/views';
import type { Stage } from './company';
import { liveThroughADay, type Happen } from './days';
import { liftFaultsAndCheck } from './ending';
import { FAULT_WEIGHTS, faultStrikes } from './faults';
import { MISHAPS } from './faults/mishaps';
import { setActive } from './faults/session';
import { Handset } from './handset';
import type { Journal } from './journal';
import { MANAGER_WEIGHTS, managerActs } from './office';
import { createJob } from './office/planning';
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
    handset.device.onMobileData = random.chance(0.3);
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

function drawMix(world: World): Happen {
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

/** One whole run. The same seed always writes the same journal. */
export async function runSeed(stage: Stage, seed: number): Promise<Journal> {
  const world = new World(stage, seed);
  await stage.server.load(stage.snapshots[world.random.weighted({ small: 12, large: 1 })]);
  const crash = (error: unknown): void =>
    world.journal.breach('crash', error instanceof Error ? (error.stack ?? error.message) : String(error));
  process.on('unhandledRejection', crash);
  try {
    await handOutPhones(world);
    await liveThroughADay(world, drawMix(world));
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
