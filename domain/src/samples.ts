import { blankCard, type JobCard } from './card/types';
import type { Client, FormTemplate } from './records';

// Sample records for tests.

/** A UUID that reads as its number. */
export const sampleId = (number: number): string =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const SAMPLE_IDS = { job: sampleId(1), client: sampleId(2), user: sampleId(3), template: sampleId(4) };

export const sampleClient = (fields: Partial<Client> = {}): Client => ({
  id: SAMPLE_IDS.client,
  name: 'Sample Client',
  address: '1 Sample Street',
  contactName: null,
  phone: null,
  email: null,
  accountCode: null,
  contactEditedAt: {},
  updatedAt: '2027-01-04T06:00:00.000Z',
  deleted: false,
  ...fields,
});

export const sampleCard = (fields: Partial<JobCard> = {}): JobCard => ({
  ...blankCard(
    {
      id: SAMPLE_IDS.job,
      number: 'JC-00001',
      clientId: SAMPLE_IDS.client,
      assigneeId: SAMPLE_IDS.user,
      description: 'Replace the geyser valve',
      scheduledAt: '2027-01-05T06:00:00.000Z',
      templateIds: [],
    },
    '2027-01-04T06:00:00.000Z',
  ),
  ...fields,
});

export const sampleTemplate = (fields: Partial<FormTemplate> = {}): FormTemplate => ({
  id: SAMPLE_IDS.template,
  name: 'Geyser check',
  version: 1,
  archived: false,
  fields: [
    { key: 'isolated', label: 'Power isolated', type: 'check', required: true },
    { key: 'leaks', label: 'Any leaks', type: 'yesno', required: true },
    { key: 'pressure', label: 'Pressure in kPa', type: 'number', required: true },
    { key: 'serial', label: 'Serial number', type: 'text', required: true },
    { key: 'condition', label: 'Condition', type: 'choice', options: ['Good', 'Worn'], required: false },
    { key: 'nextService', label: 'Next service', type: 'date', required: false },
  ],
  ...fields,
});
