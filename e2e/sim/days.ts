import { SECOND } from '@jobcard/domain';
import { backUp } from './actions/operator';
import { addSomething, finishAJob } from './actions/technician';
import { faultStrikes } from './faults';
import type { Handset } from './handset';
import { managerActs } from './office';
import { reviewAll } from './office/invoicing';
import { liftRecovered } from './office/review';
import type { World } from './world';

/** Lets so many things happen, each drawn from the run's own mix of people and faults. */
export type Happen = (steps: number) => Promise<void>;

/** What has built up offline goes out while the line is still bad. */
async function driveBackToTown({ handsets, clock }: World): Promise<void> {
  for (const { line, app } of handsets.filter(({ line }) => line.down)) {
    line.down = false;
    void app.syncNow();
  }
  await clock.advance(8 * SECOND);
}

/** The office changes jobs that are under way, and their cards are signed before the phones have heard. */
async function actApart(world: World, happen: Happen): Promise<void> {
  const { random, handsets } = world;
  await happen(random.int(10, 25));
  for (let acts = random.int(2, 4); acts > 0; acts--)
    await managerActs(world, random.weighted({ addOrReplace: 3, changeClient: 1, reassign: 2, cancel: 1 }));
  for (const handset of handsets) await finishAJob(world, handset);
  await happen(random.int(0, 15));
}

async function invoiceAndRestore(world: World, happen: Happen): Promise<void> {
  const { random, handsets } = world;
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

/** Chance alone seldom lines up the steps of a wrong bill, so some days are built around them. */
export async function liveThroughADay(world: World, happen: Happen): Promise<void> {
  const days = { byChance: () => happen(world.random.int(15, 50)), actApart, invoiceAndRestore };
  await days[world.random.weighted({ byChance: 2, actApart: 1, invoiceAndRestore: 2 })](world, happen);
  await driveBackToTown(world);
}
