import { randomUUID } from 'node:crypto';
import { MINUTE, protocolOf } from '@jobcard/domain';
import { expect, test } from 'vitest';
import { WAITS_FOR_SERVER } from '../../mobile/services/engine/storage/entries';
import { jsonReply, refuse, replyJson, requestJson, when, withJson } from '../sim/ports';
import { opsIn } from './support/handset';
import { setScene } from './support/scene';

/** Release 0.1.0 reads only these fields of a request, and names no protocol in its reply. */
async function release010(request, deliver) {
  if (request.path === '/sync/outbox') {
    const { ops, epoch, completionsWait } = requestJson(request);
    return deliver(withJson(request, { ops, epoch, completionsWait }));
  }
  if (request.path !== '/sync') return deliver(request);
  const since = new URLSearchParams(request.url.split('?')[1]).get('since') ?? '';
  const reply = await deliver({ ...request, url: `/sync?${new URLSearchParams({ since })}` });
  return jsonReply(reply.status, { ...replyJson(reply), protocol: undefined, decisions: undefined });
}

test.each([
  ['it has pulled from', true],
  ['was rolled back since the last pull', false],
])('work waits, with the reason, for an older server that %s', async (_what, knows) => {
  const { handset, jobId, addJob, clock, office, drains } = await setScene();
  const otherId = await addJob();
  await handset.syncNow();
  handset.device.route = release010;
  if (knows) await handset.syncNow();

  const accepted = [];
  handset.device.route = async (request, deliver) => {
    const reply = await release010(request, deliver);
    if (reply.status === 200 && request.path === '/sync/outbox') accepted.push(...requestJson(request).ops);
    return reply;
  };
  await handset.capture.startJob(jobId);
  await handset.capture.addPart(jobId, {
    id: randomUUID(),
    description: 'Washer',
    quantity: 1,
    unitPriceCents: 500,
  });
  await handset.capture.saveNotes(jobId, 'After the part');
  await handset.capture.startJob(otherId, { timer: true });
  clock.skip(5 * MINUTE);
  await handset.capture.stopTimer(otherId);
  await clock.advance(MINUTE);

  expect(accepted.filter((op) => protocolOf(op) > 1 || op.followedBy)).toEqual([]);
  expect(await office.job(jobId)).toMatchObject({ status: 'in_progress', notes: '', jobProducts: [] });
  expect((await office.job(otherId)).timeEntries).toMatchObject([{ end: expect.any(String) }]);
  const waiting = { state: 'waiting', waitsFor: WAITS_FOR_SERVER };
  expect(handset.job(jobId).outbox).toMatchObject([waiting, waiting]);
  expect(handset.sync).toMatchObject({ waiting: 2, failed: 0, problem: null });

  await drains();
  expect(await office.job(jobId)).toMatchObject({ notes: 'After the part', jobProducts: [{ quantity: 1 }] });
});

test('recent work goes again to a server that was rolled back, though its epoch is the same', async () => {
  const { handset, jobId, backend, office } = await setScene();
  const backup = backend.backup();
  const { epoch } = await backend.db.selectFrom('installation').select('epoch').executeTakeFirst();
  await handset.capture.saveNotes(jobId, 'After the update');
  await handset.syncNow();
  await backend.restore(backup);
  await backend.db.updateTable('installation').set({ epoch }).execute();
  handset.device.route = release010;
  await handset.syncNow();
  expect(handset.card(jobId).notes).toBe('After the update');
  expect((await office.technician.api.get('/sync')).jobs).toMatchObject([{ notes: 'After the update' }]);
});

test('work that goes again after a restore is marked as recovered, even after it has stalled', async () => {
  const { handset, jobId, backend, drains } = await setScene();
  const backup = backend.backup();
  await handset.capture.saveNotes(jobId, 'Before the restore');
  await handset.syncNow();
  await backend.restore(backup);
  const isNotes = (op) => 'notes' in op.payload;
  handset.device.route = when((request) => opsIn(request).some(isNotes), refuse(500));
  await handset.syncNow();
  expect(handset.sync.failed).toBe(1);
  await drains();
  expect(
    handset.delivered
      .flatMap(opsIn)
      .filter(isNotes)
      .map((op) => op.recovered),
  ).toEqual([undefined, true]);
});
