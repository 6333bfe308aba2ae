import type { JobDetail, Product, ReviewFlag } from '@jobcard/domain';
import { expect } from 'vitest';
import type { Api } from '../../support/api';
import type { SampleCompany } from '../../support/company';
import { captureWork, type Captured } from '../../support/fieldWork';

const DAY_OF_WORK = Date.now() - 60_000;
const QUARTER_HOUR = 15 * 60_000;
let cardsMade = 0;

/** A new job, and its finished card waiting on a phone: two of the product, a photo and a signature. */
export async function waitingCard(
  company: SampleCompany,
  product: Product,
  assigneeId = company.technician.id,
): Promise<Captured> {
  const job = await company.addJob({ assigneeId });
  return captureWork(job.id, {
    // One after another, since a technician's times may not overlap.
    endedAt: DAY_OF_WORK - cardsMade++ * QUARTER_HOUR,
    hours: 0.25,
    lines: [{ product, storeId: company.store.id, quantity: 2 }],
    notes: 'Valve replaced',
    captions: ['New valve'],
  });
}

/** A card's job, with its signature and then its photo. */
export type CardProof = Pick<Captured, 'jobId' | 'files'>;

/** The office has each part of a `waitingCard` once, and its images byte for byte. */
export async function expectWholeCard(
  office: Api,
  { jobId, files }: CardProof,
  flags: ReviewFlag['kind'][] = [],
): Promise<void> {
  const card = await office.get<JobDetail>(`/jobs/${jobId}`);
  expect(card).toMatchObject({
    status: 'completed',
    needsReview: flags.length > 0,
    flags: flags.map((kind) => ({ kind })),
    notes: 'Valve replaced',
    timeEntries: [{ billable: true }],
    jobProducts: [{ quantity: 2 }],
    photos: [{ caption: 'New valve' }],
  });
  const keys = [card.signature?.imageKey, card.photos[0]?.remoteKey];
  const stored = await Promise.all(keys.map((key) => office.bytes(`/media/${key}`)));
  expect(stored.map((bytes) => bytes.toString('base64'))).toEqual(
    files.map(({ image }) => image.toString('base64')),
  );
}
