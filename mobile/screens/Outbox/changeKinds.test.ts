import { SAMPLE_IDS, sampleClient, sampleId } from '@jobcard/domain/samples';
import { expect, it } from 'vitest';
import { kindViewOf } from './changeKinds';

it('offers to correct a contact edit only while the job has the client that it was typed for', () => {
  const client = sampleClient();
  const payload = { jobId: SAMPLE_IDS.job, updatedAt: client.updatedAt, contactName: 'Sample Contact' };
  const edit = { entity: 'client', entityId: client.id, op: 'upsert', payload };
  const correctOn = (id) => kindViewOf(edit, { id: SAMPLE_IDS.job, client: { ...client, id } }).correct;
  expect(correctOn(client.id)).toBeTypeOf('function');
  expect(correctOn(sampleId(60))).toBeUndefined();
});
