import { LIMITS, MINUTE, toTimestamp, type ChangeOf, type JobDetail, type OutboxOp } from '@jobcard/domain';
import { randomUUID } from 'node:crypto';
import { ok } from '../../testing/caller';
import { opOf, startField, type Field } from '../../testing/field';
import { TEST_START, type TestServer } from '../../testing/server';

type Line = Partial<ChangeOf<'productLine'>['payload']>;

export interface Work {
  completedAt?: string;
  /** Billable, unless it is 0, which records a minute that is not. */
  minutes?: number;
  lines?: Line[];
  clientId?: string;
}

/** A company whose client has an account code, and whose jobs can be completed in one call. */
export interface Billing extends Field {
  /** 2 × R150 by default, for a push or a correction. */
  line: (jobId: string, fields?: Line) => OutboxOp;
  /** Creates a job, and completes it as a phone would: by default 2 h and one line. */
  complete: (work?: Work) => Promise<JobDetail>;
}

export async function startBilling(server?: TestServer): Promise<Billing> {
  const field = await startField(server);
  await ok(field.admin.patch(`/clients/${field.clientId}`, { accountCode: 'SAM001' }));
  const line: Billing['line'] = (jobId, fields) => field.job.line(2, { ...fields, jobId });
  // One person's time may not overlap, so a job with no time of its own ends before the last one began.
  let free = TEST_START;

  async function complete(work: Work = {}): Promise<JobDetail> {
    const { minutes = 120, lines = [{}], completedAt = toTimestamp(free), clientId = field.clientId } = work;
    free -= (minutes + 1) * MINUTE;
    const job = await field.addJob({ clientId });
    const start = toTimestamp(Date.parse(completedAt) - (minutes || 1) * MINUTE);
    const time = opOf('timeEntry', randomUUID(), {
      jobId: job.id,
      start,
      end: completedAt,
      billable: minutes > 0,
    });
    const products = lines.map((fields) => line(job.id, fields));
    const signedFor = { timeEntryIds: [time.entityId], jobProductIds: products.map((op) => op.entityId) };
    const completion = job.edit({ status: 'completed', completedAt, signedFor });
    await field.send(job.start({ startedAt: start }), time, ...products, job.signature(), completion);
    if (minutes > LIMITS.longEntryHours * 60)
      await ok(field.admin.post(`/jobs/${job.id}/review`, { decision: 'accept' }));

    const detail = await field.detail(job);
    if (detail.status !== 'completed' || detail.needsReview)
      throw new Error(`${detail.number} did not complete.`);
    return detail;
  }

  return { ...field, line, complete };
}
