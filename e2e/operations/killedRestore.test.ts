import { cpSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { restore } from '../../server/src/backup/restore';
import { connect } from '../../server/src/serve/data';
import { readDataSettings } from '../../server/src/settings';
import { sendWork } from '../support/fieldWork';
import { backedUpCompany } from './support/backups';
import { DATABASES, jobcard, temporaryFolder } from './support/jobcard';

const NODE_OPTIONS = `--import ${new URL('support/killAtStep.mjs', import.meta.url).href}`;

const OLD = { jobs: ['invoiced', 'completed'], stock: 6_000, exports: 1 };
const NEW = { jobs: ['invoiced', 'scheduled'], stock: 8_000, exports: 1 };

async function stateOf(settings) {
  const db = await connect(readDataSettings(settings));
  const jobs = await db.selectFrom('jobs').select('status').orderBy('sequence').execute();
  const [level] = await db.selectFrom('stockLevels').selectAll().execute();
  const exports = await db.selectFrom('exports').select('id').execute();
  await db.destroy();
  return {
    jobs: jobs.map(({ status }) => status),
    stock: level?.quantityThousandths,
    exports: exports.length,
  };
}

it.each(DATABASES)(
  'on %s, a restore killed at any step leaves the old data or the new, whole',
  async (kind) => {
    const { settings, server, company, card, backup } = await backedUpCompany(kind);
    const range = { from: '2020-01-01', to: '2099-01-01', format: 'generic', markInvoiced: true };
    await company.admin.api.post('/exports', range);
    await sendWork(company.technician.api, card.waiting);
    // This leaves SQLite's newest rows in its journal alone.
    await server.stop('SIGKILL');
    const crashed = temporaryFolder();
    cpSync(settings.DATA_DIR, crashed, { recursive: true });

    const states = [];
    for (let step = 1; ; step++) {
      rmSync(settings.DATA_DIR, { recursive: true });
      cpSync(crashed, settings.DATA_DIR, { recursive: true });
      const { code } = await jobcard(
        { ...settings, NODE_OPTIONS, KILL_AT_STEP: String(step) },
        'restore',
        backup,
      );
      if (code !== null) break;
      states.push(await stateOf(settings));
      expect([OLD, NEW], `step ${step}`).toContainEqual(states.at(-1));
      for (const kept of readdirSync(settings.DATA_DIR).filter((name) => name.startsWith('replaced-'))) {
        expect([OLD, NEW], kept).toContainEqual(await stateOf({ DATA_DIR: join(settings.DATA_DIR, kept) }));
      }
    }
    expect([states[0], states.at(-1)]).toEqual([OLD, NEW]);

    expect(await restore(readDataSettings(settings), backup)).toMatchObject({ accountedFor: true });
    expect(await stateOf(settings)).toEqual(NEW);
  },
);
