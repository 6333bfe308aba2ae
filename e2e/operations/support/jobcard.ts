import { spawn, type ChildProcess } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { build } from '../../../scripts/build/index';
import { ROOT } from '../../../scripts/paths';
import { scratchDatabase } from '../../../server/src/testing/database';

export type DatabaseKind = 'SQLite' | 'PostgreSQL';
export const HAS_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);
export const DATABASES: DatabaseKind[] = HAS_POSTGRES ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export type Settings = Record<string, string> & { DATA_DIR: string };

export interface Ended {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<Ended>;
}

let built: Promise<void> | undefined;

/** Removed when the test ends. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'jobcard-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings for an empty database and data folder, which last as long as the test. */
export async function newInstallation(kind: DatabaseKind = 'SQLite'): Promise<Settings> {
  const DATA_DIR = join(temporaryFolder(), 'data');
  if (kind === 'SQLite') return { DATA_DIR };
  const { source, drop } = await scratchDatabase();
  if (!('url' in source)) throw new Error('This test needs TEST_DATABASE_URL.');
  onTestFinished(drop);
  return { DATA_DIR, DATABASE_URL: source.url };
}

interface Launched {
  child: ChildProcess;
  output: Omit<Ended, 'code'>;
  ended: Promise<Ended>;
}

async function launch(args: string[], settings: Settings, wrapper: string[] = []): Promise<Launched> {
  await (built ??= build(['server']));
  const [command = '', ...rest] = [...wrapper, process.execPath, join(ROOT, 'bin/jobcard.js'), ...args];
  // None of the developer's own settings, which may name real data.
  const child = spawn(command, rest, { env: { PATH: process.env.PATH, PORT: '0', ...settings } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  const ended = new Promise<Ended>((resolve) => child.on('close', (code) => resolve({ code, ...output })));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });
  return { child, output, ended };
}

/** Runs the built command to its end. */
export async function jobcard(settings: Settings, ...args: string[]): Promise<Ended> {
  return (await launch(args, settings)).ended;
}

/** Starts `jobcard serve` as a process of its own. A wrapper is a command that ends by becoming the rest. */
export async function serve(settings: Settings, wrapper?: string[]): Promise<ServerProcess> {
  const { child, output, ended } = await launch(['serve'], settings, wrapper);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout?.on('data', () => {
      const printed = /Server for phones +(\S+)\n/.exec(output.stdout)?.[1];
      if (printed) resolve(printed);
    });
    void ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return {
    url,
    pid: Number(child.pid),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** Starts a stopped server again at the address that its users have. */
export const serveAgain = (settings: Settings, { url }: ServerProcess): Promise<ServerProcess> =>
  serve({ ...settings, PORT: new URL(url).port });
