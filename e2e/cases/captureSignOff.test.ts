import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { previewSignOff } from '../../mobile/services/engine';
import { offline, sampleJpeg, samplePng } from '../sim/ports';
import { setScene } from './support/scene';

function showSummary({ handset, jobId, office }) {
  const { phone, capture, device } = handset;
  const shown = previewSignOff(
    { ...phone.view(), userId: office.technician.id },
    handset.job(jobId),
    phone.now(),
  );
  const signatureId = randomUUID();
  const sourceUri = device.files.capture(samplePng(signatureId));
  return {
    shown,
    confirm: () => capture.completeJob(jobId, { signatureId, signerName: 'Sample Signer', sourceUri, shown }),
  };
}

test('the summary that was shown is stored and billed, however long the client takes to sign', async () => {
  const scene = await setScene();
  const { handset, jobId, clock, drains, office } = scene;
  await handset.capture.startJob(jobId, { timer: true });
  await handset.addProduct(jobId);
  await clock.advance(HOUR);
  const { shown, confirm } = showSummary(scene);
  await clock.advance(5 * MINUTE);
  await Promise.all([confirm(), confirm()]);
  await drains();
  const { signed, totals, needsReview } = await office.job(jobId);
  expect(signed.summary).toEqual(shown.summary);
  expect([totals.billableHours, totals.totalCents, needsReview]).toEqual([1, 86_250, false]);
});

test('a line that the office adds while the client signs is never signed for unseen', async () => {
  const scene = await setScene();
  const { handset, jobId, api, product, drains, office } = scene;
  await handset.capture.startJob(jobId);
  await handset.addTime(jobId);
  const { confirm } = showSummary(scene);
  const payload = {
    jobId,
    productId: product.id,
    storeId: office.store.id,
    quantity: 1,
    unitPriceCents: 15_000,
  };
  await api.post(`/jobs/${jobId}/corrections`, {
    changes: [{ entity: 'jobProduct', entityId: randomUUID(), op: 'upsert', payload }],
  });
  await handset.syncNow();
  await expect(confirm()).rejects.toThrow(/changed while it was being signed/);
  await showSummary(scene).confirm();
  await drains();
  expect(await office.job(jobId)).toMatchObject({
    needsReview: false,
    signed: { summary: { lines: [{ quantity: 1 }] } },
  });
});

test('the phone’s own work reaching the server does not spoil a signature', async () => {
  const scene = await setScene();
  const { handset, office, addJob } = scene;
  const template = await office.addTemplate();
  const jobId = await addJob({ templateIds: [template.id] });
  await handset.syncNow();
  await handset.capture.startJob(jobId, { timer: true });
  await handset.capture.saveAnswers(jobId, template.id, {
    serial: 'SN-1',
    isolated: true,
    leaks: false,
    pressure: 1,
  });
  await handset.capture.saveAnswers(jobId, template.id, { serial: 'SN-2' });
  const { confirm } = showSummary({ ...scene, jobId });
  await handset.syncNow();
  await confirm();
  expect(handset.card(jobId).status).toBe('completed');
});

describe('when the office gives a job another client', () => {
  async function changeClient({ api, jobId, office }) {
    const other = await office.addClient({ name: 'Sample Bakery', contactName: 'Sample Baker' });
    await api.patch(`/jobs/${jobId}`, { clientId: other.id });
  }

  test('a card that was signed offline needs review, and its contact edit reaches only the first client', async () => {
    const scene = await setScene();
    const { handset, jobId, api, drains, office } = scene;
    handset.device.route = offline;
    await handset.capture.saveContact(jobId, { contactName: 'Sample Tenant' });
    await handset.doJob(jobId);
    await changeClient(scene);
    await drains();
    expect(await office.job(jobId)).toMatchObject({
      needsReview: true,
      signed: { differences: [{ kind: 'client' }] },
    });
    expect((await api.get('/clients')).items).toMatchObject([
      { name: 'Sample Bakery', contactName: 'Sample Baker' },
      { name: 'Sample Client', contactName: 'Sample Tenant' },
    ]);
  });

  test('a contact that was being typed is refused', async () => {
    const scene = await setScene();
    const { handset, jobId } = scene;
    const { clientId } = handset.card(jobId);
    await changeClient(scene);
    await handset.syncNow();
    await expect(
      handset.capture.saveContact(jobId, { contactName: 'Sample Tenant' }, clientId),
    ).rejects.toThrow(/now for Sample Bakery/);
    expect(handset.job(jobId).client.contactName).toBe('Sample Baker');
  });
});

test('a stamp keeps its accuracy, and a gallery photo its mark, also through a caption', async () => {
  const { handset, jobId, drains, office } = await setScene();
  const id = randomUUID();
  const sourceUri = handset.device.files.capture(sampleJpeg(id));
  await handset.capture.startJob(jobId);
  await handset.capture.stampLocation(jobId, 'start', { lat: -33.9, lng: 18.4, accuracy: 2_999.2 });
  await handset.capture.addPhoto(jobId, { id, sourceUri, source: 'gallery' });
  await handset.capture.saveCaption(jobId, id, 'Last year');
  await drains();
  expect(await office.job(jobId)).toMatchObject({
    startAccuracy: 3_000,
    photos: [{ caption: 'Last year', source: 'gallery' }],
  });
});
