import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const MINUTE = 60_000;

type Options = NonNullable<TestProjectInlineConfiguration['test']>;

// The time limits only catch hangs. They are wide, since a small machine runs several files at once.
const project = (name: string, include: string[], options: Options = {}): TestProjectInlineConfiguration => ({
  test: {
    name,
    include,
    exclude: [...defaultExclude, '**/dist/**'],
    testTimeout: MINUTE,
    hookTimeout: MINUTE,
    ...options,
  },
});

/** For tests that start browsers or servers: they run after the rest, and their set-up may have to build. */
const HEAVY: Options = {
  testTimeout: 3 * MINUTE,
  hookTimeout: 10 * MINUTE,
  maxWorkers: Math.max(1, Math.floor(availableParallelism() / 2)),
  sequence: { groupOrder: 1 },
  expect: { poll: { timeout: 20_000, interval: 100 } },
};

const SERVER_TESTS = ['server/**/*.test.ts'];
const SQLITE = { env: { TEST_DATABASE_URL: '' } };

export default defineConfig({
  test: {
    projects: [
      project('unit', ['{domain,mobile,web,scripts,bench}/**/*.test.ts']),
      project('sqlite', SERVER_TESTS, SQLITE),
      ...(process.env.TEST_DATABASE_URL ? [project('postgres', SERVER_TESTS)] : []),
      project('sync', ['e2e/*.test.ts', 'e2e/{cases,sim}/**/*.test.ts'], {
        ...SQLITE,
        testTimeout: 5 * MINUTE,
      }),
      project('acceptance', ['e2e/acceptance/**/*.test.ts'], { ...HEAVY, ...SQLITE }),
      project('operations', ['e2e/operations/**/*.test.ts'], HEAVY),
    ],
  },
});
