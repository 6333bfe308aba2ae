import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { reportFailure } from '../server/src/cli/operatorError';
import { serve } from '../server/src/cli/serve';
import { startServer } from '../server/src/serve/server';
import { readDataSettings, readServerSettings } from '../server/src/settings';
import { build } from './build/index';
import { enterSampleCompany, SIGN_INS } from './demo/sampleCompany';
import { DIST, ROOT } from './paths';

// DATA_DIR and DATABASE_URL are never read here, so that sample data cannot land among real data.
const FOLDER = join(ROOT, 'demo-data');

const NOTE = `Sign in to the sample company with the password ${SIGN_INS.password}

  Office             ${SIGN_INS.admin} or ${SIGN_INS.manager}
  Phone              ${SIGN_INS.technician}

To start again, delete the data folder.`;

/** Made aside and then moved, so that an interrupted run leaves no half company. */
async function makeSampleData(): Promise<void> {
  const draft = join(DIST, 'demo-data.draft');
  rmSync(draft, { recursive: true, force: true });
  const env = { DATA_DIR: draft, PORT: '0', LOG_LEVEL: 'error' };
  const server = await startServer({ ...readDataSettings(env), ...readServerSettings(env) }, DIST);
  await enterSampleCompany(server.url).finally(server.stop);
  renameSync(draft, FOLDER);
}

async function demo(): Promise<void> {
  const settings = readServerSettings({ LOG_LEVEL: 'warn', ...process.env });
  await build(['office', 'app']);
  if (!existsSync(FOLDER)) await makeSampleData();
  await serve({ ...settings, ...readDataSettings({ DATA_DIR: FOLDER }) }, DIST, NOTE);
}

await demo().catch(reportFailure);
