import { DAY, HOUR } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { offline } from '../sim/ports';
import { setScene } from './support/scene';

const decide = ({ api, jobId }, decision) => api.post(`/jobs/${jobId}/review`, { decision });
const decisionsOn = ({ handset, jobId }) => [
  ...new Set(handset.job(jobId).decided.map(({ decision }) => decision)),
];

describe('something added after Confirm', () => {
  async function signed() {
    const scene = await setScene();
    const { handset, jobId } = scene;
    handset.device.route = offline;
    await handset.capture.saveNotes(jobId, 'Valve replaced');
    return { ...scene, ...(await handset.doJob(jobId)) };
  }

  test.each(['still waits', 'has been sent'])('leaves the signed copy alone when that %s', async (when) => {
    const scene = await signed();
    const { handset, jobId, drains, office, stockUsed } = scene;
    if (when === 'has been sent') await drains();
    const asSigned = handset.card(jobId);
    await handset.addTime(jobId, 0.5);
    await handset.addProduct(jobId, 1);
    await handset.capture.saveCaption(jobId, await handset.addPhoto(jobId), 'The old valve');
    for (const note of ['Tap drips', 'Tap drips', 'Quote wanted']) await handset.capture.addNote(jobId, note);
    expect(handset.card(jobId)).toEqual(asSigned);
    await drains();

    const notes = 'Valve replaced\n\nTap drips\n\nQuote wanted';
    expect(handset.job(jobId)).toMatchObject({
      badge: 'in_review',
      cardWithAdditions: { notes, jobProducts: [{}, {}] },
    });
    expect(await office.job(jobId)).toMatchObject({
      status: 'completed',
      notes: 'Valve replaced',
      totals: { totalCents: 112_125 },
      review: { totals: { totalCents: 155_250 } },
    });

    await decide(scene, 'accept');
    await drains();
    expect(handset.job(jobId)).toMatchObject({
      badge: 'synced',
      outbox: [],
      card: { notes, photos: [{}, {}] },
    });
    expect(decisionsOn(scene)).toEqual(['accepted']);
    expect((await office.job(jobId)).signed.totals.totalCents).toBe(112_125);
    expect(await stockUsed()).toBe(3);
  });

  test('can be taken back, while what was signed for cannot', async () => {
    const { handset, jobId, lineId, photoId } = await signed();
    await handset.capture.removeRow(jobId, await handset.addProduct(jobId, 1));
    await expect(handset.capture.removeRow(jobId, lineId)).rejects.toThrow(/has signed/);
    await expect(handset.addProduct(jobId, 5, lineId)).rejects.toThrow(/has signed/);
    await expect(handset.capture.saveCaption(jobId, photoId, 'Later')).rejects.toThrow(/has signed/);
    await expect(handset.capture.saveNotes(jobId, 'Later')).rejects.toThrow(/closed/);
    expect(handset.job(jobId).cardWithAdditions).toMatchObject({
      status: 'completed',
      jobProducts: [{ id: lineId }],
    });
  });

  test.each([
    ['dismiss', 'dismissed'],
    ['follow_up', 'follow_up'],
  ])('shows the decision to %s, and the office’s card', async (decision, shown) => {
    const scene = await signed();
    const { handset, jobId, drains } = scene;
    await handset.addProduct(jobId, 1);
    await drains();
    await decide(scene, decision);
    await drains();
    await handset.launch();
    expect(decisionsOn(scene)).toEqual([shown]);
    expect(handset.job(jobId)).toMatchObject({
      badge: 'synced',
      cardWithAdditions: { jobProducts: [{ quantity: 2 }] },
    });
  });
});

describe('a job that the office takes away while the technician is busy with it', () => {
  const cancel = ({ api, jobId }) => api.post(`/jobs/${jobId}/cancel`);
  const reassign = async ({ api, jobId, office }) =>
    api.patch(`/jobs/${jobId}`, { assigneeId: (await office.addUser()).id });

  async function takenAway(takeAway) {
    const scene = await setScene();
    const { handset, jobId } = scene;
    await handset.capture.startJob(jobId, { timer: true });
    await handset.syncNow();
    await takeAway(scene);
    await handset.syncNow();
    await scene.skip(2 * HOUR);
    await handset.launch();
    return scene;
  }

  test.each([
    ['cancelled', cancel],
    ['reassigned', reassign],
  ])('can still be stopped, signed and billed when it was %s', async (_how, takeAway) => {
    const scene = await takenAway(takeAway);
    const { handset, jobId, drains, office } = scene;
    expect(handset.job(jobId)).toMatchObject({ removed: true, editable: true, group: 'in_progress' });
    await handset.capture.stopTimer(jobId);
    await drains();
    await handset.addProduct(jobId);
    await handset.signOff(jobId);
    await drains();
    expect(handset.job(jobId)).toMatchObject({ badge: 'in_review', editable: false, group: 'done' });

    await decide(scene, 'accept');
    await drains();
    expect(await office.job(jobId)).toMatchObject({
      status: 'completed',
      needsReview: false,
      assigneeId: office.technician.id,
      totals: { totalCents: 138_000 },
    });
    expect(handset.job(jobId)).toMatchObject({ badge: 'synced', removed: false });
    expect(decisionsOn(scene)).toEqual(['accepted']);
  });

  test('shows a dismissal for a week, and nothing of what is now another’s card', async () => {
    const scene = await takenAway(reassign);
    const { handset, jobId, api, drains, skip } = scene;
    await handset.signOff(jobId);
    await drains();
    await api.patch(`/jobs/${jobId}`, { notes: 'For the other technician' });
    await decide(scene, 'dismiss');
    await drains();
    expect(handset.job(jobId)).toMatchObject({
      badge: 'synced',
      removed: true,
      canAdd: false,
      card: { notes: '' },
    });
    expect(decisionsOn(scene)).toEqual(['dismissed']);
    await skip(8 * DAY);
    await drains();
    expect(handset.phone.view().jobs).toEqual([]);
  });

  test('can be left for good, but not with its timer running', async () => {
    const { handset, jobId, drains } = await takenAway(cancel);
    await expect(handset.capture.leaveJob(jobId)).rejects.toThrow(/Stop the timer/);
    await handset.capture.stopTimer(jobId);
    await handset.capture.leaveJob(jobId);
    await handset.launch();
    await drains();
    expect(handset.job(jobId)).toMatchObject({ editable: false, group: 'done', badge: 'in_review' });
  });

  test('does not hold up the next job’s timer, and its own ends where that begins', async () => {
    const { handset, jobId, addJob, clock } = await takenAway(cancel);
    const next = await addJob();
    await handset.syncNow();
    await handset.capture.startJob(next, { timer: true });
    await clock.advance(HOUR);
    await handset.capture.stopTimer(jobId);
    expect(handset.card(jobId).timeEntries[0].end).toBe(handset.card(next).timeEntries[0].start);
  });
});
