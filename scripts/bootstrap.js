// node scripts/bootstrap.js <script.ts> [arguments]: installs what is missing, then runs the script.
import { pathToFileURL } from 'node:url';
import { install } from './install.js';

// Our own install reaches here again through `prepare`, and has nothing more to do.
if (!process.env.JOBCARD_INSTALLING) {
  // When npm is preparing a package, its own flags would reach every npm that we run through the environment.
  for (const flag of ['global', 'location', 'dry_run']) delete process.env[`npm_config_${flag}`];
  install();
  process.argv.splice(1, 1);
  // Both hooks, since the phone app is a CommonJS package.
  (await import('tsx/esm/api')).register();
  (await import('tsx/cjs/api')).register();
  await import(pathToFileURL(process.argv[1]).href);
}
