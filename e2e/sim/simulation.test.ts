import { beforeAll, expect, test } from 'vitest';
import { FAULT_WEIGHTS } from './faults';
import { setStage } from './company';
import { addTally } from './journal';
import { MISHAPS } from './faults/mishaps';
import { describeFailure } from './report';
import { runSeed } from './runSeed';

const QUICK_SEEDS = Array.from({ length: 80 }, (_, index) => index + 1);

let stage;
beforeAll(async () => {
  stage = await setStage();
});

test('no saved work is lost, doubled or stuck on a fixed set of seeds that meets every fault', async () => {
  const tally = {};
  for (const seed of QUICK_SEEDS) {
    const journal = await runSeed(stage, seed);
    if (journal.breaches.length > 0) expect.fail(describeFailure(seed, journal).join('\n'));
    addTally(tally, journal.tally);
  }
  const faults = [...MISHAPS, ...Object.keys(FAULT_WEIGHTS)].map((name) => `fault: ${name}`);
  const fates = ['applied', 'held', 'dismissed', 'in history', 'voided', 'shown as failed'];
  const expected = [...faults, ...fates.map((fate) => `outcome: change ${fate}`), 'outcome: file matches'];
  expect(expected.filter((name) => !tally[name])).toEqual([]);
});

test('a seed replays exactly, on a new server and after any other seed', async () => {
  const traceOf = async (on, seed) => (await runSeed(on, seed)).fullTrace();
  const first = await traceOf(await setStage(), 1);
  expect(await traceOf(stage, 2)).not.toEqual(first);
  expect(await traceOf(stage, 1)).toEqual(first);
});
