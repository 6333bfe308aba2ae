import { CHECKS, type Journal, type Tally } from './journal';

const BREACHES_SHOWN = 5;

/** The first line names the seed and its first breach. */
export function describeFailure(seed: number, journal: Journal): string[] {
  const [first, ...more] = journal.breaches.map(({ check, message }) => `${CHECKS[check]}: ${message}`);
  return [
    `Seed ${seed} broke a promise. ${first}`,
    ...more.slice(0, BREACHES_SHOWN - 1).map((breach) => `  Also: ${breach}`),
    ...journal.shortTrace(),
    `Replay it with: npm run sim -- --seed ${seed}`,
  ];
}

export function describeTally(tally: Tally): string[] {
  return Object.entries(tally)
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([name, count]) => `${count.toLocaleString('en-US').padStart(11)}  ${name}`);
}
