import { beforeAll, expect, test } from 'vitest';
import { FAULT_WEIGHTS } from './faults';
import { setStage } from './company';
import { addTally } from './journal';
import { MISHAPS } from './faults/mishaps';
import { describeFailure } from './report';
import { runSeed } from './runSeed';

const QUICK_SEEDS = Array.from({ length: 80 }, (_, index) => index + 1);

const MUST_OCCUR = Object.entries({
  'fault:': [...MISHAPS, ...Object.keys(FAULT_WEIGHTS), 'killed in an upload'],
  'action:': ['open a call-out', 'type a part', 'add a note', 'work a while', 'prune'],
  'action: office:': ['bare accept', "change a job's client", 'change an open job', 'use a stale page'],
  'outcome: change': ['applied', 'held', 'dismissed', 'in history', 'voided', 'shown as failed'],
  'outcome: flagged:': ['call_out', 'recovered', 'long_time'],
  'outcome:': ['file matches', 'bill is as signed', 'bill differs, as a manager saw', 'job exported'],
}).flatMap(([topic, names]) => names.map((name) => `${topic} ${name}`));

let stage;
beforeAll(async () => {
  stage = await setStage();
});

test('no saved work is lost, doubled, stuck or wrongly billed on a fixed set of seeds that meets every fault', async () => {
  const tally = {};
  for (const seed of QUICK_SEEDS) {
    const journal = await runSeed(stage, seed);
    if (journal.breaches.length > 0) expect.fail(describeFailure(seed, journal).join('\n'));
    addTally(tally, journal.tally);
  }
  expect(MUST_OCCUR.filter((name) => !tally[name])).toEqual([]);
});

test('a seed replays exactly, on a new server and after any other seed', async () => {
  const traceOf = async (on, seed) => (await runSeed(on, seed)).fullTrace();
  const first = await traceOf(await setStage(), 1);
  expect(await traceOf(stage, 2)).not.toEqual(first);
  expect(await traceOf(stage, 1)).toEqual(first);
});
