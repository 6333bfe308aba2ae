export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

/** The part of the JSON report that Jest and Vitest share. */
export interface Report {
  testResults: { status: string; assertionResults: { status: string }[] }[];
}

export const sum = (tallies: Tally[]): Tally =>
  tallies.reduce(
    (a, b) => ({ passed: a.passed + b.passed, failed: a.failed + b.failed, skipped: a.skipped + b.skipped }),
    { passed: 0, failed: 0, skipped: 0 },
  );

/** A check such as the linter counts as one. */
export const tallyCheck = (ok: boolean): Tally => ({ passed: ok ? 1 : 0, failed: ok ? 0 : 1, skipped: 0 });

function tallyFile({ status, assertionResults }: Report['testResults'][number]): Tally {
  const count = (wanted: string): number => assertionResults.filter((test) => test.status === wanted).length;
  const [passed, failed] = [count('passed'), count('failed')];
  // A file that cannot be loaded or set up fails with no failed test in it.
  return {
    passed,
    failed: failed || Number(status === 'failed'),
    skipped: assertionResults.length - passed - failed,
  };
}

/** A runner that crashed, or ran nothing, counts as a failure whatever its report says. */
export function tallyTests(ok: boolean, report: Report | undefined): Tally {
  const tally = sum(report?.testResults.map(tallyFile) ?? []);
  return { ...tally, failed: tally.failed || Number(!ok || tally.passed === 0) };
}

export const formatTally = ({ passed, failed, skipped }: Tally): string =>
  `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`;
