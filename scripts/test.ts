import { availableParallelism } from 'node:os';
import { CHECKS, SUITES, type Step } from './test/steps';
import { formatTally, sum, type Tally } from './test/tally';

async function runStep({ title, run }: Step): Promise<Tally> {
  const started = performance.now();
  const { tally, output } = await run();
  if (tally.failed) console.log(output);
  const seconds = Math.round((performance.now() - started) / 1000);
  console.log(`${tally.failed ? '✗' : '✓'} ${title} (${seconds} s)`);
  return tally;
}

async function runSteps(steps: Step[], atOnce: number): Promise<Tally> {
  const queue = steps.values();
  const tallies: Tally[] = [];
  const worker = async (): Promise<void> => {
    for (const step of queue) tallies.push(await runStep(step));
  };
  await Promise.all(Array.from({ length: atOnce }, worker));
  return sum(tallies);
}

const total = sum([await runSteps(CHECKS, Math.min(4, availableParallelism())), await runSteps(SUITES, 1)]);

if (!process.env.TEST_DATABASE_URL) {
  console.log('\nSkipped the PostgreSQL tests. To run them, set TEST_DATABASE_URL to a scratch database.');
}
console.log(`\n${formatTally(total)}`);
process.exitCode = total.failed ? 1 : 0;
