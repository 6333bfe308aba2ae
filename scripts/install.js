// Plain JavaScript with no dependencies, since it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const ROOT = new URL('..', import.meta.url);
const INSTALLED = new URL('node_modules/.package-lock.json', ROOT);
const packagesIn = (lock) => JSON.parse(readFileSync(lock, 'utf8')).packages;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function npm(...args) {
  const flags = ['--include=dev', '--loglevel=error'];
  const env = { ...process.env, JOBCARD_INSTALLING: 'true' };
  const options = { cwd: ROOT, env, stdio: ['ignore', 2, 2] };
  const { status } = spawnSync(process.execPath, [process.env.npm_execpath, ...args, ...flags], options);
  if (status !== 0) fail(`npm ${args.join(' ')} failed. Its output is above.`);
}

function matchesLock() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(new URL('package-lock.json', ROOT))).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  );
}

/** It is compiled for one major version of Node. */
function sqliteLoads() {
  try {
    new (createRequire(ROOT)('better-sqlite3'))(':memory:').close();
    return true;
  } catch {
    return false;
  }
}

export function install() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19))
    fail(`This needs Node 20.19 or later, not ${process.version}.`);
  if (!existsSync(INSTALLED)) {
    console.error('Installing dependencies. This takes a few minutes, once.');
    npm('ci');
  } else if (!matchesLock()) {
    console.error('Updating dependencies…');
    npm('install', '--no-save');
  }
  if (!sqliteLoads()) npm('rebuild', 'better-sqlite3');
}
