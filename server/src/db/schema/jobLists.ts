import type { SchemaKit } from './parts';

/** What the office's job lists and searches read. */
export async function createJobListIndexes({ index }: SchemaKit): Promise<void> {
  await index('jobs', 'jobsBySchedule', ['companyId', 'status', 'scheduledAt', 'sequence']);
  await index('jobs', 'jobsByReview', ['companyId', 'needsReview', 'sequence']);
  await index('jobs', 'jobsByClient', ['companyId', 'clientId', 'sequence']);
}
