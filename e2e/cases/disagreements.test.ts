import { DAY, HOUR, MINUTE, toTimestamp } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { offline, online, sampleJpeg } from '../sim/ports';
import { setScene } from './support/scene';

const historyText = (job) => job.history.map(({ summary, detail }) => `${summary} ${detail}`).join('\n');

test.each(['before', 'after'])('a reschedule and a note typed offline %s it both stand', async (order) => {
  const { handset, jobId, api, clock, office, drains } = await setScene();
  const scheduledAt = toTimestamp(clock.now() + DAY);
  const edits = [
    () => handset.capture.saveNotes(jobId, 'Gate code 12'),
    () => api.patch(`/jobs/${jobId}`, { scheduledAt }),
  ];
  handset.device.route = offline;
  for (const edit of order === 'before' ? edits : edits.reverse())
    await edit().then(() => clock.advance(MINUTE));
  await drains();
  expect(await office.job(jobId)).toMatchObject({ notes: 'Gate code 12', scheduledAt });
  expect(handset.card(jobId).scheduledAt).toBe(scheduledAt);
});

test('a contact edit shows on every job of that client, and merges with the office’s by field', async () => {
  const { handset, jobId, api, addJob, drains } = await setScene();
  const { clientId } = handset.card(jobId);
  const other = await addJob({ clientId });
  await handset.syncNow();
  handset.device.route = offline;
  await handset.capture.saveContact(jobId, { phone: '082 123 4567', email: '' });
  expect(handset.job(other).client.phone).toBe('+27821234567');
  await api.patch(`/clients/${clientId}`, { contactName: 'Sample Contact' });
  await drains();
  expect(handset.job(jobId).client).toMatchObject({ phone: '+27821234567', contactName: 'Sample Contact' });
});

describe('a card completed offline is held, and moves stock once on Accept, when its job was', () => {
  test.each([
    ['cancelled', 0, ({ api, jobId }) => api.post(`/jobs/${jobId}/cancel`)],
    [
      'reassigned',
      0,
      async ({ api, jobId, office }) =>
        api.patch(`/jobs/${jobId}`, { assigneeId: (await office.addUser()).id }),
    ],
    [
      'completed on another phone',
      2,
      async ({ addHandset, jobId }) => {
        const second = await addHandset();
        await second.doJob(jobId);
        await second.syncNow();
      },
    ],
  ])('%s', async (_what, usedBefore, close) => {
    const scene = await setScene();
    const { handset, jobId, api, office, drains, stockUsed } = scene;
    handset.device.route = offline;
    const { lineId, photoId } = await handset.doJob(jobId);
    await close(scene);
    await drains();

    expect(handset.job(jobId)).toMatchObject({ badge: 'in_review', group: 'done', editable: false });
    const { needsReview, heldOps } = await office.job(jobId);
    expect(needsReview).toBe(true);
    expect(heldOps).toContainEqual(
      expect.objectContaining({ summary: '2 × Ball valve', userName: 'Sample Technician' }),
    );
    expect(await stockUsed()).toBe(usedBefore);

    await api.post(`/jobs/${jobId}/review`, { decision: 'accept', seen: heldOps.length });
    await drains();
    const job = await office.job(jobId);
    expect(job).toMatchObject({ status: 'completed', needsReview: false });
    expect(job.jobProducts.map(({ id }) => id)).toContain(lineId);
    expect(await api.bytes(`/media/${job.photos.find(({ id }) => id === photoId).remoteKey}`)).toEqual(
      sampleJpeg(photoId),
    );
    expect(await stockUsed()).toBe(usedBefore + 2);
  });
});

test('a cancelled job leaves the list when the phone has no work on it', async () => {
  const { handset, jobId, api } = await setScene();
  await api.post(`/jobs/${jobId}/cancel`);
  await handset.syncNow();
  expect(handset.phone.view().jobs).toEqual([]);
});

test('a card completes on the captured price and the pinned form, whatever the office changed meanwhile', async () => {
  const { handset, api, office, product, addJob, drains } = await setScene();
  const fields = [{ key: 'safe', label: 'Made safe', type: 'check', required: true }];
  const template = await office.addTemplate({ fields });
  const jobId = await addJob({ templateIds: [template.id] });
  await handset.syncNow();
  handset.device.route = offline;
  await api.patch(`/products/${product.id}`, { unitPriceCents: 99_900, active: false });
  await api.patch('/company', { hourlyRateCents: 60_000 });
  await api.put(`/templates/${template.id}`, {
    name: template.name,
    fields: [{ ...fields[0], key: 'newer' }],
  });
  await api.delete(`/clients/${handset.card(jobId).clientId}`);

  await expect(handset.doJob(jobId)).rejects.toThrow('Tick "Made safe"');
  await handset.capture.saveAnswers(jobId, template.id, { safe: true });
  await handset.signOff(jobId);
  await drains();
  expect(await office.job(jobId)).toMatchObject({
    status: 'completed',
    jobProducts: [{ unitPriceCents: 15_000 }],
    formResponses: [{ templateVersion: 1, complete: true }],
  });
});

describe('a wrong clock', () => {
  const TO_2010 = -17 * 365 * DAY;

  test('an hour slow does not let an earlier note beat a later one', async () => {
    const { handset, jobId, clock, addHandset, office, drains } = await setScene();
    const slow = await addHandset();
    slow.device.skew = -HOUR;
    await slow.syncNow();
    handset.device.route = slow.device.route = offline;
    await handset.capture.saveNotes(jobId, 'Earlier');
    await clock.advance(MINUTE);
    await slow.launch();
    await slow.capture.saveNotes(jobId, 'Later');
    await drains(slow);
    await drains(handset, slow);
    const job = await office.job(jobId);
    expect(job.notes).toBe('Later');
    expect(historyText(job)).toContain('Earlier');
  });

  test('reset to 2010 by a flat battery keeps edits in order', async () => {
    const { handset, jobId, clock, office, drains } = await setScene();
    await handset.capture.saveNotes(jobId, 'Before');
    await drains();
    handset.device.route = offline;
    await handset.capture.startJob(jobId);
    await handset.capture.startTimer(jobId, true);
    handset.device.skew = TO_2010;
    await handset.launch();
    await clock.advance(29 * MINUTE);
    await handset.capture.saveNotes(jobId, 'After');
    await handset.signOff(jobId);
    await drains();
    expect(await office.job(jobId)).toMatchObject({
      notes: 'After',
      status: 'completed',
      totals: { billableHours: 0.5 },
    });
  });

  test('set back under a running timer takes nothing from it', async () => {
    const { handset, jobId, clock } = await setScene();
    handset.device.route = offline;
    await handset.capture.startTimer(jobId, true);
    await clock.advance(20 * MINUTE);
    handset.device.skew = -3 * HOUR;
    await clock.advance(25 * MINUTE);
    await handset.capture.stopTimer(jobId);
    const [{ start, end }] = handset.card(jobId).timeEntries;
    expect(Date.parse(end) - Date.parse(start)).toBe(45 * MINUTE);
  });

  test('far in the future does not outlast the next sync, or make a duration negative', async () => {
    const { handset, jobId, clock, api, office, drains } = await setScene();
    handset.device.skew = 365 * DAY;
    await handset.capture.saveNotes(jobId, 'From the future');
    await handset.capture.startTimer(jobId, true);
    handset.device.skew = 0;
    await drains();
    expect(handset.phone.now()).toBe(clock.now());
    await handset.capture.stopTimer(jobId);
    await api.patch(`/jobs/${jobId}`, { notes: 'From the office' });
    await drains();
    const { notes, timeEntries } = await office.job(jobId);
    expect(notes).toBe('From the office');
    expect(timeEntries[0].end > timeEntries[0].start).toBe(true);
  });
});

describe('after the server is restored', () => {
  test('phones send the day’s work again, photos too, and nothing doubles', async () => {
    const { handset, jobId, backend, addJob, api, office, drains, stockUsed } = await setScene();
    const today = await addJob();
    await handset.doJob(jobId);
    await drains();
    const lastNight = backend.backup();
    const { photoId } = await handset.doJob(today);
    await drains();

    await backend.restore(lastNight);
    const shown = new Set();
    handset.phone.subscribe(() => shown.add(handset.card(today).status));
    await drains();
    expect([...shown]).toEqual(['completed']);
    expect(await stockUsed()).toBe(4);
    expect(await api.bytes(`/media/${(await office.job(today)).photos[0].remoteKey}`)).toEqual(
      sampleJpeg(photoId),
    );
  });

  test('confirmed work goes again before the completion that is still waiting', async () => {
    const { handset, jobId, backend, drains, stockUsed } = await setScene();
    const lastNight = backend.backup();
    await handset.capture.startJob(jobId);
    await handset.addTime(jobId);
    await handset.addProduct(jobId);
    await drains();
    await handset.signOff(jobId);
    await backend.restore(lastNight);
    await drains();
    expect(await stockUsed()).toBe(2);
  });
});

describe('an expired subscription', () => {
  test('blocks a new Start offline, while a started job is finished and syncs', async () => {
    const { handset, jobId, addJob, skip, drains, stockUsed } = await setScene();
    const next = await addJob();
    await handset.syncNow();
    handset.device.route = offline;
    await handset.capture.startJob(jobId);
    await skip(31 * DAY);

    await expect(handset.capture.startJob(next)).rejects.toThrow(/expired/);
    await handset.doJob(jobId);
    await drains();
    expect(await stockUsed()).toBe(2);
  });

  test('set on the phone lasts over a restart, until a sync brings the server’s status', async () => {
    const { handset, jobId } = await setScene();
    handset.device.route = offline;
    await handset.phone.billing.setStatus('expired');
    await handset.launch();
    await expect(handset.capture.startJob(jobId)).rejects.toThrow(/expired/);
    handset.device.route = online;
    expect(await handset.phone.billing.restore()).toBe('trial');
    expect(await handset.phone.billing.purchase('monthly')).toBe('active');
  });
});
