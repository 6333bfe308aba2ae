import { expect, it } from 'vitest';
import { formatTally, sum, tallyCheck, tallyTests } from './tally';

const file = (status, ...tests) => ({ status, assertionResults: tests.map((status) => ({ status })) });
const line = (ok, ...testResults) => formatTally(tallyTests(ok, { testResults }));

it('counts each test by its own result', () => {
  expect(line(false, file('passed', 'passed', 'pending'), file('failed', 'passed', 'failed', 'failed'))).toBe(
    '2 passed, 2 failed, 1 skipped',
  );
  expect(line(true, file('passed', 'passed'))).toBe('1 passed, 0 failed');
});

it('counts a file that could not be loaded or set up as a failure', () => {
  expect(line(false, file('passed', 'passed'), file('failed'), file('failed', 'skipped'))).toBe(
    '1 passed, 2 failed, 1 skipped',
  );
});

it('counts a runner that crashed or ran nothing as a failure', () => {
  expect(line(false, file('passed', 'passed'))).toBe('1 passed, 1 failed');
  expect(line(true)).toBe('0 passed, 1 failed');
  expect(formatTally(tallyTests(false, undefined))).toBe('0 passed, 1 failed');
});

it('adds checks to tests', () => {
  expect(formatTally(sum([tallyCheck(true), tallyCheck(false), tallyCheck(true)]))).toBe(
    '2 passed, 1 failed',
  );
});
