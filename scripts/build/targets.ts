import { join } from 'node:path';
import { build as bundle } from 'esbuild';
import manifest from '../../package.json';
import { ROOT } from '../paths';
import { npm } from '../run';
import { precompress } from './precompress';

export interface Target {
  title: string;
  inputs: string[];
  make(folder: string): Promise<void>;
}

const SHARED_INPUTS = ['domain', 'package-lock.json', 'scripts/build'];

async function makePages(args: string[], folder: string): Promise<void> {
  // A test runner sets NODE_ENV, which would otherwise give a development build.
  const env = { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { ok, output } = await npm([...args, folder], { env, quiet: true });
  if (!ok) throw new Error(`npm ${args.join(' ')} failed:\n${output}`);
  await precompress(folder);
}

async function makeServer(folder: string): Promise<void> {
  await bundle({
    entryPoints: {
      main: join(ROOT, 'server/src/cli/main.ts'),
      xlsxProcess: join(ROOT, 'server/src/imports/xlsxProcess.ts'),
    },
    outdir: folder,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The package installs these. The domain's rules and their libraries travel in the bundle.
    external: Object.keys(manifest.dependencies),
    mainFields: ['module', 'main'],
    logLevel: 'error',
  });
}

export const TARGETS = {
  server: { title: 'the server', inputs: ['server', 'package.json', ...SHARED_INPUTS], make: makeServer },
  office: {
    title: 'the office pages',
    inputs: ['web', ...SHARED_INPUTS],
    make: (folder) => makePages(['run', 'build', '-w', 'web', '--', '--outDir'], folder),
  },
  app: {
    title: "the phone app's browser build",
    inputs: ['mobile', ...SHARED_INPUTS],
    make: (folder) => makePages(['run', 'build:web', '-w', 'mobile', '--'], folder),
  },
} satisfies Record<string, Target>;

export type TargetName = keyof typeof TARGETS;
export const TARGET_NAMES = Object.keys(TARGETS) as TargetName[];
