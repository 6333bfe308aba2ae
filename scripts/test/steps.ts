import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from '../../e2e/support/chromium';
import { build } from '../build/index';
import { npm, type Finished } from '../run';
import { tallyCheck, tallyTests, type Report, type Tally } from './tally';

export interface Step {
  title: string;
  /** The output is shown only if something failed. */
  run(): Promise<{ tally: Tally; output: string }>;
}

const TYPED_FOLDERS = ['mobile', 'web', 'server', 'e2e', 'bench', 'domain', 'scripts'];
const QUIET = { quiet: true, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } };

const command = (title: string, args: string[]): Step => ({
  title,
  async run() {
    const { ok, output } = await npm(args, QUIET);
    return { tally: tallyCheck(ok), output };
  },
});

const tool = (title: string, args: string[]): Step => command(title, ['exec', '--no', '--', ...args]);

const call = (title: string, work: () => Promise<unknown>): Step => ({
  title,
  run: () =>
    work().then(
      () => ({ tally: tallyCheck(true), output: '' }),
      (error: unknown) => ({ tally: tallyCheck(false), output: String(error) }),
    ),
});

const tests = (title: string, start: (reportFile: string) => Promise<Finished>): Step => ({
  title,
  async run() {
    const folder = mkdtempSync(join(tmpdir(), 'jobcard-report-'));
    const file = join(folder, 'report.json');
    const { ok, output } = await start(file);
    const report = existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Report) : undefined;
    rmSync(folder, { recursive: true });
    return { tally: tallyTests(ok, report), output };
  },
});

/** These can run side by side. The longest come first. */
export const CHECKS: Step[] = [
  call('Server, office and phone preview builds', build),
  command('Android and iOS bundles', ['run', 'build:native', '-w', 'mobile']),
  tool('ESLint', ['eslint', '--max-warnings=0', '.']),
  ...TYPED_FOLDERS.map((folder) => tool(`Types in ${folder}/`, ['tsc', '-p', folder])),
  tool('Formatting', ['prettier', '--check', '.']),
  call('Chromium', findChromium),
];

/** Each of these uses every core. */
export const SUITES: Step[] = [
  tests('Phone screens (Jest)', (file) =>
    npm(['test', '-w', 'mobile', '--', '--json', `--outputFile=${file}`], QUIET),
  ),
  tests('All other tests (Vitest)', (file) =>
    npm([
      'exec',
      '--no',
      '--',
      'vitest',
      'run',
      '--reporter=default',
      '--reporter=json',
      `--outputFile=${file}`,
    ]),
  ),
];
