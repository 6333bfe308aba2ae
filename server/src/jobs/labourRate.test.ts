import { expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { startField } from '../testing/field';

async function completedAt(hourlyRateCents: number) {
  const field = await startField();
  await ok(field.admin.patch('/company', { hourlyRateCents }));
  await field.send(...field.job.wholeCard());
  return { field, rate: () => field.admin.post(`/jobs/${field.job.id}/labour-rate`) };
}

test('a card that was completed before there was an hourly rate can be given one, once', async () => {
  const { field, rate } = await completedAt(0);
  expect((await rate()).body.error.message).toContain('set the hourly rate');
  await ok(field.admin.patch('/company', { hourlyRateCents: 45_000, vatRate: 0 }));
  expect((await field.detail()).totals.subtotalCents).toBe(30_000);

  const unrated = async () =>
    (await ok(field.admin.get('/exports/preview?from=2026-12-01&to=2027-02-01&format=xero'))).unrated;
  expect(await unrated()).toMatchObject({ count: 1, first: [{ id: field.job.id }] });

  const detail = await ok(rate());
  expect(await unrated()).toEqual({ count: 0, first: [] });
  expect(detail.totals).toMatchObject({ subtotalCents: 120_000, vatCents: 18_000 });
  expect(detail.history.at(-1)).toMatchObject({
    kind: 'corrected',
    summary: 'Labour set to R450.00 an hour',
  });
  expect(await ok(rate())).toEqual(detail);
});

test('a card that has a rate keeps it', async () => {
  const { field, rate } = await completedAt(45_000);
  await ok(field.admin.patch('/company', { hourlyRateCents: 50_000 }));
  expect((await rate()).status).toBe(409);
  expect((await field.detail()).totals.subtotalCents).toBe(120_000);
});
