import { setStage } from './company';
import type { Tally } from './journal';
import { describeFailure } from './report';
import { runSeed } from './runSeed';

export interface SeedResult {
  seed: number;
  tally: Tally;
  failure?: string[];
  trace?: string[];
}

export interface SeedRequest {
  seed: number;
  traced: boolean;
}

// Runs each seed that its parent sends, and asks for the first by sending null.
const stage = await setStage();

async function answer({ seed, traced }: SeedRequest): Promise<void> {
  const journal = await runSeed(stage, seed);
  const failure = journal.breaches.length > 0 ? describeFailure(seed, journal) : undefined;
  const trace = traced ? journal.fullTrace() : undefined;
  process.send?.({ seed, tally: journal.tally, failure, trace } satisfies SeedResult);
}

process.on('message', (request: SeedRequest) => void answer(request));
process.send?.(null);
