import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { describe, expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { sendWork } from '../support/fieldWork';
import { imageForm } from '../support/images';
import { expectWholeCard, waitingCard } from './support/cards';
import { newInstallation, serve } from './support/jobcard';
import { signedInPhone } from './support/phone';

/** Runs a command with a small disk of its own at the folder, which no other process has mounted. */
const onSmallDisk = (folder, options, redirect = '') => [
  'unshare',
  '--map-root-user',
  '--mount',
  'sh',
  '-c',
  `mount -t tmpfs -o ${options} tmpfs "$0" && exec "$@" ${redirect}`,
  folder,
];

const [probe, ...probeArgs] = [...onSmallDisk(tmpdir(), 'size=1m'), 'true'];
const canMount = spawnSync(probe, probeArgs).status === 0;

async function serveOnSmallDisk(options, redirect) {
  const settings = await newInstallation();
  mkdirSync(settings.DATA_DIR);
  const server = await serve(settings, onSmallDisk(settings.DATA_DIR, options, redirect));
  return { url: server.url, disk: `/proc/${server.pid}/root${settings.DATA_DIR}` };
}

const fill = (disk) =>
  expect(() => writeFileSync(`${disk}/filler`, Buffer.alloc(16 * 1024 * 1024))).toThrow('ENOSPC');

describe.runIf(canMount)('a full disk', () => {
  it('confirms nothing, still answers reads, and takes the work once there is room', async () => {
    // The log is on the same disk, as it often is.
    const { url, disk } = await serveOnSmallDisk('size=16m', '2>"$0/log"');
    const company = await setUpCompany(url);
    const { api } = company.technician;
    const product = await company.addProduct({ stock: 10 });
    const card = await waitingCard(company, product);
    fill(disk);

    // Enough tries to use up the last page of the log's file too.
    for (let attempt = 0; attempt < 20; attempt++) {
      const push = await api.send('POST', '/sync/outbox', { ops: card.ops });
      expect([push.status, await push.json()]).toMatchObject([503, { error: { code: 'disk_full' } }]);
    }
    const { id, image } = card.files[0];
    expect((await api.send('POST', `/jobs/${card.jobId}/photos`, imageForm(image, { id }))).status).toBe(503);
    expect(
      readdirSync(`${disk}/media`, { recursive: true, withFileTypes: true }).filter((entry) =>
        entry.isFile(),
      ),
    ).toEqual([]);

    expect(await company.job(card.jobId)).toMatchObject({
      status: 'scheduled',
      timeEntries: [],
      jobProducts: [],
    });
    expect((await api.get('/sync')).jobs).toMatchObject([{ id: card.jobId }]);

    rmSync(`${disk}/filler`);
    await sendWork(api, card);
    await expectWholeCard(company.admin.api, card);
    expect(await company.stockOf(product.id)).toBe(8);
  });

  it('leaves a card waiting on the phone, which retries by itself', async () => {
    const { url, disk } = await serveOnSmallDisk('size=16m');
    const company = await setUpCompany(url);
    const product = await company.addProduct({ stock: 10 });
    const job = await company.addJob();
    const phone = await signedInPhone(company.technician);
    fill(disk);

    const card = await phone.doJob(job.id);
    const { waiting } = phone.view().sync;
    await phone.syncNow();
    expect(phone.view().sync).toMatchObject({ waiting, failed: 0, problem: expect.anything() });

    rmSync(`${disk}/filler`);
    await expect.poll(() => phone.view().sync, { timeout: 60_000 }).toMatchObject({ waiting: 0 });
    await expectWholeCard(company.admin.api, card);
    expect(await company.stockOf(product.id)).toBe(8);
  });

  it('is named when the server cannot start on it, as a read-only one is', async () => {
    await expect(serveOnSmallDisk('size=64k')).rejects.toThrow('the disk is full');
    await expect(serveOnSmallDisk('ro')).rejects.toThrow('its disk is read-only');
  });
});
