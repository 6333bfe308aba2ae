import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from '../paths';

const NOT_AN_INPUT = /^(node_modules|dist|android|ios|\..*|.*\.test\.tsx?)$/;

export function filesUnder(path: string, skip?: RegExp): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skip));
}

/** Changes whenever a source file under these paths does. */
export function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input), NOT_AN_INPUT))) {
    hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}
