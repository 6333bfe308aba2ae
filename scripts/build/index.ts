import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { DIST } from '../paths';
import { fingerprint } from './fingerprint';
import { TARGET_NAMES, TARGETS, type TargetName } from './targets';

export { TARGET_NAMES, type TargetName };

const WAIT_FOR_OTHER_BUILD = { stale: 60_000, retries: { retries: 3_000, factor: 1, minTimeout: 300 } };

async function buildOne(name: TargetName): Promise<void> {
  const { title, inputs, make } = TARGETS[name];
  const folder = join(DIST, name);
  const stamp = join(folder, '.fingerprint');
  const release = await lock(folder, { realpath: false, ...WAIT_FOR_OTHER_BUILD });
  try {
    const wanted = fingerprint(inputs);
    if (existsSync(stamp) && (await readFile(stamp, 'utf8')) === wanted) return;
    console.error(`Building ${title}…`);
    // Made beside the last build, which a failure then leaves whole.
    const draft = `${folder}.draft`;
    await rm(draft, { recursive: true, force: true });
    await make(draft);
    await rm(folder, { recursive: true, force: true });
    await rename(draft, folder);
    await writeFile(stamp, wanted);
  } finally {
    await release();
  }
}

/** Builds into dist/, skipping what is unchanged. Several processes may call it at once. */
export async function build(names: readonly TargetName[] = TARGET_NAMES): Promise<void> {
  await mkdir(DIST, { recursive: true });
  const outcomes = await Promise.allSettled(names.map(buildOne));
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}
