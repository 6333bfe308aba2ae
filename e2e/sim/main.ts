import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Command, InvalidArgumentError } from 'commander';
import { addTally, type Tally } from './journal';
import { describeTally } from './report';
import type { SeedRequest, SeedResult } from './worker';

const TRACES_SHOWN = 3;
const PROGRESS_EVERY = 1_000;

// A run makes little but short-lived garbage, which a larger young generation collects far less often.
const WORKER_FLAGS = ['--import', 'tsx', '--max-semi-space-size=64'];

const print = (lines: string[]): void => console.log(lines.join('\n'));

function wholeNumber(typed: string): number {
  if (!/^[1-9]\d{0,8}$/.test(typed))
    throw new InvalidArgumentError('Give a whole number from 1 to 999999999.');
  return Number(typed);
}

/** Hands requests to one worker process until there are none left. */
async function runWorker(
  next: () => SeedRequest | undefined,
  take: (result: SeedResult) => void,
): Promise<void> {
  const worker = fork(new URL('./worker.ts', import.meta.url), { execArgv: WORKER_FLAGS });
  let request: SeedRequest | undefined;
  worker.on('message', (result: SeedResult | null) => {
    if (result) take(result);
    request = next();
    if (request) worker.send(request);
    else worker.disconnect();
  });
  const [code] = await once(worker, 'exit');
  if (code !== 0 || request) throw new Error(`A worker died${request ? ` on seed ${request.seed}` : ''}.`);
}

async function replay(seed: number): Promise<boolean> {
  const requests = [{ seed, traced: true }];
  let kept = false;
  await runWorker(
    () => requests.pop(),
    ({ trace = [], failure }) => {
      kept = !failure;
      print([...trace, '', ...(failure ?? [`Seed ${seed} kept every promise.`])]);
    },
  );
  return kept;
}

async function runMany(from: number, count: number, workers: number): Promise<boolean> {
  const began = performance.now();
  const tally: Tally = {};
  let [handedOut, finished, broken] = [0, 0, 0];
  const nextSeed = (): SeedRequest | undefined =>
    handedOut < count ? { seed: from + handedOut++, traced: false } : undefined;
  const take = ({ tally: more, failure }: SeedResult): void => {
    addTally(tally, more);
    if (failure) print(++broken <= TRACES_SHOWN ? [...failure, ''] : failure.slice(0, 1));
    if (++finished % PROGRESS_EVERY === 0 && finished < count) print([`${finished} of ${count} seeds`]);
  };
  await Promise.all(Array.from({ length: Math.min(workers, count) }, () => runWorker(nextSeed, take)));
  const seconds = Math.round((performance.now() - began) / 1_000);
  print([...describeTally(tally), '', `${finished} seeds in ${seconds} s: ${broken} broke a promise.`]);
  return broken === 0;
}

const options = new Command('npm run sim --')
  .description(
    'Runs the real phone engine against the real server, with faults, and checks that no work is lost.',
  )
  .option('--seeds <count>', 'how many seeds to run', wholeNumber, 200)
  .option('--from <seed>', 'the first of them', wholeNumber, 1)
  .option('--workers <count>', 'how many processes run them', wholeNumber, availableParallelism())
  .option('--seed <seed>', 'replay one seed and print all that happened', wholeNumber)
  .parse()
  .opts<{ seeds: number; from: number; workers: number; seed?: number }>();

const { seed, from, seeds, workers } = options;
process.exitCode = (await (seed ? replay(seed) : runMany(from, seeds, workers))) ? 0 : 1;
