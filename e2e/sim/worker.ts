import { setStage } from './company';
import type { Tally } from './journal';
import { describeFailure } from './report';
import { runSeed } from './runSeed';

export interface SeedResult {
  seed: number;
  tally: Tally;
  failure?: string[];
}

// Runs each seed that its parent sends, and asks for the first by sending null.
const stage = await setStage();

async function answer(seed: number): Promise<void> {
  const journal = await runSeed(stage, seed);
  const failure = journal.breaches.length > 0 ? describeFailure(seed, journal) : undefined;
  process.send?.({ seed, tally: journal.tally, failure } satisfies SeedResult);
}

process.on('message', (seed: number) => void answer(seed));
process.send?.(null);
