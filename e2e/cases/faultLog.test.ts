import { expect, test } from 'vitest';
import { FAULTS_KEPT } from '../../mobile/services/engine/faults/faultLog';
import { jsonReply, offline, when } from '../sim/ports';
import { setScene } from './support/scene';

test('an ordinary day, with and without signal, logs nothing', async () => {
  const { handset, jobId, drains } = await setScene();
  handset.device.route = offline;
  await handset.doJob(jobId);
  await handset.launch();
  await drains();
  expect(handset.phone.view().faults).toEqual([]);
});

test('sync and storage faults keep their causes through a restart, with no tokens or client details', async () => {
  const { handset, jobId } = await setScene();
  const { device } = handset;
  device.storage.failsWrite = (key) => key.includes('outbox');
  await expect(handset.capture.startJob(jobId)).rejects.toThrow('Not saved');
  const message = `Sample Client broke it with ${device.secrets.value}`;
  device.route = when('/sync', async () => jsonReply(500, { error: { code: 'internal', message } }));
  await handset.syncNow();
  device.route = offline;
  await handset.launch();

  const report = handset.phone.faults.report();
  expect(report).toContain('Save: Error: disk I/O error (code 10 SQLITE_IOERR)');
  expect(report).toContain('SyncFailure 500: internal');
  for (const secret of ['Sample', ...device.secrets.value.split(' ')]) expect(report).not.toContain(secret);
});

test('the log keeps the latest faults, and counts a repeat', async () => {
  const { handset } = await setScene();
  for (let n = 0; n < 2 * FAULTS_KEPT; n++) {
    handset.phone.faults.record('Step', new Error(`Fault ${n}`));
    handset.phone.faults.record('Step', new Error('Again'));
    if (n === FAULTS_KEPT) await handset.phone.faults.flush().then(() => handset.launch());
  }
  const { faults } = handset.phone.view();
  expect(faults).toHaveLength(FAULTS_KEPT);
  expect(faults.slice(0, 2)).toMatchObject([
    { cause: 'Error: Again', count: 2 * FAULTS_KEPT },
    { cause: `Error: Fault ${2 * FAULTS_KEPT - 1}`, count: 1 },
  ]);
});
