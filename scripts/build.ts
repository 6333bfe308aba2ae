import { build, TARGET_NAMES } from './build/index';

const asked = process.argv.slice(2);
const names = TARGET_NAMES.filter((name) => asked.length === 0 || asked.includes(name));

try {
  if (names.length < asked.length) throw new Error(`Choose what to build from: ${TARGET_NAMES.join(', ')}.`);
  await build(names);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
